from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.auth.schemas import AuthResult, SignInRequest, SignUpRequest
from geolda.clock import get_current_time
from geolda.errors import ApiError, ErrorCode
from geolda.guardian_consent.service import grant_consent
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User, UserStatus
from geolda.settings import Settings
from geolda.users import tokens
from geolda.users.password_hashing import hash_password, verify_password
from geolda.users.rules import needs_guardian_consent
from geolda.users.schemas import CurrentUser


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
    return issue_tokens(session, settings, user)


async def sign_in(session: AsyncSession, settings: Settings, request: SignInRequest) -> AuthResult:
    user = await session.scalar(
        select(User).where(
            User.email == request.email, User.status != UserStatus.DELETION_REQUESTED
        )
    )
    is_valid = await verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return issue_tokens(session, settings, user)


def issue_tokens(session: AsyncSession, settings: Settings, user: User) -> AuthResult:
    token_row, refresh_token = tokens.create_refresh_token(session, user.id)
    return AuthResult(
        access_token=tokens.create_access_token(settings, token_row),
        refresh_token=refresh_token,
        user=CurrentUser.model_validate(user),
    )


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
