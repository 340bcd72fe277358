from enum import StrEnum, auto


class FeedFilter(StrEnum):
    TODAY = auto()
    MONTH = auto()
    ALL = auto()
