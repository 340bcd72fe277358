"""HTML responses. Jinja escapes every value, and the content policy forbids all scripts."""

from collections.abc import Callable, Coroutine
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined

from sketchtally.core.errors import InvalidInputError, NotFoundError
from sketchtally.core.media_urls import build_media_url
from sketchtally.core.settings import Settings

_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; object-src 'none'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    "Referrer-Policy": "same-origin",
    # Deleted and removed content must disappear at once.
    "Cache-Control": "no-cache",
}

_templates = Environment(
    loader=PackageLoader("sketchtally", "templates/pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(
    media_url=build_media_url,
    format_count="{:,}".format,
    format_date="{0.day} {0:%B %Y}".format,
)


def render_page(
    request: Request, template_name: str, *, status: int = HTTPStatus.OK, **variables: object
) -> HTMLResponse:
    settings: Settings = request.app.state.settings
    default_variables = {
        "origin": settings.public_origin,
        "path": request.url.path,
        "version": request.app.version,
        "operator_name": settings.operator_name,
        "operator_email": settings.operator_email,
    }
    html = _templates.get_template(template_name).render(default_variables | variables)
    return HTMLResponse(html, status, _PAGE_HEADERS)


class PageRoute(APIRoute):
    """A route that answers a wrong or outdated address with the "Not found" page, not JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (NotFoundError, InvalidInputError, RequestValidationError):
                return render_page(request, "not_found.html", status=HTTPStatus.NOT_FOUND)

        return handle_page_request
