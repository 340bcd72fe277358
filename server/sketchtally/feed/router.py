from typing import Annotated

from fastapi import APIRouter, Query

from sketchtally.auth.dependencies import OptionalViewer
from sketchtally.core.dates import Month, TimeZoneName, get_local_date
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.feed.schemas import FeedFilter
from sketchtally.feed.service import fetch_feed_page

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def list_feed(
    session: DatabaseSession,
    viewer: OptionalViewer,
    current_time: CurrentTime,
    feed_filter: Annotated[FeedFilter, Query(alias="filter")] = FeedFilter.MONTH,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
    cursor: str | None = None,
) -> Page[DrawingResponse]:
    """List drawings, newest first.

    `today` and `month` list theme posts for the viewer's date: a member's stored time zone sets
    it, and `timeZone` sets a visitor's. `all` lists every visible drawing.
    """
    # An account chooses its time zone together with its handle.
    viewer_time_zone = viewer.time_zone if viewer and viewer.handle else time_zone
    return await fetch_feed_page(
        session,
        feed_filter=feed_filter,
        local_date=get_local_date(current_time, viewer_time_zone),
        viewer_id=viewer.id if viewer else None,
        cursor=cursor,
    )


@router.get("/themes/{month}/drawings")
async def list_theme_drawings(
    month: Month, session: DatabaseSession, viewer: OptionalViewer, cursor: str | None = None
) -> Page[DrawingResponse]:
    """List the theme posts of `month`, newest first, whether or not the month has a theme."""
    return await fetch_feed_page(
        session,
        feed_filter=FeedFilter.MONTH,
        local_date=month,
        viewer_id=viewer.id if viewer else None,
        cursor=cursor,
    )
