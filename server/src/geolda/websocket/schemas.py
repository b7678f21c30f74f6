"""Every frame of the /ws protocol. The OpenAPI file includes them, so the app's types do too."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from geolda.auctions.schemas import OfferNewEvent
from geolda.commissions.schemas import CommissionUpdatedEvent
from geolda.realtime.events import BadgeUpdateEvent, WorkUpdatedEvent
from geolda.schemas import ApiModel
from geolda.transactions.schemas import TransactionUpdatedEvent


class PingFrame(ApiModel):
    type: Literal["ping"]


class WorkSubscribeFrame(ApiModel):
    type: Literal["work.subscribe"]
    work_id: UUID


class WorkUnsubscribeFrame(ApiModel):
    type: Literal["work.unsubscribe"]
    work_id: UUID


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class WorkSubscribedEvent(ApiModel):
    """From this event on the client misses no change to the work, so it refetches it once."""

    type: Literal["work.subscribed"] = "work.subscribed"
    work_id: UUID


ClientFrameType = PingFrame | WorkSubscribeFrame | WorkUnsubscribeFrame
ServerEventType = (
    PongEvent
    | BadgeUpdateEvent
    | WorkSubscribedEvent
    | WorkUpdatedEvent
    | OfferNewEvent
    | TransactionUpdatedEvent
    | CommissionUpdatedEvent
)


class ClientFrame(RootModel[Annotated[ClientFrameType, Field(discriminator="type")]]):
    pass


class ServerEvent(RootModel[Annotated[ServerEventType, Field(discriminator="type")]]):
    pass
