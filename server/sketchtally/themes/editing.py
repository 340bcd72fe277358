"""Creating and changing themes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import format_month
from sketchtally.core.errors import ConflictError, ErrorCode, ResourceNotFoundError
from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.store import ImageStore
from sketchtally.models.theme import Theme
from sketchtally.themes.schemas import ThemeCreation, ThemeResponse, ThemeUpdate
from sketchtally.themes.service import build_theme_response


async def create_theme(session: AsyncSession, *, fields: ThemeCreation) -> ThemeResponse:
    theme = Theme(**fields.model_dump(by_alias=False))
    session.add(theme)
    return await _flush_theme(session, theme)


async def update_theme(
    session: AsyncSession, *, theme_id: UUID, changes: ThemeUpdate
) -> ThemeResponse:
    theme = await _lock_theme(session, theme_id)
    for name, value in changes.model_dump(by_alias=False, exclude_none=True).items():
        setattr(theme, name, value)
    return await _flush_theme(session, theme)


async def replace_cover(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    theme_id: UUID,
    cover_key: str | None,
    current_time: datetime,
) -> ThemeResponse:
    """Set or clear a theme's cover, and delete the previous image after commit."""
    theme = await _lock_theme(session, theme_id)
    await schedule_image_deletion(
        session, image_store, keys=[theme.cover_key], current_time=current_time
    )
    theme.cover_key = cover_key
    return build_theme_response(theme)


async def _lock_theme(session: AsyncSession, theme_id: UUID) -> Theme:
    theme = await session.get(Theme, theme_id, with_for_update=True)
    if theme is None:
        raise ResourceNotFoundError("Theme", theme_id)
    return theme


async def _flush_theme(session: AsyncSession, theme: Theme) -> ThemeResponse:
    # A failed flush expires the attributes of `theme`.
    month = format_month(theme.month)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            ErrorCode.THEME_MONTH_TAKEN, f"month {month} already has a theme"
        ) from error
    return build_theme_response(theme)
