from dev.seed.context import SeedContext


async def seed_prize_draws(context: SeedContext) -> None:
    """Add the sample prize draws."""
