from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field

from geolda.models.transaction import DeclineReason, TransactionState
from geolda.schemas import ApiModel, MultilineText, Price
from geolda.transactions import rules
from geolda.transactions.rules import PartyRole, TransactionAction
from geolda.users.schemas import UserSummary
from geolda.works.schemas import WorkReference


class TransactionOrigin(StrEnum):
    PURCHASE = "purchase"
    AUCTION = "auction"
    COMMISSION = "commission"


class PurchaseRequest(ApiModel):
    work_id: UUID
    expected_price: Price | None = None


class Cancellation(ApiModel):
    reason: Annotated[MultilineText, Field(min_length=1, max_length=300)]


class RatingSummary(ApiModel):
    """`comment` is null while the rater is hidden or deleted."""

    id: UUID
    stars: int
    comment: str | None
    created_at: datetime


class OwnRating(RatingSummary):
    is_hidden: bool

    @computed_field
    def editable_until(self) -> datetime:
        return self.created_at + rules.RATING_EDIT_PERIOD


class TransactionSummary(ApiModel):
    """`work` and `commissionDescription` are null once the subject is hidden or purged."""

    id: UUID
    origin: TransactionOrigin
    work_id: UUID | None
    work: WorkReference | None
    commission_id: UUID | None
    commission_description: str | None
    buyer_id: UUID
    seller_id: UUID
    amount: int
    state: TransactionState
    created_at: datetime
    updated_at: datetime
    buyer_completed_at: datetime | None
    seller_completed_at: datetime | None

    # The remaining fields depend on the viewer.
    role: PartyRole
    counterparty: UserSummary
    own_rating: OwnRating | None

    @computed_field
    def expires_at(self) -> datetime | None:
        is_requested = self.state is TransactionState.REQUESTED
        return self.created_at + rules.REQUEST_TIMEOUT if is_requested else None

    @computed_field
    def allowed_actions(self) -> list[TransactionAction]:
        if self.state is not TransactionState.COMPLETED:
            return rules.get_state_actions(self, self.role)
        is_ratee_visible = self.counterparty.display_name is not None
        is_rating_open = self.own_rating is None or rules.can_edit_rating(self.own_rating)
        return [TransactionAction.RATE] if is_ratee_visible and is_rating_open else []


class TransactionDetail(TransactionSummary):
    commission_budget: int | None
    promised_at: datetime | None
    completed_at: datetime | None
    decline_reason: DeclineReason | None
    cancel_reason: str | None
    cancelled_by_id: UUID | None
    received_rating: RatingSummary | None


class OpenTransaction(ApiModel):
    transaction: TransactionSummary | None


class TransactionUpdatedEvent(ApiModel):
    type: Literal["transaction.updated"] = "transaction.updated"
    transaction_id: UUID
