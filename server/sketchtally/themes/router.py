from fastapi import APIRouter

from sketchtally.core.dates import Month, format_month
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.errors import NotFoundError
from sketchtally.core.pagination import Page
from sketchtally.themes import service
from sketchtally.themes.rules import get_latest_public_month
from sketchtally.themes.schemas import ThemeResponse

router = APIRouter(tags=["themes"])


@router.get("/themes")
async def list_themes(
    session: DatabaseSession, current_time: CurrentTime, cursor: str | None = None
) -> Page[ThemeResponse]:
    """List the themes of months that have begun, newest first."""
    latest_month = get_latest_public_month(current_time)
    return await service.list_themes(session, latest_month=latest_month, cursor=cursor)


@router.get("/themes/{month}")
async def get_theme(
    month: Month, session: DatabaseSession, current_time: CurrentTime
) -> ThemeResponse:
    theme = await service.get_theme(session, month=month)
    if theme is None or month > get_latest_public_month(current_time):
        raise NotFoundError(f"month {format_month(month)} has no public theme")
    return theme
