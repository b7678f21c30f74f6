from fastapi import APIRouter

from geolda.account_deletion import pages, service
from geolda.dependencies import RequestSession
from geolda.users.authentication import SignedInViewer

router = APIRouter(tags=["accountDeletion"])
router.include_router(pages.router)


@router.delete("/me", status_code=204)
async def delete_account(session: RequestSession, viewer: SignedInViewer) -> None:
    await service.request_deletion(session, viewer.id)
