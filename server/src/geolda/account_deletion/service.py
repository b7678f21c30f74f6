from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.link_tokens import find_token_owner
from geolda.account_closure.service import change_account_status, lock_account
from geolda.account_deletion.emails import LINK_TOKEN_AUDIENCE, queue_link_email
from geolda.clock import get_current_time
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User, UserStatus
from geolda.settings import Settings
from geolda.users.queries import find_user_by_email
from geolda.users.tokens import revoke_refresh_tokens


async def request_deletion(session: AsyncSession, user_id: UUID) -> None:
    """Hide the account and sign out its devices. A repeated request does not delay the purge."""
    user = await lock_account(session, user_id)
    if user.status is UserStatus.DELETION_REQUESTED:
        return
    user.deletion_requested_at = get_current_time()
    await change_account_status(session, user, UserStatus.DELETION_REQUESTED)
    await revoke_refresh_tokens(session, RefreshToken.user_id == user_id)


async def send_deletion_link(session: AsyncSession, settings: Settings, email: str) -> None:
    """Do nothing for an unregistered `email`, so that the response is the same for any address."""
    user = await find_user_by_email(session, email)
    if user is not None:
        queue_link_email(session, settings, user, email)


async def find_link_owner(session: AsyncSession, settings: Settings, token: str) -> User | None:
    return await find_token_owner(session, settings, LINK_TOKEN_AUDIENCE, token)


async def confirm_deletion(session: AsyncSession, settings: Settings, token: str) -> User | None:
    """Return the updated user, or None if `token` is invalid."""
    user = await find_link_owner(session, settings, token)
    if user is not None:
        await request_deletion(session, user.id)
    return user
