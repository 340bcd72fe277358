from typing import Annotated

import pytest
from pydantic import TypeAdapter, ValidationError

from sketchtally.core.text import UserText

validate_text = TypeAdapter(Annotated[str, UserText(min_length=1, max_length=3)]).validate_python


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("🎨🎨🎨", "🎨🎨🎨"),
        ("a\r\nb", "a\nb"),
        ("a\rb", "a\nb"),
        ("\ufeff\u3000 abc\u00a0\n", "abc"),
    ],
)
def test_length_is_checked_after_normalization(text, expected):
    assert validate_text(text) == expected


@pytest.mark.parametrize("value", ["🎨🎨🎨🎨", " \n", "a\0", "a\ud83c", 123])
def test_invalid_text_is_refused(value):
    with pytest.raises(ValidationError):
        validate_text(value)
