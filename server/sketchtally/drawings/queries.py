"""The select and row mapper behind every response that contains a drawing."""

from uuid import UUID

from sqlalchemy import Uuid, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.conditions import build_block_condition
from sketchtally.core.database import fetch_first_row
from sketchtally.core.errors import ResourceNotFoundError
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow, AnySelect
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.like import Like
from sketchtally.models.theme import Theme
from sketchtally.models.user import User

# The statement parameter "viewer_id": a member's id, or None for a visitor.
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
ARTIST_IS_NOT_BLOCKED = ~build_block_condition(VIEWER_ID, Drawing.user_id)
DRAWING_IS_VISIBLE_TO_VIEWER = (Drawing.user_id == VIEWER_ID) | (
    DRAWING_IS_VISIBLE & ARTIST_IS_NOT_BLOCKED
)

_SELECT_DRAWINGS = select(
    Drawing.id,
    Drawing.title,
    Drawing.caption,
    Drawing.image_key,
    Drawing.thumbnail_key,
    Drawing.width,
    Drawing.height,
    Drawing.average_color,
    Drawing.local_date,
    Drawing.theme_month,
    select(Theme.title)
    .where(Theme.month == Drawing.theme_month)
    .correlate(Drawing)
    .label("theme_title"),
    Drawing.like_count,
    Drawing.comment_count,
    # Not EXISTS, which PostgreSQL may plan as a hash of every like that the viewer has given.
    select(Like.user_id)
    .where(Like.drawing_id == Drawing.id, Like.user_id == VIEWER_ID)
    .correlate(Drawing)
    .scalar_subquery()
    .is_not(None)
    .label("is_liked"),
    Drawing.status,
    Drawing.created_at,
    Drawing.user_id,
    User.handle,
    User.avatar_key,
).join_from(Drawing, User, User.id == Drawing.user_id)
_COLUMN_NAMES = _SELECT_DRAWINGS.selected_columns.keys()
_SELECT_VISIBLE_DRAWING = _SELECT_DRAWINGS.where(
    Drawing.id == bindparam("drawing_id"), DRAWING_IS_VISIBLE_TO_VIEWER
)


def select_drawings() -> AnySelect:
    """Select the columns of `DrawingResponse`, unfiltered. It takes the "viewer_id" parameter."""
    return _SELECT_DRAWINGS


def build_drawing_response(row: AnyRow) -> DrawingResponse:
    """Map a row of `select_drawings`, ignoring any columns that were added after its own."""
    values = dict(zip(_COLUMN_NAMES, row, strict=False))
    values["artist"] = {
        "id": values["user_id"],
        "handle": values["handle"],
        "avatar_url": build_media_url(values["avatar_key"]),
    }
    return DrawingResponse.model_validate(values)


async def get_visible_drawing(
    session: AsyncSession, *, drawing_id: UUID, viewer_id: UUID | None
) -> DrawingResponse:
    """Return a drawing, or raise `NotFoundError` when it is absent or hidden from the viewer."""
    parameters = {"drawing_id": drawing_id, "viewer_id": viewer_id}
    row = await fetch_first_row(session, _SELECT_VISIBLE_DRAWING, parameters)
    if row is None:
        raise ResourceNotFoundError("Drawing", drawing_id)
    return build_drawing_response(row)
