"""Reads and changes a member's own challenges."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.service import grant_achievements
from sketchtally.challenges.queries import select_challenges
from sketchtally.challenges.rules import validate_challenge
from sketchtally.challenges.schemas import ChallengeCreation, ChallengeResponse, ChallengeUpdate
from sketchtally.challenges.tagging import refresh_challenge_completion
from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.core.pagination import KeysetQuery, Page
from sketchtally.models.challenge import Challenge, ChallengeStatus
from sketchtally.users.locking import lock_user

_SELECT_OWN_CHALLENGES = select_challenges().where(Challenge.user_id == bindparam("user_id"))
_SELECT_OWN_CHALLENGE = _SELECT_OWN_CHALLENGES.where(Challenge.id == bindparam("challenge_id"))
_CHALLENGES_QUERY = KeysetQuery(
    _SELECT_OWN_CHALLENGES.where(Challenge.status.in_(bindparam("statuses"))),
    sort_columns=[Challenge.created_at, Challenge.id],
)


async def get_own_challenge(
    session: AsyncSession, *, user_id: UUID, challenge_id: UUID
) -> Challenge:
    """Return a challenge, or raise `NotFoundError` unless it belongs to `user_id`."""
    challenge = await session.scalar(
        select(Challenge).where(Challenge.id == challenge_id, Challenge.user_id == user_id)
    )
    if challenge is None:
        raise ResourceNotFoundError("Challenge", challenge_id)
    return challenge


async def get_challenge_response(
    session: AsyncSession, *, user_id: UUID, challenge_id: UUID
) -> ChallengeResponse:
    """Return a challenge of `user_id` with its progress and thumbnails."""
    parameters = {"user_id": user_id, "challenge_id": challenge_id}
    row = (await session.execute(_SELECT_OWN_CHALLENGE, parameters)).first()
    if row is None:
        raise ResourceNotFoundError("Challenge", challenge_id)
    return ChallengeResponse.model_validate(row)


async def list_challenges(
    session: AsyncSession,
    *,
    user_id: UUID,
    statuses: Sequence[ChallengeStatus],
    cursor: str | None,
) -> Page[ChallengeResponse]:
    return await _CHALLENGES_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=ChallengeResponse.model_validate,
        parameters={"user_id": user_id, "statuses": statuses},
    )


async def create_challenge(
    session: AsyncSession, *, user_id: UUID, fields: ChallengeCreation, current_time: datetime
) -> UUID:
    challenge = Challenge(
        user_id=user_id, created_at=current_time, **fields.model_dump(by_alias=False)
    )
    validate_challenge(challenge)
    await lock_user(session, user_id=user_id)
    session.add(challenge)
    await session.flush()
    return challenge.id


async def update_challenge(
    session: AsyncSession,
    *,
    user_id: UUID,
    challenge_id: UUID,
    changes: ChallengeUpdate,
    current_time: datetime,
) -> None:
    """Apply `changes`, and complete the challenge if its progress now reaches its target."""
    await lock_user(session, user_id=user_id)
    challenge = await get_own_challenge(session, user_id=user_id, challenge_id=challenge_id)
    for field_name, value in changes.model_dump(by_alias=False).items():
        setattr(challenge, field_name, value)
    validate_challenge(challenge)
    if await refresh_challenge_completion(session, user_id=user_id, current_time=current_time):
        await grant_achievements(session, user_id=user_id, current_time=current_time)


async def delete_challenge(session: AsyncSession, *, user_id: UUID, challenge_id: UUID) -> None:
    await lock_user(session, user_id=user_id)
    challenge = await get_own_challenge(session, user_id=user_id, challenge_id=challenge_id)
    await session.delete(challenge)
