"""Resolves a bearer token to the viewer. Status and revocation are read on every call."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from geolda.database import Database
from geolda.dependencies import get_database, get_settings
from geolda.errors import ApiError, ErrorCode
from geolda.models.refresh_token import RefreshToken
from geolda.models.user import User, UserRole, UserStatus
from geolda.settings import JWT_ALGORITHM, Settings
from geolda.users.rules import CAN_SIGN_IN, is_browse_only
from geolda.users.tokens import ACCESS_TOKEN_AUDIENCE

SELECT_TOKEN_OWNER = (
    select(User.id, User.role, User.status, User.birth_year, User.guardian_consent)
    .join(RefreshToken, RefreshToken.user_id == User.id)
    .where(RefreshToken.id == bindparam("refresh_token_id"), CAN_SIGN_IN)
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Viewer:
    id: UUID
    is_moderator: bool
    is_hidden: bool
    is_browse_only: bool
    refresh_token_id: UUID
    token_expires_at: datetime


async def authenticate_token(database: Database, settings: Settings, access_token: str) -> Viewer:
    try:
        claims = jwt.decode(
            access_token,
            settings.jwt_key,
            [JWT_ALGORITHM],
            audience=ACCESS_TOKEN_AUDIENCE,
            # The issuing worker's clock may be ahead of this one's.
            options={"verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"invalid access token: {error}") from error

    refresh_token_id = UUID(claims["sid"])
    async with await database.open_autocommit_connection() as connection:
        rows = await connection.execute(SELECT_TOKEN_OWNER, {"refresh_token_id": refresh_token_id})
        user = rows.one_or_none()
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the access token was revoked")
    return Viewer(
        id=user.id,
        is_moderator=user.role is UserRole.MODERATOR,
        is_hidden=user.status is UserStatus.HIDDEN,
        is_browse_only=is_browse_only(user.birth_year, user.guardian_consent),
        refresh_token_id=refresh_token_id,
        token_expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )


def require_active_viewer(viewer: Viewer) -> Viewer:
    if viewer.is_hidden:
        raise ApiError(ErrorCode.ACCOUNT_HIDDEN, f"user_id={viewer.id} has status=hidden")
    if viewer.is_browse_only:
        raise ApiError(ErrorCode.BROWSE_ONLY, f"user_id={viewer.id} has no guardian consent")
    return viewer


async def get_optional_viewer(request: Request, credentials: BearerCredentials) -> Viewer | None:
    if credentials is None:
        return None
    database = await get_database(request)
    settings = await get_settings(request)
    return await authenticate_token(database, settings, credentials.credentials)


async def get_signed_in_viewer(request: Request, credentials: BearerCredentials) -> Viewer:
    viewer = await get_optional_viewer(request, credentials)
    if viewer is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "the Authorization header has no bearer token")
    return viewer


async def get_active_viewer(request: Request, credentials: BearerCredentials) -> Viewer:
    return require_active_viewer(await get_signed_in_viewer(request, credentials))


async def get_moderator_viewer(request: Request, credentials: BearerCredentials) -> Viewer:
    viewer = await get_active_viewer(request, credentials)
    if not viewer.is_moderator:
        raise ApiError(ErrorCode.FORBIDDEN, f"user_id={viewer.id} does not have role=moderator")
    return viewer


OptionalViewer = Annotated[Viewer | None, Depends(get_optional_viewer)]
# Includes hidden and browse-only accounts, which may still read and manage their own data.
SignedInViewer = Annotated[Viewer, Depends(get_signed_in_viewer)]
ActiveViewer = Annotated[Viewer, Depends(get_active_viewer)]
ModeratorViewer = Annotated[Viewer, Depends(get_moderator_viewer)]
