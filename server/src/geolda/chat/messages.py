"""Sending, hiding and restoring messages. Each holds the conversation's row lock."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.chat.conversations import lock_own_conversation, require_messageable_user
from geolda.chat.queries import (
    SELECT_MESSAGE_BY_CLIENT_ID,
    count_later_messages,
    sign_message_image,
)
from geolda.chat.schemas import (
    ConversationUpdatedEvent,
    MessageItem,
    MessageNewEvent,
    MessageSendFrame,
)
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.media.queries import require_owned_media
from geolda.media.schemas import StoredImage
from geolda.models.conversation import Conversation
from geolda.models.media import MediaPurpose
from geolda.models.message import Message
from geolda.models.notification import NotificationType
from geolda.notifications.service import create_notification
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.settings import Settings


def get_next_sent_at(conversation: Conversation) -> datetime:
    """Keep sent_at increasing within a conversation, even if the clock is set back."""
    if conversation.last_message_at is None:
        return get_current_time()
    return max(get_current_time(), conversation.last_message_at + timedelta(milliseconds=1))


async def build_message(
    session: AsyncSession, conversation: Conversation, sender_id: UUID, frame: MessageSendFrame
) -> MessageItem:
    image = None
    if frame.image_path is not None:
        paths = [frame.image_path]
        [media] = await require_owned_media(session, sender_id, paths, MediaPurpose.CHAT)
        image = StoredImage.model_validate(media)
    return MessageItem(
        id=uuid4(),
        conversation_id=conversation.id,
        sender_id=sender_id,
        client_id=frame.client_id,
        text=frame.text or None,
        image_path=frame.image_path,
        image=image,
        sent_at=get_next_sent_at(conversation),
    )


async def send_message(
    session: AsyncSession, settings: Settings, sender_id: UUID, frame: MessageSendFrame
) -> MessageItem:
    """Store the message, or return the one already stored with the frame's `client_id`."""
    conversation = await lock_own_conversation(session, sender_id, frame.conversation_id)
    key = {"conversation_id": conversation.id, "sender_id": sender_id, "client_id": frame.client_id}
    stored_row = (await session.execute(SELECT_MESSAGE_BY_CLIENT_ID, key)).one_or_none()
    if stored_row is not None:
        message = MessageItem.model_validate(stored_row._asdict())
        sign_message_image(settings, message)
        return message

    recipient_id = conversation.get_counterparty_id(sender_id)
    await require_messageable_user(session, sender_id, recipient_id)
    message = await build_message(session, conversation, sender_id, frame)
    session.add(Message(**message.model_dump(by_alias=False, exclude={"image"})))
    conversation.last_message_at = message.sent_at
    conversation.set_unread_count(recipient_id, conversation.get_unread_count(recipient_id) + 1)

    sign_message_image(settings, message)
    event = MessageNewEvent(recipient_id=recipient_id, message=message)
    for member_id in conversation.member_ids:
        publish_to_user(session, member_id, event)
    create_notification(
        session, recipient_id, NotificationType.MESSAGE_RECEIVED, actor_id=sender_id
    )
    return message


async def set_message_hidden(session: AsyncSession, message: Message, is_hidden: bool) -> None:
    """Hide or restore a message, and update its conversation's unread count and preview time."""
    conversation = await lock_row(session, Conversation, message.conversation_id)
    await session.refresh(message)
    if message.is_hidden == is_hidden:
        return
    message.is_hidden = is_hidden

    # The unread messages are always the last `unread_count` visible ones that were received.
    recipient_id = conversation.get_counterparty_id(message.sender_id)
    unread_count = conversation.get_unread_count(recipient_id)
    if await count_later_messages(session, message, recipient_id) < unread_count:
        conversation.set_unread_count(recipient_id, unread_count + (-1 if is_hidden else 1))
        publish_to_user(session, recipient_id, BadgeUpdateEvent())

    conversation.last_message_at = await session.scalar(
        select(func.max(Message.sent_at)).where(
            Message.conversation_id == conversation.id, ~Message.is_hidden
        )
    )
    event = ConversationUpdatedEvent(conversation_id=conversation.id)
    for member_id in conversation.member_ids:
        publish_to_user(session, member_id, event)
