"""Who may message whom, opening a conversation, and marking it read."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.chat.queries import MEMBERSHIP, count_later_messages
from geolda.chat.schemas import ConversationDetail, ConversationReference
from geolda.database import lock_row
from geolda.errors import ApiError, ErrorCode, NotFoundError
from geolda.models.block import Block
from geolda.models.conversation import Conversation
from geolda.models.message import Message
from geolda.realtime.events import BadgeUpdateEvent
from geolda.realtime.publisher import publish_to_user
from geolda.users.authentication import Viewer, require_active_viewer
from geolda.users.queries import VIEWER_ID, select_user_summary
from geolda.users.service import require_reachable_user

COUNTERPARTY_ID = bindparam("counterparty_id", type_=Uuid)

SELECT_IS_COUNTERPARTY_BLOCKED = select(
    exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == COUNTERPARTY_ID)
)
SELECT_CONVERSATION_ID = select(MEMBERSHIP.id).where(
    MEMBERSHIP.member_id == VIEWER_ID, MEMBERSHIP.counterparty_id == COUNTERPARTY_ID
)
SELECT_CONVERSATION_DETAIL = select(
    SELECT_CONVERSATION_ID.label("id"), select_user_summary(COUNTERPARTY_ID).label("counterparty")
)


async def require_messageable_user(
    session: AsyncSession, sender_id: UUID, recipient_id: UUID
) -> None:
    """A block stops messages in both directions, since the blocked user could not reply."""
    parameters = {"viewer_id": sender_id, "counterparty_id": recipient_id}
    if await session.scalar(SELECT_IS_COUNTERPARTY_BLOCKED, parameters):
        raise ApiError(
            ErrorCode.RECIPIENT_BLOCKED, f"the sender has blocked recipient_id={recipient_id}"
        )
    await require_reachable_user(session, sender_id, recipient_id)


async def get_send_error_code(
    session: AsyncSession, viewer: Viewer, recipient_id: UUID
) -> ErrorCode | None:
    try:
        require_active_viewer(viewer)
        await require_messageable_user(session, viewer.id, recipient_id)
    except ApiError as error:
        return error.body.code
    return None


async def get_conversation(
    session: AsyncSession, viewer: Viewer, counterparty_id: UUID
) -> ConversationDetail:
    parameters = {"viewer_id": viewer.id, "counterparty_id": counterparty_id}
    row = (await session.execute(SELECT_CONVERSATION_DETAIL, parameters)).one()
    if row.counterparty is None:
        raise NotFoundError("User", counterparty_id)
    return ConversationDetail(
        id=row.id,
        counterparty=row.counterparty,
        send_error_code=await get_send_error_code(session, viewer, counterparty_id),
    )


async def open_conversation(
    session: AsyncSession, sender_id: UUID, recipient_id: UUID
) -> ConversationReference:
    """Return an existing conversation even after a block, so that a resend is acknowledged."""
    member_ids = sorted([sender_id, recipient_id])
    parameters = {"viewer_id": sender_id, "counterparty_id": recipient_id}
    conversation_id = await session.scalar(SELECT_CONVERSATION_ID, parameters)
    if conversation_id is None:
        await require_messageable_user(session, sender_id, recipient_id)
        await session.execute(
            insert(Conversation)
            .values(first_member_id=member_ids[0], second_member_id=member_ids[1])
            .on_conflict_do_nothing()
        )
        conversation_id = (await session.scalars(SELECT_CONVERSATION_ID, parameters)).one()
    return ConversationReference(id=conversation_id, member_ids=member_ids)


async def lock_own_conversation(
    session: AsyncSession, member_id: UUID, conversation_id: UUID
) -> Conversation:
    conversation = await lock_row(session, Conversation, conversation_id)
    if member_id not in conversation.member_ids:
        raise NotFoundError("Conversation", conversation_id)
    return conversation


async def mark_conversation_read(
    session: AsyncSession, member_id: UUID, conversation_id: UUID, message_id: UUID
) -> None:
    conversation = await lock_own_conversation(session, member_id, conversation_id)
    message = await session.get(Message, message_id)
    if message is None or message.conversation_id != conversation_id:
        raise NotFoundError("Message", message_id)
    later_count = await count_later_messages(session, message, member_id)
    if later_count < conversation.get_unread_count(member_id):
        conversation.set_unread_count(member_id, later_count)
        publish_to_user(session, member_id, BadgeUpdateEvent())
