"""When a theme becomes public, and how pasted daily ideas are read."""

import re
from datetime import date, datetime

from sketchtally.core.dates import get_local_date, get_month
from sketchtally.core.text import normalize_text

_EARLIEST_TIME_ZONE = "Pacific/Kiritimati"
_LIST_MARKER_PATTERN = re.compile(
    r"""
    ^(?:
        day\s*\d{1,2}\b\s*[-–—.):]?    # Day 1, Day 1:
        | \(?\d{1,2}[.):](?!\d)        # 1. 1) (1) 1:   but not 1.5 or 12:30
        | \d{1,2}(?:\s+[-–—]\s|\t)     # 1 - and a spreadsheet's number column
        | \#\d{1,2}\s                  # #1
        | [-–—*](?:\s|$) | •           # bullets
    )\s*
    """,
    re.IGNORECASE | re.VERBOSE,
)


def get_latest_public_month(current_time: datetime) -> date:
    """Return the latest month that has begun in any time zone."""
    return get_month(get_local_date(current_time, _EARLIEST_TIME_ZONE))


def parse_daily_ideas(text: str) -> list[str]:
    """Return one idea for each line of `text` that is not blank, without its list marker."""
    lines = [line.strip() for line in normalize_text(text).splitlines() if line.strip()]
    if _has_bare_line_numbers(lines):
        lines = [re.sub(r"^\d+\s+", "", line) for line in lines]
    ideas = (_LIST_MARKER_PATTERN.sub("", line) for line in lines)
    return [idea for idea in ideas if idea]


def _has_bare_line_numbers(lines: list[str]) -> bool:
    """Distinguish the list "1 Fern", "2 Moss" from an idea such as "3 pears"."""
    return len(lines) > 1 and all(
        line.startswith(f"{line_number} ") for line_number, line in enumerate(lines, start=1)
    )
