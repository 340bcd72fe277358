"""The home, gallery and drawing pages, which show what a visitor sees in the app."""

from itertools import groupby
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import HTMLResponse

from sketchtally.comments.queries import list_comments
from sketchtally.core.dates import get_month
from sketchtally.core.dependencies import CurrentTime, DatabaseSession, SettingsDependency
from sketchtally.drawings.queries import get_visible_drawing
from sketchtally.feed.schemas import FeedFilter
from sketchtally.feed.service import fetch_feed_page
from sketchtally.galleries.service import fetch_gallery_page, get_gallery
from sketchtally.public_pages.rendering import PageRoute, render_page
from sketchtally.themes.service import get_theme

router = APIRouter(route_class=PageRoute)


@router.get("/")
async def render_home_page(
    request: Request,
    session: DatabaseSession,
    current_time: CurrentTime,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.MONTH,
    cursor: str | None = None,
) -> HTMLResponse:
    """Show the theme and feed of the UTC date, since a browser sends no time zone."""
    today = current_time.date()
    theme = await get_theme(session, month=get_month(today))
    drawings = await fetch_feed_page(
        session, feed_filter=feed_filter, local_date=today, viewer_id=None, cursor=cursor
    )
    return render_page(
        request,
        "home.html",
        today=today,
        theme=theme,
        feed_filter=feed_filter,
        drawings=drawings,
        cursor=cursor,
    )


@router.get("/u/{handle}")
async def render_gallery_page(
    request: Request,
    handle: str,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
    cursor: str | None = None,
) -> HTMLResponse:
    gallery = await get_gallery(
        session,
        handle=handle,
        viewer_id=None,
        public_url=settings.public_url,
        current_time=current_time,
    )
    drawings = await fetch_gallery_page(
        session, artist_id=gallery.id, viewer_id=None, cursor=cursor
    )
    month_groups = groupby(drawings.items, lambda drawing: get_month(drawing.local_date))
    return render_page(
        request,
        "gallery.html",
        gallery=gallery,
        drawings=drawings,
        drawings_by_month={month: list(group) for month, group in month_groups},
        cursor=cursor,
    )


@router.get("/d/{drawing_id}")
async def render_drawing_page(
    request: Request, drawing_id: UUID, session: DatabaseSession, cursor: str | None = None
) -> HTMLResponse:
    drawing = await get_visible_drawing(session, drawing_id=drawing_id, viewer_id=None)
    comments = await list_comments(session, drawing_id=drawing_id, viewer_id=None, cursor=cursor)
    return render_page(request, "drawing.html", drawing=drawing, comments=comments, cursor=cursor)
