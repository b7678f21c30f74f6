import logging
from dataclasses import dataclass
from uuid import UUID

from geolda.chat.messages import send_message
from geolda.chat.schemas import MessageAckEvent, MessageSendFrame
from geolda.database import Database
from geolda.error_handlers import convert_unexpected_error
from geolda.errors import ApiError, ErrorCode
from geolda.rate_limits import MESSAGE_BY_USER, enforce_rate_limit
from geolda.realtime.hub import CloseCode, EventHub, Subscriber
from geolda.realtime.publisher import get_work_topic
from geolda.settings import Settings
from geolda.users.authentication import Viewer, authenticate_token, require_active_viewer
from geolda.websocket.parsing import decode_frame, get_client_id, validate_frame
from geolda.websocket.schemas import (
    ClientFrameType,
    FrameErrorEvent,
    PingFrame,
    PongEvent,
    ServerEventType,
    WorkSubscribedEvent,
    WorkSubscribeFrame,
    WorkUnsubscribeFrame,
)

logger = logging.getLogger(__name__)

# Includes a signed-in user's own topic.
MAXIMUM_SUBSCRIPTION_COUNT = 100


@dataclass(slots=True)
class FrameHandler:
    """Answers the frames of one socket. `access_token` is None for a guest."""

    database: Database
    settings: Settings
    hub: EventHub
    subscriber: Subscriber
    access_token: str | None

    async def handle_frame(self, text: str | None) -> ServerEventType | None:
        """Return the reply, if the frame has one. Any failure becomes an error event."""
        payload = None
        try:
            payload = decode_frame(text)
            return await self._dispatch_frame(validate_frame(payload))
        except ApiError as error:
            body = error.body
        except Exception as error:
            body = convert_unexpected_error(error).body
            logger.exception("a WebSocket frame failed: %s", body.message)
        return FrameErrorEvent(client_id=get_client_id(payload), **dict(body))

    async def _dispatch_frame(self, frame: ClientFrameType) -> ServerEventType | None:
        match frame:
            case PingFrame():
                return PongEvent()
            case WorkSubscribeFrame():
                return self._subscribe_to_work(frame.work_id)
            case WorkUnsubscribeFrame():
                self.hub.remove_subscription(self.subscriber, get_work_topic(frame.work_id))
                return None
            case MessageSendFrame():
                return await self._send_message(frame)

    def _subscribe_to_work(self, work_id: UUID) -> WorkSubscribedEvent:
        topic = get_work_topic(work_id)
        if len(self.subscriber.topics | {topic}) > MAXIMUM_SUBSCRIPTION_COUNT:
            raise ApiError(
                ErrorCode.BAD_REQUEST,
                f"a socket can have at most {MAXIMUM_SUBSCRIPTION_COUNT} subscriptions",
            )
        self.hub.add_subscription(self.subscriber, topic)
        return WorkSubscribedEvent(work_id=work_id)

    async def _send_message(self, frame: MessageSendFrame) -> MessageAckEvent:
        sender = require_active_viewer(await self._authenticate_viewer())
        await enforce_rate_limit(self.database, MESSAGE_BY_USER, sender.id)
        async with self.database.begin_transaction() as session:
            message = await send_message(session, self.settings, sender.id, frame)
        return MessageAckEvent(client_id=frame.client_id, message=message)

    async def _authenticate_viewer(self) -> Viewer:
        if self.access_token is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED, "the handshake had no bearer token")
        try:
            return await authenticate_token(self.database, self.settings, self.access_token)
        except ApiError:
            self.subscriber.request_close(CloseCode.UNAUTHENTICATED)
            raise
