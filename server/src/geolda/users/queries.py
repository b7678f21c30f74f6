from typing import Any

from sqlalchemy import ScalarSelect, SQLColumnExpression, case, select
from sqlalchemy.orm import aliased

from geolda.json_columns import build_json_object
from geolda.models.user import User, UserStatus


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
