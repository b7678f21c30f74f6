from uuid import UUID

from sqlalchemy import bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.models.rating import Rating
from geolda.models.transaction import Transaction
from geolda.models.user import User, UserStatus
from geolda.pagination import Page, PagedQuery
from geolda.ratings.schemas import Review
from geolda.transactions.queries import select_authored_content
from geolda.transactions.rules import PartyRole
from geolda.users.queries import select_user_summary
from geolda.works.queries import select_work_reference

IS_FROM_BUYER = Rating.rater_id == Transaction.buyer_id

# A hidden or deleted rater's stars stay listed, so that the list adds up to rating_count.
REVIEWS = PagedQuery(
    Page[Review],
    select(
        Rating.id,
        Rating.stars,
        select_authored_content(Rating.comment, Rating.rater_id).label("comment"),
        Rating.created_at,
        select_user_summary(Rating.rater_id).label("rater"),
        case((IS_FROM_BUYER, PartyRole.BUYER.value), else_=PartyRole.SELLER.value).label(
            "rater_role"
        ),
        case((IS_FROM_BUYER, select_work_reference(Transaction.work_id))).label("work"),
    )
    .join_from(Rating, Transaction, Transaction.id == Rating.transaction_id)
    .join(User, User.id == Rating.ratee_id)
    .where(
        Rating.ratee_id == bindparam("ratee_id"),
        ~Rating.is_hidden,
        User.status == UserStatus.ACTIVE,
    ),
    sort_key=[Rating.created_at, Rating.id],
)


async def list_reviews(session: AsyncSession, ratee_id: UUID, cursor: str | None) -> Page[Review]:
    return await REVIEWS.fetch_page(session, cursor, ratee_id=ratee_id)
