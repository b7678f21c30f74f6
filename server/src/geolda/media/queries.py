from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from geolda.errors import ApiError, ErrorCode
from geolda.json_columns import build_json_object
from geolda.media.schemas import StoredImage
from geolda.models.media import Media, MediaPurpose


def select_image(path: SQLColumnExpression[Any]) -> ScalarSelect[Any]:
    """Return a column that validates as StoredImage, or NULL if the image is missing or hidden."""
    media = aliased(Media)
    image = build_json_object(
        path=media.path,
        width=media.width,
        height=media.height,
        placeholder_color=media.placeholder_color,
    )
    return (
        select(image)
        .where(media.path == path, ~media.is_hidden)
        .correlate_except(media)
        .scalar_subquery()
    )


async def list_images(session: AsyncSession, paths: Sequence[str]) -> list[StoredImage]:
    """Return the images that are not hidden, in the order of `paths`."""
    rows = await session.scalars(select(Media).where(Media.path.in_(paths), ~Media.is_hidden))
    images = [StoredImage.model_validate(media) for media in rows]
    return sorted(images, key=lambda image: paths.index(image.path))


async def require_owned_media(
    session: AsyncSession, owner_id: UUID, paths: Sequence[str], purpose: MediaPurpose
) -> list[Media]:
    """Return the rows in the order of `paths`, locked against the unreferenced-upload job."""
    rows = await session.scalars(
        select(Media)
        .where(
            Media.path.in_(paths),
            Media.owner_id == owner_id,
            Media.purpose == purpose,
            ~Media.is_hidden,
        )
        .with_for_update(read=True, key_share=True)
    )
    media_by_path = {media.path: media for media in rows}
    missing_paths = [path for path in paths if path not in media_by_path]
    if missing_paths:
        raise ApiError(
            ErrorCode.IMAGE_UNAVAILABLE,
            f"paths={missing_paths} are not uploads of owner_id={owner_id} with purpose={purpose}",
        )
    return [media_by_path[path] for path in paths]
