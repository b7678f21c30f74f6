"""Creating and resolving reports. A target's reports are locked before any other row."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.errors import ApiError, ErrorCode, InvalidFieldsError, NotFoundError
from geolda.models.report import Report, ReportCategory, ReportState
from geolda.moderation.schemas import ReportRequest, ReportSummary
from geolda.moderation.snapshots import copy_target
from geolda.moderation.visibility import set_target_hidden
from geolda.users.authentication import Viewer


async def create_report(
    session: AsyncSession, reporter: Viewer, request: ReportRequest
) -> ReportSummary:
    """A browse-only account may report; a hidden one may not."""
    if reporter.is_hidden:
        raise ApiError(ErrorCode.ACCOUNT_HIDDEN, f"reporter_id={reporter.id} has status=hidden")
    if request.category is ReportCategory.OTHER and not request.reason:
        raise InvalidFieldsError({"reason": "is required when category=other"})
    snapshot = await copy_target(session, request.target_type, request.target_id, reporter.id)
    if snapshot.owner_id == reporter.id:
        raise ApiError(ErrorCode.SELF_ACTION, f"the reporter owns target_id={request.target_id}")
    report = await session.scalar(
        insert(Report)
        .values(
            **request.model_dump(by_alias=False),
            reporter_id=reporter.id,
            target_owner_id=snapshot.owner_id,
            snapshot_title=snapshot.title,
            snapshot_text=snapshot.text,
            snapshot_stars=snapshot.stars,
            snapshot_image_paths=snapshot.image_paths,
        )
        .on_conflict_do_nothing()
        .returning(Report)
    )
    if report is None:
        raise ApiError(
            ErrorCode.ALREADY_REPORTED,
            f"reporter_id={reporter.id} has an open report on target_id={request.target_id}",
        )
    return ReportSummary.model_validate(report)


async def lock_target_reports(
    session: AsyncSession, report_id: UUID, state: ReportState
) -> Sequence[Report]:
    """Return the reports in `state` on the target of `report_id`, which must be one of them."""
    target_id = await session.scalar(select(Report.target_id).where(Report.id == report_id))
    if target_id is None:
        raise NotFoundError("Report", report_id)
    rows = await session.scalars(
        select(Report)
        .where(Report.target_id == target_id)
        .order_by(Report.id)
        .with_for_update(key_share=True)
    )
    reports = [report for report in rows if report.state is state]
    if report_id not in (report.id for report in reports):
        raise ApiError(ErrorCode.INVALID_STATE, f"report_id={report_id} is not in state={state}")
    return reports


def resolve_reports(reports: Sequence[Report], state: ReportState) -> None:
    for report in reports:
        report.is_restored = report.state is ReportState.HIDDEN
        report.state = state
        report.resolved_at = get_current_time()


async def hide_target(session: AsyncSession, moderator_id: UUID, report_id: UUID) -> None:
    reports = await lock_target_reports(session, report_id, ReportState.OPEN)
    if reports[0].target_id == moderator_id:
        raise ApiError(ErrorCode.SELF_ACTION, f"target_id={moderator_id} is the moderator")
    await set_target_hidden(session, reports, is_hidden=True)
    resolve_reports(reports, ReportState.HIDDEN)


async def restore_target(session: AsyncSession, report_id: UUID) -> None:
    reports = await lock_target_reports(session, report_id, ReportState.HIDDEN)
    await set_target_hidden(session, reports, is_hidden=False)
    resolve_reports(reports, ReportState.DISMISSED)


async def dismiss_report(session: AsyncSession, report_id: UUID) -> None:
    """The target's other reports stay open, because they may give a different reason."""
    reports = await lock_target_reports(session, report_id, ReportState.OPEN)
    resolve_reports([report for report in reports if report.id == report_id], ReportState.DISMISSED)
