import asyncio
import json
import random
from datetime import timedelta
from io import BytesIO
from typing import Any
from uuid import UUID

from PIL import Image

from dev.move_auction_end import move_auction_end
from dev.seed.context import ARTWORK_DIRECTORY, SeedContext, read_artwork
from dev.seed.users import ARTISTS
from geolda.clock import get_korean_date

PRICE_PER_CM_BY_ARTIST = {"crayon": 200, "press": 1_250, "exposure": 2_000, "stone": 18_000}
DEFAULT_PRICE_PER_CM = 5_000
REMAINING_TIME_BY_AUCTION = {
    "west_sea_sunset": timedelta(minutes=55),
    "moon_jar": timedelta(hours=2, minutes=15),
    "first_plum": timedelta(hours=9),
    "counted_days": timedelta(days=2, hours=6),
    "polar_night": timedelta(days=5),
    "bronze_orbit": timedelta(days=13),
}
WORKS_WITH_CLOSE_UP = {"west_sea_sunset", "hyeopjae_surf", "moon_over_reeds", "cosmos_road"}


def crop_close_up(work_key: str) -> bytes:
    image = Image.open(BytesIO(read_artwork(work_key)))
    left, top = image.width // 4, image.height // 4
    output = BytesIO()
    image.crop((left, top, left * 3, top * 3)).save(output, "JPEG", quality=92)
    return output.getvalue()


async def create_draft(context: SeedContext, entry: dict[str, Any]) -> tuple[str, str, str]:
    """Return the artist key, the work key and the draft's ID."""
    artist = ARTISTS[entry["artistIndex"] - 1]
    work_key = entry["fileName"].removesuffix(".jpg")
    photos = [read_artwork(work_key)]
    if work_key in WORKS_WITH_CLOSE_UP:
        photos.append(crop_close_up(work_key))
    language = "English" if artist.display_name.isascii() else "Korean"
    price_per_cm = PRICE_PER_CM_BY_ARTIST.get(artist.key, DEFAULT_PRICE_PER_CM)
    price = int(round(max(entry["widthCm"], entry["heightCm"]) * price_per_cm, -3))
    body = {
        **{name: entry[name] for name in ("category", "widthCm", "heightCm", "depthCm")},
        "title": entry[f"title{language}"],
        "medium": entry[f"medium{language}"],
        "description": (
            f"{entry['titleKorean']}, {entry['mediumKorean']}. 작가가 직접 포장해 보내 드립니다.\n"
            f"{entry['titleEnglish']}. {entry['mediumEnglish']}, packed and sent by the artist."
        ),
        "year": get_korean_date().year - 1,
        "region": artist.region,
        "imagePaths": [await context.upload_image(artist.key, photo, "work") for photo in photos],
    }
    if work_key in REMAINING_TIME_BY_AUCTION:
        body |= {
            "saleType": "auction",
            "startPrice": price,
            "minIncrement": 10_000,
            "durationDays": 14,
        }
    else:
        body |= {"saleType": "fixed", "price": price}
    draft = await context.call_api(artist.key, "POST /works", body)
    return artist.key, work_key, draft["id"]


async def seed_works(context: SeedContext) -> None:
    catalog = json.loads((ARTWORK_DIRECTORY / "catalog.json").read_text(encoding="utf-8"))
    # A fixed shuffle mixes the artists in the newest-first grid.
    random.Random(4).shuffle(catalog)
    drafts = await asyncio.gather(*(create_draft(context, entry) for entry in catalog))
    for artist_key, work_key, work_id in drafts:
        context.works[work_key] = await context.call_api(
            artist_key, f"POST /works/{work_id}/publish"
        )
        if remaining_time := REMAINING_TIME_BY_AUCTION.get(work_key):
            await move_auction_end(context.database, UUID(work_id), remaining_time)
