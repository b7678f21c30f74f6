from datetime import datetime
from typing import Literal
from uuid import UUID

from geolda.schemas import ApiModel


class OfferNewEvent(ApiModel):
    type: Literal["offer.new"] = "offer.new"
    work_id: UUID
    highest_offer: int
    bid_count: int
    minimum_amount: int
    ends_at: datetime
    is_highest_bidder: bool
