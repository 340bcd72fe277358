from http import HTTPStatus

from fastapi import APIRouter

from sketchtally.auth.dependencies import ActiveMember, Member
from sketchtally.blocks import service
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.users.handles import get_user_by_handle
from sketchtally.users.schemas import MemberSummary

router = APIRouter(tags=["blocks"])


@router.put("/users/{handle}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_member(
    handle: str, member: ActiveMember, session: DatabaseSession, current_time: CurrentTime
) -> None:
    blocked_user = await get_user_by_handle(session, handle=handle)
    await service.create_block(
        session, blocker_id=member.id, blocked_id=blocked_user.id, current_time=current_time
    )


@router.delete("/users/{handle}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_member(handle: str, member: ActiveMember, session: DatabaseSession) -> None:
    blocked_user = await get_user_by_handle(session, handle=handle)
    await service.delete_block(session, blocker_id=member.id, blocked_id=blocked_user.id)


@router.get("/me/blocks")
async def list_blocked_members(
    member: Member, session: DatabaseSession, cursor: str | None = None
) -> Page[MemberSummary]:
    return await service.list_blocked_members(session, blocker_id=member.id, cursor=cursor)
