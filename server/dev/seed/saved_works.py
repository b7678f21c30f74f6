from dev.seed.context import SeedContext


async def seed_saved_works(context: SeedContext) -> None:
    for work_key in ["persimmon_season", "violet_hour", "tea_bowl", "polar_night", "whale_song"]:
        await context.call_api("bluedoor", f"PUT /works/{context.works[work_key]['id']}/save")
