from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.models.push_token import PushToken
from geolda.models.user import User
from geolda.push.headlines import PushCategory
from geolda.push.schemas import NotificationSettings
from geolda.users.authentication import Viewer


async def register_push_token(session: AsyncSession, viewer: Viewer, token: str) -> None:
    """Make `token` this device's only token, taking it over from any other account."""
    await session.execute(
        delete(PushToken).where(
            PushToken.refresh_token_id == viewer.refresh_token_id, PushToken.token != token
        )
    )
    owner = {"user_id": viewer.id, "refresh_token_id": viewer.refresh_token_id}
    await session.execute(
        insert(PushToken)
        .values(token=token, **owner)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=owner)
    )


async def delete_push_token(session: AsyncSession, token: str) -> None:
    await session.execute(delete(PushToken).where(PushToken.token == token))


async def get_notification_settings(session: AsyncSession, user_id: UUID) -> NotificationSettings:
    user = await session.get_one(User, user_id)
    return NotificationSettings.model_validate(
        {category: category not in user.disabled_push_categories for category in PushCategory}
    )


async def update_notification_settings(
    session: AsyncSession, user_id: UUID, settings: NotificationSettings
) -> NotificationSettings:
    user = await lock_row(session, User, user_id)
    user.disabled_push_categories = [
        category for category, is_enabled in settings.model_dump().items() if not is_enabled
    ]
    return settings
