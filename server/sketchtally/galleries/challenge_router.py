"""The grid of a challenge's drawings."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import bindparam

from sketchtally.auth.dependencies import Member
from sketchtally.challenges.queries import TAG_SORT_COLUMNS
from sketchtally.challenges.service import get_own_challenge
from sketchtally.core.dependencies import DatabaseSession
from sketchtally.core.pagination import KeysetQuery, Page
from sketchtally.drawings.queries import build_drawing_response, select_drawings
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.models.challenge import ChallengeDrawing
from sketchtally.models.drawing import Drawing

router = APIRouter(tags=["challenges"])

_CHALLENGE_DRAWINGS = KeysetQuery(
    select_drawings()
    .join(ChallengeDrawing, ChallengeDrawing.drawing_id == Drawing.id)
    .where(ChallengeDrawing.challenge_id == bindparam("challenge_id")),
    sort_columns=TAG_SORT_COLUMNS,
)


@router.get("/challenges/{challenge_id}/drawings")
async def list_challenge_drawings(
    challenge_id: UUID, member: Member, session: DatabaseSession, cursor: str | None = None
) -> Page[DrawingResponse]:
    """List the drawings of the member's own challenge, newest first, removed ones included."""
    await get_own_challenge(session, user_id=member.id, challenge_id=challenge_id)
    return await _CHALLENGE_DRAWINGS.fetch_page(
        session,
        cursor=cursor,
        build_item=build_drawing_response,
        parameters={"challenge_id": challenge_id, "viewer_id": member.id},
    )
