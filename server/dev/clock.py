"""A clock that the development server and the tests can move."""

from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Follows real time until `set_time` moves it."""

    def __init__(self) -> None:
        self._offset = timedelta()
        self._frozen_time: datetime | None = None

    @property
    def is_frozen(self) -> bool:
        return self._frozen_time is not None

    def get_current_time(self) -> datetime:
        return self._frozen_time or datetime.now(UTC) + self._offset

    def set_time(self, instant: datetime | str, *, is_frozen: bool = True) -> None:
        """Move to `instant`, an aware datetime or ISO text, and run from there unless frozen."""
        if isinstance(instant, str):
            instant = datetime.fromisoformat(instant)
        self._offset = instant - datetime.now(UTC)
        self._frozen_time = instant.astimezone(UTC) if is_frozen else None

    def advance_time(self, duration: timedelta) -> None:
        self.set_time(self.get_current_time() + duration, is_frozen=self.is_frozen)

    def restore_real_time(self) -> None:
        self._offset = timedelta()
        self._frozen_time = None
