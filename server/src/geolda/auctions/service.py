from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auctions.events import notify_leader_change, publish_offer
from geolda.auctions.locking import begin_queued_transaction, lock_open_auction
from geolda.auctions.queries import require_visible_work
from geolda.auctions.rules import Bid, get_ends_at_after_offer, resolve_bids
from geolda.auctions.schemas import OfferRequest, OfferResult
from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError, ErrorCode
from geolda.models.block import Block
from geolda.models.offer import Offer
from geolda.models.user import User
from geolda.models.work import SaleType, Work
from geolda.realtime.events import WorkUpdatedEvent
from geolda.realtime.publisher import publish_to_user
from geolda.users.rules import CAN_TRADE
from geolda.users.service import require_reachable_user
from geolda.works.rules import get_minimum_offer_amount

SELECT_RESULT_JSON = select(Offer.result_json).where(
    Offer.bidder_id == bindparam("bidder_id"),
    Offer.work_id == bindparam("work_id"),
    Offer.client_id == bindparam("client_id"),
)
SELECT_BLOCKED_IDS = select(Block.blocked_id).where(Block.blocker_id == bindparam("seller_id"))
SELECT_CAN_BID = select(CAN_TRADE & User.id.not_in(SELECT_BLOCKED_IDS)).where(
    User.id == bindparam("bidder_id")
)


async def create_offer(
    database: Database, bidder_id: UUID, work_id: UUID, request: OfferRequest
) -> OfferResult:
    async with begin_queued_transaction(database, work_id) as session:
        work = await lock_open_auction(session, work_id)
        if first_result := await find_first_result(session, bidder_id, work_id, request.client_id):
            return first_result
        if work is None:
            raise await build_closed_error(session, work_id, bidder_id)
        await require_reachable_user(session, bidder_id, work.seller_id)
        require_minimum_amount(request.amount, get_minimum_offer_amount(work))
        return await record_offer(session, work, bidder_id, request)


async def update_maximum(
    database: Database, bidder_id: UUID, work_id: UUID, maximum_amount: int | None
) -> None:
    async with begin_queued_transaction(database, work_id) as session:
        work = await lock_open_auction(session, work_id)
        if work is None:
            raise await build_closed_error(session, work_id, bidder_id)
        if work.highest_offer is None or work.highest_bidder_id != bidder_id:
            message = f"bidder_id={bidder_id} does not lead work_id={work_id}"
            raise ApiError(ErrorCode.NOT_HIGHEST_BIDDER, message)
        if maximum_amount is not None:
            await require_reachable_user(session, bidder_id, work.seller_id)
            require_minimum_amount(maximum_amount, work.highest_offer)
        work.highest_bidder_maximum = maximum_amount
        # An event on the work's topic would reveal the change to other bidders.
        publish_to_user(session, bidder_id, WorkUpdatedEvent(work_id=work_id))


async def find_first_result(
    session: AsyncSession, bidder_id: UUID, work_id: UUID, client_id: str | None
) -> OfferResult | None:
    if client_id is None:
        return None
    parameters = {"bidder_id": bidder_id, "work_id": work_id, "client_id": client_id}
    result_json = await session.scalar(SELECT_RESULT_JSON, parameters)
    return OfferResult.model_validate_json(result_json) if result_json else None


async def build_closed_error(session: AsyncSession, work_id: UUID, bidder_id: UUID) -> ApiError:
    sale_type = await require_visible_work(session, work_id, bidder_id)
    if sale_type is not SaleType.AUCTION:
        return ApiError(ErrorCode.INVALID_STATE, f"work_id={work_id} has sale_type={sale_type}")
    return ApiError(ErrorCode.AUCTION_ENDED, f"work_id={work_id} is not open for offers")


def require_minimum_amount(amount: int, minimum_amount: int) -> None:
    if amount < minimum_amount:
        message = f"amount={amount} is below minimum_amount={minimum_amount}"
        raise ApiError(ErrorCode.OFFER_TOO_LOW, message, minimum_amount=minimum_amount)


async def get_leading_bid(session: AsyncSession, work: Work) -> Bid | None:
    """Automatic offers obey every bidding rule, so a blocked or inactive leader has no maximum."""
    if work.highest_bidder_id is None or work.highest_offer is None:
        return None
    parameters = {"bidder_id": work.highest_bidder_id, "seller_id": work.seller_id}
    if work.highest_bidder_maximum and await session.scalar(SELECT_CAN_BID, parameters):
        return Bid(work.highest_bidder_id, work.highest_offer, work.highest_bidder_maximum)
    return Bid(work.highest_bidder_id, work.highest_offer)


async def record_offer(
    session: AsyncSession, work: Work, bidder_id: UUID, request: OfferRequest
) -> OfferResult:
    assert work.min_increment is not None and work.ends_at is not None
    previous_leader_id = work.highest_bidder_id
    new_bid = Bid(bidder_id, request.amount, request.maximum_amount)
    bids = resolve_bids(await get_leading_bid(session, work), new_bid, work.min_increment)

    leading_bid = bids[-1]
    work.highest_offer = leading_bid.amount
    work.highest_bidder_id = leading_bid.bidder_id
    work.highest_bidder_maximum = leading_bid.maximum_amount
    work.bid_count += len(bids)
    work.ends_at = get_ends_at_after_offer(work.ends_at, get_current_time())
    result = OfferResult(
        work_id=work.id,
        amount=request.amount,
        highest_offer=work.highest_offer,
        bid_count=work.bid_count,
        minimum_amount=get_minimum_offer_amount(work),
        ends_at=work.ends_at,
        is_highest_bidder=leading_bid.bidder_id == bidder_id,
    )

    offers = [
        Offer(work_id=work.id, bidder_id=bid.bidder_id, amount=bid.amount, is_automatic=index > 0)
        for index, bid in enumerate(bids)
    ]
    if request.client_id is not None:
        offers[0].client_id = request.client_id
        offers[0].result_json = result.model_dump_json()
    session.add_all(offers)
    publish_offer(session, result, leading_bid.bidder_id)
    notify_leader_change(session, work, previous_leader_id)
    return result
