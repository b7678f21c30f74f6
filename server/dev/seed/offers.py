from datetime import timedelta
from uuid import UUID

from dev.move_auction_end import move_auction_end
from dev.seed.context import SeedContext
from geolda.auctions.jobs import close_due_auctions

BIDDERS_BY_AUCTION = {
    "first_plum": ["bluedoor", "quietflat"],
    "bronze_orbit": ["quietflat"],
    "counted_days": ["quietflat", "cafe", "sea"],
    "moon_jar": ["quietflat", "cafe", "sea", "quietflat", "bluedoor"],
    "west_sea_sunset": ["cafe", "bluedoor", "quietflat", "cafe", "kiln", "bluedoor", "quietflat"],
}


async def seed_offers(context: SeedContext) -> None:
    for work_key, bidder_keys in BIDDERS_BY_AUCTION.items():
        work = context.works[work_key]
        for index, bidder_key in enumerate(bidder_keys):
            amount = work["startPrice"] + index * 2 * work["minIncrement"]
            await context.call_api(
                bidder_key, f"POST /works/{work['id']}/offers", {"amount": amount}
            )
    await seed_maximum(context)
    await seed_closed_auction(context)


async def seed_maximum(context: SeedContext) -> None:
    work = context.works["bronze_orbit"]
    body = {"maximumAmount": work["startPrice"] + 20 * work["minIncrement"]}
    await context.call_api("quietflat", f"PUT /works/{work['id']}/offers/maximum", body)


async def seed_closed_auction(context: SeedContext) -> None:
    await move_auction_end(context.database, UUID(context.works["first_plum"]["id"]), timedelta())
    await close_due_auctions(context.database)
