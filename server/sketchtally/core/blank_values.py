"""Validators for optional values that a form or a query string leaves blank."""

from pydantic import BeforeValidator
from pydantic_core import PydanticUseDefault


def _is_blank(value: object) -> bool:
    return isinstance(value, str) and not value.strip()


def _replace_blank_with_none(value: object) -> object:
    return None if _is_blank(value) else value


def _replace_blank_with_default(value: object) -> object:
    if _is_blank(value):
        raise PydanticUseDefault
    return value


def _omit_blank_items(values: list[object]) -> list[object]:
    return [value for value in values if not _is_blank(value)]


BLANK_AS_NONE = BeforeValidator(_replace_blank_with_none)
BLANK_AS_DEFAULT = BeforeValidator(_replace_blank_with_default)
# For a repeated form field or query parameter.
WITHOUT_BLANK_ITEMS = BeforeValidator(_omit_blank_items)
