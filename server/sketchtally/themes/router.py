from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from sketchtally.auth.dependencies import Admin
from sketchtally.core.body_limits import MAX_IMAGE_REQUEST_BYTES
from sketchtally.core.dates import Month, format_month
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.errors import NotFoundError
from sketchtally.core.pagination import Page
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.media.schemas import ImageForm
from sketchtally.media.thumbnails import store_thumbnail
from sketchtally.themes import editing, service
from sketchtally.themes.rules import get_latest_public_month
from sketchtally.themes.schemas import ThemeCreation, ThemeResponse, ThemeUpdate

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


@router.get("/admin/themes")
async def list_all_themes(
    _admin: Admin, session: DatabaseSession, cursor: str | None = None
) -> Page[ThemeResponse]:
    """List every theme, future ones included, newest first."""
    return await service.list_themes(session, latest_month=None, cursor=cursor)


@router.post("/admin/themes", status_code=HTTPStatus.CREATED)
async def create_theme(
    body: ThemeCreation, _admin: Admin, session: DatabaseSession
) -> ThemeResponse:
    return await editing.create_theme(session, fields=body)


@router.patch("/admin/themes/{theme_id}")
async def update_theme(
    theme_id: UUID, body: ThemeUpdate, _admin: Admin, session: DatabaseSession
) -> ThemeResponse:
    return await editing.update_theme(session, theme_id=theme_id, changes=body)


@router.put("/admin/themes/{theme_id}/cover", max_body_size=MAX_IMAGE_REQUEST_BYTES)
async def upload_theme_cover(
    theme_id: UUID,
    form: Annotated[ImageForm, File()],
    _admin: Admin,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> ThemeResponse:
    async with store_thumbnail(session, image_store, form=form, current_time=current_time) as key:
        return await editing.replace_cover(
            session, image_store, theme_id=theme_id, cover_key=key, current_time=current_time
        )


@router.delete("/admin/themes/{theme_id}/cover")
async def delete_theme_cover(
    theme_id: UUID,
    _admin: Admin,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> ThemeResponse:
    return await editing.replace_cover(
        session, image_store, theme_id=theme_id, cover_key=None, current_time=current_time
    )
