"""The files of an image, at MEDIA_DIRECTORY/<first two characters of path>/<path>/<file name>."""

import asyncio
import shutil
from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path

from geolda.errors import NotFoundError
from geolda.settings import Settings


def get_image_directory(settings: Settings, path: str) -> Path:
    return settings.media_directory / path[:2] / path


async def write_media_files(
    settings: Settings, path: str, content_by_file_name: Mapping[str, bytes]
) -> None:
    """Write every file, or leave none and raise OSError."""
    directory = get_image_directory(settings, path)
    try:
        await asyncio.to_thread(directory.mkdir, parents=True)
        for file_name, content in content_by_file_name.items():
            await asyncio.to_thread((directory / file_name).write_bytes, content)
    except OSError:
        await asyncio.to_thread(shutil.rmtree, directory, ignore_errors=True)
        raise


async def read_media_file(settings: Settings, path: str, file_name: str) -> bytes:
    try:
        return await asyncio.to_thread((get_image_directory(settings, path) / file_name).read_bytes)
    except FileNotFoundError as error:
        raise NotFoundError("Media", path) from error


async def delete_media_files(settings: Settings, path: str) -> None:
    """Idempotent, so that a job can retry after its transaction failed."""
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_image_directory(settings, path))
