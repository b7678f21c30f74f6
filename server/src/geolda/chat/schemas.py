from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from geolda.errors import ErrorCode
from geolda.media.schemas import MediaPath, StoredImage
from geolda.schemas import ApiModel, ClientId, MultilineText
from geolda.users.schemas import UserSummary

MAXIMUM_TEXT_LENGTH = 1000


class ConversationRequest(ApiModel):
    recipient_id: UUID


class ConversationReference(ApiModel):
    id: UUID
    member_ids: list[UUID]


class MessagePreview(ApiModel):
    id: UUID
    sender_id: UUID
    # None for a message that holds only an image.
    text: str | None


class ConversationSummary(ApiModel):
    id: UUID
    counterparty: UserSummary
    unread_count: int
    last_message_at: datetime
    last_message: MessagePreview | None


class ConversationDetail(ApiModel):
    """`id` is null until either member opens the conversation with POST /conversations."""

    id: UUID | None
    counterparty: UserSummary
    # The code with which `message.send` would currently be refused.
    send_error_code: ErrorCode | None


class MessageItem(ApiModel):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    client_id: str
    text: str | None
    image_path: str | None
    image: StoredImage | None
    sent_at: datetime


class ReadPosition(ApiModel):
    """The newest message that the viewer has seen. Later messages stay unread."""

    message_id: UUID


class MessageSendFrame(ApiModel):
    type: Literal["message.send"]
    conversation_id: UUID
    client_id: ClientId
    text: Annotated[MultilineText, Field(max_length=MAXIMUM_TEXT_LENGTH)] | None = None
    image_path: MediaPath | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not (self.text or self.image_path):
            raise ValueError("a message needs non-blank text or an imagePath")
        return self


class MessageAckEvent(ApiModel):
    """Sent after the commit. A repeated `clientId` is acknowledged with the first message."""

    type: Literal["message.ack"] = "message.ack"
    client_id: str
    message: MessageItem


class MessageNewEvent(ApiModel):
    """Sent to both members.

    It fits in a NOTIFY payload: normalized text has no control character but the line feed, so
    no character takes more than 4 bytes after two rounds of JSON escaping.
    """

    type: Literal["message.new"] = "message.new"
    recipient_id: UUID
    message: MessageItem


class ConversationUpdatedEvent(ApiModel):
    """A moderator hid or restored one of the conversation's messages."""

    type: Literal["conversation.updated"] = "conversation.updated"
    conversation_id: UUID
