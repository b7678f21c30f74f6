from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auth.schemas import SignInRequest, SignUpRequest
from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError, ErrorCode
from geolda.guardian_consent.service import grant_consent
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User
from geolda.settings import Settings
from geolda.users import tokens
from geolda.users.credentials import lock_user_by_password
from geolda.users.password_hashing import hash_password
from geolda.users.rules import needs_guardian_consent
from geolda.users.schemas import AuthResult, CurrentUser


async def sign_up(session: AsyncSession, settings: Settings, request: SignUpRequest) -> AuthResult:
    password_hash = await hash_password(request.password)
    user = await session.scalar(
        insert(User)
        .values(
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            region=request.region,
            language=request.language,
            birth_year=request.birth_year,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )
    if user is None:
        raise ApiError(ErrorCode.EMAIL_TAKEN, "email is already registered")
    if request.guardian_consent and needs_guardian_consent(user.birth_year):
        await grant_consent(session, settings, user, request.guardian_email)
    return tokens.issue_tokens(session, settings, user)


async def sign_in(
    session: AsyncSession, database: Database, settings: Settings, request: SignInRequest
) -> AuthResult:
    user = await lock_user_by_password(
        session, database, User.email == request.email, request.password
    )
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return tokens.issue_tokens(session, settings, user)


async def refresh_access_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> AuthResult:
    current_time = get_current_time()
    token_row = await session.scalar(
        update(RefreshToken)
        .where(
            RefreshToken.token_hash == tokens.hash_token(refresh_token),
            RefreshToken.expires_at > current_time,
        )
        .values(expires_at=current_time + tokens.REFRESH_TOKEN_LIFETIME)
        .returning(RefreshToken)
    )
    if token_row is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refreshToken is unknown, expired or revoked")
    return AuthResult(
        access_token=tokens.create_access_token(settings, token_row),
        refresh_token=refresh_token,
        user=CurrentUser.model_validate(await session.get_one(User, token_row.user_id)),
    )


async def sign_out(session: AsyncSession, refresh_token: str) -> None:
    token_hash = tokens.hash_token(refresh_token)
    await tokens.revoke_refresh_tokens(session, RefreshToken.token_hash == token_hash)
