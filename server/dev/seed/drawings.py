from dev.seed.context import SeedContext


async def seed_drawings(context: SeedContext) -> None:
    """Add the sample drawings."""
