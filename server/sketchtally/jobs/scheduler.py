"""The server's periodic jobs and their schedule."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from fastapi import FastAPI

from sketchtally.auth.cleanup import delete_expired_auth_rows
from sketchtally.jobs.runner import JOB_INTERVAL_MINUTES, Job, run_job_once
from sketchtally.media.deletions import retry_image_deletions
from sketchtally.streaks.expiry import reset_expired_streaks


def create_scheduler(app: FastAPI) -> AsyncIOScheduler:
    jobs: dict[str, Job] = {
        "reset_expired_streaks": reset_expired_streaks,
        "retry_image_deletions": partial(retry_image_deletions, image_store=app.state.image_store),
        "delete_expired_auth_rows": delete_expired_auth_rows,
    }
    scheduler = AsyncIOScheduler(timezone=UTC)
    for name, job in jobs.items():
        scheduler.add_job(
            run_job_once,
            CronTrigger(minute=f"*/{JOB_INTERVAL_MINUTES}", timezone=UTC),
            args=(name, job),
            kwargs={"session_factory": app.state.session_factory, "clock": app.state.clock},
            name=name,
            # The default drops a run that starts more than one second late.
            misfire_grace_time=None,
        )
    return scheduler


@asynccontextmanager
async def run_scheduler(app: FastAPI) -> AsyncIterator[None]:
    """Run the scheduled jobs while the server is up."""
    scheduler = create_scheduler(app)
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
