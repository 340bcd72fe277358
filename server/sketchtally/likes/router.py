from uuid import UUID

from fastapi import APIRouter

from sketchtally.auth.dependencies import ActiveMember
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.likes import service
from sketchtally.likes.schemas import LikeState

router = APIRouter(tags=["likes"])


@router.post("/drawings/{drawing_id}/like")
async def like_drawing(
    drawing_id: UUID, member: ActiveMember, session: DatabaseSession, current_time: CurrentTime
) -> LikeState:
    return await service.create_like(
        session, drawing_id=drawing_id, user_id=member.id, current_time=current_time
    )


@router.delete("/drawings/{drawing_id}/like")
async def unlike_drawing(
    drawing_id: UUID, member: ActiveMember, session: DatabaseSession
) -> LikeState:
    return await service.delete_like(session, drawing_id=drawing_id, user_id=member.id)
