"""Events that more than one feature publishes. A feature's own events are in its schemas."""

from typing import Literal
from uuid import UUID

from geolda.schemas import ApiModel


class WorkUpdatedEvent(ApiModel):
    type: Literal["work.updated"] = "work.updated"
    work_id: UUID


class BadgeUpdateEvent(ApiModel):
    """The counts of GET /me/badges changed."""

    type: Literal["badge.update"] = "badge.update"
