from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from sketchtally.core.blank_values import BLANK_AS_NONE
from sketchtally.core.client_ids import OptionalClientId
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.models.challenge import MAX_TARGET, NAME_MAX_LENGTH, ChallengeStatus, ChallengeType

ChallengeName = Annotated[str, UserText(min_length=1, max_length=NAME_MAX_LENGTH)]
ChallengeTarget = Annotated[int, Field(ge=1, le=MAX_TARGET)]


class ChallengeCreation(Schema):
    name: ChallengeName
    type: ChallengeType
    target: ChallengeTarget
    start_date: Annotated[date | None, BLANK_AS_NONE] = None
    end_date: Annotated[date | None, BLANK_AS_NONE] = None
    status: ChallengeStatus = ChallengeStatus.ACTIVE
    client_request_id: OptionalClientId = None


class ChallengeUpdate(Schema):
    """An omitted field keeps its value. A null date removes that limit."""

    name: ChallengeName | MISSING = MISSING
    type: ChallengeType | MISSING = MISSING
    target: ChallengeTarget | MISSING = MISSING
    start_date: Annotated[date | MISSING | None, BLANK_AS_NONE] = MISSING
    end_date: Annotated[date | MISSING | None, BLANK_AS_NONE] = MISSING
    status: ChallengeStatus | MISSING = MISSING


class ChallengeThumbnail(Schema):
    id: UUID
    title: str
    thumbnail_key: str
    average_color: str
    local_date: date


class ChallengeResponse(Schema):
    id: UUID
    name: str
    type: ChallengeType
    target: int
    start_date: date | None
    end_date: date | None
    status: ChallengeStatus
    progress: int
    created_at: datetime
    completed_at: datetime | None
    first_drawing: ChallengeThumbnail | None
    latest_drawings: list[ChallengeThumbnail] = Field(description="Up to four, newest first.")


class CompletedChallenge(Schema):
    id: UUID
    name: str
