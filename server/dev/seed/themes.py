from dev.seed.context import SeedContext


async def seed_themes(context: SeedContext) -> None:
    """Add the sample themes."""
