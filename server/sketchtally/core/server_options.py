"""Uvicorn options that the production and development servers share."""

from typing import TypedDict

from sketchtally.core.settings import Settings

# A client's largest WebSocket message is its access token.
_MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class ServerOptions(TypedDict):
    forwarded_allow_ips: str
    ws_max_size: int
    timeout_graceful_shutdown: int
    log_config: None
    access_log: bool
    server_header: bool


def build_server_options(settings: Settings) -> ServerOptions:
    return ServerOptions(
        forwarded_allow_ips=settings.trusted_proxies,
        ws_max_size=_MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=30,
        # `configure_logging` and `RequestLogMiddleware` replace Uvicorn's logging.
        log_config=None,
        access_log=False,
        server_header=False,
    )
