"""The errors that the API reports as `{code, message}`."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar
from uuid import UUID


class ErrorCode(StrEnum):
    # Any route
    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    REQUEST_TOO_LARGE = auto()
    INVALID_CURSOR = auto()
    # Accounts
    CODE_NOT_VALID = auto()
    MAIL_UNAVAILABLE = auto()
    HANDLE_REQUIRED = auto()
    HANDLE_TAKEN = auto()
    HANDLE_ALREADY_SET = auto()
    HANDLE_MISMATCH = auto()
    ACCOUNT_SUSPENDED = auto()
    ADMIN_REQUIRED = auto()
    TIME_ZONE_CHANGE_BREAKS_STREAK = auto()
    # Posting
    ALREADY_POSTED_TODAY = auto()
    LOCAL_DATE_EXPIRED = auto()
    LOCAL_DATE_IN_FUTURE = auto()
    NOTHING_TO_COUNT_FOR = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_NOT_READABLE = auto()
    INVALID_CROP = auto()
    # Community
    MEMBER_BLOCKED = auto()
    SELF_TARGET_NOT_ALLOWED = auto()
    # Challenges
    CHALLENGE_END_BEFORE_START = auto()
    CHALLENGE_TARGET_EXCEEDS_RANGE = auto()
    CHALLENGE_STATUS_NOT_ALLOWED = auto()
    # Administration
    THEME_MONTH_TAKEN = auto()
    REPORT_ALREADY_RESOLVED = auto()
    MONTH_NOT_CLOSED = auto()
    DRAW_ALREADY_RUN = auto()
    NO_ELIGIBLE_MEMBERS = auto()
    WINNER_COUNT_OUT_OF_RANGE = auto()


class ApiError(Exception):
    """A refusal. `message` names the parameter and value, never a code, token or email address."""

    status: ClassVar[HTTPStatus]

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class ResourceNotFoundError(NotFoundError):
    """The message is the same for an absent resource and for one that the caller may not see."""

    def __init__(self, resource_type: str, resource_id: UUID) -> None:
        super().__init__(f"{resource_type} {resource_id} does not exist or is hidden")


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class ContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
