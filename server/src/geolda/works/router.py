from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import OptionalViewer
from geolda.works.artist_works import ARTIST_WORKS
from geolda.works.detail import get_work_detail
from geolda.works.related import find_related_works
from geolda.works.schemas import WorkDetail, WorkSearch, WorkSummary
from geolda.works.search import search_works

router = APIRouter(tags=["works"])


@router.get("/works")
async def list_works(
    session: RequestSession, search: Annotated[WorkSearch, Query()]
) -> Page[WorkSummary]:
    return await search_works(session, search)


@router.get("/works/{id}")
async def get_work(session: RequestSession, viewer: OptionalViewer, id: UUID) -> WorkDetail:
    return await get_work_detail(session, id, viewer.id if viewer else None)


@router.get("/works/{id}/related")
async def list_related_works(
    session: RequestSession, id: UUID, cursor: Cursor | None = None
) -> Page[WorkSummary]:
    return await find_related_works(session, id, cursor)


@router.get("/artists/{id}/works")
async def list_artist_works(
    session: RequestSession, id: UUID, cursor: Cursor | None = None
) -> Page[WorkSummary]:
    return await ARTIST_WORKS.fetch_page(session, cursor, artist_id=id)
