"""When a month closes, and how its winners are chosen."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time
from enum import StrEnum, auto
from random import SystemRandom
from uuid import UUID

from sketchtally.core.dates import add_months


class PrizeDrawState(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    DRAWN = auto()


def get_closing_time(month: date) -> datetime:
    """Return 00:00 UTC on the 2nd of the next month, from which no post for `month` is accepted."""
    return datetime.combine(add_months(month, 1).replace(day=2), time.min, UTC)


def get_draw_state(month: date, *, is_drawn: bool, current_time: datetime) -> PrizeDrawState:
    if is_drawn:
        return PrizeDrawState.DRAWN
    return PrizeDrawState.OPEN if current_time < get_closing_time(month) else PrizeDrawState.CLOSED


def choose_winners(eligible_ids: Sequence[UUID], *, winner_count: int) -> list[UUID]:
    shuffled_ids = list(eligible_ids)
    SystemRandom().shuffle(shuffled_ids)
    return shuffled_ids[:winner_count]
