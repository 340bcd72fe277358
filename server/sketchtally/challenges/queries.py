"""SQL for the values that derive from a challenge's visible tagged drawings."""

from sqlalchemy import ARRAY, all_, case, distinct, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSONB

from sketchtally.challenges.schemas import ChallengeThumbnail
from sketchtally.core.pagination import AnySelect
from sketchtally.core.sql_json import build_json_object
from sketchtally.models.challenge import Challenge, ChallengeDrawing, ChallengeType
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing

_LATEST_DRAWING_COUNT = 4

# A late upload sorts by the day it was drawn, not by the time it arrived.
TAG_SORT_COLUMNS = (
    ChallengeDrawing.local_date,
    ChallengeDrawing.created_at,
    ChallengeDrawing.drawing_id,
)

# Excluding the member's few removed drawings is faster than reading each tagged drawing.
_REMOVED_DRAWING_IDS = func.array(
    select(Drawing.id)
    .where(Drawing.user_id == Challenge.user_id, ~DRAWING_IS_VISIBLE)
    .correlate(Challenge)
    .scalar_subquery()
)
_COUNTED_TAGS = (
    select()
    .where(
        ChallengeDrawing.challenge_id == Challenge.id,
        ChallengeDrawing.drawing_id != all_(_REMOVED_DRAWING_IDS),
    )
    .correlate(Challenge)
)
_IS_IN_DATE_RANGE = ChallengeDrawing.local_date.between(
    func.coalesce(Challenge.start_date, ChallengeDrawing.local_date),
    func.coalesce(Challenge.end_date, ChallengeDrawing.local_date),
)
_POSTED_DAY_COUNT = func.count(distinct(ChallengeDrawing.local_date)).filter(_IS_IN_DATE_RANGE)

CHALLENGE_PROGRESS = _COUNTED_TAGS.add_columns(
    case((Challenge.type == ChallengeType.DAILY, _POSTED_DAY_COUNT), else_=func.count())
).scalar_subquery()


def select_challenges() -> AnySelect:
    """Select the fields of `ChallengeResponse`."""
    columns = {name: getattr(Drawing, name) for name in ChallengeThumbnail.model_fields}
    thumbnails = _COUNTED_TAGS.add_columns(
        select(build_json_object(columns))
        .where(Drawing.id == ChallengeDrawing.drawing_id)
        .scalar_subquery()
    )
    first = thumbnails.order_by(*TAG_SORT_COLUMNS).limit(literal_column("1"))
    latest = thumbnails.order_by(*(column.desc() for column in TAG_SORT_COLUMNS)).limit(
        literal_column(str(_LATEST_DRAWING_COUNT))
    )
    return select(
        *Challenge.__table__.columns,
        CHALLENGE_PROGRESS.label("progress"),
        first.label("first_drawing"),
        func.array(latest.scalar_subquery(), type_=ARRAY(JSONB)).label("latest_drawings"),
    )
