from typing import Literal
from uuid import UUID

from geolda.schemas import ApiModel


class CommissionUpdatedEvent(ApiModel):
    type: Literal["commission.updated"] = "commission.updated"
    commission_id: UUID
