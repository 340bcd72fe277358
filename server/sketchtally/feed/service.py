from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import get_month
from sketchtally.core.pagination import KeysetQuery, Page
from sketchtally.drawings.queries import (
    ARTIST_IS_NOT_BLOCKED,
    build_drawing_response,
    select_drawings,
)
from sketchtally.drawings.schemas import DrawingResponse
from sketchtally.feed.schemas import FeedFilter
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing


def _build_feed_query(*conditions: ColumnElement[bool]) -> KeysetQuery:
    return KeysetQuery(
        select_drawings().where(DRAWING_IS_VISIBLE, ARTIST_IS_NOT_BLOCKED, *conditions),
        sort_columns=(Drawing.created_at, Drawing.id),
    )


# Built once, because this is the most frequent read. Each query matches one partial index.
_QUERIES_BY_FILTER = {
    FeedFilter.TODAY: _build_feed_query(
        Drawing.theme_month.is_not(None), Drawing.local_date == bindparam("local_date")
    ),
    FeedFilter.MONTH: _build_feed_query(Drawing.theme_month == bindparam("month")),
    FeedFilter.ALL: _build_feed_query(),
}


async def list_feed_drawings(
    session: AsyncSession,
    *,
    feed_filter: FeedFilter,
    local_date: date,
    viewer_id: UUID | None,
    cursor: str | None,
) -> Page[DrawingResponse]:
    """Return drawings, newest first. `local_date` selects the day or month of `feed_filter`."""
    return await _QUERIES_BY_FILTER[feed_filter].fetch_page(
        session,
        cursor=cursor,
        build_item=build_drawing_response,
        parameters={
            "viewer_id": viewer_id,
            "local_date": local_date,
            "month": get_month(local_date),
        },
    )
