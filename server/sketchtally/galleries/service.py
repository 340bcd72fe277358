from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.service import list_achievements
from sketchtally.challenges.queries import TAG_SORT_COLUMNS
from sketchtally.challenges.service import get_own_challenge
from sketchtally.core.database import fetch_first_row
from sketchtally.core.dates import get_local_date
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import KeysetQuery, Page
from sketchtally.drawings.queries import (
    DRAWING_IS_VISIBLE_TO_VIEWER,
    build_drawing_response,
    select_drawings,
)
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.galleries.schemas import GalleryResponse
from sketchtally.galleries.stats import get_gallery_stats
from sketchtally.models.block import Block
from sketchtally.models.challenge import ChallengeDrawing
from sketchtally.models.drawing import Drawing
from sketchtally.users.handles import get_user_by_handle

# Sorting by local_date first keeps a late upload in the month that it counts for.
_GALLERY_QUERY = KeysetQuery(
    select_drawings().where(
        Drawing.user_id == bindparam("artist_id"), DRAWING_IS_VISIBLE_TO_VIEWER
    ),
    sort_columns=(Drawing.local_date, Drawing.created_at, Drawing.id),
)
_CHALLENGE_DRAWINGS_QUERY = KeysetQuery(
    select_drawings()
    .join(ChallengeDrawing, ChallengeDrawing.drawing_id == Drawing.id)
    .where(ChallengeDrawing.challenge_id == bindparam("challenge_id")),
    sort_columns=TAG_SORT_COLUMNS,
)
_SELECT_BLOCK = select(Block.created_at).where(
    Block.blocker_id == bindparam("blocker_id"), Block.blocked_id == bindparam("blocked_id")
)


async def get_gallery(
    session: AsyncSession,
    *,
    handle: str,
    viewer_id: UUID | None,
    public_origin: str,
    current_time: datetime,
) -> GalleryResponse:
    """Return the profile of `handle`, or raise `NotFoundError`."""
    user = await get_user_by_handle(session, handle=handle)
    today = get_local_date(current_time, user.time_zone)
    block_key = {"blocker_id": viewer_id, "blocked_id": user.id}
    achievements = await list_achievements(session, user_id=user.id)
    return GalleryResponse(
        id=user.id,
        handle=user.handle,
        avatar_url=build_media_url(user.avatar_key),
        bio=user.bio,
        public_url=f"{public_origin}/u/{user.handle}",
        is_blocked=await fetch_first_row(session, _SELECT_BLOCK, block_key) is not None,
        stats=await get_gallery_stats(session, user_id=user.id, today=today),
        achievements=[achievement for achievement in achievements if achievement.earned_at],
    )


async def list_gallery_drawings(
    session: AsyncSession, *, artist_id: UUID, viewer_id: UUID | None, cursor: str | None
) -> Page[DrawingResponse]:
    """Return the drawings of `artist_id` that `viewer_id` may see, latest local date first."""
    return await _GALLERY_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=build_drawing_response,
        parameters={"artist_id": artist_id, "viewer_id": viewer_id},
    )


async def list_challenge_drawings(
    session: AsyncSession, *, user_id: UUID, challenge_id: UUID, cursor: str | None
) -> Page[DrawingResponse]:
    await get_own_challenge(session, user_id=user_id, challenge_id=challenge_id)
    return await _CHALLENGE_DRAWINGS_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=build_drawing_response,
        parameters={"challenge_id": challenge_id, "viewer_id": user_id},
    )
