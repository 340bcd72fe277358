from datetime import date, timedelta

import pytest

from sketchtally.models.notice import Notice, NoticeType
from test.support.api.community import (
    block_member,
    create_comment,
    get_notice_summary,
    like_drawing,
    list_notices,
)


async def get_unread_count(member):
    return (await get_notice_summary(member))["unreadCount"]


async def mark_read_until(member, until):
    (await member.client.post("/me/notices/read", json={"until": until})).raise_for_status()


@pytest.fixture
async def prize_notice(insert_rows, clock, artist):
    notice = Notice(
        user_id=artist.id,
        type=NoticeType.PRIZE_DRAW_WON,
        month=date(2026, 12, 1),
        created_at=clock.get_current_time(),
    )
    await insert_rows(notice)
    return notice


async def test_summary_counts_unread_notices(member, artist, drawing):
    await like_drawing(member, drawing)
    await create_comment(member, drawing)

    assert await get_notice_summary(artist) == {"unreadCount": 2, "unreadPrizeWin": None}


async def test_summary_does_not_count_hidden_notices(member, artist, drawing):
    await like_drawing(member, drawing)
    await create_comment(member, drawing)

    await block_member(artist, member)

    assert await get_unread_count(artist) == 0


async def test_summary_carries_an_unread_prize_win(artist, prize_notice):
    summary = await get_notice_summary(artist)

    assert summary["unreadPrizeWin"] == {"noticeId": str(prize_notice.id), "month": "2026-12"}


async def test_read_prize_win_leaves_the_summary(artist, prize_notice):
    await artist.client.post(f"/me/notices/{prize_notice.id}/read")

    assert await get_notice_summary(artist) == {"unreadCount": 0, "unreadPrizeWin": None}


async def test_read_prize_win_stays_listed(artist, prize_notice):
    await artist.client.post(f"/me/notices/{prize_notice.id}/read")

    assert [notice["readAt"] for notice in await list_notices(artist)] == ["2027-01-13T12:00:00Z"]


async def test_another_members_notice_is_not_found(member, prize_notice):
    response = await member.client.post(f"/me/notices/{prize_notice.id}/read")

    assert response.status_code == 404


async def test_marking_read_affects_only_the_caller(member, artist, prize_notice):
    await mark_read_until(member, "2027-01-13T12:00:00Z")

    assert await get_unread_count(artist) == 1


async def test_notice_created_after_until_stays_unread(clock, member, artist, drawing):
    await create_comment(member, drawing)
    clock.advance_time(timedelta(seconds=1))
    await create_comment(member, drawing)

    await mark_read_until(artist, "2027-01-13T12:00:00Z")

    assert await get_unread_count(artist) == 1


async def test_new_like_makes_a_read_notice_unread(member, other_member, artist, drawing):
    await like_drawing(member, drawing)
    await mark_read_until(artist, "2027-01-13T12:00:00Z")

    await like_drawing(other_member, drawing)

    assert await get_unread_count(artist) == 1


@pytest.mark.parametrize("until", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"])
async def test_until_outside_the_utc_range_is_refused(member, until):
    response = await member.client.post("/me/notices/read", json={"until": until})

    assert response.status_code == 422
