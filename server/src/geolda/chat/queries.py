from typing import Any
from uuid import UUID

from sqlalchemy import Boolean, Select, bindparam, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from geolda.chat.schemas import ConversationSummary, MessageItem
from geolda.errors import NotFoundError
from geolda.json_columns import build_json_object
from geolda.media.queries import select_image
from geolda.media.signing import sign_image
from geolda.models.conversation import Conversation
from geolda.models.message import Message
from geolda.models.user import User, UserStatus
from geolda.pagination import Page, PagedQuery
from geolda.settings import Settings
from geolda.users.queries import VIEWER_ID, select_user_summary


def select_memberships(
    member_id: InstrumentedAttribute[UUID],
    counterparty_id: InstrumentedAttribute[UUID],
    unread_count: InstrumentedAttribute[int],
) -> Select[*tuple[Any, ...]]:
    return select(
        Conversation.id,
        Conversation.last_message_at,
        member_id.label("member_id"),
        counterparty_id.label("counterparty_id"),
        unread_count.label("unread_count"),
    )


# Each conversation once per member. The branches have no WHERE clause, which lets PostgreSQL
# merge their two indexes in order instead of sorting all of a member's conversations.
MEMBERSHIP = (
    union_all(
        select_memberships(
            Conversation.first_member_id,
            Conversation.second_member_id,
            Conversation.first_unread_count,
        ),
        select_memberships(
            Conversation.second_member_id,
            Conversation.first_member_id,
            Conversation.second_unread_count,
        ),
    )
    .subquery()
    .columns
)

IS_COUNTERPARTY_VISIBLE = (
    select(User.status == UserStatus.ACTIVE)
    .where(User.id == MEMBERSHIP.counterparty_id)
    .scalar_subquery()
)

CONVERSATIONS = PagedQuery(
    Page[ConversationSummary],
    select(
        MEMBERSHIP.id,
        select_user_summary(MEMBERSHIP.counterparty_id).label("counterparty"),
        MEMBERSHIP.unread_count,
        MEMBERSHIP.last_message_at,
        select(build_json_object(id=Message.id, sender_id=Message.sender_id, text=Message.text))
        .where(Message.conversation_id == MEMBERSHIP.id, ~Message.is_hidden)
        .order_by(Message.sent_at.desc())
        .limit(1)
        .label("last_message"),
    ).where(
        MEMBERSHIP.member_id == VIEWER_ID,
        MEMBERSHIP.last_message_at.is_not(None),
        IS_COUNTERPARTY_VISIBLE,
    ),
    sort_key=[MEMBERSHIP.last_message_at, MEMBERSHIP.id],
)

SELECT_COUNTERPARTY_VISIBILITY = select(IS_COUNTERPARTY_VISIBLE).where(
    MEMBERSHIP.id == bindparam("conversation_id"), MEMBERSHIP.member_id == VIEWER_ID
)

SELECT_MESSAGES = select(
    Message.id,
    Message.conversation_id,
    Message.sender_id,
    Message.client_id,
    Message.text,
    Message.image_path,
    select_image(Message.image_path).label("image"),
    Message.sent_at,
).where(Message.conversation_id == bindparam("conversation_id"))

SELECT_MESSAGE_BY_CLIENT_ID = SELECT_MESSAGES.where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)

MESSAGES = PagedQuery(
    Page[MessageItem],
    SELECT_MESSAGES.where(
        ~Message.is_hidden,
        or_(Message.sender_id == VIEWER_ID, bindparam("is_counterparty_visible", type_=Boolean)),
    ),
    sort_key=[Message.sent_at, Message.id],
)

COUNT_LATER_MESSAGES = select(func.count()).where(
    Message.conversation_id == bindparam("conversation_id"),
    Message.sender_id != bindparam("recipient_id"),
    Message.sent_at > bindparam("sent_at"),
    ~Message.is_hidden,
)


def sign_message_image(settings: Settings, message: MessageItem) -> None:
    if message.image is not None:
        message.image = sign_image(settings, message.image)


async def list_messages(
    session: AsyncSession,
    settings: Settings,
    viewer_id: UUID,
    conversation_id: UUID,
    cursor: str | None,
) -> Page[MessageItem]:
    parameters = {"viewer_id": viewer_id, "conversation_id": conversation_id}
    is_counterparty_visible = await session.scalar(SELECT_COUNTERPARTY_VISIBILITY, parameters)
    if is_counterparty_visible is None:
        raise NotFoundError("Conversation", conversation_id)
    page = await MESSAGES.fetch_page(
        session, cursor, is_counterparty_visible=is_counterparty_visible, **parameters
    )
    for message in page.items:
        sign_message_image(settings, message)
    return page


async def count_later_messages(session: AsyncSession, message: Message, recipient_id: UUID) -> int:
    """Count the visible messages that `recipient_id` received after `message`."""
    parameters = {
        "conversation_id": message.conversation_id,
        "recipient_id": recipient_id,
        "sent_at": message.sent_at,
    }
    return (await session.scalars(COUNT_LATER_MESSAGES, parameters)).one()
