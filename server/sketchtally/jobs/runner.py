"""Running a job once per interval, however many server processes schedule it."""

import logging
from collections.abc import Awaitable
from datetime import datetime
from typing import Protocol

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.clock import Clock
from sketchtally.core.database import SessionFactory, open_transaction
from sketchtally.models.job_run import JobRun

logger = logging.getLogger(__name__)

# Every UTC offset is a multiple of 15 minutes, so one interval starts at 00:30 in each time zone.
JOB_INTERVAL_MINUTES = 15


class Job(Protocol):
    def __call__(self, session: AsyncSession, *, current_time: datetime) -> Awaitable[object]: ...


async def run_job_once(
    name: str, job: Job, *, session_factory: SessionFactory, clock: Clock
) -> None:
    """Run `job`, unless a process has run it in the current interval.

    The claim and the job share a transaction. Another process waits on the claimed row, then skips
    the job if that transaction committed and runs it if it rolled back.
    """
    current_time = clock.get_current_time()
    async with open_transaction(session_factory) as session:
        if not await _claim_interval(session, name=name, current_time=current_time):
            return
        await job(session, current_time=current_time)
    logger.info("Job %s finished", name)


async def _claim_interval(session: AsyncSession, *, name: str, current_time: datetime) -> bool:
    start_minute = current_time.minute - current_time.minute % JOB_INTERVAL_MINUTES
    interval_start = current_time.replace(minute=start_minute, second=0, microsecond=0)
    claimed_name = await session.scalar(
        insert(JobRun)
        .values(name=name, interval_start=interval_start)
        .on_conflict_do_update(
            index_elements=[JobRun.name],
            set_={JobRun.interval_start: interval_start},
            where=JobRun.interval_start != interval_start,
        )
        .returning(JobRun.name)
    )
    return claimed_name is not None
