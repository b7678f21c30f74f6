"""Keeps each user's rating_sum and rating_count equal to their ratings that are not hidden.

A rating is locked after its transaction and before its ratee.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode
from geolda.models.notification import NotificationType
from geolda.models.rating import Rating
from geolda.models.transaction import Transaction, TransactionState
from geolda.models.user import User, UserStatus
from geolda.ratings.schemas import RatingInput
from geolda.transactions import rules
from geolda.transactions.events import notify_counterparty, publish_transaction_update
from geolda.transactions.schemas import OwnRating

LOCK_OWN_RATING = (
    select(Rating)
    .where(
        Rating.transaction_id == bindparam("transaction_id"),
        Rating.rater_id == bindparam("rater_id"),
    )
    .with_for_update(key_share=True)
)


async def lock_completed_transaction(
    session: AsyncSession, rater_id: UUID, transaction_id: UUID
) -> Transaction:
    transaction = await lock_row(session, Transaction, transaction_id)
    rules.require_party_role(transaction, rater_id)
    if transaction.state is not TransactionState.COMPLETED:
        raise ApiError(
            ErrorCode.INVALID_STATE,
            f"a rating requires state=completed, not state={transaction.state}",
        )
    return transaction


async def lock_editable_rating(
    session: AsyncSession, rater_id: UUID, transaction_id: UUID
) -> Rating | None:
    parameters = {"transaction_id": transaction_id, "rater_id": rater_id}
    rating = await session.scalar(LOCK_OWN_RATING, parameters)
    if rating is not None and not rules.can_edit_rating(rating):
        raise ApiError(
            ErrorCode.RATING_LOCKED,
            f"rating_id={rating.id} is hidden or older than {rules.RATING_EDIT_PERIOD.days} days",
        )
    return rating


async def rate_transaction(
    session: AsyncSession, rater_id: UUID, transaction_id: UUID, rating_input: RatingInput
) -> OwnRating:
    transaction = await lock_completed_transaction(session, rater_id, transaction_id)
    rating = await lock_editable_rating(session, rater_id, transaction_id)
    ratee = await lock_row(session, User, rules.get_counterparty_id(transaction, rater_id))
    if ratee.status is not UserStatus.ACTIVE:
        raise ApiError(ErrorCode.USER_UNAVAILABLE, f"ratee_id={ratee.id} is unavailable")

    if rating is None:
        rating = Rating(transaction_id=transaction_id, rater_id=rater_id, ratee_id=ratee.id)
        session.add(rating)
        ratee.rating_count += 1
        notify_counterparty(session, transaction, rater_id, NotificationType.RATING_RECEIVED)
    else:
        ratee.rating_sum -= rating.stars
    ratee.rating_sum += rating_input.stars
    rating.stars = rating_input.stars
    rating.comment = rating_input.comment
    await session.flush()
    publish_transaction_update(session, transaction)
    return OwnRating.model_validate(rating)


async def set_rating_hidden(session: AsyncSession, rating_id: UUID, is_hidden: bool) -> None:
    """Hide or restore a rating and adjust the ratee's totals. Idempotent."""
    rating = await lock_row(session, Rating, rating_id)
    if rating.is_hidden == is_hidden:
        return
    rating.is_hidden = is_hidden
    ratee = await lock_row(session, User, rating.ratee_id)
    count_delta = -1 if is_hidden else 1
    ratee.rating_count += count_delta
    ratee.rating_sum += count_delta * rating.stars
