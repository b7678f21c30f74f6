"""Who may fetch an image file, and who may cache it."""

from fastapi import Response
from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.errors import NotFoundError
from geolda.media.schemas import FULL_FILE_NAME, UrlSignature
from geolda.media.signing import is_signature_valid
from geolda.media.storage import read_media_file
from geolda.models.media import PUBLIC_PURPOSES, Media
from geolda.models.user import User, UserStatus
from geolda.settings import Settings

CACHE_SECONDS = 3600

SELECT_IS_PUBLIC = select(
    exists().where(
        Media.path == bindparam("path"),
        Media.purpose.in_(PUBLIC_PURPOSES),
        ~Media.is_hidden,
        User.id == Media.owner_id,
        User.status == UserStatus.ACTIVE,
    )
)


async def serve_media_file(
    session: AsyncSession, settings: Settings, path: str, file_name: str, query: UrlSignature
) -> Response:
    is_signed = is_signature_valid(settings, path, query.expires, query.signature)
    if not is_signed and not await session.scalar(SELECT_IS_PUBLIC, {"path": path}):
        raise NotFoundError("Media", path)
    # Release the connection, so that a slow disk cannot exhaust the pool.
    await session.close()
    cache_scope = "private" if is_signed else "public"
    return Response(
        await read_media_file(settings, path, file_name),
        media_type="image/jpeg" if file_name == FULL_FILE_NAME else "image/webp",
        headers={
            "Cache-Control": f"{cache_scope}, max-age={CACHE_SECONDS}",
            "X-Content-Type-Options": "nosniff",
        },
    )
