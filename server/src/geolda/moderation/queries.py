from sqlalchemy import JSON, any_, case, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.json_columns import build_json_object
from geolda.media.signing import Audience, sign_image
from geolda.models.media import Media
from geolda.models.report import Report, ReportState
from geolda.models.user import User, UserStatus
from geolda.moderation.schemas import ReportItem, ReportListType
from geolda.pagination import Page, PagedQuery
from geolda.settings import Settings
from geolda.users.queries import select_user_summary

# Unlike select_image(), this includes hidden images, which a moderator must see to restore them.
MEDIA_ROW = Media.metadata.tables[Media.__tablename__].table_valued()
ORDERED_IMAGES = aggregate_order_by(
    MEDIA_ROW, func.array_position(Report.snapshot_image_paths, Media.path)
)
SELECT_SNAPSHOT_IMAGES = select(
    func.coalesce(func.json_agg(ORDERED_IMAGES), func.json_build_array(), type_=JSON)
).where(Media.path == any_(Report.snapshot_image_paths))

OpenReport = aliased(Report)
SELECT_OPEN_REPORT_COUNT = select(func.count()).where(
    OpenReport.target_id == Report.target_id, OpenReport.state == ReportState.OPEN
)

SELECT_REPORTS = select(
    Report.id,
    Report.target_type,
    Report.target_id,
    Report.target_owner_id,
    case((User.status != UserStatus.DELETION_REQUESTED, User.display_name)).label(
        "target_owner_name"
    ),
    Report.reporter_id,
    select_user_summary(Report.reporter_id).label("reporter"),
    Report.category,
    Report.reason,
    build_json_object(
        title=Report.snapshot_title,
        text=Report.snapshot_text,
        stars=Report.snapshot_stars,
        images=SELECT_SNAPSHOT_IMAGES.scalar_subquery(),
    ).label("snapshot"),
    SELECT_OPEN_REPORT_COUNT.label("open_report_count"),
    Report.state,
    Report.created_at,
    Report.resolved_at,
    Report.is_restored,
).join_from(Report, User, User.id == Report.target_owner_id)

QUERY_BY_LIST_TYPE = {
    ReportListType.QUEUE: PagedQuery(
        Page[ReportItem],
        SELECT_REPORTS.where(Report.state == ReportState.OPEN),
        sort_key=[Report.created_at, Report.id],
        is_descending=False,
    ),
    ReportListType.HISTORY: PagedQuery(
        Page[ReportItem],
        SELECT_REPORTS.where(Report.resolved_at.is_not(None)),
        sort_key=[Report.resolved_at, Report.id],
    ),
}


async def list_reports(
    session: AsyncSession, settings: Settings, list_type: ReportListType, cursor: str | None
) -> Page[ReportItem]:
    page = await QUERY_BY_LIST_TYPE[list_type].fetch_page(session, cursor)
    for report in page.items:
        report.snapshot.images = [
            sign_image(settings, image, Audience.MODERATOR) for image in report.snapshot.images
        ]
    return page
