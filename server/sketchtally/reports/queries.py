"""The admins' lists. They ignore blocks and include removed content."""

from uuid import UUID

from sqlalchemy import JSON, ColumnElement, exists, func, literal_column, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow, AnySelect, KeysetQuery, Page
from sketchtally.core.sql_json import build_json_object
from sketchtally.drawings.schemas import DrawingContent
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.moderation_action import ModerationAction, ModerationActionType
from sketchtally.models.report import OPEN_STATUS, REPORT_IS_OPEN, Report
from sketchtally.models.user import User
from sketchtally.reports.schemas import (
    MAX_LISTED_REPORT_COUNT,
    ModerationActionResponse,
    ReportedMember,
    ReportGroup,
    ReportQueuePage,
)

_related_report = aliased(Report)
_reporter, _admin, _undoing_admin = aliased(User), aliased(User), aliased(User)
_DRAWING_COLUMNS_BY_FIELD = {
    name: getattr(Drawing, name).label(f"drawing_{name}") for name in DrawingContent.model_fields
}


def _select_targets(
    model: type[Report | ModerationAction], is_related_report: ColumnElement[bool]
) -> AnySelect:
    """Select the fields of `ReportedTarget` for each row of `model`."""
    report_summary = build_json_object(
        {
            "id": _related_report.id,
            "reason": _related_report.reason,
            "reporter_handle": _reporter.handle,
        }
    )
    oldest_reports = (
        select(report_summary)
        .join_from(_related_report, _reporter, _reporter.id == _related_report.reporter_id)
        .where(is_related_report)
        .order_by(_related_report.created_at, _related_report.id)
        .limit(MAX_LISTED_REPORT_COUNT)
        .scalar_subquery()
    )
    return (
        select(
            model.id,
            model.created_at,
            model.target_type,
            model.target_id,
            model.target_user_id,
            User.handle,
            User.avatar_key,
            User.bio,
            User.suspended_at,
            *_DRAWING_COLUMNS_BY_FIELD.values(),
            Comment.body.label("comment_body"),
            select(func.count()).where(is_related_report).label("report_count"),
            func.to_json(func.array(oldest_reports), type_=JSON).label("reports"),
        )
        .join_from(model, User, User.id == model.target_user_id)
        .outerjoin(Comment, Comment.id == model.comment_id)
        .outerjoin(Drawing, Drawing.id == func.coalesce(model.drawing_id, Comment.drawing_id))
    )


_IS_OPEN_ON_SAME_TARGET = (_related_report.target_id == Report.target_id) & (
    _related_report.status == OPEN_STATUS
)
_HAS_OLDER_OPEN_REPORT = exists().where(
    _IS_OPEN_ON_SAME_TARGET,
    tuple_(_related_report.created_at, _related_report.id) < tuple_(Report.created_at, Report.id),
)
_QUEUE_QUERY = KeysetQuery(
    _select_targets(Report, _IS_OPEN_ON_SAME_TARGET).where(REPORT_IS_OPEN, ~_HAS_OLDER_OPEN_REPORT),
    sort_columns=[Report.created_at, Report.id],
    is_descending=False,
)
_COUNT_OPEN_TARGETS = select(func.count(Report.target_id.distinct())).where(REPORT_IS_OPEN)

_SELECT_ACTIONS = (
    _select_targets(ModerationAction, _related_report.action_id == ModerationAction.id)
    .add_columns(
        ModerationAction.type,
        ModerationAction.undone_at,
        _admin.handle.label("admin_handle"),
        _undoing_admin.handle.label("undone_by_handle"),
    )
    .join(_admin, _admin.id == ModerationAction.admin_id)
    .outerjoin(_undoing_admin, _undoing_admin.id == ModerationAction.undone_by_id)
)
_ACTION_SORT_COLUMNS = (ModerationAction.created_at, ModerationAction.id)
_ACTIONS_QUERY = KeysetQuery(_SELECT_ACTIONS, sort_columns=_ACTION_SORT_COLUMNS)
# A literal tells the planner that suspensions are rare, so that it uses the index on `type`.
_IS_SUSPENSION = ModerationAction.type == literal_column(f"'{ModerationActionType.SUSPEND}'")
_SUSPENSIONS_QUERY = KeysetQuery(
    _SELECT_ACTIONS.where(_IS_SUSPENSION, ModerationAction.undone_at.is_(None)),
    sort_columns=_ACTION_SORT_COLUMNS,
)


async def list_report_groups(session: AsyncSession, *, cursor: str | None) -> ReportQueuePage:
    """List the targets that have open reports, ordered by their oldest report."""
    page = await _QUEUE_QUERY.fetch_page(session, cursor=cursor, build_item=_build_report_group)
    total_count = (await session.execute(_COUNT_OPEN_TARGETS)).scalar_one()
    return ReportQueuePage(items=page.items, next_cursor=page.next_cursor, total_count=total_count)


async def list_actions(
    session: AsyncSession, *, cursor: str | None
) -> Page[ModerationActionResponse]:
    return await _ACTIONS_QUERY.fetch_page(session, cursor=cursor, build_item=_build_action)


async def list_suspensions(
    session: AsyncSession, *, cursor: str | None
) -> Page[ModerationActionResponse]:
    return await _SUSPENSIONS_QUERY.fetch_page(session, cursor=cursor, build_item=_build_action)


async def get_action(session: AsyncSession, *, action_id: UUID) -> ModerationActionResponse:
    result = await session.execute(_SELECT_ACTIONS.where(ModerationAction.id == action_id))
    return _build_action(result.one())


def _build_report_group(row: AnyRow) -> ReportGroup:
    return ReportGroup.model_validate(_collect_fields(row))


def _build_action(row: AnyRow) -> ModerationActionResponse:
    return ModerationActionResponse.model_validate(_collect_fields(row))


def _collect_fields(row: AnyRow) -> dict[str, object]:
    member = ReportedMember(
        id=row.target_user_id,
        handle=row.handle,
        avatar_url=build_media_url(row.avatar_key),
        bio=row.bio,
        is_suspended=row.suspended_at is not None,
    )
    fields = row._asdict()
    drawing = {name: fields[column.name] for name, column in _DRAWING_COLUMNS_BY_FIELD.items()}
    return {**fields, "member": member, "drawing": drawing if row.drawing_id else None}
