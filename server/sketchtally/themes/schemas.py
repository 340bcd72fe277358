from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from sketchtally.core.dates import Month
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText
from sketchtally.models.theme import (
    DAILY_IDEA_MAX_LENGTH,
    PRIZE_DESCRIPTION_MAX_LENGTH,
    PROMPT_MAX_LENGTH,
    TITLE_MAX_LENGTH,
)
from sketchtally.themes.rules import parse_daily_ideas

MAX_DAILY_IDEA_COUNT = 31

_Title = Annotated[str, UserText(min_length=1, max_length=TITLE_MAX_LENGTH)]
_Prompt = Annotated[str, UserText(min_length=1, max_length=PROMPT_MAX_LENGTH)]
_PrizeDescription = Annotated[str, UserText(max_length=PRIZE_DESCRIPTION_MAX_LENGTH)]
_DailyIdea = Annotated[str, UserText(min_length=1, max_length=DAILY_IDEA_MAX_LENGTH)]
# Pasted text with one idea a line, or the list that a response holds.
_DailyIdeas = Annotated[
    list[_DailyIdea],
    Field(max_length=MAX_DAILY_IDEA_COUNT),
    BeforeValidator(
        lambda value: parse_daily_ideas(value) if isinstance(value, str) else value,
        json_schema_input_type=str | list[str],
    ),
]


class ThemeResponse(Schema):
    id: UUID
    month: Month
    title: str
    prompt: str
    cover_url: str | None
    prize_description: str
    daily_ideas: list[str] = Field(description="The idea at index N is for day N + 1 of the month.")


class ThemeCreation(Schema):
    month: Month
    title: _Title
    prompt: _Prompt
    prize_description: _PrizeDescription = ""
    daily_ideas: _DailyIdeas = Field(default_factory=list)


class ThemeUpdate(Schema):
    """A field that is absent or null keeps its value."""

    month: Month | None = None
    title: _Title | None = None
    prompt: _Prompt | None = None
    prize_description: _PrizeDescription | None = None
    daily_ideas: _DailyIdeas | None = None
