from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, Uuid, and_, bindparam, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.errors import NotFoundError
from geolda.json_columns import build_json_object
from geolda.models.commission import Commission
from geolda.models.rating import Rating
from geolda.models.transaction import OPEN_TRANSACTION_STATES, Transaction
from geolda.models.user import User, UserStatus
from geolda.models.work import SaleType, Work
from geolda.pagination import Page, PagedQuery
from geolda.transactions.rules import PartyRole
from geolda.transactions.schemas import (
    OpenTransaction,
    TransactionDetail,
    TransactionOrigin,
    TransactionSummary,
)
from geolda.users.queries import VIEWER_ID, select_user_summary
from geolda.works.queries import select_work_reference


def select_authored_content(
    content: SQLColumnExpression[Any], author_id: SQLColumnExpression[Any]
) -> ScalarSelect[Any]:
    """Return `content`, or NULL while its author is hidden or deleted."""
    author = aliased(User)
    return (
        select(content)
        .where(author.id == author_id, author.status == UserStatus.ACTIVE)
        .correlate_except(author)
        .scalar_subquery()
    )


COUNTERPARTY_ID = bindparam("counterparty_id", type_=Uuid)
IS_BUYER = Transaction.buyer_id == VIEWER_ID
IS_SELLER = Transaction.seller_id == VIEWER_ID

SALE_TYPE = select(Work.sale_type).where(Work.id == Transaction.work_id).scalar_subquery()
ORIGIN = case(
    (Transaction.commission_id.is_not(None), TransactionOrigin.COMMISSION.value),
    (SALE_TYPE == SaleType.AUCTION, TransactionOrigin.AUCTION.value),
    else_=TransactionOrigin.PURCHASE.value,
)

IS_TRANSACTION_COMMISSION = Commission.id == Transaction.commission_id
COMMISSION_DESCRIPTION = select_authored_content(Commission.description, Commission.buyer_id)

SELECT_RATING = select(
    build_json_object(
        id=Rating.id,
        stars=Rating.stars,
        comment=select_authored_content(Rating.comment, Rating.rater_id),
        is_hidden=Rating.is_hidden,
        created_at=Rating.created_at,
    )
).where(Rating.transaction_id == Transaction.id)

SELECT_SUMMARIES = select(
    Transaction.id,
    ORIGIN.label("origin"),
    Transaction.work_id,
    select_work_reference(Transaction.work_id).label("work"),
    Transaction.commission_id,
    select(COMMISSION_DESCRIPTION).where(IS_TRANSACTION_COMMISSION).label("commission_description"),
    Transaction.buyer_id,
    Transaction.seller_id,
    Transaction.amount,
    Transaction.state,
    Transaction.created_at,
    Transaction.updated_at,
    Transaction.buyer_completed_at,
    Transaction.seller_completed_at,
    case((IS_BUYER, PartyRole.BUYER.value), else_=PartyRole.SELLER.value).label("role"),
    select_user_summary(case((IS_BUYER, Transaction.seller_id), else_=Transaction.buyer_id)).label(
        "counterparty"
    ),
    SELECT_RATING.where(Rating.rater_id == VIEWER_ID).label("own_rating"),
)

SELECT_DETAIL = SELECT_SUMMARIES.add_columns(
    select(Commission.budget).where(IS_TRANSACTION_COMMISSION).label("commission_budget"),
    Transaction.promised_at,
    Transaction.completed_at,
    Transaction.decline_reason,
    select_authored_content(Transaction.cancel_reason, Transaction.cancelled_by_id).label(
        "cancel_reason"
    ),
    Transaction.cancelled_by_id,
    SELECT_RATING.where(Rating.rater_id != VIEWER_ID, ~Rating.is_hidden).label("received_rating"),
).where(Transaction.id == bindparam("transaction_id"), or_(IS_BUYER, IS_SELLER))

SELECT_OPEN_TRANSACTION = (
    SELECT_SUMMARIES.where(
        Transaction.state.in_(OPEN_TRANSACTION_STATES),
        or_(
            and_(IS_BUYER, Transaction.seller_id == COUNTERPARTY_ID),
            and_(IS_SELLER, Transaction.buyer_id == COUNTERPARTY_ID),
        ),
    )
    .order_by(Transaction.updated_at.desc())
    .limit(1)
)

# A commission's transaction is listed with its commission, until a purge deletes that.
TRANSACTIONS_BY_ROLE = {
    role: PagedQuery(
        Page[TransactionSummary],
        SELECT_SUMMARIES.where(has_role, Transaction.commission_id.is_(None)),
        sort_key=[Transaction.created_at, Transaction.id],
    )
    for role, has_role in [(PartyRole.BUYER, IS_BUYER), (PartyRole.SELLER, IS_SELLER)]
}


async def list_transactions(
    session: AsyncSession, viewer_id: UUID, role: PartyRole, cursor: str | None
) -> Page[TransactionSummary]:
    return await TRANSACTIONS_BY_ROLE[role].fetch_page(session, cursor, viewer_id=viewer_id)


async def get_transaction_detail(
    session: AsyncSession, viewer_id: UUID, transaction_id: UUID
) -> TransactionDetail:
    parameters = {"viewer_id": viewer_id, "transaction_id": transaction_id}
    row = (await session.execute(SELECT_DETAIL, parameters)).one_or_none()
    if row is None:
        raise NotFoundError("Transaction", transaction_id)
    return TransactionDetail.model_validate(row._asdict())


async def get_open_transaction(
    session: AsyncSession, viewer_id: UUID, counterparty_id: UUID
) -> OpenTransaction:
    parameters = {"viewer_id": viewer_id, "counterparty_id": counterparty_id}
    row = (await session.execute(SELECT_OPEN_TRANSACTION, parameters)).one_or_none()
    return OpenTransaction.model_validate({"transaction": row._asdict() if row else None})
