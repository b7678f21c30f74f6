from sqlalchemy import bindparam, func, select

from geolda.models.saved_work import SavedWork
from geolda.models.work import Work
from geolda.pagination import Page, PagedQuery
from geolda.works.queries import IS_WORK_PUBLIC, SELECT_WORK_SUMMARIES
from geolda.works.schemas import WorkSummary

IS_SAVED_BY_USER = SavedWork.user_id == bindparam("user_id")

SELECT_SAVED_WORK_IDS = select(SavedWork.work_id).where(IS_SAVED_BY_USER)

SELECT_PUBLIC_WORK_ID = SELECT_WORK_SUMMARIES.with_only_columns(Work.id).where(
    Work.id == bindparam("work_id"), IS_WORK_PUBLIC
)

SELECT_SAVED_WORKS = SELECT_WORK_SUMMARIES.join(SavedWork, SavedWork.work_id == Work.id).where(
    IS_SAVED_BY_USER, IS_WORK_PUBLIC
)

# Hidden works do not count towards the limit, because the user has no way to remove them.
SELECT_OTHER_SAVED_WORK_COUNT = SELECT_SAVED_WORKS.with_only_columns(func.count()).where(
    Work.id != bindparam("work_id")
)

SAVED_WORKS = PagedQuery(
    Page[WorkSummary], SELECT_SAVED_WORKS, sort_key=[SavedWork.created_at, SavedWork.work_id]
)
