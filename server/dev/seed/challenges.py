from dev.seed.context import SeedContext


async def seed_challenges(context: SeedContext) -> None:
    """Add the sample challenges."""
