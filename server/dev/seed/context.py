from dataclasses import dataclass, field
from datetime import datetime
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.media.store import ImageStore
from sketchtally.models.user import User


@dataclass(frozen=True)
class SeedContext:
    """What every seed step receives. All steps share one transaction."""

    session: AsyncSession
    image_store: ImageStore
    current_time: datetime
    random_generator: Random = field(default_factory=lambda: Random(0))
    # Filled by the first step, `seed_members`.
    members_by_handle: dict[str, User] = field(default_factory=dict)
