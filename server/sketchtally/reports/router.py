from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sketchtally.auth.dependencies import ActiveMember, Admin
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.reports import moderation, queries, service
from sketchtally.reports.schemas import (
    CreatedReport,
    ModerationActionResponse,
    ReportCreation,
    ReportQueuePage,
    ReportResolution,
)

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
async def create_report(
    body: ReportCreation, member: ActiveMember, session: DatabaseSession, current_time: CurrentTime
) -> CreatedReport:
    report_id = await service.create_report(
        session,
        reporter_id=member.id,
        target_type=body.target_type,
        target_id=body.target_id,
        reason=body.reason,
        current_time=current_time,
    )
    return CreatedReport(id=report_id)


@router.get("/admin/reports")
async def list_report_groups(
    _admin: Admin, session: DatabaseSession, cursor: str | None = None
) -> ReportQueuePage:
    """List the open reports, grouped by target, oldest first."""
    return await queries.list_report_groups(session, cursor=cursor)


@router.patch("/admin/reports/{report_id}")
async def resolve_report(
    report_id: UUID,
    body: ReportResolution,
    admin: Admin,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> ModerationActionResponse:
    """Resolve every open report on this report's target."""
    action_id = await moderation.resolve_report(
        session,
        image_store,
        report_id=report_id,
        status=body.status,
        admin_id=admin.id,
        current_time=current_time,
    )
    return await queries.get_action(session, action_id=action_id)


@router.get("/admin/moderation-actions")
async def list_moderation_actions(
    _admin: Admin, session: DatabaseSession, cursor: str | None = None
) -> Page[ModerationActionResponse]:
    """List every removal, dismissal and suspension, newest first."""
    return await queries.list_actions(session, cursor=cursor)


@router.post("/admin/moderation-actions/{action_id}/undo", status_code=HTTPStatus.NO_CONTENT)
async def undo_moderation_action(
    action_id: UUID, admin: Admin, session: DatabaseSession, current_time: CurrentTime
) -> None:
    """Revert a removal or a dismissal, or reinstate a suspended member. Idempotent."""
    await moderation.undo_action(
        session, action_id=action_id, admin_id=admin.id, current_time=current_time
    )


@router.get("/admin/suspensions")
async def list_suspensions(
    _admin: Admin, session: DatabaseSession, cursor: str | None = None
) -> Page[ModerationActionResponse]:
    """List the suspensions that are in force, newest first."""
    return await queries.list_suspensions(session, cursor=cursor)


@router.put("/admin/suspensions/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def suspend_member(
    user_id: UUID,
    admin: Admin,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> None:
    """Suspend a member, whether or not they were reported. Idempotent."""
    await moderation.suspend_member(
        session, image_store, user_id=user_id, admin_id=admin.id, current_time=current_time
    )
