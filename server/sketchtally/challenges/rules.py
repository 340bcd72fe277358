"""The rules of a challenge that need no database."""

from datetime import date

from sketchtally.core.errors import ConflictError, ErrorCode, InvalidInputError
from sketchtally.models.challenge import Challenge, ChallengeStatus, ChallengeType

_STATUSES_BEFORE_COMPLETION = (
    ChallengeStatus.ACTIVE,
    ChallengeStatus.PAUSED,
    ChallengeStatus.ARCHIVED,
)
_STATUSES_AFTER_COMPLETION = (ChallengeStatus.COMPLETED, ChallengeStatus.ARCHIVED)


def accepts_post(challenge: Challenge, local_date: date) -> bool:
    is_in_range = (
        (challenge.start_date or date.min) <= local_date <= (challenge.end_date or date.max)
    )
    return challenge.status is ChallengeStatus.ACTIVE and is_in_range


def validate_challenge(challenge: Challenge) -> None:
    """Raise an `ApiError` with the cause when the fields of `challenge` contradict each other."""
    _validate_date_range(challenge)
    _validate_status(challenge)


def _validate_date_range(challenge: Challenge) -> None:
    start_date, end_date = challenge.start_date, challenge.end_date
    if start_date is None or end_date is None:
        return
    if end_date < start_date:
        raise InvalidInputError(
            ErrorCode.CHALLENGE_END_BEFORE_START,
            f"endDate {end_date} is before startDate {start_date}",
        )
    day_count = (end_date - start_date).days + 1
    if challenge.type is ChallengeType.DAILY and challenge.target > day_count:
        raise InvalidInputError(
            ErrorCode.CHALLENGE_TARGET_EXCEEDS_RANGE,
            f"target {challenge.target} exceeds the {day_count} days "
            f"from startDate {start_date} to endDate {end_date}",
        )


def _validate_status(challenge: Challenge) -> None:
    allowed_statuses = (
        _STATUSES_AFTER_COMPLETION if challenge.completed_at else _STATUSES_BEFORE_COMPLETION
    )
    if challenge.status not in allowed_statuses:
        raise ConflictError(
            ErrorCode.CHALLENGE_STATUS_NOT_ALLOWED,
            f"status {challenge.status} is not allowed for this challenge; "
            f"expected one of {', '.join(allowed_statuses)}",
        )
