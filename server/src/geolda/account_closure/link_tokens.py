"""Signed tokens in the emailed links that can close an account."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.clock import get_current_time
from geolda.models.user import User
from geolda.settings import JWT_ALGORITHM, Settings


def create_link_token(
    settings: Settings,
    audience: str,
    user_id: UUID,
    lifetime: timedelta | None,
    **extra_claims: str,
) -> str:
    """With lifetime=None the token does not expire."""
    claims: dict[str, object] = {"sub": str(user_id), "aud": audience, **extra_claims}
    if lifetime is not None:
        claims["exp"] = get_current_time() + lifetime
    return jwt.encode(claims, settings.jwt_key, JWT_ALGORITHM)


def decode_link_token(settings: Settings, audience: str, token: str) -> dict[str, Any] | None:
    """Return the claims, or None if `token` is malformed, expired or for another audience."""
    try:
        return jwt.decode(token, settings.jwt_key, [JWT_ALGORITHM], audience=audience)
    except jwt.InvalidTokenError:
        return None


async def find_token_owner(
    session: AsyncSession, settings: Settings, audience: str, token: str
) -> User | None:
    claims = decode_link_token(settings, audience, token)
    return None if claims is None else await session.get(User, UUID(claims["sub"]))
