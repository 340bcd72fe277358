"""Counts posted drawings towards challenges. Callers hold the member's lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.challenges.queries import CHALLENGE_PROGRESS
from sketchtally.challenges.rules import accepts_post
from sketchtally.challenges.schemas import CompletedChallenge
from sketchtally.models.challenge import Challenge, ChallengeDrawing, ChallengeStatus
from sketchtally.models.drawing import Drawing


@dataclass(frozen=True)
class TaggingResult:
    accepted_ids: list[UUID]
    completed_challenges: list[CompletedChallenge]


async def tag_drawing(
    session: AsyncSession, *, drawing: Drawing, challenge_ids: Sequence[UUID]
) -> TaggingResult:
    """Tag a new, flushed `drawing` with each of its artist's `challenge_ids` that accepts it."""
    if not challenge_ids:
        return TaggingResult(accepted_ids=[], completed_challenges=[])
    challenges = await session.scalars(
        select(Challenge).where(
            Challenge.user_id == drawing.user_id, Challenge.id.in_(challenge_ids)
        )
    )
    accepted_ids = [
        challenge.id for challenge in challenges if accepts_post(challenge, drawing.local_date)
    ]
    session.add_all(
        ChallengeDrawing(
            challenge_id=challenge_id,
            drawing_id=drawing.id,
            local_date=drawing.local_date,
            created_at=drawing.created_at,
        )
        for challenge_id in accepted_ids
    )
    completed_challenges = await refresh_challenge_completion(
        session, user_id=drawing.user_id, current_time=drawing.created_at
    )
    return TaggingResult(accepted_ids, completed_challenges)


async def refresh_challenge_completion(
    session: AsyncSession, *, user_id: UUID, current_time: datetime
) -> list[CompletedChallenge]:
    """Complete and return the member's challenges whose progress has reached the target."""
    rows = await session.execute(
        update(Challenge)
        .where(
            Challenge.user_id == user_id,
            Challenge.status.in_([ChallengeStatus.ACTIVE, ChallengeStatus.PAUSED]),
            Challenge.target <= CHALLENGE_PROGRESS,
        )
        .values(status=ChallengeStatus.COMPLETED, completed_at=current_time)
        .returning(Challenge.id, Challenge.name)
    )
    return [CompletedChallenge.model_validate(row) for row in rows]
