from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sketchtally.auth.dependencies import Member
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.notices import queries, service
from sketchtally.notices.schemas import MarkNoticesReadRequest, NoticeResponse, NoticeSummary

router = APIRouter(prefix="/me/notices", tags=["notices"])


@router.get("")
async def list_notices(
    member: Member, session: DatabaseSession, cursor: str | None = None
) -> Page[NoticeResponse]:
    return await queries.list_notices(session, user_id=member.id, cursor=cursor)


@router.get("/summary")
async def get_notice_summary(member: Member, session: DatabaseSession) -> NoticeSummary:
    return await queries.get_notice_summary(session, user_id=member.id)


@router.post("/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notices_read(
    body: MarkNoticesReadRequest,
    member: Member,
    session: DatabaseSession,
    current_time: CurrentTime,
) -> None:
    await service.mark_notices_read(
        session, user_id=member.id, until=body.until, current_time=current_time
    )


@router.post("/{notice_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notice_read(
    notice_id: UUID, member: Member, session: DatabaseSession, current_time: CurrentTime
) -> None:
    await service.mark_notice_read(
        session, user_id=member.id, notice_id=notice_id, current_time=current_time
    )
