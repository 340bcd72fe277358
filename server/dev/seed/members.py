from dataclasses import dataclass
from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.sample_images import store_sample_thumbnail
from sketchtally.core.dates import get_local_date
from sketchtally.models.user import Role, User

# Longer than the seeded posting history, so that no post predates its artist.
_MEMBERSHIP_DURATION = timedelta(days=150)


@dataclass(frozen=True)
class SampleMember:
    handle: str
    email: str
    time_zone: str
    avatar_name: str | None
    bio: str
    role: Role = Role.MEMBER
    # Set for the accounts that are offered as test logins.
    login_description: str | None = None


SAMPLE_MEMBERS = (
    SampleMember(
        "moss_ink",
        "moss@example.com",
        "Europe/Berlin",
        "head-curls",
        "Ink and watercolour before work. Mostly plants, sometimes people.",
        login_description="Member with a running streak",
    ),
    SampleMember(
        "citrus_88",
        "citrus@example.com",
        "Europe/Madrid",
        "head-bun",
        "Painting whatever is in the fruit bowl.",
        login_description="Another member, for likes and comments",
    ),
    SampleMember(
        "bluewash",
        "bluewash@example.com",
        "Europe/London",
        "head-bob",
        "Watercolour skies, mostly from the train.",
    ),
    SampleMember(
        "dry_brush",
        "drybrush@example.com",
        "America/Chicago",
        "head-glasses",
        "Back at it after twenty years away.",
    ),
    SampleMember(
        "gesso",
        "gesso@example.com",
        "America/New_York",
        "pears",
        "Working through 100 heads. Ears are hard.",
    ),
    SampleMember(
        "petal_pusher",
        "petal@example.com",
        "Europe/Amsterdam",
        "tulips",
        "Florist by day. I draw what doesn't sell.",
    ),
    SampleMember(
        "nib_and_tuck",
        "nib@example.com",
        "Europe/Dublin",
        "ink-houses",
        "Dip pens and crooked streets.",
    ),
    SampleMember(
        "sumi_sora",
        "sumi@example.com",
        "Asia/Tokyo",
        "ink-fern",
        "Ten quiet minutes a day. 毎日少しずつ。",
    ),
    SampleMember(
        "ochre_owl",
        "ochre@example.com",
        "Australia/Sydney",
        "eucalyptus",
        "Night-shift nurse with a pocket sketchbook.",
    ),
    SampleMember(
        "half_pan",
        "halfpan@example.com",
        "America/Los_Angeles",
        "cactus",
        "Six colours, one brush, many houseplants.",
    ),
    SampleMember(
        "smudge", "smudge@example.com", "Asia/Kolkata", None, "Complete beginner. Tips welcome!"
    ),
    SampleMember("crosshatch", "crosshatch@example.com", "America/Toronto", None, ""),
    SampleMember(
        "tally_admin",
        "admin@example.com",
        "Europe/London",
        "sunflower",
        "I pick the themes and keep the place tidy.",
        role=Role.ADMIN,
        login_description="Admin: themes, reports and draws",
    ),
)


async def seed_members(context: SeedContext) -> None:
    created_at = context.current_time - _MEMBERSHIP_DURATION
    for sample in SAMPLE_MEMBERS:
        user = User(
            email=sample.email,
            handle=sample.handle,
            bio=sample.bio,
            time_zone=sample.time_zone,
            role=sample.role,
            created_at=created_at,
            joined_on=get_local_date(created_at, sample.time_zone),
        )
        if sample.avatar_name:
            user.avatar_key = await store_sample_thumbnail(context, sample.avatar_name)
        context.session.add(user)
        context.members_by_handle[sample.handle] = user
