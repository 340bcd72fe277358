from uuid import UUID

from sketchtally.core.media_urls import build_media_url
from sketchtally.core.pagination import AnyRow
from sketchtally.core.schemas import Schema


class MemberSummary(Schema):
    """What a list shows of a drawing's artist or a comment's author."""

    id: UUID
    handle: str
    avatar_url: str | None


def build_member_summary(row: AnyRow) -> MemberSummary:
    """Map a row that has the columns `user_id`, `handle` and `avatar_key`."""
    return MemberSummary(
        id=row.user_id, handle=row.handle, avatar_url=build_media_url(row.avatar_key)
    )
