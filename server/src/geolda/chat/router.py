"""Messages are sent over /ws; these routes open and read conversations."""

from uuid import UUID

from fastapi import APIRouter

from geolda.chat import conversations, queries
from geolda.chat.schemas import (
    ConversationDetail,
    ConversationReference,
    ConversationRequest,
    ConversationSummary,
    MessageItem,
    ReadPosition,
)
from geolda.dependencies import AppSettings, RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, SignedInViewer

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    session: RequestSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[ConversationSummary]:
    return await queries.CONVERSATIONS.fetch_page(session, cursor, viewer_id=viewer.id)


@router.post("/conversations", status_code=201)
async def open_conversation(
    session: RequestSession, viewer: ActiveViewer, request: ConversationRequest
) -> ConversationReference:
    return await conversations.open_conversation(session, viewer.id, request.recipient_id)


@router.get("/users/{id}/conversation")
async def get_conversation(
    session: RequestSession, viewer: SignedInViewer, id: UUID
) -> ConversationDetail:
    return await conversations.get_conversation(session, viewer, id)


@router.get("/conversations/{id}/messages")
async def list_messages(
    session: RequestSession,
    settings: AppSettings,
    viewer: SignedInViewer,
    id: UUID,
    cursor: Cursor | None = None,
) -> Page[MessageItem]:
    """Newest first."""
    return await queries.list_messages(session, settings, viewer.id, id, cursor)


@router.post("/conversations/{id}/read", status_code=204)
async def mark_conversation_read(
    session: RequestSession, viewer: SignedInViewer, id: UUID, position: ReadPosition
) -> None:
    await conversations.mark_conversation_read(session, viewer.id, id, position.message_id)
