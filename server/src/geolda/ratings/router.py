from uuid import UUID

from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.ratings import queries, service
from geolda.ratings.schemas import RatingInput, Review
from geolda.transactions.schemas import OwnRating
from geolda.users.authentication import ActiveViewer

router = APIRouter(tags=["ratings"])


@router.put("/transactions/{id}/rating")
async def rate_transaction(
    session: RequestSession, viewer: ActiveViewer, id: UUID, rating_input: RatingInput
) -> OwnRating:
    return await service.rate_transaction(session, viewer.id, id, rating_input)


@router.get("/users/{id}/reviews")
async def list_reviews(
    session: RequestSession, id: UUID, cursor: Cursor | None = None
) -> Page[Review]:
    return await queries.list_reviews(session, id, cursor)
