"""Ids that a client generates, so that it can repeat a creation whose response was lost."""

from typing import Annotated

from sketchtally.core.blank_values import BLANK_AS_NONE
from sketchtally.core.text import UserText

CLIENT_ID_MAX_LENGTH = 64

_ClientId = Annotated[str, UserText(min_length=1, max_length=CLIENT_ID_MAX_LENGTH)]
OptionalClientId = Annotated[_ClientId | None, BLANK_AS_NONE]
