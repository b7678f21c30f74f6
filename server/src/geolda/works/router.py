from uuid import UUID

from fastapi import APIRouter, Request

from geolda.dependencies import RequestSession, get_database
from geolda.pagination import Cursor, Page
from geolda.query_strings import describe_query_string, parse_query_string
from geolda.users.authentication import OptionalViewer
from geolda.works.artist_works import ARTIST_WORKS
from geolda.works.detail import get_work_detail
from geolda.works.related import find_related_works
from geolda.works.schemas import WorkDetail, WorkSearch, WorkSummary
from geolda.works.search import search_works

router = APIRouter(tags=["works"])


@router.get("/works", openapi_extra=describe_query_string(WorkSearch))
async def list_works(request: Request) -> Page[WorkSummary]:
    return await search_works(await get_database(request), parse_query_string(request, WorkSearch))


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
