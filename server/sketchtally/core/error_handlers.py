"""Conversion of every exception to a `{code, message}` response."""

import logging
import reprlib
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from sketchtally.core.errors import ApiError, ErrorCode
from sketchtally.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

_SENSITIVE_PARAMETERS = {"code", "email", "refreshToken"}
_ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}


def build_error_response(
    status: int, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_framework_error)
    app.exception_handler(DBAPIError)(_handle_database_error)
    # SQLAlchemy does not wrap the OSError of a failed connection attempt.
    for error_class in (OSError, PoolTimeoutError):
        app.exception_handler(error_class)(_handle_unavailable_service)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status, error.code, error.message, error.headers)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    message = "; ".join(_describe_invalid_parameter(details) for details in error.errors())
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, message
    )


def _describe_invalid_parameter(details: ErrorDetails) -> str:
    location, value = details["loc"], details["input"]
    description = f"{'.'.join(map(str, location))}: {details['msg']}"
    is_sensitive = not _SENSITIVE_PARAMETERS.isdisjoint(location) or "@" in str(value)
    is_scalar_parameter = len(location) > 1 and isinstance(value, str | int | float)
    if is_scalar_parameter and not is_sensitive:
        return f"{description} (received {reprlib.repr(value)})"
    return description


async def _handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        raise error  # BodyLimitResponseMiddleware formats this response.
    if code := _ERROR_CODES_BY_STATUS.get(error.status_code):
        return build_error_response(error.status_code, code, error.detail, error.headers)
    # The framework reports a body that it cannot parse as 400.
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, error.detail
    )


async def _handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    # An error without a statement comes from connecting.
    if error.statement is not None and not error.connection_invalidated:
        raise error
    return await _handle_unavailable_service(request, error)


async def _handle_unavailable_service(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database or storage is unavailable", exc_info=error)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE,
        ErrorCode.SERVICE_UNAVAILABLE,
        "Database or storage is unavailable; retry the request",
    )


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "Internal server error"
    )
