"""The home, gallery and drawing pages, which show what a visitor sees in the app."""

from itertools import groupby
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse

from sketchtally.comments.queries import list_comments
from sketchtally.core.dates import get_month
from sketchtally.core.dependencies import CurrentTime, DatabaseSession, SettingsDependency
from sketchtally.drawings.queries import get_visible_drawing
from sketchtally.feed.schemas import FeedFilter, FeedFilterParameter
from sketchtally.feed.service import list_feed_drawings
from sketchtally.galleries.service import get_gallery, list_gallery_drawings
from sketchtally.public_pages.rendering import PageRoute, render_page
from sketchtally.themes.service import get_theme

router = APIRouter(route_class=PageRoute)


@router.get("/")
async def render_home_page(
    request: Request,
    session: DatabaseSession,
    current_time: CurrentTime,
    feed_filter: FeedFilterParameter = FeedFilter.MONTH,
    cursor: str | None = None,
) -> HTMLResponse:
    """Show the theme and feed of the UTC date, since a browser sends no time zone."""
    today = current_time.date()
    theme = await get_theme(session, month=get_month(today))
    drawings = await list_feed_drawings(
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
        public_origin=settings.public_origin,
        current_time=current_time,
    )
    drawings = await list_gallery_drawings(
        session, artist_id=gallery.id, viewer_id=None, cursor=cursor
    )
    month_groups = groupby(drawings.items, lambda drawing: get_month(drawing.local_date))
    return render_page(
        request,
        "gallery.html",
        path=f"/u/{gallery.handle}",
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
