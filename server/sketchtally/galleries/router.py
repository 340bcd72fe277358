from uuid import UUID

from fastapi import APIRouter

from sketchtally.auth.dependencies import Member, OptionalViewer
from sketchtally.core.dates import get_local_date
from sketchtally.core.dependencies import CurrentTime, DatabaseSession, SettingsDependency
from sketchtally.core.pagination import Page
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.galleries import service
from sketchtally.galleries.achievement_progress import list_achievement_progress
from sketchtally.galleries.schemas import AchievementProgress, GalleryResponse
from sketchtally.users.handles import get_user_by_handle

router = APIRouter(tags=["galleries"])


@router.get("/users/{handle}")
async def get_gallery(
    handle: str,
    session: DatabaseSession,
    viewer: OptionalViewer,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> GalleryResponse:
    """Return a member's profile, totals and earned achievements."""
    return await service.get_gallery(
        session,
        handle=handle,
        viewer_id=viewer.id if viewer else None,
        public_origin=settings.public_origin,
        current_time=current_time,
    )


@router.get("/users/{handle}/drawings")
async def list_gallery_drawings(
    handle: str, session: DatabaseSession, viewer: OptionalViewer, cursor: str | None = None
) -> Page[DrawingResponse]:
    """List a member's drawings, latest `localDate` first.

    Only the owner receives removed drawings. A block in either direction empties the list.
    """
    artist = await get_user_by_handle(session, handle=handle)
    return await service.list_gallery_drawings(
        session, artist_id=artist.id, viewer_id=viewer.id if viewer else None, cursor=cursor
    )


@router.get("/challenges/{challenge_id}/drawings")
async def list_challenge_drawings(
    challenge_id: UUID, member: Member, session: DatabaseSession, cursor: str | None = None
) -> Page[DrawingResponse]:
    """List the drawings of the member's own challenge, newest first, removed ones included."""
    return await service.list_challenge_drawings(
        session, user_id=member.id, challenge_id=challenge_id, cursor=cursor
    )


@router.get("/achievements")
async def list_own_achievements(
    session: DatabaseSession, member: Member, current_time: CurrentTime
) -> Page[AchievementProgress]:
    """List every achievement, with the time when the member earned it or their progress."""
    today = get_local_date(current_time, member.time_zone)
    achievements = await list_achievement_progress(session, user_id=member.id, today=today)
    return Page(items=achievements, next_cursor=None)
