from dev.seed.context import SeedContext


async def seed_conversations(context: SeedContext) -> None:
    pass
