from enum import StrEnum, auto
from typing import Annotated

from fastapi import Query

from sketchtally.core.blank_values import BLANK_AS_DEFAULT


class FeedFilter(StrEnum):
    TODAY = auto()
    MONTH = auto()
    ALL = auto()


FeedFilterParameter = Annotated[FeedFilter, Query(alias="filter"), BLANK_AS_DEFAULT]
