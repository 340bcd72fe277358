"""The events that travel between workers and, except `BlocksChangedEvent`, on to clients.

An event holds ids and counts, never a member's text or image. Clients fetch content over HTTP,
where the visibility rules apply.
"""

from datetime import date
from typing import Literal
from uuid import UUID

from sketchtally.core.schemas import Schema


class DrawingEvent(Schema):
    """Sent to every client that has no block with the artist."""

    drawing_id: UUID
    artist_id: UUID


class DrawingCreatedEvent(DrawingEvent):
    type: Literal["drawing_created"] = "drawing_created"
    local_date: date
    is_theme_post: bool


class DrawingUpdatedEvent(DrawingEvent):
    """A visible drawing was edited, or a removed one was restored."""

    type: Literal["drawing_updated"] = "drawing_updated"


class DrawingHiddenEvent(DrawingEvent):
    """A drawing was deleted or removed. The event does not say which."""

    type: Literal["drawing_hidden"] = "drawing_hidden"


class LikesChangedEvent(DrawingEvent):
    type: Literal["likes_changed"] = "likes_changed"
    like_count: int


class CommentsChangedEvent(DrawingEvent):
    type: Literal["comments_changed"] = "comments_changed"
    comment_count: int


class NoticesChangedEvent(Schema):
    """Sent only to the clients of `user_id`."""

    type: Literal["notices_changed"] = "notices_changed"
    user_id: UUID


class BlocksChangedEvent(Schema):
    """Makes the connections of `user_ids` reload their blocks. No client receives it."""

    type: Literal["blocks_changed"] = "blocks_changed"
    user_ids: tuple[UUID, UUID]


ClientEvent = (
    DrawingCreatedEvent
    | DrawingUpdatedEvent
    | DrawingHiddenEvent
    | LikesChangedEvent
    | CommentsChangedEvent
    | NoticesChangedEvent
)
PublishedEvent = ClientEvent | BlocksChangedEvent
