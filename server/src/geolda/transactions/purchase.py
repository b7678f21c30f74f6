"""A buyer's request for a fixed-price work."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.models.notification import NotificationType
from geolda.models.transaction import Transaction
from geolda.models.work import Work, WorkStatus
from geolda.transactions.events import notify_counterparty
from geolda.transactions.queries import get_transaction_detail
from geolda.transactions.schemas import PurchaseRequest, TransactionDetail
from geolda.transactions.service import insert_transaction
from geolda.users.service import require_reachable_user
from geolda.works.rules import is_open_for_requests


def require_requestable_work(work: Work, expected_price: int | None) -> None:
    if work.status in (WorkStatus.DRAFT, WorkStatus.HIDDEN):
        raise NotFoundError("Work", work.id)
    if not is_open_for_requests(work):
        raise ApiError(
            ErrorCode.WORK_UNAVAILABLE,
            f"work_id={work.id} has status={work.status} and sale_type={work.sale_type}",
        )
    if expected_price is not None and expected_price != work.price:
        raise ApiError(
            ErrorCode.PRICE_CHANGED,
            f"expected_price={expected_price} differs from price={work.price}",
            current_price=work.price,
        )


async def request_purchase(
    session: AsyncSession, buyer_id: UUID, request: PurchaseRequest
) -> TransactionDetail:
    work = await lock_row(session, Work, request.work_id)
    require_requestable_work(work, request.expected_price)
    await require_reachable_user(session, buyer_id, work.seller_id)

    transaction = Transaction(
        work_id=work.id, buyer_id=buyer_id, seller_id=work.seller_id, amount=work.price
    )
    try:
        await insert_transaction(session, transaction)
    except IntegrityError as error:
        # The checks above leave uq_transactions_open_request as the only violable constraint.
        raise ApiError(
            ErrorCode.REQUEST_EXISTS,
            f"buyer_id={buyer_id} has an open request for work_id={request.work_id}",
        ) from error
    notify_counterparty(session, transaction, buyer_id, NotificationType.PURCHASE_REQUESTED)
    return await get_transaction_detail(session, buyer_id, transaction.id)
