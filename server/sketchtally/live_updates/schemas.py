"""The protocol of the `/live` WebSocket."""

from enum import IntEnum
from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import status
from pydantic import Field, RootModel

from sketchtally.core.schemas import Schema
from sketchtally.live_updates.events import ClientEvent


class SubscribeMessage(Schema):
    """The client's only message. It carries the token, because proxies log URLs."""

    access_token: str | None


class ReadyMessage(Schema):
    """The server's first message. The client receives every event committed after it."""

    type: Literal["ready"] = "ready"


class HeartbeatMessage(Schema):
    """Sent periodically, so that the client can detect a half-open connection."""

    type: Literal["heartbeat"] = "heartbeat"


class LiveMessage(RootModel[ClientEvent | ReadyMessage | HeartbeatMessage]):
    """Any message from the server."""

    root: Annotated[ClientEvent | ReadyMessage | HeartbeatMessage, Field(discriminator="type")]


class CloseCode(IntEnum):
    INVALID_MESSAGE = status.WS_1008_POLICY_VIOLATION
    # The client may have missed events, so it reconnects and refetches.
    TRY_AGAIN = status.WS_1013_TRY_AGAIN_LATER
    # Codes from 4000 are reserved for applications.
    UNAUTHORIZED = 4000 + HTTPStatus.UNAUTHORIZED
