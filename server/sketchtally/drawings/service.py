"""An artist's changes to a drawing that is already posted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import ErrorCode, ForbiddenError, ResourceNotFoundError
from sketchtally.drawings.queries import get_visible_drawing
from sketchtally.drawings.schemas import DrawingUpdate
from sketchtally.live_updates.events import DrawingHiddenEvent, DrawingUpdatedEvent
from sketchtally.live_updates.service import publish_event
from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.store import ImageStore
from sketchtally.models.base import ContentStatus
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User
from sketchtally.streaks.theme_posts import release_theme_post
from sketchtally.users.locking import lock_user


async def update_drawing(
    session: AsyncSession, *, drawing_id: UUID, user_id: UUID, changes: DrawingUpdate
) -> None:
    await _require_artist(session, drawing_id=drawing_id, user_id=user_id)
    _, drawing = await lock_artist_and_drawing(session, drawing_id=drawing_id)
    if changes.title is not None:
        drawing.title = changes.title
    if changes.caption is not None:
        drawing.caption = changes.caption
    await session.flush()
    if drawing.status == ContentStatus.VISIBLE:
        event = DrawingUpdatedEvent(drawing_id=drawing_id, artist_id=user_id)
        await publish_event(session, event=event)


async def delete_drawing(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    drawing_id: UUID,
    user_id: UUID,
    current_time: datetime,
) -> None:
    await _require_artist(session, drawing_id=drawing_id, user_id=user_id)
    artist, drawing = await lock_artist_and_drawing(session, drawing_id=drawing_id)
    await release_theme_post(session, user=artist, drawing=drawing, current_time=current_time)
    await session.delete(drawing)
    keys = [drawing.image_key, drawing.thumbnail_key]
    await schedule_image_deletion(session, image_store, keys=keys, current_time=current_time)
    if drawing.status == ContentStatus.VISIBLE:
        event = DrawingHiddenEvent(drawing_id=drawing_id, artist_id=user_id)
        await publish_event(session, event=event)


async def lock_artist_and_drawing(
    session: AsyncSession, *, drawing_id: UUID
) -> tuple[User, Drawing]:
    """Lock a drawing's artist and then the drawing, or raise `NotFoundError`."""
    artist_id = await session.scalar(select(Drawing.user_id).where(Drawing.id == drawing_id))
    if artist_id is None:
        raise ResourceNotFoundError("Drawing", drawing_id)
    artist = await lock_user(session, user_id=artist_id)
    drawing = await session.get(Drawing, drawing_id, with_for_update=True, populate_existing=True)
    if drawing is None:  # It was deleted while this transaction waited for the artist's lock.
        raise ResourceNotFoundError("Drawing", drawing_id)
    return artist, drawing


async def _require_artist(session: AsyncSession, *, drawing_id: UUID, user_id: UUID) -> None:
    drawing = await get_visible_drawing(session, drawing_id=drawing_id, viewer_id=user_id)
    if drawing.artist.id != user_id:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"Drawing {drawing_id} belongs to another member")
