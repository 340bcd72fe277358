"""Log lines that carry a request id and no token or email address."""

import logging
import re
import secrets
import time
from contextvars import ContextVar
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

_request_id: ContextVar[str] = ContextVar("request_id", default="-")

_EMAIL_OR_TOKEN_PATTERN = re.compile(r"[^\s<>()\"=/]{1,64}(?:@|%40)[\w.-]+|eyJ[\w.-]+")


class RedactingFormatter(logging.Formatter):
    """Removes addresses and tokens, which SMTP and database errors quote in their messages."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s [%(request_id)s] %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = _request_id.get()
        return _EMAIL_OR_TOKEN_PATTERN.sub("[redacted]", super().format(record))


def configure_logging(level: str) -> None:
    """Write this package's logs from `level`, and libraries' from WARNING, to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("sketchtally").setLevel(level)


class RequestLogMiddleware:
    """Gives each request an id, returns it as `X-Request-ID` and logs the outcome."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        _request_id.set(request_id)
        start_time = time.perf_counter()
        status = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %.200r %d %.1f ms", scope["method"], scope["path"], status, duration_ms)
