from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.media.queries import require_owned_media
from geolda.models.block import Block
from geolda.models.media import MediaPurpose
from geolda.models.user import User, UserRole
from geolda.users.authentication import Viewer, require_active_viewer
from geolda.users.queries import find_user_by_email
from geolda.users.rules import CAN_TRADE
from geolda.users.schemas import CurrentUser, ProfileUpdate

SELECT_RECIPIENT = select(
    CAN_TRADE.label("can_trade"),
    exists()
    .where(Block.blocker_id == User.id, Block.blocked_id == bindparam("sender_id"))
    .label("has_blocked_sender"),
).where(User.id == bindparam("recipient_id"))


async def get_current_user(session: AsyncSession, user_id: UUID) -> CurrentUser:
    return CurrentUser.model_validate(await session.get_one(User, user_id))


async def update_profile(
    session: AsyncSession, viewer: Viewer, update: ProfileUpdate
) -> CurrentUser:
    # A hidden or browse-only account may change its language and nothing that others can see.
    if update.model_fields_set != {"language"}:
        require_active_viewer(viewer)
    if update.avatar_path is not None:
        await require_owned_media(session, viewer.id, [update.avatar_path], MediaPurpose.AVATAR)

    user = await lock_row(session, User, viewer.id)
    for field_name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    if "avatar_path" in update.model_fields_set:
        user.avatar_path = update.avatar_path
    return CurrentUser.model_validate(user)


async def grant_moderator_role(session: AsyncSession, email: str) -> None:
    user = await find_user_by_email(session, email)
    if user is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"no account has email={email}")
    user.role = UserRole.MODERATOR


async def require_reachable_user(
    session: AsyncSession, sender_id: UUID, recipient_id: UUID
) -> None:
    """Check that the sender may message, commission, buy from or bid with the recipient."""
    if sender_id == recipient_id:
        raise ApiError(ErrorCode.SELF_ACTION, f"recipient_id={recipient_id} is the sender")
    parameters = {"sender_id": sender_id, "recipient_id": recipient_id}
    recipient = (await session.execute(SELECT_RECIPIENT, parameters)).one_or_none()
    if recipient is None:
        raise NotFoundError("User", recipient_id)
    if not recipient.can_trade:
        raise ApiError(ErrorCode.USER_UNAVAILABLE, f"recipient_id={recipient_id} is unavailable")
    if recipient.has_blocked_sender:
        raise ApiError(ErrorCode.BLOCKED, f"recipient_id={recipient_id} has blocked the sender")
