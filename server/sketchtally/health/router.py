from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from sketchtally.core.dependencies import DatabaseSession
from sketchtally.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database responds, else 503."""
    await session.execute(text("SELECT 1"))
    return HealthResponse(status="ok")
