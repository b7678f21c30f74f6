from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field

from geolda.commissions import rules
from geolda.commissions.rules import CommissionAction
from geolda.media.schemas import MediaPath, StoredImage
from geolda.models.commission import CommissionState, SubjectType
from geolda.models.transaction import TransactionState
from geolda.schemas import ApiModel, ClientId, MultilineText, Price, SingleLineText
from geolda.transactions.rules import PartyRole
from geolda.users.schemas import UserSummary


def validate_deadline(deadline: date) -> date:
    if rules.has_deadline_passed(deadline):
        raise ValueError(f"deadline={deadline} is before the current date in Korea")
    return deadline


def remove_duplicate_paths(paths: list[str]) -> list[str]:
    return list(dict.fromkeys(paths))


class CommissionInput(ApiModel):
    """A repeated `clientId` returns the commission that it created."""

    artist_id: UUID
    subject_type: SubjectType
    description: Annotated[MultilineText, Field(min_length=1, max_length=1000)]
    ref_image_paths: Annotated[
        list[MediaPath], Field(max_length=5), AfterValidator(remove_duplicate_paths)
    ] = Field(default_factory=list)
    size_note: Annotated[SingleLineText, Field(min_length=1, max_length=100)]
    budget: Price
    deadline: Annotated[date, AfterValidator(validate_deadline)]
    client_id: ClientId | None = None


class Quote(ApiModel):
    quoted_price: Price


class CommissionSummary(ApiModel):
    """The buyer's text and images are omitted while the buyer is hidden or deleted."""

    id: UUID
    buyer_id: UUID
    artist_id: UUID
    subject_type: SubjectType
    description: str | None
    cover: StoredImage | None
    budget: int
    deadline: date
    state: CommissionState
    quoted_price: int | None
    created_at: datetime
    transaction_id: UUID | None
    transaction_state: TransactionState | None

    # The remaining fields depend on the viewer. The artist has role=seller.
    role: PartyRole
    counterparty: UserSummary

    @computed_field
    def allowed_actions(self) -> list[CommissionAction]:
        return rules.get_allowed_actions(self.state, self.deadline, self.role)


class CommissionDetail(CommissionSummary):
    size_note: str | None
    ref_images: list[StoredImage]

    @computed_field
    def ref_image_paths(self) -> list[str]:
        return [image.path for image in self.ref_images]


class CommissionUpdatedEvent(ApiModel):
    type: Literal["commission.updated"] = "commission.updated"
    commission_id: UUID
