from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression, Uuid, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.json_columns import build_json_object
from geolda.models.user import User, UserStatus
from geolda.users.rules import CAN_SIGN_IN

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def select_user_summary(user_id: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Return a column that validates as UserSummary."""
    user = aliased(User)
    is_visible = user.status == UserStatus.ACTIVE
    summary = build_json_object(
        id=user.id,
        display_name=case((is_visible, user.display_name)),
        avatar_path=case((is_visible, user.avatar_path)),
        is_deleted=user.status == UserStatus.DELETION_REQUESTED,
        rating_avg=case((is_visible, user.rating_avg)),
        rating_count=case((is_visible, user.rating_count), else_=0),
    )
    return select(summary).where(user.id == user_id).correlate_except(user).scalar_subquery()


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    """Return None for an unregistered `email` and for an account that requested deletion."""
    return await session.scalar(select(User).where(User.email == email, CAN_SIGN_IN))
