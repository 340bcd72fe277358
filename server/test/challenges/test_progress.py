from datetime import timedelta

from test.support.api.challenges import (
    create_challenge,
    get_challenge,
    get_progress,
    post_to_challenges,
    update_challenge,
)
from test.support.api.drawings import delete_drawing
from test.support.api.moderation import remove_drawing


async def test_count_challenge_counts_every_drawing(member):
    challenge = await create_challenge(member, type="count")

    for _ in range(2):
        await post_to_challenges(member, challenge)

    assert await get_progress(member, challenge) == 2


async def test_daily_challenge_counts_distinct_dates(member):
    challenge = await create_challenge(member, type="daily")

    for local_date in ("2027-01-12", "2027-01-13", "2027-01-13"):
        await post_to_challenges(member, challenge, localDate=local_date)

    assert await get_progress(member, challenge) == 2


async def test_daily_challenge_ignores_dates_outside_an_edited_range(member):
    challenge = await create_challenge(member, type="daily")
    for local_date in ("2027-01-12", "2027-01-13"):
        await post_to_challenges(member, challenge, localDate=local_date)

    response = await update_challenge(member, challenge, startDate="2027-01-13")

    assert response.json()["progress"] == 1


async def test_deleted_drawing_stops_counting(member):
    challenge = await create_challenge(member)
    drawing = (await post_to_challenges(member, challenge)).json()

    await delete_drawing(member, drawing)

    assert await get_challenge(member, challenge) == challenge


async def test_removed_drawing_stops_counting(member, admin):
    challenge = await create_challenge(member)
    drawing = (await post_to_challenges(member, challenge)).json()

    await remove_drawing(admin, drawing)

    assert await get_challenge(member, challenge) == challenge


async def test_challenge_has_its_first_and_four_latest_drawings(member, clock):
    challenge = await create_challenge(member)
    for title in "ABCDEF":
        clock.advance_time(timedelta(minutes=1))
        await post_to_challenges(member, challenge, title=title)

    challenge = await get_challenge(member, challenge)

    assert challenge["firstDrawing"]["title"] == "A"
    assert [drawing["title"] for drawing in challenge["latestDrawings"]] == ["F", "E", "D", "C"]


async def test_late_upload_sorts_by_its_own_date(member, clock):
    challenge = await create_challenge(member)
    await post_to_challenges(member, challenge, title="Today")
    clock.advance_time(timedelta(minutes=1))

    await post_to_challenges(member, challenge, title="Yesterday", localDate="2027-01-12")

    assert (await get_challenge(member, challenge))["firstDrawing"]["title"] == "Yesterday"
