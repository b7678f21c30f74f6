from dataclasses import dataclass
from datetime import timedelta

from dev.seed.context import SeedContext, read_artwork
from geolda.clock import get_korean_date

DEADLINE_OFFSET = timedelta(days=45)


@dataclass(frozen=True)
class SeedCommission:
    buyer_key: str
    artist_key: str
    subject_type: str
    description: str
    size_note: str
    budget: int
    reference_work_keys: tuple[str, ...] = ()
    quoted_price: int | None = None


COMMISSIONS = [
    SeedCommission(
        "bluedoor",
        "sea",
        "object",
        "Our family’s moon jar on a windowsill, with the sea behind it.",
        "About 45 × 53 cm",
        budget=300_000,
        reference_work_keys=("moon_jar",),
        quoted_price=320_000,
    ),
    SeedCommission(
        "cafe",
        "sea",
        "other",
        "A long, calm horizon for the wall behind our counter.",
        "120 × 40 cm",
        budget=650_000,
    ),
    SeedCommission(
        "bluedoor",
        "sea",
        "creature",
        "Our cat asleep in a canola field, in your thick oil. It is a birthday present.",
        "About 40 × 30 cm",
        budget=250_000,
        reference_work_keys=("my_cat_nabi", "canola_in_april"),
    ),
    SeedCommission(
        "quietflat",
        "kiln",
        "object",
        "부모님 결혼기념일 선물로 드릴 청자 찻잔 한 쌍을 부탁드립니다.",
        "지름 9 cm 안팎",
        budget=180_000,
    ),
]


async def seed_commission(context: SeedContext, commission: SeedCommission) -> None:
    body = {
        "artistId": context.user_ids[commission.artist_key],
        "subjectType": commission.subject_type,
        "description": commission.description,
        "refImagePaths": [
            await context.upload_image(commission.buyer_key, read_artwork(work_key), "commission")
            for work_key in commission.reference_work_keys
        ],
        "sizeNote": commission.size_note,
        "budget": commission.budget,
        "deadline": (get_korean_date() + DEADLINE_OFFSET).isoformat(),
    }
    commission_id = (await context.call_api(commission.buyer_key, "POST /commissions", body))["id"]
    if commission.quoted_price is not None:
        await context.call_api(
            commission.artist_key,
            f"POST /commissions/{commission_id}/accept",
            {"quotedPrice": commission.quoted_price},
        )


async def seed_commissions(context: SeedContext) -> None:
    for commission in COMMISSIONS:
        await seed_commission(context, commission)
