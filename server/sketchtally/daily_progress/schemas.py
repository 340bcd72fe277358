import datetime as dt
from uuid import UUID

from pydantic import Field

from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.daily_progress.rules import DayState, EligibilityStatus
from sketchtally.themes.schemas import ThemeResponse


class CalendarDrawing(Schema):
    id: UUID
    thumbnail_key: str
    average_color: str


class CalendarDay(Schema):
    date: dt.date
    state: DayState
    drawing: CalendarDrawing | None = Field(
        description="Null on a posted day whose drawing was deleted after the day ended."
    )


class CalendarResponse(Schema):
    month: Month
    posted_weekday_count: int
    month_weekday_count: int
    days: list[CalendarDay]


class StreakRun(Schema):
    length: int
    valid_through: dt.date


class PrizeDrawEligibility(Schema):
    status: EligibilityStatus
    remaining_weekday_count: int = Field(description="Unposted weekdays from localDate onward.")


class TodayResponse(Schema):
    local_date: dt.date
    joined_on: dt.date
    current_streak: int
    best_streak: int
    streak_runs: list[StreakRun] = Field(
        description="Until the next post, the streak on any later date is the total length of the"
        " runs that are valid through that date."
    )
    has_posted_today: bool
    posted_weekday_count: int
    elapsed_weekday_count: int
    month_post_count: int = Field(description="Visible drawings this month, of any kind.")
    month_weekday_count: int
    prize_draw_eligibility: PrizeDrawEligibility
    theme: ThemeResponse | None
    days: list[CalendarDay]
    recent_post_dates: list[dt.date] = Field(
        description="Theme post dates from last week's Monday onward, across month boundaries."
    )
