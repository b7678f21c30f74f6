from uuid import UUID

from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.users.authentication import OptionalViewer
from geolda.works.detail import get_work_detail
from geolda.works.schemas import WorkDetail

router = APIRouter(tags=["works"])


@router.get("/works/{id}")
async def get_work(session: RequestSession, viewer: OptionalViewer, id: UUID) -> WorkDetail:
    return await get_work_detail(session, id, viewer.id if viewer else None)
