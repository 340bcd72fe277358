from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sketchtally.auth.dependencies import ActiveMember, Member
from sketchtally.challenges import service
from sketchtally.challenges.schemas import ChallengeCreation, ChallengeResponse, ChallengeUpdate
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.models.challenge import ChallengeStatus

router = APIRouter(tags=["challenges"])


@router.get("/challenges")
async def list_challenges(
    member: Member,
    session: DatabaseSession,
    status: Annotated[list[ChallengeStatus] | None, Query()] = None,
    cursor: str | None = None,
) -> Page[ChallengeResponse]:
    """List the member's challenges, newest first. Without `status`, all are listed."""
    return await service.list_challenges(
        session, user_id=member.id, statuses=status or list(ChallengeStatus), cursor=cursor
    )


@router.post("/challenges", status_code=HTTPStatus.CREATED)
async def create_challenge(
    creation: ChallengeCreation,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> ChallengeResponse:
    challenge = await service.create_challenge(
        session, user_id=member.id, creation=creation, current_time=current_time
    )
    return await service.get_challenge_response(session, challenge=challenge)


@router.get("/challenges/{challenge_id}")
async def get_challenge(
    challenge_id: UUID, member: Member, session: DatabaseSession
) -> ChallengeResponse:
    challenge = await service.get_own_challenge(
        session, user_id=member.id, challenge_id=challenge_id
    )
    return await service.get_challenge_response(session, challenge=challenge)


@router.patch("/challenges/{challenge_id}")
async def update_challenge(
    challenge_id: UUID,
    update: ChallengeUpdate,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> ChallengeResponse:
    """Edit a challenge, or pause, resume, archive or restore it through `status`."""
    challenge = await service.update_challenge(
        session,
        user_id=member.id,
        challenge_id=challenge_id,
        update=update,
        current_time=current_time,
    )
    return await service.get_challenge_response(session, challenge=challenge)


@router.delete("/challenges/{challenge_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_challenge(
    challenge_id: UUID, member: ActiveMember, session: DatabaseSession
) -> None:
    """Delete a challenge. Its drawings remain."""
    await service.delete_challenge(session, user_id=member.id, challenge_id=challenge_id)
