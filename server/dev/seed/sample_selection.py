"""Which sample image each theme post shows."""

from collections import Counter, defaultdict
from datetime import date, datetime
from uuid import UUID

from dev.seed.drawing_texts import DRAWING_TEXTS_BY_SAMPLE_NAME
from sketchtally.core.dates import add_months, get_local_date, get_month
from sketchtally.models.user import User

# The images that fit each sample theme, by the theme's offset from the current month.
_SAMPLE_NAMES_BY_MONTH_OFFSET = {
    0: [
        "mushrooms",
        "lemons",
        "dandelion",
        "cactus",
        "radishes",
        "daisies",
        "pears",
        "eucalyptus",
        "sunflower",
        "snake-plant",
        "ink-fern",
        "tulips",
        "autumn-leaves",
        "fern",
        "olive",
        "pines",
        "ink-mushrooms",
    ],
    -1: [
        "canal-houses",
        "mountains",
        "cottage",
        "ink-houses",
        "pines",
        "autumn-leaves",
        "ink-mushrooms",
        "fern",
        "tulips",
        "ink-fern",
        "daisies",
        "mushrooms",
        "dandelion",
    ],
    -2: [
        "head-curls",
        "pears",
        "cottage",
        "head-bob",
        "snake-plant",
        "ink-houses",
        "head-glasses",
        "eucalyptus",
        "radishes",
        "head-bun",
        "cactus",
        "canal-houses",
        "lemons",
    ],
}


class SampleSelector:
    """Rotates through a month's images, so that equal ones are apart in the feed and galleries."""

    def __init__(self, *, current_month: date) -> None:
        # Each queue starts with its least recently used image. A month without a theme has all.
        self._queues_by_month = defaultdict(
            lambda: list(DRAWING_TEXTS_BY_SAMPLE_NAME),
            {
                add_months(current_month, offset): list(sample_names)
                for offset, sample_names in _SAMPLE_NAMES_BY_MONTH_OFFSET.items()
            },
        )
        self._use_counts: Counter[tuple[UUID, str]] = Counter()

    def select_sample_name(self, *, user: User, post_time: datetime) -> str:
        """Return the image for the next post in feed order."""
        queue = self._queues_by_month[get_month(get_local_date(post_time, user.time_zone))]
        candidates = queue[: len(queue) // 2]
        sample_name = min(candidates, key=lambda name: self._use_counts[user.id, name])
        self._use_counts[user.id, sample_name] += 1
        # Time zones interleave two months in the feed, so every queue records the use.
        for month_queue in self._queues_by_month.values():
            if sample_name in month_queue:
                month_queue.remove(sample_name)
                month_queue.append(sample_name)
        return sample_name
