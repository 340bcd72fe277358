from datetime import datetime
from typing import Annotated
from uuid import UUID

from sketchtally.core.client_ids import OptionalClientId
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.models.base import ContentStatus
from sketchtally.models.comment import BODY_MAX_LENGTH
from sketchtally.users.schemas import MemberSummary


class CommentRequest(Schema):
    body: Annotated[str, UserText(min_length=1, max_length=BODY_MAX_LENGTH)]
    client_request_id: OptionalClientId = None


class CommentResponse(Schema):
    id: UUID
    body: str
    status: ContentStatus
    created_at: datetime
    author: MemberSummary
