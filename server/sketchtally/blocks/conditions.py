"""SQL conditions for what blocks hide."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_

from sketchtally.models.base import ContentStatus
from sketchtally.models.block import Block
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing

UserIdExpression = UUID | SQLColumnExpression[UUID]


def build_block_condition(
    first_user_id: UserIdExpression, second_user_id: UserIdExpression
) -> ColumnElement[bool]:
    """Build a condition that is true when either member blocks the other, and false for NULL."""
    return (
        exists()
        .where(
            or_(
                and_(Block.blocker_id == first_user_id, Block.blocked_id == second_user_id),
                and_(Block.blocker_id == second_user_id, Block.blocked_id == first_user_id),
            )
        )
        .correlate_except(Block)
    )


# What visitors see and comment_count counts. The statement must join Comment to its Drawing.
COMMENT_IS_PUBLIC = and_(
    Comment.status == ContentStatus.VISIBLE,
    ~build_block_condition(Comment.user_id, Drawing.user_id),
)
