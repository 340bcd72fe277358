import pytest
from sqlalchemy import func, select

from sketchtally.models.challenge import Challenge, ChallengeType


@pytest.fixture
def count_rows(session):
    async def count_rows(model):
        return await session.scalar(select(func.count()).select_from(model))

    return count_rows


@pytest.fixture
def insert_challenge(member, insert_rows, clock):
    """Insert a count challenge of `member` and return its id as the API spells it."""

    async def insert_challenge(**columns):
        defaults = {"user_id": member.id, "name": "Heads", "type": ChallengeType.COUNT, "target": 9}
        challenge = Challenge(**defaults | columns, created_at=clock.get_current_time())
        await insert_rows(challenge)
        return str(challenge.id)

    return insert_challenge
