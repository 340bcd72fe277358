"""Request body size limits."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sketchtally.core.error_handlers import build_error_response
from sketchtally.core.errors import ErrorCode

MAX_REQUEST_BYTES = 128 * 1024
MAX_IMAGE_BYTES = 8 * 1024 * 1024
# A route that takes an image passes this as `max_body_size`.
MAX_IMAGE_REQUEST_BYTES = MAX_IMAGE_BYTES + MAX_REQUEST_BYTES


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 that `max_body_size` produces with `{code, message}`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_413(message):
                is_replaced = True
                await _build_413_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def _is_plain_text_413(message: Message) -> bool:
    if message.get("status") != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


def _build_413_response(scope: Scope) -> Response:
    if Headers(scope=scope).get("content-type", "").startswith("multipart/form-data"):
        code, message = ErrorCode.IMAGE_TOO_LARGE, f"Image too large: over {MAX_IMAGE_BYTES} bytes"
    else:
        code, message = ErrorCode.REQUEST_TOO_LARGE, f"Body exceeds {MAX_REQUEST_BYTES} bytes"
    return build_error_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, code, message)
