from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from geolda.dependencies import AppDatabase, AppSettings, RequestSession
from geolda.moderation import queries, service
from geolda.moderation.schemas import ReportItem, ReportListType, ReportRequest, ReportSummary
from geolda.pagination import Cursor, Page
from geolda.rate_limits import REPORT_BY_USER, enforce_rate_limit
from geolda.users.authentication import ModeratorViewer, SignedInViewer

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=201)
async def create_report(
    session: RequestSession, database: AppDatabase, viewer: SignedInViewer, body: ReportRequest
) -> ReportSummary:
    await enforce_rate_limit(database, REPORT_BY_USER, viewer.id)
    return await service.create_report(session, viewer, body)


@router.get("/admin/reports")
async def list_reports(
    session: RequestSession,
    settings: AppSettings,
    _viewer: ModeratorViewer,
    list_type: Annotated[ReportListType, Query(alias="list")] = ReportListType.QUEUE,
    cursor: Cursor | None = None,
) -> Page[ReportItem]:
    return await queries.list_reports(session, settings, list_type, cursor)


@router.post("/admin/reports/{id}/hide", status_code=204)
async def hide_report_target(session: RequestSession, viewer: ModeratorViewer, id: UUID) -> None:
    await service.hide_target(session, viewer.id, id)


@router.post("/admin/reports/{id}/dismiss", status_code=204)
async def dismiss_report(session: RequestSession, _viewer: ModeratorViewer, id: UUID) -> None:
    await service.dismiss_report(session, id)


@router.post("/admin/reports/{id}/restore", status_code=204)
async def restore_report_target(
    session: RequestSession, _viewer: ModeratorViewer, id: UUID
) -> None:
    await service.restore_target(session, id)
