from datetime import date

import pytest

from sketchtally.core.dates import list_month_weekdays
from sketchtally.models.base import ContentStatus
from test.support.api.community import block_member
from test.support.api.drawings import post_on_dates
from test.support.api.responses import get_error, get_json
from test.support.rows import build_drawing


async def get_gallery(client, artist):
    return await get_json(client, f"/users/{artist.handle}")


async def test_new_members_gallery_has_only_public_fields(client, create_member):
    artist = await create_member(handle="Ink_1", bio="Ferns.", avatar_key="avatar")

    assert await get_gallery(client, artist) == {
        "id": str(artist.id),
        "handle": "Ink_1",
        "bio": "Ferns.",
        "avatarUrl": "/media/avatar",
        "publicUrl": "http://testserver/u/Ink_1",
        "isBlocked": False,
        "achievements": [],
        "stats": {
            "drawingCount": 0,
            "currentStreak": 0,
            "bestStreak": 0,
            "completedMonthCount": 0,
            "receivedLikeCount": 0,
        },
    }


async def test_handle_matches_in_any_letter_case(client, create_member):
    await create_member(handle="Ink_1")

    response = await client.get("/users/INK_1")

    assert response.json()["handle"] == "Ink_1"


@pytest.mark.parametrize("path", ["/users/nobody", "/users/nobody/drawings", "/users/a%00b"])
async def test_unknown_handle_is_not_found(client, path):
    response = await client.get(path)

    assert get_error(response) == (404, "not_found")


async def test_totals_count_only_the_members_visible_drawings(member, other_member, insert_rows):
    await insert_rows(
        build_drawing(member, like_count=3),
        build_drawing(member, like_count=4, is_theme_post=False),
        build_drawing(member, like_count=50, status=ContentStatus.REMOVED),
        build_drawing(other_member, like_count=600),
    )

    stats = (await get_gallery(member.client, member))["stats"]

    assert (stats["drawingCount"], stats["receivedLikeCount"]) == (2, 7)


@pytest.mark.parametrize(
    ("current_time", "expected_streak"),
    [("2027-01-13T23:59-06:00", 2), ("2027-01-14T00:01-06:00", 0)],
)
async def test_streak_ends_with_the_artists_day_before_the_job_runs(
    client, create_member, clock, current_time, expected_streak
):
    artist = await create_member(time_zone="America/Chicago")
    await post_on_dates(artist, clock, ["2027-01-11", "2027-01-12"])
    clock.set_time(current_time)

    stats = (await get_gallery(client, artist))["stats"]

    assert (stats["currentStreak"], stats["bestStreak"]) == (expected_streak, 2)


async def test_completed_month_is_counted(client, member, clock):
    await post_on_dates(member, clock, list_month_weekdays(date(2026, 12, 1)))

    assert (await get_gallery(client, member))["stats"]["completedMonthCount"] == 1


async def test_only_earned_achievements_are_listed(client, member, clock):
    await post_on_dates(member, clock, ["2027-01-13"])

    achievements = (await get_gallery(client, member))["achievements"]

    assert [achievement["code"] for achievement in achievements] == ["first_drawing"]


async def test_block_is_reported_only_to_the_blocker(member, other_member):
    await block_member(member, other_member)

    assert (await get_gallery(member.client, other_member))["isBlocked"] is True
    assert (await get_gallery(other_member.client, member))["isBlocked"] is False


@pytest.mark.parametrize("post_count", [1, 23])
async def test_statement_count_is_fixed(member, other_member, clock, record_statements, post_count):
    await post_on_dates(other_member, clock, list_month_weekdays(date(2026, 12, 1))[:post_count])

    with record_statements() as statements:
        await get_gallery(member.client, other_member)

    assert len(statements) == 5
