from uuid import UUID

from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.transactions import actions, purchase, queries
from geolda.transactions.rules import PartyRole
from geolda.transactions.schemas import (
    Cancellation,
    OpenTransaction,
    PurchaseRequest,
    TransactionDetail,
    TransactionSummary,
)
from geolda.users.authentication import ActiveViewer, SignedInViewer

router = APIRouter(tags=["transactions"])


@router.post("/transactions", status_code=201)
async def request_purchase(
    session: RequestSession, viewer: ActiveViewer, request: PurchaseRequest
) -> TransactionDetail:
    return await purchase.request_purchase(session, viewer.id, request)


@router.get("/transactions")
async def list_transactions(
    session: RequestSession,
    viewer: SignedInViewer,
    role: PartyRole = PartyRole.BUYER,
    cursor: Cursor | None = None,
) -> Page[TransactionSummary]:
    return await queries.list_transactions(session, viewer.id, role, cursor)


@router.get("/transactions/{id}")
async def get_transaction(
    session: RequestSession, viewer: SignedInViewer, id: UUID
) -> TransactionDetail:
    return await queries.get_transaction_detail(session, viewer.id, id)


@router.get("/users/{id}/open-transaction")
async def get_open_transaction(
    session: RequestSession, viewer: SignedInViewer, id: UUID
) -> OpenTransaction:
    """The most recently updated open transaction between the viewer and this user."""
    return await queries.get_open_transaction(session, viewer.id, id)


@router.post("/transactions/{id}/promise")
async def promise_transaction(
    session: RequestSession, viewer: ActiveViewer, id: UUID
) -> TransactionDetail:
    return await actions.promise_transaction(session, viewer.id, id)


@router.post("/transactions/{id}/decline")
async def decline_transaction(
    session: RequestSession, viewer: ActiveViewer, id: UUID
) -> TransactionDetail:
    return await actions.decline_transaction(session, viewer.id, id)


@router.post("/transactions/{id}/cancel")
async def cancel_transaction(
    session: RequestSession, viewer: ActiveViewer, id: UUID, cancellation: Cancellation
) -> TransactionDetail:
    return await actions.cancel_transaction(session, viewer.id, id, cancellation.reason)


@router.post("/transactions/{id}/complete")
async def complete_transaction(
    session: RequestSession, viewer: ActiveViewer, id: UUID
) -> TransactionDetail:
    return await actions.complete_transaction(session, viewer.id, id)
