from uuid import UUID

from fastapi import APIRouter

from geolda.artists import queries, service
from geolda.artists.schemas import ArtistProfile, ArtistSummary, ArtistWithLatestWork
from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, OptionalViewer, SignedInViewer
from geolda.works.schemas import SearchQuery

router = APIRouter(tags=["artists"])


@router.get("/artists")
async def search_artists(
    session: RequestSession,
    viewer: OptionalViewer,
    query: SearchQuery,
    cursor: Cursor | None = None,
) -> Page[ArtistSummary]:
    return await queries.search_artists(session, query, viewer.id if viewer else None, cursor)


@router.get("/artists/popular")
async def list_popular_artists(
    session: RequestSession, viewer: OptionalViewer, cursor: Cursor | None = None
) -> Page[ArtistSummary]:
    viewer_id = viewer.id if viewer else None
    return await queries.POPULAR_ARTISTS.fetch_page(session, cursor, viewer_id=viewer_id)


@router.get("/artists/{id}")
async def get_artist(session: RequestSession, viewer: OptionalViewer, id: UUID) -> ArtistProfile:
    return await queries.get_artist_profile(session, id, viewer.id if viewer else None)


@router.put("/artists/{id}/follow", status_code=204)
async def follow_artist(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.follow_artist(session, viewer.id, id)


@router.delete("/artists/{id}/follow", status_code=204)
async def unfollow_artist(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.unfollow_artist(session, viewer.id, id)


@router.get("/me/following")
async def list_followed_artists(
    session: RequestSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[ArtistWithLatestWork]:
    return await queries.FOLLOWED_ARTISTS.fetch_page(session, cursor, viewer_id=viewer.id)
