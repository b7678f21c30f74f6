from fastapi import APIRouter

from geolda import rate_limits
from geolda.dependencies import AppDatabase, AppSettings, ClientIpAddress, RequestSession
from geolda.passwords import service
from geolda.passwords.schemas import PasswordChangeRequest, PasswordResetRequest, ResetCodeRequest
from geolda.rate_limits import enforce_rate_limit
from geolda.users.authentication import SignedInViewer
from geolda.users.schemas import AuthResult

router = APIRouter(tags=["passwords"])


@router.post("/auth/password-reset", status_code=204)
async def request_reset_code(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    ip_address: ClientIpAddress,
    body: ResetCodeRequest,
) -> None:
    await enforce_rate_limit(database, rate_limits.RECOVERY_BY_IP_ADDRESS, ip_address)
    await enforce_rate_limit(database, rate_limits.EMAIL_BY_RECIPIENT, body.email)
    await service.request_reset_code(session, settings, body.email)


@router.post("/auth/password-reset/confirm")
async def reset_password(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    ip_address: ClientIpAddress,
    body: PasswordResetRequest,
) -> AuthResult:
    await enforce_rate_limit(database, rate_limits.RECOVERY_BY_IP_ADDRESS, ip_address)
    await enforce_rate_limit(database, rate_limits.RESET_ATTEMPT_BY_EMAIL, body.email)
    return await service.reset_password(session, database, settings, body)


@router.put("/me/password", status_code=204)
async def change_password(
    session: RequestSession,
    database: AppDatabase,
    viewer: SignedInViewer,
    body: PasswordChangeRequest,
) -> None:
    await enforce_rate_limit(database, rate_limits.PASSWORD_CHANGE_BY_USER, viewer.id)
    await service.change_password(session, database, viewer, body)
