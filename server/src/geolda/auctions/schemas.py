from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ValidationInfo, field_validator

from geolda.schemas import ApiModel, ClientId, Price
from geolda.works.schemas import BidStatus, WorkSummary


class OfferRequest(ApiModel):
    amount: Price
    client_id: ClientId | None = None
    maximum_amount: Price | None = None

    @field_validator("maximum_amount")
    @classmethod
    def validate_maximum_amount(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        amount = info.data.get("amount")
        if maximum is not None and amount is not None and maximum < amount:
            raise ValueError(f"maximumAmount={maximum} is below amount={amount}")
        return maximum


class MaximumUpdate(ApiModel):
    maximum_amount: Price


class AuctionState(ApiModel):
    """An auction just after an offer, as one viewer may see it."""

    work_id: UUID
    highest_offer: int
    bid_count: int
    minimum_amount: int
    ends_at: datetime
    is_highest_bidder: bool


class OfferResult(AuctionState):
    """`isHighestBidder` is false if another bidder's maximum answered the offer."""

    amount: int


class OfferNewEvent(AuctionState):
    type: Literal["offer.new"] = "offer.new"


class OfferHistoryItem(ApiModel):
    id: UUID
    amount: int
    # None for a hidden or deleted bidder.
    masked_bidder_name: str | None
    is_own_offer: bool
    # False for every other bidder's offer, because the existence of a maximum is private.
    is_automatic: bool
    created_at: datetime


class MyOfferItem(WorkSummary):
    """An auction with the viewer's highest valid offer on it."""

    bid_status: BidStatus
    offer_amount: int
    maximum_amount: int | None
