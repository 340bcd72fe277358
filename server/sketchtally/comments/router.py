from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from sketchtally.auth.dependencies import ActiveMember, OptionalViewer
from sketchtally.comments import queries, service
from sketchtally.comments.schemas import CommentRequest, CommentResponse
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.models.comment import Comment
from sketchtally.users.repeated_requests import find_created_row_id

router = APIRouter(tags=["comments"])


@router.get("/drawings/{drawing_id}/comments")
async def list_comments(
    drawing_id: UUID, viewer: OptionalViewer, session: DatabaseSession, cursor: str | None = None
) -> Page[CommentResponse]:
    return await queries.list_comments(
        session, drawing_id=drawing_id, viewer_id=viewer.id if viewer else None, cursor=cursor
    )


@router.post(
    "/drawings/{drawing_id}/comments",
    status_code=HTTPStatus.CREATED,
    responses={200: {"model": CommentResponse, "description": "Repeated clientRequestId"}},
)
async def create_comment(
    drawing_id: UUID,
    body: CommentRequest,
    member: ActiveMember,
    session: DatabaseSession,
    current_time: CurrentTime,
    response: Response,
) -> CommentResponse:
    comment_id = await find_created_row_id(
        session, Comment, user_id=member.id, client_request_id=body.client_request_id
    )
    if comment_id:
        response.status_code = HTTPStatus.OK
    else:
        comment_id = await service.create_comment(
            session,
            drawing_id=drawing_id,
            user_id=member.id,
            fields=body,
            current_time=current_time,
        )
    return await queries.get_visible_comment(session, comment_id=comment_id, viewer_id=member.id)


@router.delete("/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_comment(comment_id: UUID, member: ActiveMember, session: DatabaseSession) -> None:
    await service.delete_comment(session, comment_id=comment_id, user_id=member.id)
