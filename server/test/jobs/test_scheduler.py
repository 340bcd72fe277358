from datetime import datetime, timedelta

from sqlalchemy import select

from sketchtally.jobs.scheduler import create_scheduler
from sketchtally.models.auth_session import AuthSession
from sketchtally.models.pending_image_deletion import PendingImageDeletion
from sketchtally.models.streak_state import StreakState
from test.support.dates import list_january_dates
from test.support.rows import insert_theme_posts


async def run_scheduled_jobs(app):
    for job in create_scheduler(app).get_jobs():
        await job.func(*job.args, **job.kwargs)


def test_jobs_fire_on_the_next_quarter_hour(app):
    start_time = datetime.fromisoformat("2027-01-13T00:16Z")

    fire_times = {
        job.trigger.get_next_fire_time(None, start_time) for job in create_scheduler(app).get_jobs()
    }

    assert fire_times == {datetime.fromisoformat("2027-01-13T00:30Z")}


async def test_jobs_reset_an_expired_streak(app, session, member):
    await insert_theme_posts(session, member, list_january_dates(11))

    await run_scheduled_jobs(app)

    assert await session.scalar(select(StreakState.current_streak)) == 0


async def test_jobs_retry_a_pending_image_deletion(app, insert_rows, image_store, clock):
    await image_store.write_image("orphan", b"content")
    await insert_rows(
        PendingImageDeletion(image_key="orphan", delete_after=clock.get_current_time())
    )

    await run_scheduled_jobs(app)

    assert image_store.images == {}


async def test_jobs_delete_only_expired_sessions(app, session, member, create_member, clock):
    clock.advance_time(timedelta(days=91))
    recent_member = await create_member()

    await run_scheduled_jobs(app)

    assert (await session.scalars(select(AuthSession.user_id))).all() == [recent_member.id]
