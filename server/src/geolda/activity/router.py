"""The viewer's notifications and counters, which span every feature."""

from uuid import UUID

from fastapi import APIRouter

from geolda.activity import queries
from geolda.activity.schemas import ActivitySummary, BadgeCounts, NotificationItem
from geolda.dependencies import RequestSession
from geolda.notifications import service as notification_service
from geolda.pagination import Cursor, Page
from geolda.users.authentication import SignedInViewer

router = APIRouter(tags=["activity"])


@router.get("/me/badges")
async def get_badge_counts(session: RequestSession, viewer: SignedInViewer) -> BadgeCounts:
    return await queries.get_badge_counts(session, viewer.id)


@router.get("/me/summary")
async def get_activity_summary(session: RequestSession, viewer: SignedInViewer) -> ActivitySummary:
    return await queries.get_activity_summary(session, viewer.id)


@router.get("/notifications")
async def list_notifications(
    session: RequestSession, viewer: SignedInViewer, cursor: Cursor | None = None
) -> Page[NotificationItem]:
    return await queries.list_notifications(session, viewer.id, cursor)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: RequestSession, viewer: SignedInViewer) -> None:
    await notification_service.mark_all_notifications_read(session, viewer.id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(session: RequestSession, viewer: SignedInViewer, id: UUID) -> None:
    await notification_service.mark_notification_read(session, viewer.id, id)
