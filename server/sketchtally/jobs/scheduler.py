from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_scheduler(_app: FastAPI) -> AsyncIterator[None]:
    """Run the scheduled jobs while the server is up."""
    yield
