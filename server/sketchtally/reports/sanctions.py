"""The effect of a removal or a suspension on each type of target."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.comments.moderation import remove_comment, restore_comment
from sketchtally.core.errors import ErrorCode, InvalidInputError, NotFoundError
from sketchtally.drawings.moderation import remove_drawing, restore_drawing
from sketchtally.media.store import ImageStore
from sketchtally.models.moderation_action import ModerationAction
from sketchtally.models.notice import NoticeType
from sketchtally.models.report import ReportTargetType
from sketchtally.notices.service import create_notice
from sketchtally.users.locking import lock_user


async def apply_sanction(
    session: AsyncSession, image_store: ImageStore, *, action: ModerationAction
) -> None:
    """Remove the drawing or comment and notify its owner, or suspend the member."""
    current_time = action.created_at
    match action.target_type:
        case ReportTargetType.DRAWING:
            await remove_drawing(
                session, image_store, drawing_id=action.target_id, current_time=current_time
            )
            await create_notice(
                session,
                user_id=action.target_user_id,
                notice_type=NoticeType.DRAWING_REMOVED,
                drawing_id=action.target_id,
                current_time=current_time,
            )
        case ReportTargetType.COMMENT:
            comment = await remove_comment(session, comment_id=action.target_id)
            await create_notice(
                session,
                user_id=action.target_user_id,
                notice_type=NoticeType.COMMENT_REMOVED,
                drawing_id=comment.drawing_id,
                comment_id=comment.id,
                current_time=current_time,
            )
        case ReportTargetType.MEMBER:
            await _suspend_member(session, action)


async def revert_sanction(
    session: AsyncSession, *, action: ModerationAction, current_time: datetime
) -> None:
    """Restore the drawing or comment, or reinstate the member."""
    match action.target_type:
        case ReportTargetType.DRAWING:
            await restore_drawing(session, drawing_id=action.target_id, current_time=current_time)
        case ReportTargetType.COMMENT:
            await restore_comment(session, comment_id=action.target_id)
        case ReportTargetType.MEMBER:
            user = await lock_user(session, user_id=action.target_id)
            user.suspended_at = None


async def _suspend_member(session: AsyncSession, action: ModerationAction) -> None:
    user = await lock_user(session, user_id=action.target_id)
    if user.handle is None:
        raise NotFoundError(f"Account {user.id} has no handle, so it is not a member")
    if user.id == action.admin_id:
        raise InvalidInputError(
            ErrorCode.SELF_TARGET_NOT_ALLOWED, f"Admin {user.id} cannot suspend their own account"
        )
    user.suspended_at = action.created_at
