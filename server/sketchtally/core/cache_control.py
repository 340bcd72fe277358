"""The cache policy of JSON responses."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

_JSON_CONTENT_TYPE = (b"content-type", b"application/json")


class JsonNoStoreMiddleware:
    """Forbids caching of JSON, which iOS would otherwise write to disk and could serve stale."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if _JSON_CONTENT_TYPE in message.get("headers", ()):
                MutableHeaders(scope=message).append("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)
