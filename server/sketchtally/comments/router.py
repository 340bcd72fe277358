from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sketchtally.auth.dependencies import ActiveMember, OptionalViewer
from sketchtally.comments import queries, service
from sketchtally.comments.schemas import CommentRequest, CommentResponse
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page

router = APIRouter(tags=["comments"])


@router.get("/drawings/{drawing_id}/comments")
async def list_comments(
    drawing_id: UUID, viewer: OptionalViewer, session: DatabaseSession, cursor: str | None = None
) -> Page[CommentResponse]:
    return await queries.list_comments(
        session, drawing_id=drawing_id, viewer_id=viewer.id if viewer else None, cursor=cursor
    )


@router.post("/drawings/{drawing_id}/comments", status_code=HTTPStatus.CREATED)
async def create_comment(
    drawing_id: UUID,
    comment: CommentRequest,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> CommentResponse:
    return await service.create_comment(
        session,
        drawing_id=drawing_id,
        user_id=member.id,
        body=comment.body,
        current_time=current_time,
    )


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(comment_id: UUID, member: ActiveMember, session: DatabaseSession) -> None:
    await service.delete_comment(session, comment_id=comment_id, user_id=member.id)
