"""The conversations of "sea", sent through the chat service and then backdated."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from dev.seed.context import SeedContext, read_artwork
from geolda.chat.messages import send_message
from geolda.chat.schemas import MessageSendFrame
from geolda.clock import get_current_time
from geolda.models.conversation import Conversation
from geolda.models.message import Message

ARTIST_KEY = "sea"
MESSAGE_INTERVAL = timedelta(minutes=4)


@dataclass(frozen=True)
class SeedMessage:
    sender_key: str
    text: str | None = None
    artwork_key: str | None = None
    is_read: bool = True


# The counterparty, the age of the first message, and the messages.
CONVERSATIONS = [
    (
        "cafe",
        timedelta(days=6),
        [
            SeedMessage("cafe", "It is on the wall by the window now."),
            SeedMessage("sea", "I hope your guests enjoy it."),
        ],
    ),
    (
        "ink",
        timedelta(days=4),
        [
            SeedMessage("sea", "I posted the brush you asked about on Monday."),
            SeedMessage("ink", "Thank you, it arrived safely."),
        ],
    ),
    (
        "bluedoor",
        timedelta(days=1),
        [
            SeedMessage("bluedoor", "Could I see the brushwork up close?"),
            SeedMessage("sea", artwork_key="hyeopjae_surf"),
            SeedMessage("sea", "Here is the foam in morning light."),
            SeedMessage("bluedoor", "Beautiful. When can you send it?"),
            SeedMessage("sea", "It goes out this afternoon."),
        ],
    ),
    (
        "kiln",
        timedelta(minutes=90),
        [
            SeedMessage("sea", "How did the winter firing go?"),
            SeedMessage("kiln", artwork_key="moon_jar", is_read=False),
        ],
    ),
    (
        "quietflat",
        timedelta(minutes=8),
        [
            SeedMessage("quietflat", "Hello! I just requested Canola in April.", is_read=False),
            SeedMessage("quietflat", "Does it come with a frame?", is_read=False),
        ],
    ),
]


async def seed_message(
    context: SeedContext, conversation_id: UUID, seed: SeedMessage, age: timedelta
) -> UUID:
    image_path = None
    if seed.artwork_key:
        content = read_artwork(seed.artwork_key)
        image_path = await context.upload_image(seed.sender_key, content, "chat")
    frame = MessageSendFrame(
        type="message.send",
        conversation_id=conversation_id,
        client_id=uuid4().hex,
        text=seed.text,
        image_path=image_path,
    )
    sender_id = UUID(context.user_ids[seed.sender_key])
    async with context.database.begin_transaction() as session:
        message_id = (await send_message(session, context.settings, sender_id, frame)).id
        message = await session.get_one(Message, message_id)
        conversation = await session.get_one(Conversation, conversation_id)
        message.sent_at = conversation.last_message_at = get_current_time() - age
    return message_id


async def seed_conversations(context: SeedContext) -> None:
    for counterparty_key, age, messages in CONVERSATIONS:
        body = {"recipientId": context.user_ids[counterparty_key]}
        conversation = await context.call_api(ARTIST_KEY, "POST /conversations", body)
        for index, message in enumerate(messages):
            message_id = await seed_message(
                context, UUID(conversation["id"]), message, age - index * MESSAGE_INTERVAL
            )
            if message.is_read:
                await context.call_api(
                    counterparty_key if message.sender_key == ARTIST_KEY else ARTIST_KEY,
                    f"POST /conversations/{conversation['id']}/read",
                    {"messageId": str(message_id)},
                )
