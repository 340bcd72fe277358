"""Reading themes."""

from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_first_row
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow, KeysetQuery, Page
from sketchtally.models.theme import Theme
from sketchtally.themes.schemas import ThemeResponse

_SELECT_THEMES = select(Theme.__table__)
_SELECT_THEME_OF_MONTH = _SELECT_THEMES.where(Theme.month == bindparam("month"))
_THEMES_QUERY = KeysetQuery(
    _SELECT_THEMES.where(Theme.month <= bindparam("latest_month")), sort_columns=[Theme.month]
)


async def get_theme(session: AsyncSession, *, month: date) -> ThemeResponse | None:
    """Return the theme of `month`, or None for a "Free draw" month."""
    row = await fetch_first_row(session, _SELECT_THEME_OF_MONTH, {"month": month})
    return None if row is None else build_theme_response(row)


async def list_themes(
    session: AsyncSession, *, latest_month: date | None, cursor: str | None
) -> Page[ThemeResponse]:
    """List themes, newest first. Those after `latest_month`, when given, are left out."""
    return await _THEMES_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=build_theme_response,
        parameters={"latest_month": latest_month or date.max},
    )


def build_theme_response(theme: Theme | AnyRow) -> ThemeResponse:
    return ThemeResponse(
        id=theme.id,
        month=theme.month,
        title=theme.title,
        prompt=theme.prompt,
        cover_url=build_media_url(theme.cover_key),
        prize_description=theme.prize_description,
        daily_ideas=theme.daily_ideas,
    )
