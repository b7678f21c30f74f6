from fastapi import APIRouter

from geolda import rate_limits
from geolda.auth import service
from geolda.auth.schemas import RefreshTokenRequest, SignInRequest, SignUpRequest
from geolda.dependencies import AppDatabase, AppSettings, ClientIpAddress, RequestSession
from geolda.rate_limits import enforce_rate_limit
from geolda.users.schemas import AuthResult

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=201)
async def sign_up(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    ip_address: ClientIpAddress,
    body: SignUpRequest,
) -> AuthResult:
    await enforce_rate_limit(database, rate_limits.SIGN_UP_BY_IP_ADDRESS, ip_address)
    if body.guardian_email is not None:
        await enforce_rate_limit(database, rate_limits.EMAIL_BY_RECIPIENT, body.guardian_email)
    return await service.sign_up(session, settings, body)


@router.post("/login")
async def sign_in(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    ip_address: ClientIpAddress,
    body: SignInRequest,
) -> AuthResult:
    await enforce_rate_limit(database, rate_limits.SIGN_IN_BY_IP_ADDRESS, ip_address)
    await enforce_rate_limit(database, rate_limits.SIGN_IN_BY_EMAIL, body.email)
    return await service.sign_in(session, database, settings, body)


@router.post("/refresh")
async def refresh_access_token(
    session: RequestSession, settings: AppSettings, body: RefreshTokenRequest
) -> AuthResult:
    return await service.refresh_access_token(session, settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(session: RequestSession, body: RefreshTokenRequest) -> None:
    await service.sign_out(session, body.refresh_token)
