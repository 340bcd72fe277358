from datetime import datetime

from sqlalchemy import select

from dev.seed.challenges import seed_challenges
from dev.seed.community import seed_community
from dev.seed.context import SeedContext
from dev.seed.drawings import seed_drawings
from dev.seed.members import seed_members
from dev.seed.moderation import seed_moderation
from dev.seed.prize_draws import seed_prize_draws
from dev.seed.themes import seed_themes
from sketchtally.core.database import open_standalone_transaction
from sketchtally.media.store import ImageStore
from sketchtally.models.user import User

_SEED_STEPS = (
    seed_members,
    seed_themes,
    seed_drawings,
    seed_challenges,
    seed_community,
    seed_moderation,
    seed_prize_draws,
)


async def seed_database_if_empty(
    database_url: str, *, image_store: ImageStore, current_time: datetime
) -> None:
    async with open_standalone_transaction(database_url) as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        context = SeedContext(session, image_store, current_time)
        for seed_step in _SEED_STEPS:
            await seed_step(context)
            await session.flush()
