"""What a transaction's state permits. Services enforce these rules and responses report them."""

from datetime import datetime, timedelta
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from geolda.clock import get_current_time
from geolda.errors import NotFoundError
from geolda.models.transaction import Transaction, TransactionState

REQUEST_TIMEOUT = timedelta(hours=72)
COMPLETION_REMINDER_DELAY = timedelta(days=3)
RATING_EDIT_PERIOD = timedelta(days=7)


class PartyRole(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"


class TransactionAction(StrEnum):
    PROMISE = "promise"
    DECLINE = "decline"
    CANCEL = "cancel"
    COMPLETE = "complete"
    RATE = "rate"


class TransactionProgress(Protocol):
    """The fields that the rules read, from a Transaction entity or a response schema."""

    state: TransactionState
    created_at: datetime
    buyer_completed_at: datetime | None
    seller_completed_at: datetime | None


class RatingState(Protocol):
    is_hidden: bool
    created_at: datetime


def require_party_role(transaction: Transaction, user_id: UUID) -> PartyRole:
    if user_id not in (transaction.buyer_id, transaction.seller_id):
        raise NotFoundError("Transaction", transaction.id)
    return PartyRole.BUYER if user_id == transaction.buyer_id else PartyRole.SELLER


def get_counterparty_id(transaction: Transaction, user_id: UUID) -> UUID:
    return transaction.seller_id if user_id == transaction.buyer_id else transaction.buyer_id


def is_request_expired(transaction: TransactionProgress) -> bool:
    """True from the timeout on, even before the job has declined the request."""
    return get_current_time() >= transaction.created_at + REQUEST_TIMEOUT


def can_edit_rating(rating: RatingState) -> bool:
    return not rating.is_hidden and get_current_time() < rating.created_at + RATING_EDIT_PERIOD


def get_state_actions(transaction: TransactionProgress, role: PartyRole) -> list[TransactionAction]:
    """Return the actions with which `role` can advance or end the transaction."""
    is_seller = role is PartyRole.SELLER
    is_requested = transaction.state is TransactionState.REQUESTED
    is_promised = transaction.state is TransactionState.PROMISED
    can_answer = is_requested and is_seller and not is_request_expired(transaction)
    marked_at = transaction.seller_completed_at if is_seller else transaction.buyer_completed_at
    is_allowed_by_action = {
        TransactionAction.PROMISE: can_answer,
        TransactionAction.DECLINE: can_answer,
        TransactionAction.CANCEL: is_promised or (is_requested and not is_seller),
        TransactionAction.COMPLETE: is_promised and marked_at is None,
    }
    return [action for action, is_allowed in is_allowed_by_action.items() if is_allowed]
