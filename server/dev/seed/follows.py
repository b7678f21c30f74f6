from dev.seed.context import SeedContext
from dev.seed.users import ARTISTS, BUYERS

FOLLOWER_COUNT_BY_ARTIST = {"sea": 10, "kiln": 8, "ink": 6, "crayon": 5, "press": 4, "field": 2}


async def seed_follows(context: SeedContext) -> None:
    for artist_key, follower_count in FOLLOWER_COUNT_BY_ARTIST.items():
        followers = [user for user in ARTISTS[:3] + BUYERS + ARTISTS[3:] if user.key != artist_key]
        for follower in followers[:follower_count]:
            await context.call_api(
                follower.key, f"PUT /artists/{context.user_ids[artist_key]}/follow"
            )
