from datetime import datetime
from uuid import UUID

from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.prize_draws.rules import PrizeDrawState
from sketchtally.users.schemas import MemberSummary


class PrizeDrawRequest(Schema):
    month: Month
    winner_count: int


class PrizeDrawMonth(Schema):
    month: Month
    state: PrizeDrawState


class EligibleMember(MemberSummary):
    drawing_count: int


class WinnerContact(Schema):
    """A winner as admins see them. `handle` and `email` are null after account deletion."""

    id: UUID
    handle: str | None
    email: str | None
    avatar_url: str | None


class PrizeDrawResponse(PrizeDrawMonth):
    closes_at: datetime
    prize_description: str
    eligible_count: int
    winners: list[WinnerContact]
    run_at: datetime | None
    run_by_handle: str | None


class PrizeDrawResult(Schema):
    """A completed draw as members see it, without email addresses."""

    month: Month
    eligible_count: int
    winners: list[MemberSummary]


class PrizeDrawOverview(Schema):
    month: Month
    closes_at: datetime
    prize_description: str
    latest_result: PrizeDrawResult | None
