"""Names of the image files in an export."""

import unicodedata
from datetime import date

# At four UTF-8 bytes a character, a whole name stays under the 255 bytes that file systems allow.
_MAX_SLUG_LENGTH = 40


def build_drawing_file_name(*, sequence_number: int, local_date: date, title: str) -> str:
    """Return a name that is valid on any file system. `sequence_number` makes it unique."""
    parts = (f"{sequence_number:04}", local_date.isoformat(), _build_slug(title))
    return f"{'_'.join(filter(None, parts))}.jpg"


def _build_slug(title: str) -> str:
    """Join the words of `title` with hyphens, keeping letters, marks and digits of any script."""
    spaced_title = "".join(
        character if unicodedata.category(character).startswith(("L", "M", "N")) else " "
        for character in title
    )
    # An emoji can leave a lone variation selector, which is a mark and not a word.
    words = [word for word in spaced_title.split() if word[0].isalnum()]
    return "-".join(words)[:_MAX_SLUG_LENGTH].rstrip("-")
