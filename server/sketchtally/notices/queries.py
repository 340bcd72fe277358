"""Reads of notices. Visibility is derived from each notice's subject at read time."""

from uuid import UUID

from sqlalchemy import Uuid, all_, and_, bindparam, case, func, literal_column, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_first_row, fetch_rows
from sketchtally.core.pagination import PAGE_SIZE, AnyRow, KeysetQuery, Page
from sketchtally.models.base import ContentStatus
from sketchtally.models.block import select_hidden_user_ids
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import DRAWING_IS_VISIBLE, Drawing
from sketchtally.models.like import Like
from sketchtally.models.notice import Notice, NoticeType
from sketchtally.models.user import User
from sketchtally.notices.schemas import NoticeDrawing, NoticeResponse, NoticeSummary, PrizeWin
from sketchtally.users.schemas import build_member_summary

_RECIPIENT_ID = bindparam("recipient_id", type_=Uuid[UUID]())
_IS_LIKE_NOTICE = Notice.type == NoticeType.DRAWING_LIKED
_IS_COMMENT_NOTICE = Notice.type == NoticeType.DRAWING_COMMENTED

_HIDDEN_USER_IDS = func.array(select_hidden_user_ids(_RECIPIENT_ID).scalar_subquery())
# A like notice neither names nor counts the recipient, or a member with a block.
_OMITTED_LIKER_IDS = func.array_append(_HIDDEN_USER_IDS, _RECIPIENT_ID)

_LATEST_LIKER_ID = (
    select(Like.user_id)
    .where(Like.drawing_id == Notice.drawing_id, Like.user_id != all_(_OMITTED_LIKER_IDS))
    .order_by(Like.created_at.desc())
    .limit(literal_column("1"))
    .correlate(Notice)
    .scalar_subquery()
)
_OMITTED_LIKER_ID = func.unnest(_OMITTED_LIKER_IDS).column_valued("omitted_liker_id")
# A scalar subquery is one primary-key lookup per omitted member. PostgreSQL can plan a join or
# an IN condition as a scan of all the drawing's likes.
_OMITTED_LIKE = (
    select(Like.user_id)
    .where(Like.drawing_id == Notice.drawing_id, Like.user_id == _OMITTED_LIKER_ID)
    .correlate_except(Like)
    .scalar_subquery()
)
_OMITTED_LIKE_COUNT = (
    select(func.count(_OMITTED_LIKER_ID)).where(_OMITTED_LIKE.is_not(None)).scalar_subquery()
)

_ACTOR_ID = case((_IS_LIKE_NOTICE, _LATEST_LIKER_ID), (_IS_COMMENT_NOTICE, Comment.user_id))
# The limit keeps PostgreSQL from planning this as a hash join over all users.
_ACTOR = (
    select(User.id.label("user_id"), User.handle, User.avatar_key)
    .where(User.id == _ACTOR_ID)
    .limit(literal_column("1"))
    .correlate_except(User)
    .lateral("actor")
)
_OTHER_ACTOR_COUNT = case((_IS_LIKE_NOTICE, Drawing.like_count - _OMITTED_LIKE_COUNT - 1), else_=0)
_DRAWING_IS_SHOWN = or_(
    Drawing.user_id == _RECIPIENT_ID,
    and_(DRAWING_IS_VISIBLE, Drawing.user_id != all_(_HIDDEN_USER_IDS)),
)
_NOTICE_IS_VISIBLE = or_(
    and_(_IS_LIKE_NOTICE, DRAWING_IS_VISIBLE, _ACTOR.c.user_id.is_not(None)),
    and_(
        _IS_COMMENT_NOTICE,
        DRAWING_IS_VISIBLE,
        Comment.status == ContentStatus.VISIBLE,
        Comment.user_id != all_(_HIDDEN_USER_IDS),
    ),
    and_(Notice.type == NoticeType.DRAWING_REMOVED, Drawing.status == ContentStatus.REMOVED),
    and_(Notice.type == NoticeType.COMMENT_REMOVED, Comment.status == ContentStatus.REMOVED),
    Notice.type == NoticeType.PRIZE_DRAW_WON,
)

_SELECT_VISIBLE_NOTICES = (
    select(Notice.id)
    .outerjoin(Drawing, Drawing.id == Notice.drawing_id)
    .outerjoin(Comment, Comment.id == Notice.comment_id)
    .outerjoin(_ACTOR, true())
    .where(Notice.user_id == _RECIPIENT_ID, _NOTICE_IS_VISIBLE)
)
_NOTICES_QUERY = KeysetQuery(
    _SELECT_VISIBLE_NOTICES.add_columns(
        Notice.type,
        Notice.created_at,
        Notice.read_at,
        Notice.month,
        Notice.drawing_id,
        _DRAWING_IS_SHOWN.label("is_drawing_shown"),
        Drawing.title,
        Drawing.thumbnail_key,
        Drawing.average_color,
        Comment.body,
        _ACTOR,
        _OTHER_ACTOR_COUNT.label("other_actor_count"),
    ),
    sort_columns=[Notice.created_at, Notice.id],
)
_SELECT_UNREAD_COUNT = select(func.count()).select_from(
    _SELECT_VISIBLE_NOTICES.where(Notice.read_at.is_(None))
    .limit(literal_column(str(PAGE_SIZE)))
    .subquery()
)
_SELECT_UNREAD_PRIZE_WINS = (
    select(Notice.id, Notice.month)
    .where(
        Notice.user_id == _RECIPIENT_ID,
        Notice.type == NoticeType.PRIZE_DRAW_WON,
        Notice.read_at.is_(None),
    )
    .order_by(Notice.month.desc())
)


async def list_notices(
    session: AsyncSession, *, user_id: UUID, cursor: str | None
) -> Page[NoticeResponse]:
    """Return a member's notices, newest first."""
    return await _NOTICES_QUERY.fetch_page(
        session,
        cursor=cursor,
        build_item=_build_notice_response,
        parameters={"recipient_id": user_id},
    )


async def get_notice_summary(session: AsyncSession, *, user_id: UUID) -> NoticeSummary:
    parameters = {"recipient_id": user_id}
    [(unread_count,)] = await fetch_rows(session, _SELECT_UNREAD_COUNT, parameters)
    win = await fetch_first_row(session, _SELECT_UNREAD_PRIZE_WINS, parameters)
    return NoticeSummary(
        unread_count=unread_count,
        unread_prize_win=PrizeWin(notice_id=win.id, month=win.month) if win else None,
    )


def _build_notice_response(row: AnyRow) -> NoticeResponse:
    drawing = None
    if row.is_drawing_shown:
        drawing = NoticeDrawing(
            id=row.drawing_id,
            title=row.title,
            thumbnail_key=row.thumbnail_key,
            average_color=row.average_color,
        )
    return NoticeResponse(
        id=row.id,
        type=row.type,
        created_at=row.created_at,
        read_at=row.read_at,
        actor=build_member_summary(row) if row.user_id else None,
        other_actor_count=row.other_actor_count,
        drawing=drawing,
        comment_body=row.body,
        month=row.month,
    )
