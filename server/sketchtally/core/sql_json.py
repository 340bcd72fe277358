"""SQL that nests objects in a row, so that a list needs no statement per item."""

from collections.abc import Mapping
from itertools import chain

from sqlalchemy import ColumnElement, SQLColumnExpression, func
from sqlalchemy.dialects.postgresql import JSONB


def build_json_object(
    columns_by_key: Mapping[str, SQLColumnExpression[object]],
) -> ColumnElement[object]:
    return func.jsonb_build_object(*chain.from_iterable(columns_by_key.items()), type_=JSONB)
