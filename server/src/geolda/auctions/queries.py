from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, case, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.auctions.schemas import MyOfferItem, OfferHistoryItem
from geolda.errors import NotFoundError
from geolda.models.offer import Offer
from geolda.models.user import User, UserStatus
from geolda.models.work import SaleType, Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.users.queries import VIEWER_ID
from geolda.works.detail import CAN_VIEW_WORK, IS_HIGHEST_BIDDER
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_WORK_SUMMARIES, select_bid_status
from geolda.works.schemas import BidStatus

IS_VALID_OFFER = Offer.voided_at.is_(None)
IS_OWN_OFFER = (Offer.bidder_id == VIEWER_ID).is_(True)
MASKED_NAME = func.concat(func.left(User.display_name, 1), "***")

SELECT_VISIBLE_SALE_TYPE = (
    select(Work.sale_type)
    .join(User, User.id == Work.seller_id)
    .where(Work.id == bindparam("work_id"), CAN_VIEW_WORK)
)

OFFER_HISTORY = PagedQuery(
    Page[OfferHistoryItem],
    select(
        Offer.id,
        Offer.amount,
        case((User.status == UserStatus.ACTIVE, MASKED_NAME)).label("masked_bidder_name"),
        IS_OWN_OFFER.label("is_own_offer"),
        (IS_OWN_OFFER & Offer.is_automatic).label("is_automatic"),
        Offer.created_at,
    )
    .join(User, User.id == Offer.bidder_id)
    .where(Offer.work_id == bindparam("work_id"), IS_VALID_OFFER),
    sort_key=[Offer.amount],
)

HIGHER_OFFER = aliased(Offer)
HAS_HIGHER_OWN_OFFER = exists().where(
    HIGHER_OFFER.bidder_id == Offer.bidder_id,
    HIGHER_OFFER.work_id == Offer.work_id,
    HIGHER_OFFER.amount > Offer.amount,
    HIGHER_OFFER.voided_at.is_(None),
)
SELECT_MY_OFFERS = (
    SELECT_WORK_SUMMARIES.add_columns(
        select_bid_status(VIEWER_ID).label("bid_status"),
        Offer.amount.label("offer_amount"),
        case((IS_HIGHEST_BIDDER, Work.highest_bidder_maximum)).label("maximum_amount"),
    )
    .join(Offer, Offer.work_id == Work.id)
    .where(Offer.bidder_id == VIEWER_ID, IS_VALID_OFFER, ~HAS_HIGHER_OWN_OFFER, IS_WORK_PUBLIC)
)

# Running auctions come first, ending soonest first, then closed ones, latest end first. A keyset
# has one direction, so a closed auction's end is mirrored around a time that follows every end.
MIRROR_TIME = literal(datetime(5000, 1, 1, tzinfo=UTC), Work.ends_at.type)
MIRRORED_END = MIRROR_TIME + (MIRROR_TIME - Work.ends_at)
MY_OFFERS_SORT_KEY = (
    case((Work.status == WorkStatus.ACTIVE, Work.ends_at), else_=MIRRORED_END),
    Work.id,
)
MY_OFFERS = PagedQuery(Page[MyOfferItem], SELECT_MY_OFFERS, MY_OFFERS_SORT_KEY, is_descending=False)
MY_OFFERS_WITH_STATUS = PagedQuery(
    Page[MyOfferItem],
    SELECT_MY_OFFERS.where(select_bid_status(VIEWER_ID) == bindparam("bid_status")),
    MY_OFFERS_SORT_KEY,
    is_descending=False,
)


async def require_visible_work(
    session: AsyncSession, work_id: UUID, viewer_id: UUID | None
) -> SaleType:
    """Return the work's sale type."""
    parameters = {"work_id": work_id, "viewer_id": viewer_id}
    sale_type = await session.scalar(SELECT_VISIBLE_SALE_TYPE, parameters)
    if sale_type is None:
        raise NotFoundError("Work", work_id)
    return sale_type


async def list_offers(
    session: AsyncSession, work_id: UUID, viewer_id: UUID | None, cursor: str | None
) -> Page[OfferHistoryItem]:
    await require_visible_work(session, work_id, viewer_id)
    return await OFFER_HISTORY.fetch_page(session, cursor, work_id=work_id, viewer_id=viewer_id)


async def list_my_offers(
    session: AsyncSession, viewer_id: UUID, bid_status: BidStatus | None, cursor: str | None
) -> Page[MyOfferItem]:
    query = MY_OFFERS if bid_status is None else MY_OFFERS_WITH_STATUS
    return await query.fetch_page(session, cursor, viewer_id=viewer_id, bid_status=bid_status)
