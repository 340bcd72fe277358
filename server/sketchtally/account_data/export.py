"""Reads everything that goes into a member's data export."""

from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import RowMapping, Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.account_data.archive import ArchiveContent
from sketchtally.account_data.file_names import build_drawing_file_name
from sketchtally.challenges.queries import CHALLENGE_PROGRESS
from sketchtally.core.pagination import AnySelect
from sketchtally.models.block import Block
from sketchtally.models.challenge import Challenge, ChallengeDrawing
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.like import Like
from sketchtally.models.prize_draw import PrizeDraw, PrizeDrawWinner
from sketchtally.models.report import Report
from sketchtally.models.theme import Theme
from sketchtally.models.theme_post import ThemePost
from sketchtally.models.user import User
from sketchtally.models.user_achievement import UserAchievement

_USER_ID = bindparam("user_id", type_=Uuid[UUID]())

_SELECT_DRAWINGS = (
    select(
        Drawing.id,
        Drawing.title,
        Drawing.caption,
        Drawing.local_date,
        Drawing.theme_month.is_not(None).label("is_theme_post"),
        Theme.title.label("theme_title"),
        func.array(
            select(ChallengeDrawing.challenge_id)
            .where(ChallengeDrawing.drawing_id == Drawing.id)
            .scalar_subquery()
        ).label("challenge_ids"),
        Drawing.image_key,
        Drawing.width,
        Drawing.height,
        Drawing.like_count,
        Drawing.comment_count,
        Drawing.status,
        Drawing.created_at,
    )
    .outerjoin_from(Drawing, Theme, Theme.month == Drawing.theme_month)
    .where(Drawing.user_id == _USER_ID)
    .order_by(Drawing.local_date, Drawing.created_at, Drawing.id)
)

_LIST_QUERIES_BY_PATH: Mapping[str, AnySelect] = {
    "comments.json": (
        select(Comment.id, Comment.drawing_id, Comment.body, Comment.status, Comment.created_at)
        .where(Comment.user_id == _USER_ID)
        .order_by(Comment.created_at)
    ),
    "likes.json": (
        select(Like.drawing_id, Like.created_at)
        .where(Like.user_id == _USER_ID)
        .order_by(Like.created_at)
    ),
    "challenges.json": (
        select(*Challenge.__table__.columns, CHALLENGE_PROGRESS.label("progress"))
        .where(Challenge.user_id == _USER_ID)
        .order_by(Challenge.created_at)
    ),
    "achievements.json": (
        select(UserAchievement.code, UserAchievement.earned_at)
        .where(UserAchievement.user_id == _USER_ID)
        .order_by(UserAchievement.earned_at)
    ),
    "posted-days.json": (
        select(ThemePost.local_date, ThemePost.drawing_id)
        .where(ThemePost.user_id == _USER_ID)
        .order_by(ThemePost.local_date)
    ),
    "prize-draw-wins.json": (
        select(func.to_char(PrizeDraw.month, "YYYY-MM").label("month"), PrizeDraw.run_at)
        .join(PrizeDrawWinner)
        .where(PrizeDrawWinner.user_id == _USER_ID)
        .order_by(PrizeDraw.month)
    ),
    "blocks.json": (
        select(User.handle, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == _USER_ID)
        .order_by(Block.created_at)
    ),
    "reports.json": (
        select(Report.target_type, Report.target_id, Report.reason, Report.created_at)
        .where(Report.reporter_id == _USER_ID)
        .order_by(Report.created_at)
    ),
}


async def read_export_content(session: AsyncSession, *, user_id: UUID) -> ArchiveContent:
    """Return the member's JSON documents and the keys of their full-size images."""
    parameters = {"user_id": user_id}
    user = await session.get_one(User, user_id)
    image_keys_by_path = {"avatar.jpg": user.avatar_key} if user.avatar_key else {}

    drawing_records = []
    drawings = (await session.execute(_SELECT_DRAWINGS, parameters)).mappings()
    for sequence_number, drawing in enumerate(drawings, start=1):
        path = "drawings/" + build_drawing_file_name(
            sequence_number=sequence_number,
            local_date=drawing["local_date"],
            title=drawing["title"],
        )
        image_keys_by_path[path] = drawing["image_key"]
        drawing_records.append({"file": path, **_build_record(drawing)})

    documents = {"profile.json": _build_profile_record(user), "drawings.json": drawing_records}
    for path, statement in _LIST_QUERIES_BY_PATH.items():
        rows = (await session.execute(statement, parameters)).mappings()
        documents[path] = [_build_record(row) for row in rows]

    return ArchiveContent(
        documents_by_path={path: to_json(value, indent=2) for path, value in documents.items()},
        image_keys_by_path=image_keys_by_path,
    )


def _build_record(row: RowMapping) -> dict[str, object]:
    return {to_camel(column_name): value for column_name, value in row.items()}


def _build_profile_record(user: User) -> dict[str, object]:
    return {to_camel(column.key): getattr(user, column.key) for column in User.__table__.columns}
