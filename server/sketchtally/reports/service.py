"""Filing reports."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.errors import ErrorCode, InvalidInputError, NotFoundError
from sketchtally.models.base import ContentStatus
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.report import REPORT_IS_OPEN, Report, ReportTargetType
from sketchtally.models.user import User
from sketchtally.users.locking import lock_users


async def create_report(
    session: AsyncSession,
    *,
    reporter_id: UUID,
    target_type: ReportTargetType,
    target_id: UUID,
    reason: str,
    current_time: datetime,
) -> UUID:
    """Return the report's id. A repeat replaces the reason of the reporter's open report."""
    owner_id = await _lock_target(
        session, reporter_id=reporter_id, target_type=target_type, target_id=target_id
    )
    if owner_id == reporter_id:
        raise InvalidInputError(
            ErrorCode.SELF_TARGET_NOT_ALLOWED, f"targetId {target_id} belongs to the reporter"
        )
    result = await session.execute(
        insert(Report)
        .values(
            target_type=target_type,
            target_id=target_id,
            target_user_id=owner_id,
            drawing_id=target_id if target_type is ReportTargetType.DRAWING else None,
            comment_id=target_id if target_type is ReportTargetType.COMMENT else None,
            reporter_id=reporter_id,
            reason=reason,
            created_at=current_time,
        )
        .on_conflict_do_update(
            index_elements=[Report.target_id, Report.reporter_id],
            index_where=REPORT_IS_OPEN,
            set_={Report.reason: reason},
        )
        .returning(Report.id)
    )
    return result.scalar_one()


async def _lock_target(
    session: AsyncSession, *, reporter_id: UUID, target_type: ReportTargetType, target_id: UUID
) -> UUID:
    """Return the id of the target's owner. Neither member nor the target can then be deleted."""
    select_owner_id = _select_owner_id(target_type, target_id)
    owner_id = await session.scalar(select_owner_id)
    if owner_id is not None:
        await lock_users(session, user_ids={reporter_id, owner_id})
        owner_id = await session.scalar(select_owner_id.with_for_update(read=True))
    if owner_id is None:
        raise NotFoundError(f"targetId {target_id} is not a visible {target_type}")
    return owner_id


def _select_owner_id(target_type: ReportTargetType, target_id: UUID) -> Select[UUID]:
    """Blocks are ignored, so that nobody can prevent a report by blocking the reporter."""
    match target_type:
        case ReportTargetType.DRAWING:
            return select(Drawing.user_id).where(Drawing.id == target_id, DRAWING_IS_VISIBLE)
        case ReportTargetType.COMMENT:
            return select(Comment.user_id).where(
                Comment.id == target_id,
                Comment.status == ContentStatus.VISIBLE,
                Comment.drawing_id.in_(select(Drawing.id).where(DRAWING_IS_VISIBLE)),
            )
        case ReportTargetType.MEMBER:
            return select(User.id).where(User.id == target_id, User.handle.is_not(None))
