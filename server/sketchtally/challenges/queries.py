"""SQL for the values that derive from a challenge's visible tagged drawings."""

from itertools import chain

from sqlalchemy import ARRAY, case, distinct, func, select
from sqlalchemy.dialects.postgresql import JSONB

from sketchtally.challenges.schemas import ChallengeThumbnail
from sketchtally.core.pagination import AnySelect
from sketchtally.models.challenge import Challenge, ChallengeDrawing, ChallengeType
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing

_LATEST_DRAWING_COUNT = 4

# A late upload sorts by the day it was drawn, not by the time it arrived.
DRAWING_SORT_COLUMNS = (Drawing.local_date, Drawing.created_at, Drawing.id)

_TAGGED_DRAWINGS = (
    select()
    .select_from(ChallengeDrawing)
    .join(Drawing)
    .where(ChallengeDrawing.challenge_id == Challenge.id, DRAWING_IS_VISIBLE)
    .correlate(Challenge)
)
_IS_IN_DATE_RANGE = Drawing.local_date.between(
    func.coalesce(Challenge.start_date, Drawing.local_date),
    func.coalesce(Challenge.end_date, Drawing.local_date),
)
_POSTED_DAY_COUNT = func.count(distinct(Drawing.local_date)).filter(_IS_IN_DATE_RANGE)

CHALLENGE_PROGRESS = _TAGGED_DRAWINGS.add_columns(
    case((Challenge.type == ChallengeType.DAILY, _POSTED_DAY_COUNT), else_=func.count())
).scalar_subquery()


def select_challenges() -> AnySelect:
    """Select the fields of `ChallengeResponse`."""
    thumbnail_fields = ((name, getattr(Drawing, name)) for name in ChallengeThumbnail.model_fields)
    thumbnails = _TAGGED_DRAWINGS.add_columns(
        func.jsonb_build_object(*chain.from_iterable(thumbnail_fields), type_=JSONB)
    )
    first_drawing = thumbnails.order_by(*DRAWING_SORT_COLUMNS).limit(1)
    latest_drawings = thumbnails.order_by(
        *(column.desc() for column in DRAWING_SORT_COLUMNS)
    ).limit(_LATEST_DRAWING_COUNT)
    return select(
        *Challenge.__table__.columns,
        CHALLENGE_PROGRESS.label("progress"),
        first_drawing.label("first_drawing"),
        func.array(latest_drawings.scalar_subquery(), type_=ARRAY(JSONB)).label("latest_drawings"),
    )
