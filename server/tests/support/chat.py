from uuid import uuid4

import pytest

from geolda.chat.conversations import open_conversation
from geolda.chat.messages import send_message
from geolda.chat.schemas import MessageSendFrame
from geolda.models.conversation import Conversation


def build_message_frame(conversation, **overrides):
    return {
        "type": "message.send",
        "conversationId": conversation.id,
        "clientId": uuid4().hex,
        "text": "Hello",
    } | overrides


async def fetch_unread_count(client):
    return (await client.get("/me/badges")).json()["unreadMessageCount"]


@pytest.fixture
async def conversation(insert_row, buyer, seller):
    first_member_id, second_member_id = sorted([buyer.id, seller.id])
    return await insert_row(
        Conversation(first_member_id=first_member_id, second_member_id=second_member_id)
    )


@pytest.fixture
def store_message(database, settings):
    async def store_message(sender, recipient, **overrides):
        """Send through the service. `overrides` are fields of the `message.send` frame."""
        async with database.begin_transaction() as session:
            conversation = await open_conversation(session, sender.id, recipient.id)
            frame = MessageSendFrame.model_validate(build_message_frame(conversation, **overrides))
            return await send_message(session, settings, sender.id, frame)

    return store_message
