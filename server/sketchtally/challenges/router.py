from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from sketchtally.auth.dependencies import ActiveMember, Member
from sketchtally.challenges import service
from sketchtally.challenges.schemas import ChallengeCreation, ChallengeResponse, ChallengeUpdate
from sketchtally.core.blank_values import WITHOUT_BLANK_ITEMS
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.models.challenge import Challenge, ChallengeStatus
from sketchtally.users.repeated_requests import find_created_row_id

router = APIRouter(tags=["challenges"])


@router.get("/challenges")
async def list_challenges(
    member: Member,
    session: DatabaseSession,
    status: Annotated[list[ChallengeStatus] | None, Query(), WITHOUT_BLANK_ITEMS] = None,
    cursor: str | None = None,
) -> Page[ChallengeResponse]:
    """List the member's challenges, newest first. Without `status`, all are listed."""
    return await service.list_challenges(
        session, user_id=member.id, statuses=status or list(ChallengeStatus), cursor=cursor
    )


@router.post(
    "/challenges",
    status_code=HTTPStatus.CREATED,
    responses={200: {"model": ChallengeResponse, "description": "Repeated clientRequestId"}},
)
async def create_challenge(
    body: ChallengeCreation,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
    response: Response,
) -> ChallengeResponse:
    challenge_id = await find_created_row_id(
        session, Challenge, user_id=member.id, client_request_id=body.client_request_id
    )
    if challenge_id:
        response.status_code = HTTPStatus.OK
    else:
        challenge_id = await service.create_challenge(
            session, user_id=member.id, fields=body, current_time=current_time
        )
    return await service.get_challenge_response(
        session, user_id=member.id, challenge_id=challenge_id
    )


@router.get("/challenges/{challenge_id}")
async def get_challenge(
    challenge_id: UUID, member: Member, session: DatabaseSession
) -> ChallengeResponse:
    return await service.get_challenge_response(
        session, user_id=member.id, challenge_id=challenge_id
    )


@router.patch("/challenges/{challenge_id}")
async def update_challenge(
    challenge_id: UUID,
    body: ChallengeUpdate,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> ChallengeResponse:
    """Edit a challenge, or pause, resume, archive or restore it through `status`."""
    await service.update_challenge(
        session,
        user_id=member.id,
        challenge_id=challenge_id,
        changes=body,
        current_time=current_time,
    )
    return await service.get_challenge_response(
        session, user_id=member.id, challenge_id=challenge_id
    )


@router.delete("/challenges/{challenge_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_challenge(
    challenge_id: UUID, member: ActiveMember, session: DatabaseSession
) -> None:
    """Delete a challenge. Its drawings remain."""
    await service.delete_challenge(session, user_id=member.id, challenge_id=challenge_id)
