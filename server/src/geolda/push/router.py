from fastapi import APIRouter

from geolda.dependencies import RequestSession
from geolda.push import service
from geolda.push.schemas import NotificationSettings, PushTokenRequest
from geolda.users.authentication import SignedInViewer

router = APIRouter(tags=["push"])


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    session: RequestSession, viewer: SignedInViewer, body: PushTokenRequest
) -> None:
    await service.register_push_token(session, viewer, body.token)


@router.post("/push-tokens/unregister", status_code=204)
async def unregister_push_token(session: RequestSession, body: PushTokenRequest) -> None:
    """Needs no account, so that a device that signed out while offline can stop its pushes."""
    await service.delete_push_token(session, body.token)


@router.get("/me/notification-settings")
async def get_notification_settings(
    session: RequestSession, viewer: SignedInViewer
) -> NotificationSettings:
    return await service.get_notification_settings(session, viewer.id)


@router.put("/me/notification-settings")
async def update_notification_settings(
    session: RequestSession, viewer: SignedInViewer, body: NotificationSettings
) -> NotificationSettings:
    return await service.update_notification_settings(session, viewer.id, body)
