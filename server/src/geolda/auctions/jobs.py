from collections.abc import Set
from uuid import UUID

from sqlalchemy import Uuid, bindparam, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auctions.events import notify_participant
from geolda.auctions.queries import IS_VALID_OFFER
from geolda.auctions.voiding import void_all_offers, void_offers
from geolda.clock import get_current_time
from geolda.database import Database, claim_row
from geolda.models.notification import NotificationType
from geolda.models.offer import Offer
from geolda.models.user import User
from geolda.models.work import Work, WorkStatus
from geolda.scheduler import process_due_items
from geolda.transactions.service import create_auction_transaction
from geolda.users.rules import CAN_TRADE
from geolda.works.rules import is_open_for_offers
from geolda.works.status import change_work_status

SELECT_PARTICIPANT_IDS = union(
    select(Offer.bidder_id).where(Offer.work_id == bindparam("work_id"), IS_VALID_OFFER),
    select(bindparam("seller_id", type_=Uuid)),
)
SELECT_PARTICIPANTS = select(User.id, CAN_TRADE.label("can_trade")).where(
    User.id.in_(SELECT_PARTICIPANT_IDS)
)


async def close_due_auctions(database: Database) -> None:
    due_ids = (
        select(Work.id)
        .where(Work.status == WorkStatus.ACTIVE, Work.ends_at <= get_current_time())
        .order_by(Work.ends_at, Work.id)
    )
    await process_due_items(database, due_ids, close_auction)


async def close_auction(session: AsyncSession, work_id: UUID) -> None:
    work = await claim_row(session, Work, work_id)
    if work is None or work.status is not WorkStatus.ACTIVE or is_open_for_offers(work):
        return

    # An account may have been closed so recently that the closure job has not reached this work.
    parameters = {"work_id": work.id, "seller_id": work.seller_id}
    participants = (await session.execute(SELECT_PARTICIPANTS, parameters)).all()
    inactive_ids = {user.id for user in participants if not user.can_trade}
    if work.seller_id in inactive_ids:
        await void_all_offers(session, work)
        change_work_status(session, work, WorkStatus.ENDED)
        return
    if inactive_ids:
        await void_offers(session, work, Offer.bidder_id.in_(inactive_ids))

    if work.highest_bidder_id is None:
        change_work_status(session, work, WorkStatus.ENDED)
        notify_participant(session, work, work.seller_id, NotificationType.AUCTION_UNSOLD)
    else:
        await reserve_for_winner(session, work, {user.id for user in participants} - inactive_ids)


async def reserve_for_winner(session: AsyncSession, work: Work, participant_ids: Set[UUID]) -> None:
    work.highest_bidder_maximum = None
    change_work_status(session, work, WorkStatus.RESERVED)
    transaction = await create_auction_transaction(session, work)
    type_by_party_id = {
        transaction.buyer_id: NotificationType.AUCTION_WON,
        transaction.seller_id: NotificationType.AUCTION_SOLD,
    }
    for party_id, notification_type in type_by_party_id.items():
        notify_participant(session, work, party_id, notification_type, transaction.id)
    for loser_id in participant_ids - type_by_party_id.keys():
        notify_participant(session, work, loser_id, NotificationType.AUCTION_LOST)
