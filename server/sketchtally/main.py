"""Assembly of the application from its features."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from sketchtally.account_data.router import router as account_data_router
from sketchtally.auth.router import router as auth_router
from sketchtally.blocks.router import router as blocks_router
from sketchtally.challenges.router import router as challenges_router
from sketchtally.comments.router import router as comments_router
from sketchtally.core.body_limits import MAX_REQUEST_BYTES, BodyLimitResponseMiddleware
from sketchtally.core.cache_control import JsonNoStoreMiddleware
from sketchtally.core.clock import Clock
from sketchtally.core.database import create_database_engine, create_session_factory
from sketchtally.core.error_handlers import add_error_handlers
from sketchtally.core.logs import RequestLogMiddleware
from sketchtally.core.mailer import Mailer
from sketchtally.core.schemas import ErrorResponse
from sketchtally.core.settings import Settings
from sketchtally.daily_progress.router import router as daily_progress_router
from sketchtally.drawings.router import router as drawings_router
from sketchtally.feed.router import router as feed_router
from sketchtally.galleries.router import router as galleries_router
from sketchtally.health.router import router as health_router
from sketchtally.jobs.scheduler import run_scheduler
from sketchtally.likes.router import router as likes_router
from sketchtally.live_updates.router import router as live_updates_router
from sketchtally.live_updates.router import webhooks as live_update_webhooks
from sketchtally.media.router import router as media_router
from sketchtally.media.store import ImageStore
from sketchtally.notices.router import router as notices_router
from sketchtally.prize_draws.router import router as prize_draws_router
from sketchtally.profiles.router import router as profiles_router
from sketchtally.public_pages.router import router as public_pages_router
from sketchtally.reports.router import router as reports_router
from sketchtally.themes.router import router as themes_router

_ROUTERS = (
    health_router,
    media_router,
    feed_router,
    drawings_router,
    daily_progress_router,
    galleries_router,
    likes_router,
    comments_router,
    notices_router,
    blocks_router,
    live_updates_router,
    challenges_router,
    themes_router,
    prize_draws_router,
    reports_router,
    auth_router,
    profiles_router,
    account_data_router,
    public_pages_router,
)


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, image_store: ImageStore
) -> FastAPI:
    app = FastAPI(
        title="Sketchtally",
        version=version("sketchtally"),
        lifespan=_run_background_services,
        webhooks=live_update_webhooks,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.clock = clock
    app.state.mailer = mailer
    app.state.image_store = image_store
    app.state.engine = create_database_engine(
        settings.database_url, pool_size=settings.database_pool_size
    )
    app.state.session_factory = create_session_factory(app.state.engine)

    app.add_middleware(BodyLimitResponseMiddleware)
    app.add_middleware(JsonNoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    for router in _ROUTERS:
        app.include_router(router, max_body_size=MAX_REQUEST_BYTES)
    return app


@asynccontextmanager
async def _run_background_services(app: FastAPI) -> AsyncIterator[None]:
    async with run_scheduler(app):
        yield
    await app.state.engine.dispose()
