from uuid import UUID

from sqlalchemy import JSON, any_, bindparam, case, exists, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import NotFoundError
from geolda.media.queries import select_image
from geolda.models.media import Media
from geolda.models.offer import Offer
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.work import Work, WorkStatus
from geolda.users.queries import VIEWER_ID, select_user_summary
from geolda.works import rules
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_WORK_SUMMARIES, select_bid_status
from geolda.works.schemas import WorkAction, WorkDetail

IS_OWN_WORK = (Work.seller_id == VIEWER_ID).is_(True)
# Transactions and saved lists still name a withdrawn work, but only its seller can open it.
CAN_VIEW_WORK = or_(IS_OWN_WORK, IS_WORK_PUBLIC & (Work.status != WorkStatus.WITHDRAWN))
IS_HIGHEST_BIDDER = (Work.highest_bidder_id == VIEWER_ID).is_(True)
HAS_VALID_OFFER = exists().where(
    Offer.bidder_id == VIEWER_ID, Offer.work_id == Work.id, Offer.voided_at.is_(None)
)

IMAGE_ORDER = func.array_position(Work.image_paths, Media.path)
SELECT_IMAGES = select(
    func.json_agg(aggregate_order_by(select_image(Media.path), IMAGE_ORDER), type_=JSON)
).where(Media.path == any_(Work.image_paths), ~Media.is_hidden)

SELECT_VIEWER_TRANSACTION_ID = select(Transaction.id).where(
    Transaction.work_id == Work.id,
    Transaction.state != TransactionState.CANCELLED,
    Transaction.state != TransactionState.DECLINED,
    or_(
        Transaction.buyer_id == VIEWER_ID,
        # An active work may have many requests; a reserved or sold one has a single transaction.
        IS_OWN_WORK & (Work.status != WorkStatus.ACTIVE),
    ),
)

SELECT_WORK_DETAIL = SELECT_WORK_SUMMARIES.add_columns(
    select_user_summary(Work.seller_id).label("seller"),
    SELECT_IMAGES.label("images"),
    Work.image_paths,
    Work.colors,
    Work.year,
    Work.description,
    Work.price,
    Work.start_price,
    Work.min_increment,
    Work.duration_days,
    Work.highest_offer,
    Work.created_at,
    Work.published_at,
    IS_OWN_WORK.label("is_own_work"),
    IS_HIGHEST_BIDDER.label("is_highest_bidder"),
    case((HAS_VALID_OFFER, select_bid_status(VIEWER_ID))).label("bid_status"),
    case((IS_HIGHEST_BIDDER, Work.highest_bidder_maximum)).label("maximum_amount"),
    SELECT_VIEWER_TRANSACTION_ID.limit(1).label("transaction_id"),
).where(Work.id == bindparam("work_id"), CAN_VIEW_WORK)


def get_allowed_actions(work: rules.WorkState, is_own_work: bool) -> list[WorkAction]:
    """A guest gets a buyer's actions; the app asks for sign-in when one is used."""
    if is_own_work:
        is_allowed_by_action = {
            WorkAction.EDIT: rules.can_edit_work(work),
            WorkAction.PUBLISH: work.status is WorkStatus.DRAFT,
            WorkAction.DELETE: work.status is WorkStatus.DRAFT,
            WorkAction.WITHDRAW: rules.can_withdraw_work(work),
            WorkAction.RELIST: rules.can_relist_work(work),
        }
    else:
        is_allowed_by_action = {
            WorkAction.REQUEST: rules.is_open_for_requests(work),
            WorkAction.OFFER: rules.is_open_for_offers(work),
            WorkAction.REPORT: True,
        }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]


async def get_work_detail(
    session: AsyncSession, work_id: UUID, viewer_id: UUID | None
) -> WorkDetail:
    result = await session.execute(SELECT_WORK_DETAIL, {"work_id": work_id, "viewer_id": viewer_id})
    work = result.one_or_none()
    if work is None:
        raise NotFoundError("Work", work_id)
    is_running_auction = rules.is_open_for_offers(work)
    return WorkDetail.model_validate(
        {
            **work._asdict(),
            "images": work.images or [],
            "minimum_amount": rules.get_minimum_offer_amount(work) if is_running_auction else None,
            "allowed_actions": get_allowed_actions(work, work.is_own_work),
        }
    )
