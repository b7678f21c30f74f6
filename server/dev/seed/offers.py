from dev.seed.context import SeedContext

BIDDERS_BY_AUCTION = {
    "west_sea_sunset": [
        "cafe",
        "bluedoor",
        "quietflat",
        "cafe",
        "quietflat",
        "bluedoor",
        "quietflat",
    ],
    "moon_jar": ["quietflat", "cafe", "sea", "quietflat", "bluedoor"],
    "first_plum": ["bluedoor", "quietflat"],
    "counted_days": ["quietflat", "cafe", "sea"],
    "bronze_orbit": ["quietflat"],
}


async def seed_offers(context: SeedContext) -> None:
    for work_key, bidder_keys in BIDDERS_BY_AUCTION.items():
        work = context.works[work_key]
        for index, bidder_key in enumerate(bidder_keys):
            amount = work["startPrice"] + index * 2 * work["minIncrement"]
            await context.call_api(
                bidder_key, f"POST /works/{work['id']}/offers", {"amount": amount}
            )
