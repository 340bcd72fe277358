import asyncio
from functools import partial
from unittest.mock import AsyncMock

import pytest

from sketchtally.jobs.runner import run_job_once


@pytest.fixture
def job():
    return AsyncMock()


@pytest.fixture
def run_job(job, session_factory, clock):
    return partial(run_job_once, job=job, session_factory=session_factory, clock=clock)


async def test_simultaneous_calls_run_the_job_once(job, run_job):
    await asyncio.gather(*(run_job("cleanup") for _ in range(4)))

    assert job.await_count == 1


@pytest.mark.parametrize(
    ("second_call_time", "expected_count"),
    [
        pytest.param("2027-01-13T12:14:59Z", 1, id="same interval"),
        pytest.param("2027-01-13T12:15:00Z", 2, id="next interval"),
    ],
)
async def test_job_runs_once_per_interval(job, run_job, clock, second_call_time, expected_count):
    await run_job("cleanup")
    clock.set_time(second_call_time)

    await run_job("cleanup")

    assert job.await_count == expected_count


async def test_jobs_claim_an_interval_independently(job, run_job):
    await run_job("cleanup")
    await run_job("expiry")

    assert job.await_count == 2


async def test_failed_run_releases_its_interval(job, run_job):
    job.side_effect = [RuntimeError("job failed"), None]
    with pytest.raises(RuntimeError):
        await run_job("cleanup")

    await run_job("cleanup")

    assert job.await_count == 2
