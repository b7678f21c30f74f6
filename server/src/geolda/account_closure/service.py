"""Commits an account's new status. The closure job closes its open activity afterwards."""

from uuid import UUID

from sqlalchemy import Select, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.chat.queries import MEMBERSHIP
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.models.follow import Follow
from geolda.models.user import User, UserStatus
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user


def request_account_closure(user: User) -> None:
    """The caller holds the lock on `user`."""
    user.closure_requested_at = get_current_time()


def select_followed_artist_ids(user_id: UUID) -> Select[UUID]:
    return select(Follow.artist_id).where(Follow.follower_id == user_id)


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Lock a user together with the artists whose follower_count includes them, in ID order."""
    user_ids = select_followed_artist_ids(user_id).union(select(literal(user_id)))
    await session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    return await lock_row(session, User, user_id)


async def update_follower_counts(session: AsyncSession, user: User) -> None:
    """Recount the active followers of each artist that `user` follows. Requires lock_account()."""
    follower = aliased(User)
    active_follower_count = (
        select(func.count())
        .join_from(Follow, follower, follower.id == Follow.follower_id)
        .where(Follow.artist_id == User.id, follower.status == UserStatus.ACTIVE)
        .scalar_subquery()
    )
    await session.execute(
        update(User)
        .where(User.id.in_(select_followed_artist_ids(user.id)))
        .values(follower_count=active_follower_count)
    )


async def publish_unread_count_updates(session: AsyncSession, user: User) -> None:
    """A badge counts unread messages only while their sender is active."""
    recipient_ids = await session.scalars(
        select(MEMBERSHIP.member_id).where(
            MEMBERSHIP.counterparty_id == user.id, MEMBERSHIP.unread_count > 0
        )
    )
    for recipient_id in recipient_ids:
        publish_to_user(session, recipient_id, BadgeUpdateEvent())


async def change_account_status(session: AsyncSession, user: User, status: UserStatus) -> None:
    """Requires lock_account()."""
    user.status = status
    if status is not UserStatus.ACTIVE:
        request_account_closure(user)
    await update_follower_counts(session, user)
    await publish_unread_count_updates(session, user)
