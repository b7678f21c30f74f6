"""Recomputes stored main colors, for works that lack them or after the classifier changes."""

import asyncio
from functools import partial
from io import BytesIO
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.database import Database, lock_row
from geolda.media.decoding import decode_image
from geolda.media.main_colors import compute_main_colors
from geolda.media.processing import THUMBNAIL_LONG_EDGE
from geolda.media.schemas import THUMBNAIL_FILE_NAME
from geolda.media.storage import read_media_file
from geolda.models.media import Media
from geolda.models.work import Work
from geolda.scheduler import process_due_items
from geolda.settings import Settings


async def recompute_cover_colors(settings: Settings, session: AsyncSession, work_id: UUID) -> None:
    work = await lock_row(session, Work, work_id)
    if not work.image_paths:
        return
    cover_path = work.image_paths[0]
    content = await read_media_file(settings, cover_path, THUMBNAIL_FILE_NAME)
    cover = await asyncio.to_thread(decode_image, BytesIO(content), THUMBNAIL_LONG_EDGE)
    work.colors = list(compute_main_colors(cover))
    await session.execute(update(Media).where(Media.path == cover_path).values(colors=work.colors))


async def recompute_work_colors(database: Database, settings: Settings) -> None:
    await process_due_items(database, select(Work.id), partial(recompute_cover_colors, settings))
