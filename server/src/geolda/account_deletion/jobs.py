from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_deletion import purge
from geolda.account_deletion.emails import queue_purge_email
from geolda.clock import get_current_time
from geolda.database import Database, lock_row
from geolda.models.user import User
from geolda.scheduler import process_due_items
from geolda.settings import Settings

PURGE_DELAY = timedelta(days=7)


async def purge_account(settings: Settings, session: AsyncSession, user_id: UUID) -> None:
    """The steps follow the lock order, so the user's row is locked and rechecked last."""
    await purge.purge_reports(session, user_id)
    await purge.purge_maximum_offers(session, user_id)
    await purge.purge_works(session, user_id)
    await purge.purge_commissions(session, user_id)
    await purge.purge_transaction_text(session, user_id)
    await purge.purge_messages(session, user_id)
    await purge.purge_owned_rows(session, user_id)
    await purge.purge_media(session, settings, user_id)
    user = await lock_row(session, User, user_id)
    if user.email is not None:
        queue_purge_email(session, settings, user.email, user.language)
        purge.clear_profile(user)


async def purge_deleted_accounts(database: Database, settings: Settings) -> None:
    due_ids = select(User.id).where(
        User.deletion_requested_at <= get_current_time() - PURGE_DELAY,
        User.purged_at.is_(None),
        User.closure_requested_at.is_(None),
    )
    await process_due_items(database, due_ids, partial(purge_account, settings))
