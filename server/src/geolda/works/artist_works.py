from sqlalchemy import bindparam

from geolda.models.work import Work, WorkStatus
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_WORK_SUMMARIES
from geolda.works.schemas import WorkSummary

IS_ON_PROFILE = Work.status.in_([WorkStatus.ACTIVE, WorkStatus.RESERVED, WorkStatus.SOLD])

ARTIST_WORKS = PagedQuery(
    Page[WorkSummary],
    SELECT_WORK_SUMMARIES.where(
        Work.seller_id == bindparam("artist_id"), IS_ON_PROFILE, IS_WORK_PUBLIC
    ),
    sort_key=[Work.published_at, Work.id],
)
