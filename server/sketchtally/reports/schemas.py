from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from sketchtally.core.pagination import Page
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.drawings.schemas import DrawingContent
from sketchtally.models.moderation_action import ModerationActionType
from sketchtally.models.report import REASON_MAX_LENGTH, ReportStatus, ReportTargetType
from sketchtally.users.schemas import MemberSummary

MAX_LISTED_REPORT_COUNT = 10


class ReportCreation(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: Annotated[str, UserText(min_length=1, max_length=REASON_MAX_LENGTH)]


class CreatedReport(Schema):
    id: UUID


class ReportResolution(Schema):
    """`actioned` removes a drawing or a comment, and suspends a member."""

    status: Literal[ReportStatus.ACTIONED, ReportStatus.DISMISSED]


class ReportSummary(Schema):
    id: UUID
    reason: str
    reporter_handle: str


class ReportedMember(MemberSummary):
    bio: str
    is_suspended: bool


class ReportedTarget(Schema):
    target_type: ReportTargetType
    target_id: UUID
    member: ReportedMember = Field(description="The reported member, or the content's owner.")
    drawing: DrawingContent | None = Field(description="For a comment, the drawing it is on.")
    comment_body: str | None
    report_count: int
    reports: list[ReportSummary] = Field(description=f"The {MAX_LISTED_REPORT_COUNT} oldest.")


class ReportGroup(ReportedTarget):
    """The open reports on one target. `id` and `createdAt` are those of the oldest."""

    id: UUID
    created_at: datetime


class ReportQueuePage(Page[ReportGroup]):
    total_count: int


class ModerationActionResponse(ReportedTarget):
    """A handle is null when that admin's account was deleted."""

    id: UUID
    type: ModerationActionType
    admin_handle: str | None
    created_at: datetime
    undone_by_handle: str | None
    undone_at: datetime | None
