"""Transactions in every state. Sold works are copies, so all catalog works stay for sale."""

from datetime import timedelta
from uuid import UUID

from dev.seed.context import SeedContext
from geolda.clock import get_current_time
from geolda.database import lock_row
from geolda.models.work import Work

COPIED_FIELDS = [
    "category",
    "medium",
    "widthCm",
    "heightCm",
    "year",
    "region",
    "imagePaths",
    "price",
]

# Seller, work, buyer, stars, the buyer's comment.
COMPLETED_TRANSACTIONS = [
    (
        "sea",
        "cosmos_road",
        "cafe",
        5,
        "The paint is thicker than the photos show. Our guests keep asking about it.",
    ),
    ("sea", "canola_in_april", "quietflat", 5, "포장이 꼼꼼했고 실물 색이 훨씬 좋아요."),
    (
        "sea",
        "hyeopjae_surf",
        "bluedoor",
        4,
        "Lovely work. Delivery took a few days longer than planned.",
    ),
    ("ink", "summer_lotus", "bluedoor", 5, "거실에 걸었더니 집이 조용해진 느낌이에요."),
    ("kiln", "tea_bowl", "cafe", 5, "Arrived in a wooden box, without a scratch."),
    ("crayon", "our_house", "quietflat", 5, "It makes me smile every morning. Keep drawing!"),
    ("press", "bukchon_roofs", "cafe", 4, "Crisp print on good paper."),
]


async def copy_work_as_draft(
    context: SeedContext, seller_key: str, work_key: str, suffix: str
) -> str:
    original = context.works[work_key]
    body = {name: original[name] for name in COPIED_FIELDS} | {
        "title": f"{original['title']} {suffix}"
    }
    return str((await context.call_api(seller_key, "POST /works", body))["id"])


async def create_promised_transaction(
    context: SeedContext, seller_key: str, work_id: str, buyer_key: str
) -> str:
    """Return the transaction's API path."""
    await context.call_api(seller_key, f"POST /works/{work_id}/publish")
    # Backdated, so that a profile starts with the works that are still for sale.
    async with context.database.begin_transaction() as session:
        work = await lock_row(session, Work, UUID(work_id))
        work.published_at = work.created_at = get_current_time() - timedelta(days=30)
    transaction = await context.call_api(buyer_key, "POST /transactions", {"workId": work_id})
    path = f"/transactions/{transaction['id']}"
    await context.call_api(seller_key, f"POST {path}/promise")
    return path


async def seed_transactions(context: SeedContext) -> None:
    for seller_key, work_key, buyer_key, stars, comment in COMPLETED_TRANSACTIONS:
        work_id = await copy_work_as_draft(context, seller_key, work_key, "II")
        path = await create_promised_transaction(context, seller_key, work_id, buyer_key)
        for user_key in (buyer_key, seller_key):
            await context.call_api(user_key, f"POST {path}/complete")
        await context.call_api(
            buyer_key, f"PUT {path}/rating", {"stars": stars, "comment": comment}
        )
        await context.call_api(
            seller_key, f"PUT {path}/rating", {"stars": 5, "comment": "Quick and kind. Thank you!"}
        )

    work_id = await copy_work_as_draft(context, "sea", "cosmos_road", "III")
    path = await create_promised_transaction(context, "sea", work_id, "quietflat")
    await context.call_api(
        "quietflat", f"POST {path}/cancel", {"reason": "It is too wide for my wall. Sorry!"}
    )
    await context.call_api("sea", f"POST /works/{work_id}/withdraw")

    work_id = await copy_work_as_draft(context, "sea", "hyeopjae_surf", "III")
    path = await create_promised_transaction(context, "sea", work_id, "bluedoor")
    await context.call_api("bluedoor", f"POST {path}/complete")

    await copy_work_as_draft(context, "sea", "canola_in_april", "III")
    for buyer_key, work_key in [("quietflat", "canola_in_april"), ("bluedoor", "celadon_vase")]:
        await context.call_api(
            buyer_key, "POST /transactions", {"workId": context.works[work_key]["id"]}
        )
