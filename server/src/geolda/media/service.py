import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import delete

from geolda.database import Database
from geolda.errors import ApiError, ErrorCode
from geolda.media.processing import process_image
from geolda.media.schemas import StoredImage
from geolda.media.signing import sign_image
from geolda.media.storage import write_media_files
from geolda.models.media import PUBLIC_PURPOSES, Media, MediaPurpose
from geolda.rate_limits import UPLOAD_BY_USER, enforce_rate_limit
from geolda.settings import Settings

MAXIMUM_FILE_BYTES = 10 * 1024 * 1024

# One decoded image can take hundreds of megabytes, so a worker processes only two at a time.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


async def store_upload(
    database: Database, settings: Settings, owner_id: UUID, file: UploadFile, purpose: MediaPurpose
) -> StoredImage:
    await enforce_rate_limit(database, UPLOAD_BY_USER, owner_id)
    if file.size is not None and file.size > MAXIMUM_FILE_BYTES:
        message = f"file size={file.size} exceeds maximum_file_bytes={MAXIMUM_FILE_BYTES}"
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, message)

    event_loop = asyncio.get_running_loop()
    image = await event_loop.run_in_executor(IMAGE_EXECUTOR, process_image, file.file)
    media = Media(
        path=secrets.token_hex(16),
        owner_id=owner_id,
        purpose=purpose,
        width=image.width,
        height=image.height,
        placeholder_color=image.placeholder_color,
        colors=image.colors,
    )
    # The row is committed first, so that the jobs can find the files of a worker that is killed.
    async with database.begin_transaction() as session:
        session.add(media)
    try:
        await write_media_files(settings, media.path, image.content_by_file_name)
    except OSError:
        async with database.begin_transaction() as session:
            await session.execute(delete(Media).where(Media.path == media.path))
        raise
    stored_image = StoredImage.model_validate(media)
    return stored_image if purpose in PUBLIC_PURPOSES else sign_image(settings, stored_image)
