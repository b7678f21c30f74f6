"""Who may fetch an image file, and who may cache it."""

from fastapi import Response
from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import NotFoundError
from geolda.media.schemas import FULL_FILE_NAME, UrlSignature
from geolda.media.signing import Audience, verify_signature
from geolda.media.storage import read_media_file
from geolda.models.media import PUBLIC_PURPOSES, Media
from geolda.models.user import User, UserStatus
from geolda.settings import Settings

CACHE_SECONDS = 3600

IS_VISIBLE = exists().where(
    Media.path == bindparam("path"),
    ~Media.is_hidden,
    User.id == Media.owner_id,
    User.status == UserStatus.ACTIVE,
)
SELECT_CAN_FETCH_BY_AUDIENCE = {
    None: select(IS_VISIBLE.where(Media.purpose.in_(PUBLIC_PURPOSES))),
    Audience.USER: select(IS_VISIBLE),
    Audience.MODERATOR: select(exists().where(Media.path == bindparam("path"))),
}


async def serve_media_file(
    session: AsyncSession,
    settings: Settings,
    path: str,
    file_name: str,
    url_signature: UrlSignature,
) -> Response:
    audience = verify_signature(settings, path, url_signature)
    if not await session.scalar(SELECT_CAN_FETCH_BY_AUDIENCE[audience], {"path": path}):
        raise NotFoundError("Media", path)
    # Release the connection, so that a slow disk cannot exhaust the pool.
    await session.close()
    cache_scope = "private" if audience else "public"
    return Response(
        await read_media_file(settings, path, file_name),
        media_type="image/jpeg" if file_name == FULL_FILE_NAME else "image/webp",
        headers={
            "Cache-Control": f"{cache_scope}, max-age={CACHE_SECONDS}",
            "X-Content-Type-Options": "nosniff",
        },
    )
