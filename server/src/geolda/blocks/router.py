from uuid import UUID

from fastapi import APIRouter

from geolda.blocks import service
from geolda.blocks.queries import BLOCKED_USERS
from geolda.blocks.schemas import BlockStatus
from geolda.dependencies import RequestSession
from geolda.pagination import Cursor, Page
from geolda.users.authentication import ActiveViewer, SignedInViewer
from geolda.users.schemas import UserSummary

router = APIRouter(tags=["blocks"])


@router.get("/me/blocked-users")
async def list_blocked_users(
    session: RequestSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[UserSummary]:
    return await BLOCKED_USERS.fetch_page(session, cursor, blocker_id=viewer.id)


@router.get("/users/{id}/block")
async def get_block_status(
    session: RequestSession, viewer: SignedInViewer, id: UUID
) -> BlockStatus:
    return await service.get_block_status(session, viewer.id, id)


@router.put("/users/{id}/block", status_code=204)
async def block_user(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.block_user(session, viewer.id, id)


@router.delete("/users/{id}/block", status_code=204)
async def unblock_user(session: RequestSession, viewer: ActiveViewer, id: UUID) -> None:
    await service.unblock_user(session, viewer.id, id)
