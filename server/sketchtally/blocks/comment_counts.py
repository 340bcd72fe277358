"""The stored comment count of a drawing, which depends on blocks."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.blocks.conditions import COMMENT_IS_PUBLIC
from sketchtally.live_updates.events import CommentsChangedEvent
from sketchtally.live_updates.service import publish_events
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.users.locking import lock_drawings

_PUBLIC_COMMENT_COUNT = (
    select(func.count())
    .select_from(Comment)
    .where(Comment.drawing_id == Drawing.id, COMMENT_IS_PUBLIC)
    .scalar_subquery()
)


async def recount_comments(session: AsyncSession, *, drawing_ids: Collection[UUID]) -> None:
    """Lock the drawings, set `comment_count` from their rows, and publish the changed counts."""
    is_selected = Drawing.id == any_(literal(list(drawing_ids), ARRAY(Uuid)))
    # The lock needs a statement of its own. An UPDATE that waited for it would count the rows of
    # the snapshot that it took before waiting.
    await lock_drawings(session, condition=is_selected)
    rows = await session.execute(
        update(Drawing)
        .where(is_selected, Drawing.comment_count != _PUBLIC_COMMENT_COUNT)
        .values(comment_count=_PUBLIC_COMMENT_COUNT)
        .returning(Drawing.id, Drawing.user_id, Drawing.comment_count, DRAWING_IS_VISIBLE)
    )
    events = [
        CommentsChangedEvent(drawing_id=drawing_id, artist_id=artist_id, comment_count=count)
        for drawing_id, artist_id, count, is_visible in rows
        if is_visible
    ]
    await publish_events(session, events=events)
