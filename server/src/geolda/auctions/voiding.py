"""Takes offers out of an auction after a work or an account is closed. The rows are kept."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auctions.events import notify_participant
from geolda.auctions.queries import IS_VALID_OFFER
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.models.notification import NotificationType
from geolda.models.offer import Offer
from geolda.models.work import Work, WorkStatus
from geolda.works.status import publish_work_update

SELECT_HIGHEST_OFFER = (
    select(Offer.bidder_id, Offer.amount, func.count().over())
    .where(Offer.work_id == bindparam("work_id"), IS_VALID_OFFER)
    .order_by(Offer.amount.desc())
    .limit(1)
)


async def void_bidder_offers(session: AsyncSession, work_id: UUID, bidder_id: UUID) -> None:
    """Does nothing once the auction has closed, because its result is final."""
    work = await lock_row(session, Work, work_id)
    if work.status is not WorkStatus.ACTIVE:
        return
    was_leading = work.highest_bidder_id == bidder_id
    await void_offers(session, work, Offer.bidder_id == bidder_id)
    if not was_leading:
        return
    notify_participant(session, work, work.seller_id, NotificationType.OFFER_VOIDED)
    if work.highest_bidder_id is not None:
        notify_participant(session, work, work.highest_bidder_id, NotificationType.LEAD_RESTORED)


async def void_all_offers(session: AsyncSession, work: Work) -> None:
    """The caller holds the lock on `work` and changes its status."""
    for bidder_id in await void_offers(session, work):
        notify_participant(session, work, bidder_id, NotificationType.AUCTION_CANCELLED)


async def void_offers(
    session: AsyncSession, work: Work, *conditions: ColumnElement[bool]
) -> set[UUID]:
    """Void the matching offers on a locked work and return their bidders' IDs."""
    bidder_ids = set(
        await session.scalars(
            update(Offer)
            .where(Offer.work_id == work.id, IS_VALID_OFFER, *conditions)
            .values(voided_at=get_current_time())
            .returning(Offer.bidder_id)
        )
    )
    if bidder_ids:
        await recompute_leader(session, work)
        publish_work_update(session, work)
    return bidder_ids


async def recompute_leader(session: AsyncSession, work: Work) -> None:
    rows = await session.execute(SELECT_HIGHEST_OFFER, {"work_id": work.id})
    leader_id, highest_offer, bid_count = rows.one_or_none() or (None, None, 0)
    if leader_id != work.highest_bidder_id:
        work.highest_bidder_maximum = None
    work.highest_bidder_id = leader_id
    work.highest_offer = highest_offer
    work.bid_count = bid_count
