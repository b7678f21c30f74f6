"""Hides and restores a report's target, and notifies its owner."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, update
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.account_closure.listings import close_work_activity
from geolda.account_closure.service import change_account_status, lock_account
from geolda.chat.messages import set_message_hidden
from geolda.database import lock_row
from geolda.models.media import Media
from geolda.models.message import Message
from geolda.models.notification import NotificationType
from geolda.models.report import Report, ReportTargetType
from geolda.models.user import User, UserStatus
from geolda.models.work import Work, WorkStatus
from geolda.notifications.service import create_notification
from geolda.ratings.service import set_rating_hidden
from geolda.users.rules import is_browse_only
from geolda.works.status import change_work_status

NOTIFICATION_TYPE_BY_HIDDEN_TARGET = {
    ReportTargetType.WORK: NotificationType.WORK_HIDDEN,
    ReportTargetType.MESSAGE: NotificationType.MESSAGE_HIDDEN,
    ReportTargetType.USER: NotificationType.ACCOUNT_HIDDEN,
    ReportTargetType.RATING: NotificationType.RATING_HIDDEN,
}

# A relisted work shares its images with the original, and one upload can be in several messages.
IS_IN_HIDDEN_CONTENT = exists().where(
    Work.image_paths.contains(array([Media.path])), Work.status == WorkStatus.HIDDEN
) | exists().where(Message.image_path == Media.path, Message.is_hidden)


async def set_media_hidden(session: AsyncSession, paths: Sequence[str], is_hidden: bool) -> None:
    await session.execute(
        update(Media)
        .where(Media.path.in_(paths))
        .values(is_hidden=True if is_hidden else IS_IN_HIDDEN_CONTENT)
    )


async def hide_work(session: AsyncSession, work: Work, reports: Sequence[Report]) -> None:
    if work.status is WorkStatus.HIDDEN:
        return
    await close_work_activity(session, work)
    for report in reports:
        report.restorable_work_status = work.status
    change_work_status(session, work, WorkStatus.HIDDEN)


async def restore_work(session: AsyncSession, work: Work, reports: Sequence[Report]) -> None:
    status = next(filter(None, (report.restorable_work_status for report in reports)))
    seller = await lock_row(session, User, work.seller_id)
    if status is WorkStatus.ACTIVE and is_browse_only(seller.birth_year, seller.guardian_consent):
        status = WorkStatus.WITHDRAWN
    change_work_status(session, work, status)


async def set_user_hidden(session: AsyncSession, user_id: UUID, is_hidden: bool) -> None:
    user = await lock_account(session, user_id)
    if user.status is not UserStatus.DELETION_REQUESTED:
        status = UserStatus.HIDDEN if is_hidden else UserStatus.ACTIVE
        await change_account_status(session, user, status)


def notify_owner(session: AsyncSession, report: Report, is_hidden: bool) -> None:
    hidden_type = NOTIFICATION_TYPE_BY_HIDDEN_TARGET[report.target_type]
    create_notification(
        session,
        report.target_owner_id,
        hidden_type if is_hidden else NotificationType.CONTENT_RESTORED,
        work_id=report.target_id if report.target_type is ReportTargetType.WORK else None,
    )


async def set_target_hidden(
    session: AsyncSession, reports: Sequence[Report], *, is_hidden: bool
) -> None:
    """`reports` are the locked reports on one target that this decision resolves."""
    target_id = reports[0].target_id
    # Includes the reported images that the owner has removed from the target since.
    image_paths = [path for report in reports for path in report.snapshot_image_paths]
    match reports[0].target_type:
        case ReportTargetType.WORK:
            work = await lock_row(session, Work, target_id)
            image_paths += work.image_paths
            if is_hidden:
                await hide_work(session, work, reports)
            else:
                await restore_work(session, work, reports)
        case ReportTargetType.MESSAGE:
            await set_message_hidden(session, await session.get_one(Message, target_id), is_hidden)
        case ReportTargetType.USER:
            await set_user_hidden(session, target_id, is_hidden)
        case ReportTargetType.RATING:
            await set_rating_hidden(session, target_id, is_hidden)
    await set_media_hidden(session, sorted(set(image_paths)), is_hidden)
    notify_owner(session, reports[0], is_hidden)
