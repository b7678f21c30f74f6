"""Follows change under the lock on the artist's row, which keeps follower_count exact."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.models.follow import Follow
from geolda.models.user import User, UserStatus


async def lock_artist(session: AsyncSession, follower_id: UUID, artist_id: UUID) -> User:
    """Also lock the follower: hiding that account concurrently recounts follower_count."""
    users = {
        user_id: await lock_row(session, User, user_id)
        for user_id in sorted([follower_id, artist_id])
    }
    if users[follower_id].status is not UserStatus.ACTIVE:
        raise ApiError(ErrorCode.ACCOUNT_HIDDEN, f"follower_id={follower_id} is not active")
    return users[artist_id]


async def get_follow(session: AsyncSession, follower_id: UUID, artist_id: UUID) -> Follow | None:
    return await session.get(Follow, {"follower_id": follower_id, "artist_id": artist_id})


async def follow_artist(session: AsyncSession, follower_id: UUID, artist_id: UUID) -> None:
    if follower_id == artist_id:
        raise ApiError(ErrorCode.SELF_ACTION, f"artist_id={artist_id} is the follower")
    artist = await lock_artist(session, follower_id, artist_id)
    if artist.status is not UserStatus.ACTIVE:
        raise NotFoundError("User", artist_id)
    if await get_follow(session, follower_id, artist_id) is None:
        session.add(Follow(follower_id=follower_id, artist_id=artist_id))
        artist.follower_count += 1


async def unfollow_artist(session: AsyncSession, follower_id: UUID, artist_id: UUID) -> None:
    artist = await lock_artist(session, follower_id, artist_id)
    follow = await get_follow(session, follower_id, artist_id)
    if follow is not None:
        await session.delete(follow)
        artist.follower_count -= 1
