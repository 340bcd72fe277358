"""A production server process whose scheduled jobs all fire at once, at a fixed time."""

import asyncio

from dev.clock import AdjustableClock
from sketchtally.cli import create_production_app
from sketchtally.jobs.scheduler import create_scheduler


async def fire_scheduled_jobs():
    app = create_production_app()
    app.state.clock = AdjustableClock()
    app.state.clock.set_time("2027-01-13T00:30Z")
    jobs = create_scheduler(app).get_jobs()
    await asyncio.gather(*(job.func(*job.args, **job.kwargs) for job in jobs))
    await app.state.engine.dispose()


if __name__ == "__main__":
    asyncio.run(fire_scheduled_jobs())
