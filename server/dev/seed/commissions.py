from dev.seed.context import SeedContext


async def seed_commissions(context: SeedContext) -> None:
    pass
