"""Every frame of the /ws protocol. The OpenAPI file includes them, so the app's types do too."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from geolda.auctions.schemas import OfferNewEvent
from geolda.chat.schemas import (
    ConversationUpdatedEvent,
    MessageAckEvent,
    MessageNewEvent,
    MessageSendFrame,
)
from geolda.commissions.schemas import CommissionUpdatedEvent
from geolda.errors import ErrorCode
from geolda.realtime.events import BadgeUpdateEvent, WorkUpdatedEvent
from geolda.schemas import ApiModel, ClientId
from geolda.transactions.schemas import TransactionUpdatedEvent


class PingFrame(ApiModel):
    type: Literal["ping"]


class WorkSubscribeFrame(ApiModel):
    type: Literal["work.subscribe"]
    work_id: UUID


class WorkUnsubscribeFrame(ApiModel):
    type: Literal["work.unsubscribe"]
    work_id: UUID


class FrameReference(ApiModel):
    """The part of a frame that identifies it in an error, even if the rest is invalid."""

    client_id: ClientId


class FrameErrorEvent(ApiModel):
    """Answers a refused frame, with the codes of ErrorResponse. The socket stays open."""

    type: Literal["error"] = "error"
    client_id: str | None
    code: ErrorCode
    message: str
    retry_after_seconds: int | None


class PongEvent(ApiModel):
    type: Literal["pong"] = "pong"


class WorkSubscribedEvent(ApiModel):
    """From this event on the client misses no change to the work, so it refetches it once."""

    type: Literal["work.subscribed"] = "work.subscribed"
    work_id: UUID


ClientFrameType = PingFrame | WorkSubscribeFrame | WorkUnsubscribeFrame | MessageSendFrame
ServerEventType = (
    PongEvent
    | FrameErrorEvent
    | BadgeUpdateEvent
    | MessageAckEvent
    | MessageNewEvent
    | ConversationUpdatedEvent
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
