from uuid import UUID

from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.listings import queries, service
from geolda.listings.schemas import (
    ListingCounts,
    ListingGroup,
    ListingSummary,
    RelistRequest,
    WorkCreate,
    WorkUpdate,
)
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, SignedInViewer
from geolda.works.schemas import SearchQuery, WorkDetail

router = APIRouter(tags=["listings"])


@router.post("/works", status_code=201)
async def create_work(
    session: RequestSession, viewer: ActiveViewer, body: WorkCreate
) -> WorkDetail:
    return await service.create_draft(session, viewer.id, body)


@router.patch("/works/{id}")
async def update_work(
    session: RequestSession, viewer: ActiveViewer, id: UUID, body: WorkUpdate
) -> WorkDetail:
    return await service.update_work(session, viewer.id, id, body)


@router.delete("/works/{id}", status_code=204)
async def delete_draft(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.delete_draft(session, viewer.id, id)


@router.post("/works/{id}/publish")
async def publish_work(session: RequestSession, viewer: ActiveViewer, id: UUID) -> WorkDetail:
    return await service.publish_work(session, viewer.id, id)


@router.post("/works/{id}/withdraw")
async def withdraw_work(session: RequestSession, viewer: ActiveViewer, id: UUID) -> WorkDetail:
    return await service.withdraw_work(session, viewer.id, id)


@router.post("/works/{id}/relist", status_code=201)
async def relist_work(
    session: RequestSession, viewer: ActiveViewer, id: UUID, body: RelistRequest | None = None
) -> WorkDetail:
    return await service.relist_work(session, viewer.id, id, body.client_id if body else None)


@router.get("/me/listings")
async def list_my_listings(
    session: RequestSession,
    viewer: SignedInViewer,
    group: ListingGroup = ListingGroup.ACTIVE,
    query: SearchQuery | None = None,
    cursor: Cursor | None = None,
) -> Page[ListingSummary]:
    """The viewer's works in `group` whose title contains every word of `query`, newest first."""
    return await queries.list_listings(session, viewer.id, group, query, cursor)


@router.get("/me/listing-counts")
async def get_listing_counts(session: RequestSession, viewer: SignedInViewer) -> ListingCounts:
    return await queries.count_listings(session, viewer.id)
