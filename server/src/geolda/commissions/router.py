from uuid import UUID

from fastapi import APIRouter

from geolda.commissions import queries, service
from geolda.commissions.schemas import CommissionDetail, CommissionInput, CommissionSummary, Quote
from geolda.dependencies import AppSettings, RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, SignedInViewer

router = APIRouter(tags=["commissions"])


@router.post("/commissions", status_code=201)
async def create_commission(
    session: RequestSession,
    settings: AppSettings,
    viewer: ActiveViewer,
    commission_input: CommissionInput,
) -> CommissionDetail:
    return await service.create_commission(session, settings, viewer.id, commission_input)


@router.get("/commissions")
async def list_commissions(
    session: RequestSession,
    settings: AppSettings,
    viewer: SignedInViewer,
    cursor: Cursor | None = None,
) -> Page[CommissionSummary]:
    """The viewer's commissions in both roles: those with state=sent first, then newest first."""
    return await queries.list_commissions(session, settings, viewer.id, cursor)


@router.get("/commissions/{id}")
async def get_commission(
    session: RequestSession, settings: AppSettings, viewer: SignedInViewer, id: UUID
) -> CommissionDetail:
    return await queries.get_commission_detail(session, settings, viewer.id, id)


@router.post("/commissions/{id}/accept")
async def accept_commission(
    session: RequestSession, settings: AppSettings, viewer: ActiveViewer, id: UUID, quote: Quote
) -> CommissionDetail:
    return await service.accept_commission(session, settings, viewer.id, id, quote.quoted_price)


@router.post("/commissions/{id}/decline")
async def decline_commission(
    session: RequestSession, settings: AppSettings, viewer: ActiveViewer, id: UUID
) -> CommissionDetail:
    return await service.decline_commission(session, settings, viewer.id, id)


@router.post("/commissions/{id}/withdraw")
async def withdraw_commission(
    session: RequestSession, settings: AppSettings, viewer: ActiveViewer, id: UUID
) -> CommissionDetail:
    return await service.withdraw_commission(session, settings, viewer.id, id)
