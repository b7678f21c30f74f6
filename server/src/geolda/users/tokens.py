"""Access and refresh tokens.

A refresh token is not rotated, so a lost refresh response cannot sign the user out.
"""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User
from geolda.realtime.publisher import RevocationEnvelope, queue_envelope
from geolda.settings import JWT_ALGORITHM, Settings
from geolda.users.schemas import AuthResult, CurrentUser

ACCESS_TOKEN_AUDIENCE = "access"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_refresh_token(session: AsyncSession, user_id: UUID) -> tuple[RefreshToken, str]:
    """Return the stored row and the plaintext token, which is never stored."""
    token = secrets.token_urlsafe(32)
    row = RefreshToken(
        id=uuid4(),
        user_id=user_id,
        token_hash=hash_token(token),
        expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME,
    )
    session.add(row)
    return row, token


def create_access_token(settings: Settings, refresh_token: RefreshToken) -> str:
    issued_at = get_current_time()
    claims = {
        "sub": str(refresh_token.user_id),
        "sid": str(refresh_token.id),
        "aud": ACCESS_TOKEN_AUDIENCE,
        "iat": issued_at,
        "exp": issued_at + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_key, JWT_ALGORITHM)


def issue_tokens(session: AsyncSession, settings: Settings, user: User) -> AuthResult:
    token_row, refresh_token = create_refresh_token(session, user.id)
    return AuthResult(
        access_token=create_access_token(settings, token_row),
        refresh_token=refresh_token,
        user=CurrentUser.model_validate(user),
    )


async def revoke_refresh_tokens(session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching tokens, invalidating their access tokens and closing their sockets."""
    deleted_rows = await session.execute(
        delete(RefreshToken).where(*conditions).returning(RefreshToken.id, RefreshToken.user_id)
    )
    for row in deleted_rows:
        queue_envelope(session, RevocationEnvelope(user_id=row.user_id, refresh_token_id=row.id))
