"""The comments that a viewer sees."""

from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.conditions import COMMENT_IS_PUBLIC, build_block_condition
from sketchtally.comments.schemas import CommentResponse
from sketchtally.core.database import fetch_first_row
from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.core.pagination import AnyRow, KeysetQuery, Page
from sketchtally.drawings.queries import DRAWING_IS_VISIBLE_TO_VIEWER, VIEWER_ID
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User
from sketchtally.users.schemas import build_member_summary

# Authors also see their own removed comments.
_COMMENT_IS_VISIBLE_TO_VIEWER = or_(
    Comment.user_id == VIEWER_ID,
    and_(COMMENT_IS_PUBLIC, ~build_block_condition(Comment.user_id, VIEWER_ID)),
)

_SELECT_VISIBLE_DRAWING = select(Drawing.id).where(
    Drawing.id == bindparam("drawing_id"), DRAWING_IS_VISIBLE_TO_VIEWER
)
_SELECT_COMMENTS = (
    select(
        Comment.id,
        Comment.body,
        Comment.status,
        Comment.created_at,
        Comment.user_id,
        User.handle,
        User.avatar_key,
    )
    .join(Drawing, Drawing.id == Comment.drawing_id)
    .join(User, User.id == Comment.user_id)
    .where(_COMMENT_IS_VISIBLE_TO_VIEWER, DRAWING_IS_VISIBLE_TO_VIEWER)
)
_SELECT_COMMENT = _SELECT_COMMENTS.where(Comment.id == bindparam("comment_id"))
_COMMENTS_QUERY = KeysetQuery(
    _SELECT_COMMENTS.where(Comment.drawing_id == bindparam("drawing_id")),
    sort_columns=[Comment.created_at, Comment.id],
    is_descending=False,
)


async def list_comments(
    session: AsyncSession, *, drawing_id: UUID, viewer_id: UUID | None, cursor: str | None
) -> Page[CommentResponse]:
    """Return a drawing's comments, oldest first. `viewer_id` is None for a visitor."""
    parameters = {"drawing_id": drawing_id, "viewer_id": viewer_id}
    page = await _COMMENTS_QUERY.fetch_page(
        session, cursor=cursor, build_item=_build_comment_response, parameters=parameters
    )
    if not page.items and not await fetch_first_row(session, _SELECT_VISIBLE_DRAWING, parameters):
        raise ResourceNotFoundError("Drawing", drawing_id)
    return page


async def get_visible_comment(
    session: AsyncSession, *, comment_id: UUID, viewer_id: UUID
) -> CommentResponse:
    """Return a comment, or raise `NotFoundError` when it is absent or hidden from the viewer."""
    parameters = {"comment_id": comment_id, "viewer_id": viewer_id}
    row = (await session.execute(_SELECT_COMMENT, parameters)).first()
    if row is None:
        raise ResourceNotFoundError("Comment", comment_id)
    return _build_comment_response(row)


def _build_comment_response(row: AnyRow) -> CommentResponse:
    author = build_member_summary(row)
    return CommentResponse(
        id=row.id, body=row.body, status=row.status, created_at=row.created_at, author=author
    )
