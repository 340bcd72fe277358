"""Validation of text that members type."""

import re
import unicodedata
from dataclasses import dataclass

from pydantic import GetCoreSchemaHandler
from pydantic_core import CoreSchema, core_schema

# The characters that JavaScript's String.prototype.trim removes, so that the app and the API
# count the same length. Python's default set differs.
_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
_UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def normalize_text(text: str) -> str:
    """Trim `text` and convert its line endings to LF. Reject what PostgreSQL cannot store."""
    if _UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text.replace("\r\n", "\n").replace("\r", "\n").strip(_WHITESPACE)


def normalize_identifier(text: str) -> str:
    """Return a typed or pasted address, code or handle in its plain lower-case form.

    East Asian keyboards type full-width characters, and copied text can carry invisible formatting
    characters (Unicode category Cf).
    """
    characters = unicodedata.normalize("NFKC", text)
    visible_text = "".join(
        character for character in characters if unicodedata.category(character) != "Cf"
    )
    return visible_text.strip().lower()


@dataclass(frozen=True, kw_only=True)
class UserText:
    """Normalizes a string, then checks its length in code points.

    Usage: `Title = Annotated[str, UserText(max_length=60)]`.
    """

    max_length: int
    min_length: int | None = None
    pattern: str | None = None

    def __get_pydantic_core_schema__(
        self, _source_type: object, _handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            lambda value: normalize_text(value) if isinstance(value, str) else value,
            core_schema.str_schema(
                min_length=self.min_length, max_length=self.max_length, pattern=self.pattern
            ),
        )
