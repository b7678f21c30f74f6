from uuid import UUID

from sqlalchemy import Integer, bindparam, case, cast, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.commissions.schemas import CommissionDetail, CommissionSummary
from geolda.errors import NotFoundError
from geolda.media.queries import list_images, select_image
from geolda.media.signing import sign_image
from geolda.models.commission import Commission, CommissionState
from geolda.models.transaction import Transaction
from geolda.pagination import Page, PagedQuery
from geolda.settings import Settings
from geolda.transactions.queries import select_authored_content
from geolda.transactions.rules import PartyRole
from geolda.users.queries import VIEWER_ID, select_user_summary

IS_BUYER = Commission.buyer_id == VIEWER_ID
COUNTERPARTY_ID = case((IS_BUYER, Commission.artist_id), else_=Commission.buyer_id)
IS_COMMISSION_TRANSACTION = Transaction.commission_id == Commission.id
COVER_PATH = select_authored_content(Commission.ref_image_paths[1], Commission.buyer_id)

SELECT_SUMMARIES = select(
    Commission.id,
    Commission.buyer_id,
    Commission.artist_id,
    Commission.subject_type,
    select_authored_content(Commission.description, Commission.buyer_id).label("description"),
    Commission.budget,
    Commission.deadline,
    Commission.state,
    Commission.quoted_price,
    Commission.created_at,
    select(Transaction.id).where(IS_COMMISSION_TRANSACTION).label("transaction_id"),
    select(Transaction.state).where(IS_COMMISSION_TRANSACTION).label("transaction_state"),
    case((IS_BUYER, PartyRole.BUYER.value), else_=PartyRole.SELLER.value).label("role"),
    select_user_summary(COUNTERPARTY_ID).label("counterparty"),
).where(or_(IS_BUYER, Commission.artist_id == VIEWER_ID))

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    select_authored_content(Commission.size_note, Commission.buyer_id).label("size_note"),
    select_authored_content(Commission.ref_image_paths, Commission.buyer_id).label("image_paths"),
).where(Commission.id == bindparam("commission_id"))

COMMISSIONS = PagedQuery(
    Page[CommissionSummary],
    SELECT_SUMMARIES.add_columns(select_image(COVER_PATH).label("cover")),
    sort_key=[
        cast(Commission.state == CommissionState.SENT, Integer),
        Commission.created_at,
        Commission.id,
    ],
)


async def list_commissions(
    session: AsyncSession, settings: Settings, viewer_id: UUID, cursor: str | None
) -> Page[CommissionSummary]:
    page = await COMMISSIONS.fetch_page(session, cursor, viewer_id=viewer_id)
    for commission in page.items:
        if commission.cover is not None:
            commission.cover = sign_image(settings, commission.cover)
    return page


async def get_commission_detail(
    session: AsyncSession, settings: Settings, viewer_id: UUID, commission_id: UUID
) -> CommissionDetail:
    parameters = {"viewer_id": viewer_id, "commission_id": commission_id}
    row = (await session.execute(SELECT_DETAIL, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("Commission", commission_id)
    unsigned_images = await list_images(session, row.image_paths or [])
    images = [sign_image(settings, image) for image in unsigned_images]
    return CommissionDetail.model_validate(
        {**row._asdict(), "ref_images": images, "cover": images[0] if images else None}
    )
