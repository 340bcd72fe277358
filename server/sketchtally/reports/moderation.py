"""Resolving reports, suspending members and undoing either.

Every change first locks the member who owns the target, so actions on one target never overlap.
"""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.comments.locking import lock_comment
from sketchtally.core.errors import ConflictError, ErrorCode, ResourceNotFoundError
from sketchtally.media.store import ImageStore
from sketchtally.models.moderation_action import ModerationAction, ModerationActionType
from sketchtally.models.report import REPORT_IS_OPEN, Report, ReportStatus, ReportTargetType
from sketchtally.reports.sanctions import apply_sanction, revert_sanction
from sketchtally.users.locking import lock_user

_RowT = TypeVar("_RowT", Report, ModerationAction)


async def resolve_report(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    report_id: UUID,
    status: ReportStatus,
    admin_id: UUID,
    current_time: datetime,
) -> UUID:
    """Resolve every open report on the target of `report_id`, and return the action's id."""
    report = await _get_with_target_lock(session, Report, report_id)
    if report.status is not ReportStatus.OPEN:
        raise ConflictError(
            ErrorCode.REPORT_ALREADY_RESOLVED, f"Report {report_id} is already {report.status}"
        )
    action = ModerationAction(
        type=_get_action_type(status, report.target_type),
        target_type=report.target_type,
        target_id=report.target_id,
        target_user_id=report.target_user_id,
        drawing_id=report.drawing_id,
        comment_id=report.comment_id,
        admin_id=admin_id,
        created_at=current_time,
    )
    return await _execute_action(session, image_store, action)


async def suspend_member(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    user_id: UUID,
    admin_id: UUID,
    current_time: datetime,
) -> None:
    await lock_user(session, user_id=user_id)
    action = ModerationAction(
        type=ModerationActionType.SUSPEND,
        target_type=ReportTargetType.MEMBER,
        target_id=user_id,
        target_user_id=user_id,
        admin_id=admin_id,
        created_at=current_time,
    )
    await _execute_action(session, image_store, action)


async def undo_action(
    session: AsyncSession, *, action_id: UUID, admin_id: UUID, current_time: datetime
) -> None:
    """Reinstate a member, or revert a removal or a dismissal and reopen its reports."""
    action = await _get_with_target_lock(session, ModerationAction, action_id)
    if action.undone_at is not None:
        return
    if action.type is not ModerationActionType.DISMISS:
        await revert_sanction(session, action=action, current_time=current_time)
    if action.type is not ModerationActionType.SUSPEND:
        await _reopen_reports(session, action)
    action.undone_by_id = admin_id
    action.undone_at = current_time


async def _get_with_target_lock(session: AsyncSession, model: type[_RowT], row_id: UUID) -> _RowT:
    row = await session.get(model, row_id)
    if row is not None:
        await lock_user(session, user_id=row.target_user_id)
        if row.comment_id:
            # A comment can be deleted without its author's lock.
            await lock_comment(session, comment_id=row.comment_id)
        row = await session.get(model, row_id, populate_existing=True)
    if row is None:
        raise ResourceNotFoundError(model.__name__, row_id)
    return row


def _get_action_type(status: ReportStatus, target_type: ReportTargetType) -> ModerationActionType:
    if status is ReportStatus.DISMISSED:
        return ModerationActionType.DISMISS
    if target_type is ReportTargetType.MEMBER:
        return ModerationActionType.SUSPEND
    return ModerationActionType.REMOVE


async def _execute_action(
    session: AsyncSession, image_store: ImageStore, action: ModerationAction
) -> UUID:
    """Apply and store `action`, or reuse the same sanction when it is already in force."""
    if action.type is ModerationActionType.DISMISS:
        status = ReportStatus.DISMISSED
    else:
        status = ReportStatus.ACTIONED
        if action_in_force := await _find_action_in_force(session, action):
            action = action_in_force
        else:
            await apply_sanction(session, image_store, action=action)
    session.add(action)
    await session.flush()
    await session.execute(
        update(Report)
        .where(Report.target_id == action.target_id, REPORT_IS_OPEN)
        .values(status=status, action_id=action.id)
    )
    return action.id


async def _find_action_in_force(
    session: AsyncSession, action: ModerationAction
) -> ModerationAction | None:
    statement = select(ModerationAction).filter_by(
        target_user_id=action.target_user_id,
        target_id=action.target_id,
        type=action.type,
        undone_at=None,
    )
    return (await session.scalars(statement)).first()


async def _reopen_reports(session: AsyncSession, action: ModerationAction) -> None:
    """Reopen the reports that `action` resolved, unless their reporter has reported again."""
    open_reporter_ids = (
        select(Report.reporter_id)
        .where(Report.target_id == action.target_id, REPORT_IS_OPEN)
        .correlate(None)
    )
    await session.execute(
        update(Report)
        .where(Report.action_id == action.id, Report.reporter_id.not_in(open_reporter_ids))
        .values(status=ReportStatus.OPEN, action_id=None)
    )
