from collections.abc import Mapping
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.auth.viewer import Viewer
from sketchtally.core.database import fetch_rows
from sketchtally.core.dates import add_months, get_month
from sketchtally.daily_progress.rules import (
    DayState,
    count_weekdays,
    get_day_states,
    get_eligibility_status,
)
from sketchtally.daily_progress.schemas import (
    CalendarDay,
    CalendarDrawing,
    CalendarResponse,
    PrizeDrawEligibility,
    StreakRun,
    TodayResponse,
)
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.theme import Theme
from sketchtally.models.theme_post import ThemePost
from sketchtally.streaks.service import SELECT_STREAK_STATE, summarize_streak_state
from sketchtally.themes.service import build_theme_response

_ThemePosts = Mapping[date, CalendarDrawing | None]

# Both are built once, because the app requests Today each time it opens. end_date is exclusive.
_SELECT_THEME_POSTS = (
    select(ThemePost.local_date, Drawing.id, Drawing.thumbnail_key, Drawing.average_color)
    .outerjoin_from(ThemePost, Drawing)
    .where(
        ThemePost.user_id == bindparam("user_id"),
        ThemePost.local_date >= bindparam("start_date"),
        ThemePost.local_date < bindparam("end_date"),
    )
)
_SELECT_MONTH_SUMMARY = SELECT_STREAK_STATE.add_columns(
    Theme.__table__,
    select(func.count())
    .where(
        Drawing.user_id == bindparam("user_id"),
        Drawing.local_date >= bindparam("month"),
        Drawing.local_date < bindparam("end_date"),
        DRAWING_IS_VISIBLE,
    )
    .label("drawing_count"),
).outerjoin(Theme, Theme.month == bindparam("month"))


async def build_today(session: AsyncSession, *, member: Viewer, today: date) -> TodayResponse:
    month = get_month(today)
    last_week_start = today - timedelta(weeks=1, days=today.weekday())
    theme_posts = await _get_theme_posts(
        session,
        user_id=member.id,
        start_date=min(month, last_week_start),
        # After a time zone change, a post can be dated in the next month.
        end_date=add_months(month, 2),
    )
    [summary] = await fetch_rows(
        session,
        _SELECT_MONTH_SUMMARY,
        {"user_id": member.id, "month": month, "end_date": add_months(month, 1)},
    )
    streak = await summarize_streak_state(session, summary, user_id=member.id, today=today)
    day_states = get_day_states(
        month, post_dates=theme_posts, today=today, joined_on=member.joined_on
    )
    weekday_counts = count_weekdays(day_states)
    return TodayResponse(
        local_date=today,
        joined_on=member.joined_on,
        current_streak=streak.current_streak,
        best_streak=streak.best_streak,
        streak_runs=[StreakRun.model_validate(run) for run in streak.valid_runs],
        has_posted_today=today in theme_posts,
        posted_weekday_count=weekday_counts.posted,
        elapsed_weekday_count=weekday_counts.elapsed,
        month_post_count=summary.drawing_count,
        month_weekday_count=weekday_counts.total,
        prize_draw_eligibility=PrizeDrawEligibility(
            status=get_eligibility_status(day_states, is_suspended=member.is_suspended),
            remaining_weekday_count=weekday_counts.total - weekday_counts.elapsed,
        ),
        theme=build_theme_response(summary) if summary.month else None,
        days=_build_days(day_states, theme_posts),
        recent_post_dates=sorted(day for day in theme_posts if day >= last_week_start),
    )


async def build_calendar(
    session: AsyncSession, *, member: Viewer, month: date, today: date
) -> CalendarResponse:
    theme_posts = await _get_theme_posts(
        session, user_id=member.id, start_date=month, end_date=add_months(month, 1)
    )
    day_states = get_day_states(
        month, post_dates=theme_posts, today=today, joined_on=member.joined_on
    )
    weekday_counts = count_weekdays(day_states)
    return CalendarResponse(
        month=month,
        posted_weekday_count=weekday_counts.posted,
        month_weekday_count=weekday_counts.total,
        days=_build_days(day_states, theme_posts),
    )


async def _get_theme_posts(
    session: AsyncSession, *, user_id: UUID, start_date: date, end_date: date
) -> _ThemePosts:
    """Map each posted date to its drawing, or to None when only the credit remains."""
    rows = await fetch_rows(
        session,
        _SELECT_THEME_POSTS,
        {"user_id": user_id, "start_date": start_date, "end_date": end_date},
    )
    return {row.local_date: CalendarDrawing.model_validate(row) if row.id else None for row in rows}


def _build_days(day_states: Mapping[date, DayState], theme_posts: _ThemePosts) -> list[CalendarDay]:
    return [
        CalendarDay(date=day, state=state, drawing=theme_posts.get(day))
        for day, state in day_states.items()
    ]
