from dev.seed.context import SeedContext


async def seed_community(context: SeedContext) -> None:
    """Add the sample community."""
