"""Keyset pagination, whose cost is the same for every page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Mapping, Sequence
from datetime import UTC, date, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import Label, Row, Select, SQLColumnExpression, bindparam, literal_column, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.core.database import fetch_rows
from sketchtally.core.errors import ErrorCode, InvalidInputError
from sketchtally.core.schemas import Schema
from sketchtally.core.text import normalize_text

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
# SQLAlchemy's spelling of "any number of columns of any type".
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

_CURSOR_SEPARATOR = "|"
_CURSOR_PARSERS: dict[type, Callable[[str], object]] = {
    str: normalize_text,
    UUID: UUID,
    date: date.fromisoformat,
    datetime: lambda text: datetime.fromisoformat(text).astimezone(UTC),
}


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class KeysetQuery:
    """A select of columns that is read one page at a time.

    `sort_columns` are timestamps, dates, handles or UUIDs that together identify a row. For a hot
    read, create the query at module level and pass its `bindparam` values as `parameters`.
    """

    def __init__(
        self,
        statement: AnySelect,
        *,
        sort_columns: Sequence[SQLColumnExpression[str | date | UUID]],
        is_descending: bool = True,
    ) -> None:
        labels: list[Label[str | date | UUID]] = [
            column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
        ]
        self._cursor_parameters = [
            bindparam(f"cursor_{index}", type_=label.type) for index, label in enumerate(labels)
        ]
        self._first_page = (
            statement.add_columns(*labels)
            .order_by(*(column.desc() if is_descending else column for column in sort_columns))
            # A literal limit lets PostgreSQL reuse the prepared statement's plan.
            .limit(literal_column(str(PAGE_SIZE + 1)))
        )
        sort_key, cursor_key = tuple_(*sort_columns), tuple_(*self._cursor_parameters)
        self._later_page = self._first_page.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )

    async def fetch_page(
        self,
        session: AsyncSession,
        *,
        cursor: str | None,
        build_item: Callable[[AnyRow], ItemT],
        parameters: Mapping[str, object] | None = None,
    ) -> Page[ItemT]:
        """Return the page after `cursor` with one SQL statement."""
        statement = self._later_page if cursor else self._first_page
        cursor_values = self._decode_cursor(cursor) if cursor else {}
        rows = await fetch_rows(session, statement, {**(parameters or {}), **cursor_values})
        return Page(
            items=[build_item(row) for row in rows[:PAGE_SIZE]],
            next_cursor=self._encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None,
        )

    def _encode_cursor(self, row: AnyRow) -> str:
        text = _CURSOR_SEPARATOR.join(map(str, row[-len(self._cursor_parameters) :]))
        return urlsafe_b64encode(text.encode()).decode()

    def _decode_cursor(self, cursor: str) -> dict[str, object]:
        try:
            texts = urlsafe_b64decode(cursor).decode().split(_CURSOR_SEPARATOR)
            return {
                parameter.key: _CURSOR_PARSERS[parameter.type.python_type](text)
                for parameter, text in zip(self._cursor_parameters, texts, strict=True)
            }
        except (ValueError, OverflowError) as error:
            raise InvalidInputError(
                ErrorCode.INVALID_CURSOR, "cursor is not a nextCursor value of this list"
            ) from error
