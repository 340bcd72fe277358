from functools import partial
from uuid import UUID

import pytest

from sketchtally.core.database import open_transaction
from sketchtally.drawings import moderation


@pytest.fixture
def apply_moderation(session_factory, clock):
    async def apply_moderation(action, drawing):
        async with open_transaction(session_factory) as session:
            await action(
                session, drawing_id=UUID(drawing["id"]), current_time=clock.get_current_time()
            )

    return apply_moderation


@pytest.fixture
def remove_drawing(apply_moderation, image_store):
    return partial(apply_moderation, partial(moderation.remove_drawing, image_store=image_store))


@pytest.fixture
def restore_drawing(apply_moderation):
    return partial(apply_moderation, moderation.restore_drawing)
