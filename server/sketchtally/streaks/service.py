"""Reading and recalculating the stored summary of a member's theme posts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_rows
from sketchtally.core.dates import list_month_weekdays
from sketchtally.core.pagination import AnyRow
from sketchtally.models.streak_state import StreakState
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.streaks.rules import (
    Run,
    calculate_best_streak,
    calculate_current_streak,
    count_completed_months,
    list_valid_runs,
    split_into_runs,
)


@dataclass(frozen=True)
class StreakSummary:
    current_streak: int = 0
    best_streak: int = 0
    completed_month_count: int = 0
    valid_runs: Sequence[Run] = ()


# One row for the member "user_id", to which Today and galleries add their own columns.
SELECT_STREAK_STATE = (
    select(
        StreakState.last_post_date,
        StreakState.last_run_length,
        StreakState.best_streak,
        StreakState.completed_month_count,
    )
    .outerjoin_from(User, StreakState)
    .where(User.id == bindparam("user_id"))
)


async def get_streak_summary(session: AsyncSession, *, user_id: UUID, today: date) -> StreakSummary:
    """Return a member's streaks on their local date `today`."""
    [state] = await fetch_rows(session, SELECT_STREAK_STATE, {"user_id": user_id})
    return await summarize_streak_state(session, state, user_id=user_id, today=today)


async def summarize_streak_state(
    session: AsyncSession, state: AnyRow, *, user_id: UUID, today: date
) -> StreakSummary:
    """Return the streaks on `today` from a row of `SELECT_STREAK_STATE`."""
    if state.best_streak is None:
        return StreakSummary()
    if state.last_post_date is not None and state.last_post_date <= today:
        runs = [Run(state.last_run_length, state.last_post_date)]
    else:
        # With a post dated after today, the run before the stored one may also be valid.
        runs = split_into_runs(await list_post_dates(session, user_id=user_id))
    return StreakSummary(
        current_streak=calculate_current_streak(runs, today=today),
        best_streak=state.best_streak,
        completed_month_count=state.completed_month_count,
        valid_runs=list_valid_runs(runs, today=today),
    )


async def list_post_dates(session: AsyncSession, *, user_id: UUID) -> Sequence[date]:
    statement = select(ThemePost.local_date).where(ThemePost.user_id == user_id)
    return (await session.scalars(statement)).all()


async def recalculate_streak(session: AsyncSession, *, user_id: UUID, today: date) -> None:
    """Rebuild a member's `StreakState` from their theme posts. The caller holds `lock_user`."""
    post_dates = await list_post_dates(session, user_id=user_id)
    runs = split_into_runs(post_dates)
    state = await session.get(StreakState, user_id, populate_existing=True)
    if state is None:
        state = StreakState(user_id=user_id, best_streak=0)
        session.add(state)
    state.last_post_date = runs[-1].last_post_date if runs else None
    state.last_run_length = runs[-1].length if runs else 0
    state.current_streak = calculate_current_streak(runs[-1:], today=today)
    state.best_streak = calculate_best_streak(runs, today=today, previous_best=state.best_streak)
    state.completed_month_count = count_completed_months(post_dates)
    await session.flush()


def select_month_completers(month: date) -> Select[UUID]:
    """Select the `user_id` of each member with a theme post on every weekday of `month`."""
    weekdays = list_month_weekdays(month)
    return (
        select(ThemePost.user_id)
        .where(ThemePost.local_date.in_(weekdays))
        .group_by(ThemePost.user_id)
        .having(func.count() == len(weekdays))
    )
