from sqlalchemy.ext.asyncio import AsyncSession

from geolda.models.work import Work, WorkStatus
from geolda.realtime.events import WorkUpdatedEvent
from geolda.realtime.publisher import publish_to_work


def change_work_status(session: AsyncSession, work: Work, status: WorkStatus) -> None:
    """The caller holds the lock on `work`."""
    work.status = status
    publish_work_update(session, work)


def publish_work_update(session: AsyncSession, work: Work) -> None:
    publish_to_work(session, work.id, WorkUpdatedEvent(work_id=work.id))
