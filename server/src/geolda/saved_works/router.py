from uuid import UUID

from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.saved_works import service
from geolda.saved_works.queries import SAVED_WORKS
from geolda.saved_works.schemas import SavedWorkIds
from geolda.users.authentication import ActiveViewer, SignedInViewer
from geolda.works.schemas import WorkSummary

router = APIRouter(tags=["savedWorks"])


@router.get("/me/saved-work-ids")
async def get_saved_work_ids(session: RequestSession, viewer: SignedInViewer) -> SavedWorkIds:
    return await service.get_saved_work_ids(session, viewer.id)


@router.put("/works/{id}/save", status_code=204)
async def save_work(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.save_work(session, viewer.id, id)


@router.delete("/works/{id}/save", status_code=204)
async def unsave_work(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.unsave_work(session, viewer.id, id)


@router.get("/me/saved-works")
async def list_saved_works(
    session: RequestSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[WorkSummary]:
    return await SAVED_WORKS.fetch_page(session, cursor, user_id=viewer.id)
