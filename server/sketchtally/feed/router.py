from typing import Annotated

from fastapi import APIRouter, Query

from sketchtally.auth.dependencies import OptionalViewer
from sketchtally.core.blank_values import BLANK_AS_DEFAULT
from sketchtally.core.dates import Month, TimeZoneName, get_local_date
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.feed.schemas import FeedFilter, FeedFilterParameter
from sketchtally.feed.service import list_feed_drawings

router = APIRouter(tags=["feed"])


@router.get("/feed")
async def list_feed(
    session: DatabaseSession,
    viewer: OptionalViewer,
    current_time: CurrentTime,
    feed_filter: FeedFilterParameter = FeedFilter.MONTH,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone"), BLANK_AS_DEFAULT] = "UTC",
    cursor: str | None = None,
) -> Page[DrawingResponse]:
    """List drawings, newest first.

    `today` and `month` list theme posts for the viewer's date: a member's stored time zone sets
    it, and `timeZone` sets a visitor's. `all` lists every visible drawing.
    """
    # An account chooses its time zone together with its handle.
    viewer_time_zone = viewer.time_zone if viewer and viewer.handle else time_zone
    return await list_feed_drawings(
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
    return await list_feed_drawings(
        session,
        feed_filter=FeedFilter.MONTH,
        local_date=month,
        viewer_id=viewer.id if viewer else None,
        cursor=cursor,
    )
