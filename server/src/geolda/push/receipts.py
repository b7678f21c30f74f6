"""Deletes the tokens that Expo reports as unregistered, in a ticket or a later receipt."""

import logging
from datetime import timedelta

from sqlalchemy import delete, select

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.models.push_ticket import PushTicket
from geolda.models.push_token import PushToken
from geolda.push.sender import PushResult, PushSender
from geolda.push.service import delete_push_token

logger = logging.getLogger(__name__)

RECEIPT_DELAY = timedelta(minutes=15)
RECEIPTS_PER_REQUEST = 1_000

# A message's token with its ticket or receipt.
TokenResult = tuple[str, PushResult]


async def handle_push_errors(database: Database, results: list[TokenResult]) -> None:
    # Each deletion commits alone, so that workers with the same tokens cannot deadlock.
    async with database.open_autocommit_session() as session:
        for token, result in results:
            if result.error_name == "DeviceNotRegistered":
                await delete_push_token(session, token)
            elif result.status == "error":
                logger.warning("Expo refused a push message: error=%s", result.error_name)


async def record_tickets(database: Database, tickets: list[TokenResult]) -> None:
    async with database.begin_transaction() as session:
        # The lock keeps a concurrent sign-out from deleting a token before its ticket is inserted.
        registered_tokens = set(
            await session.scalars(
                select(PushToken.token)
                .where(PushToken.token.in_([token for token, _ in tickets]))
                .with_for_update(read=True, key_share=True)
            )
        )
        for token, ticket in tickets:
            if ticket.id is not None and token in registered_tokens:
                session.add(PushTicket(id=ticket.id, token=token))
    await handle_push_errors(database, tickets)


async def check_push_receipts(database: Database, push_sender: PushSender) -> None:
    due_tickets = (
        select(PushTicket.id, PushTicket.token)
        .where(PushTicket.created_at <= get_current_time() - RECEIPT_DELAY)
        .limit(RECEIPTS_PER_REQUEST)
    )
    while True:
        async with database.open_autocommit_session() as session:
            token_by_ticket_id = {row.id: row.token for row in await session.execute(due_tickets)}
        if not token_by_ticket_id:
            return
        receipts = await push_sender.fetch_receipts(list(token_by_ticket_id))
        results = [
            (token_by_ticket_id[ticket_id], receipt) for ticket_id, receipt in receipts.items()
        ]
        await handle_push_errors(database, results)
        async with database.begin_transaction() as session:
            await session.execute(delete(PushTicket).where(PushTicket.id.in_(token_by_ticket_id)))
