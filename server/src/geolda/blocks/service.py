from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.blocks.schemas import BlockStatus
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.models.block import Block
from geolda.models.user import User, UserStatus


async def get_block_status(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID
) -> BlockStatus:
    return BlockStatus(is_blocked=await session.get(Block, (blocker_id, blocked_id)) is not None)


async def block_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    """A hidden user can be blocked too, because a moderator may restore the account."""
    if blocker_id == blocked_id:
        raise ApiError(ErrorCode.SELF_ACTION, f"blocked_id={blocked_id} is the blocker")
    user = await session.get(User, blocked_id)
    if user is None or user.status is UserStatus.DELETION_REQUESTED:
        raise NotFoundError("User", blocked_id)
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def unblock_user(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
