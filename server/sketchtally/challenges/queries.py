"""SQL for the values that derive from a challenge's visible tagged drawings."""

from itertools import chain

from sqlalchemy import ARRAY, any_, case, distinct, func, select, true
from sqlalchemy.dialects.postgresql import JSONB

from sketchtally.challenges.schemas import ChallengeThumbnail
from sketchtally.core.pagination import AnySelect
from sketchtally.models.challenge import Challenge, ChallengeDrawing, ChallengeType
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing

_LATEST_DRAWING_COUNT = 4

# A late upload sorts by the day it was drawn, not by the time it arrived.
DRAWING_SORT_COLUMNS = (Drawing.local_date, Drawing.created_at, Drawing.id)

_TAGGED_DRAWING_IDS = (
    select(ChallengeDrawing.drawing_id)
    .where(ChallengeDrawing.challenge_id == Challenge.id)
    .correlate(Challenge)
    .scalar_subquery()
)
# An id array is read through the primary key. A join can scan `drawings` once per challenge.
_IS_COUNTED = (Drawing.id == any_(func.array(_TAGGED_DRAWING_IDS))) & DRAWING_IS_VISIBLE
_IS_IN_DATE_RANGE = Drawing.local_date.between(
    func.coalesce(Challenge.start_date, Drawing.local_date),
    func.coalesce(Challenge.end_date, Drawing.local_date),
)
_POSTED_DAY_COUNT = func.count(distinct(Drawing.local_date)).filter(_IS_IN_DATE_RANGE)
_PROGRESS = case((Challenge.type == ChallengeType.DAILY, _POSTED_DAY_COUNT), else_=func.count())
_SELECT_PROGRESS = select(_PROGRESS.label("progress")).where(_IS_COUNTED).correlate(Challenge)

CHALLENGE_PROGRESS = _SELECT_PROGRESS.scalar_subquery()


def select_challenges() -> AnySelect:
    """Select the fields of `ChallengeResponse`, with one pass over each challenge's drawings."""
    newest_first = [column.desc() for column in DRAWING_SORT_COLUMNS]
    summary = _SELECT_PROGRESS.add_columns(
        func.array_agg(Drawing.id).aggregate_order_by(*newest_first).label("drawing_ids")
    ).lateral()
    drawing_ids = summary.c.drawing_ids

    thumbnail_fields = ((name, getattr(Drawing, name)) for name in ChallengeThumbnail.model_fields)
    thumbnails = select(
        func.jsonb_build_object(*chain.from_iterable(thumbnail_fields), type_=JSONB)
    ).correlate(summary)
    first = thumbnails.where(Drawing.id == drawing_ids[func.cardinality(drawing_ids)])
    latest = thumbnails.where(Drawing.id == any_(drawing_ids[1:_LATEST_DRAWING_COUNT]))
    latest_array = func.array(latest.order_by(*newest_first).scalar_subquery(), type_=ARRAY(JSONB))

    return select(
        *Challenge.__table__.columns,
        summary.c.progress,
        first.label("first_drawing"),
        latest_array.label("latest_drawings"),
    ).join_from(Challenge, summary, true())
