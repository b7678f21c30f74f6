from typing import Literal
from uuid import UUID

from geolda.schemas import ApiModel


class TransactionUpdatedEvent(ApiModel):
    type: Literal["transaction.updated"] = "transaction.updated"
    transaction_id: UUID
