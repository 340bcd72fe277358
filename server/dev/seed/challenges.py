from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import cycle
from zoneinfo import ZoneInfo

from dev.seed.context import SeedContext
from dev.seed.drawings import add_sample_drawing
from sketchtally.achievements.service import grant_achievements
from sketchtally.challenges.tagging import tag_drawing
from sketchtally.core.dates import get_local_date
from sketchtally.models.challenge import Challenge, ChallengeStatus, ChallengeType
from sketchtally.models.user import User


@dataclass(frozen=True, kw_only=True)
class SampleChallenge:
    """Each offset is a number of days from the member's current date."""

    handle: str
    name: str
    target: int
    post_day_offsets: range
    sample_names: tuple[str, ...]
    type: ChallengeType = ChallengeType.COUNT
    end_day_offset: int | None = None
    final_status: ChallengeStatus | None = None


# Oldest first. The completed challenge leads, so that its achievement carries its own date.
_SAMPLE_CHALLENGES = (
    SampleChallenge(
        handle="moss_ink",
        name="Six leaf studies",
        target=6,
        post_day_offsets=range(-58, -46, 2),
        sample_names=("ink-fern", "olive", "eucalyptus", "snake-plant", "autumn-leaves", "fern"),
    ),
    SampleChallenge(
        handle="moss_ink",
        name="Market stall",
        target=20,
        post_day_offsets=range(-45, -39, 2),
        sample_names=("radishes", "pears", "lemons"),
        final_status=ChallengeStatus.ARCHIVED,
    ),
    SampleChallenge(
        handle="moss_ink",
        name="Places I have lived",
        target=8,
        post_day_offsets=range(-40, -19, 7),
        sample_names=("mountains", "cottage", "canal-houses"),
        final_status=ChallengeStatus.PAUSED,
    ),
    SampleChallenge(
        handle="moss_ink",
        name="100 heads",
        target=100,
        post_day_offsets=range(-38, -1),
        sample_names=("head-glasses", *("head-bun", "head-glasses", "head-curls", "head-bob") * 9),
    ),
    SampleChallenge(
        handle="moss_ink",
        name="31-day ink",
        type=ChallengeType.DAILY,
        target=31,
        post_day_offsets=range(-12, 0),
        end_day_offset=18,
        sample_names=("ink-mushrooms", "olive", "ink-houses", "ink-fern"),
    ),
    SampleChallenge(
        handle="citrus_88",
        name="A week of flowers",
        type=ChallengeType.DAILY,
        target=7,
        post_day_offsets=range(-10, -6),
        end_day_offset=-4,
        sample_names=("dandelion", "daisies", "tulips", "sunflower"),
    ),
)


async def seed_challenges(context: SeedContext) -> None:
    """Add challenges in every state, with their drawings."""
    for sample in _SAMPLE_CHALLENGES:
        await _add_sample_challenge(context, sample)


async def _add_sample_challenge(context: SeedContext, sample: SampleChallenge) -> None:
    session = context.session
    user = context.members_by_handle[sample.handle]
    post_times = [_get_local_noon(context, user, offset) for offset in sample.post_day_offsets]
    challenge = Challenge(
        user_id=user.id,
        name=sample.name,
        type=sample.type,
        target=sample.target,
        start_date=post_times[0].date(),
        created_at=post_times[0],
    )
    if sample.end_day_offset is not None:
        challenge.end_date = _get_local_noon(context, user, sample.end_day_offset).date()
    session.add(challenge)

    for post_time, sample_name in zip(post_times, cycle(sample.sample_names)):
        drawing = await add_sample_drawing(
            context, user=user, sample_name=sample_name, created_at=post_time
        )
        await session.flush()
        await tag_drawing(session, drawing=drawing, challenge_ids=[challenge.id])
    if sample.final_status:
        challenge.status = sample.final_status
    await grant_achievements(session, user_id=user.id, current_time=post_times[-1])


def _get_local_noon(context: SeedContext, user: User, day_offset: int) -> datetime:
    day = get_local_date(context.current_time, user.time_zone) + timedelta(days=day_offset)
    return datetime.combine(day, time(12), ZoneInfo(user.time_zone))
