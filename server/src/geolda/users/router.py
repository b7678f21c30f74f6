from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.users import service
from geolda.users.authentication import SignedInViewer
from geolda.users.schemas import CurrentUser, ProfileUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_current_user(session: RequestSession, viewer: SignedInViewer) -> CurrentUser:
    return await service.get_current_user(session, viewer.id)


@router.patch("/me")
async def update_profile(
    session: RequestSession, viewer: SignedInViewer, body: ProfileUpdate
) -> CurrentUser:
    return await service.update_profile(session, viewer, body)
