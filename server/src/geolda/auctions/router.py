from uuid import UUID

from fastapi import APIRouter

from geolda.auctions import queries, service
from geolda.auctions.schemas import (
    MaximumUpdate,
    MyOfferItem,
    OfferHistoryItem,
    OfferRequest,
    OfferResult,
)
from geolda.dependencies import AppDatabase, RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, OptionalViewer, SignedInViewer
from geolda.works.schemas import BidStatus

router = APIRouter(tags=["auctions"])


@router.post("/works/{id}/offers", status_code=201)
async def create_offer(
    database: AppDatabase, viewer: ActiveViewer, id: UUID, body: OfferRequest
) -> OfferResult:
    return await service.create_offer(database, viewer.id, id, body)


@router.get("/works/{id}/offers")
async def list_offers(
    session: RequestSession, viewer: OptionalViewer, id: UUID, cursor: Cursor | None = None
) -> Page[OfferHistoryItem]:
    return await queries.list_offers(session, id, viewer.id if viewer else None, cursor)


@router.put("/works/{id}/offers/maximum", status_code=204)
async def set_offer_maximum(
    database: AppDatabase, viewer: ActiveViewer, id: UUID, body: MaximumUpdate
) -> None:
    await service.update_maximum(database, viewer.id, id, body.maximum_amount)


@router.delete("/works/{id}/offers/maximum", status_code=204)
async def remove_offer_maximum(database: AppDatabase, viewer: ActiveViewer, id: UUID) -> None:
    await service.update_maximum(database, viewer.id, id, None)


@router.get("/me/offers")
async def list_my_offers(
    session: RequestSession,
    viewer: SignedInViewer,
    status: BidStatus | None = None,
    cursor: Cursor | None = None,
) -> Page[MyOfferItem]:
    return await queries.list_my_offers(session, viewer.id, status, cursor)
