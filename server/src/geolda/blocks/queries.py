from sqlalchemy import bindparam, false, select

from geolda.models.block import Block
from geolda.models.user import User, UserStatus
from geolda.pagination import Page, PagedQuery
from geolda.users.schemas import UserSummary

BLOCKED_USERS = PagedQuery(
    Page[UserSummary],
    select(
        User.id,
        User.display_name,
        User.avatar_path,
        false().label("is_deleted"),
        User.rating_avg,
        User.rating_count,
    )
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == bindparam("blocker_id"), User.status == UserStatus.ACTIVE),
    sort_key=[Block.created_at, Block.blocked_id],
)
