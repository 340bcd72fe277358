from datetime import date

from sketchtally.core.dates import list_month_days, list_month_weekdays
from sketchtally.streaks.service import get_streak_summary, select_month_completers
from test.support.dates import list_days
from test.support.rows import insert_theme_posts

DECEMBER = date(2026, 12, 1)


async def test_month_completers_posted_on_every_weekday(session, member, other_member):
    await insert_theme_posts(session, member, list_month_weekdays(DECEMBER))
    await insert_theme_posts(session, other_member, list_month_days(DECEMBER)[1:])

    completer_ids = await session.scalars(select_month_completers(DECEMBER))

    assert completer_ids.all() == [member.id]


async def test_summary_counts_completed_months(session, member):
    await insert_theme_posts(session, member, list_days(date(2026, 10, 15), date(2027, 1, 13)))

    summary = await get_streak_summary(session, user_id=member.id, today=date(2027, 1, 13))

    assert summary.completed_month_count == 2
