"""The real application with development stand-ins passed in."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.clock import AdjustableClock
from dev.mailer import FakeMailer
from dev.router import create_development_router
from dev.settings import get_preview_origin
from sketchtally.core.settings import Settings
from sketchtally.main import create_app
from sketchtally.media.store import ImageStore


def create_development_app(
    settings: Settings, clock: AdjustableClock, image_store: ImageStore
) -> ASGIApp:
    mailer = FakeMailer()
    app = create_app(settings, clock, mailer, image_store)
    app.include_router(create_development_router(clock, mailer))
    # Wrapping the whole application adds the CORS headers to 500 responses too.
    return CORSMiddleware(
        app,
        allow_origins=[get_preview_origin()],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
