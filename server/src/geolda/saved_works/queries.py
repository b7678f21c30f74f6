from sqlalchemy import bindparam

from geolda.models.saved_work import SavedWork
from geolda.models.work import Work
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_WORK_SUMMARIES
from geolda.works.schemas import WorkSummary

SAVED_WORKS = PagedQuery(
    Page[WorkSummary],
    SELECT_WORK_SUMMARIES.join(SavedWork, SavedWork.work_id == Work.id).where(
        SavedWork.user_id == bindparam("user_id"), IS_WORK_PUBLIC
    ),
    sort_key=[SavedWork.created_at, SavedWork.work_id],
)
