from datetime import timedelta

import pytest

from test.support.api.community import block_member, like_drawing, list_notices, unlike_drawing
from test.support.api.drawings import post_drawing


@pytest.fixture
async def likers(clock, create_member, drawing):
    """Three members who liked `drawing` at 12:01, 12:02 and 12:03."""
    members = [await create_member(handle=handle) for handle in ("first", "second", "third")]
    for member in members:
        clock.advance_time(timedelta(minutes=1))
        await like_drawing(member, drawing)
    return members


async def list_actors(artist):
    notices = await list_notices(artist)
    return [(notice["actor"]["handle"], notice["otherActorCount"]) for notice in notices]


async def test_likes_of_a_drawing_form_one_notice_that_names_the_latest(artist, likers):
    assert await list_actors(artist) == [("third", 2)]


async def test_each_drawing_has_its_own_notice(member, artist, drawing):
    second_drawing = await post_drawing(artist, "2027-01-12")

    await like_drawing(member, drawing)
    await like_drawing(member, second_drawing)

    drawing_ids = {notice["drawing"]["id"] for notice in await list_notices(artist)}
    assert drawing_ids == {drawing["id"], second_drawing["id"]}


async def test_own_like_is_left_out(clock, artist, drawing, likers):
    clock.advance_time(timedelta(minutes=1))

    await like_drawing(artist, drawing)

    assert await list_actors(artist) == [("third", 2)]


async def test_blocked_member_is_left_out(artist, likers):
    await block_member(artist, likers[2])

    assert await list_actors(artist) == [("second", 1)]


async def test_withdrawn_like_is_left_out(artist, drawing, likers):
    await unlike_drawing(likers[2], drawing)

    assert await list_actors(artist) == [("second", 1)]


async def test_withdrawal_dates_the_notice_by_the_remaining_like(artist, drawing, likers):
    await unlike_drawing(likers[2], drawing)

    [notice] = await list_notices(artist)
    assert notice["createdAt"] == "2027-01-13T12:02:00Z"


async def test_notice_is_hidden_when_no_like_remains(member, artist, drawing):
    await like_drawing(member, drawing)
    await unlike_drawing(member, drawing)

    assert await list_notices(artist) == []
