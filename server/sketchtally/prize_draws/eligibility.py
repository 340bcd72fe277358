"""Who takes part in a month's draw: active members who posted on every weekday."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import Select, Text, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.dates import add_months, list_month_weekdays
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow, KeysetQuery, Page
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.prize_draws.schemas import EligibleMember
from sketchtally.streaks.service import select_month_completers

_USER_IS_ACTIVE = User.deleted_at.is_(None) & User.suspended_at.is_(None)


async def count_eligible_members(session: AsyncSession, *, month: date) -> int:
    statement = select(func.count()).select_from(_select_eligible_ids(month).subquery())
    return (await session.execute(statement)).scalar_one()


async def lock_eligible_members(session: AsyncSession, *, month: date) -> Sequence[UUID]:
    """Return the eligible ids. None of them can be deleted or suspended before the commit."""
    statement = _select_eligible_ids(month).order_by(User.id).with_for_update(read=True, of=User)
    return (await session.scalars(statement)).all()


async def list_eligible_members(
    session: AsyncSession, *, month: date, cursor: str | None
) -> Page[EligibleMember]:
    """List the eligible members by handle, each with their number of drawings in `month`."""
    drawing_count = select(func.count()).where(
        Drawing.user_id == User.id,
        Drawing.local_date >= month,
        Drawing.local_date < add_months(month, 1),
        DRAWING_IS_VISIBLE,
    )
    # Correlated, so that the scan stops once the page is full.
    has_completed_month = (
        select_month_completers(month).where(ThemePost.user_id == User.id).exists()
    )
    # Evaluated once. It spares an unfinished month the scan of every member.
    has_final_weekday_post = exists().where(ThemePost.local_date == list_month_weekdays(month)[-1])
    statement = select(
        User.id, User.handle, User.avatar_key, drawing_count.label("drawing_count")
    ).where(_USER_IS_ACTIVE, has_final_weekday_post, has_completed_month)
    query = KeysetQuery(
        statement, sort_columns=[func.lower(User.handle, type_=Text)], is_descending=False
    )
    return await query.fetch_page(session, cursor=cursor, build_item=_build_eligible_member)


def _select_eligible_ids(month: date) -> Select[UUID]:
    return select(User.id).where(_USER_IS_ACTIVE, User.id.in_(select_month_completers(month)))


def _build_eligible_member(row: AnyRow) -> EligibleMember:
    return EligibleMember(
        id=row.id,
        handle=row.handle,
        avatar_url=build_media_url(row.avatar_key),
        drawing_count=row.drawing_count,
    )
