from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from sketchtally.comments.moderation import remove_comment
from sketchtally.models.base import ContentStatus
from sketchtally.models.drawing import Drawing
from sketchtally.models.notice import Notice, NoticeType
from test.community import create_comment, like_drawing, list_notices
from test.feed.helpers import build_drawing


async def set_drawing_status(session, status):
    await session.execute(update(Drawing).values(status=status))
    await session.commit()


@pytest.fixture
async def removed_comment(session, insert_rows, clock, member, drawing):
    """A removed comment by `member`, with the notice that tells them."""
    comment_id = UUID((await create_comment(member, drawing))["id"])
    await remove_comment(session, comment_id=comment_id)
    await session.commit()
    await insert_rows(
        Notice(
            user_id=member.id,
            type=NoticeType.COMMENT_REMOVED,
            drawing_id=drawing.id,
            comment_id=comment_id,
            created_at=clock.get_current_time(),
        )
    )


async def test_comment_notice_holds_the_author_text_and_drawing(member, artist, drawing):
    await create_comment(member, drawing, "nice lines")

    [notice] = await list_notices(artist)

    assert notice["type"] == "drawing_commented"
    assert notice["actor"]["handle"] == member.handle
    assert notice["commentBody"] == "nice lines"
    assert notice["drawing"]["title"] == "After the rain"


async def test_notices_are_newest_first(clock, member, artist, drawing):
    await create_comment(member, drawing)
    clock.advance_time(timedelta(minutes=1))
    await like_drawing(member, drawing)

    notice_types = [notice["type"] for notice in await list_notices(artist)]

    assert notice_types == ["drawing_liked", "drawing_commented"]


async def test_own_comment_creates_no_notice(artist, drawing):
    await create_comment(artist, drawing)

    assert await list_notices(artist) == []


async def test_deleted_comment_has_no_notice(member, artist, drawing):
    comment = await create_comment(member, drawing)

    await member.client.delete(f"/comments/{comment['id']}")

    assert await list_notices(artist) == []


async def test_removed_comment_has_no_notice_for_the_artist(artist, removed_comment):
    assert await list_notices(artist) == []


async def test_removed_drawing_has_no_like_or_comment_notice(session, member, artist, drawing):
    await like_drawing(member, drawing)
    await create_comment(member, drawing)

    await set_drawing_status(session, ContentStatus.REMOVED)

    assert await list_notices(artist) == []


async def test_comment_removal_notice_omits_a_hidden_drawing(session, member, removed_comment):
    await set_drawing_status(session, ContentStatus.REMOVED)

    [notice] = await list_notices(member)

    assert (notice["type"], notice["drawing"]) == ("comment_removed", None)


async def test_removal_notice_is_hidden_after_the_drawing_is_restored(
    session, insert_rows, clock, artist, removed_drawing
):
    await insert_rows(
        Notice(
            user_id=artist.id,
            type=NoticeType.DRAWING_REMOVED,
            drawing_id=removed_drawing.id,
            created_at=clock.get_current_time(),
        )
    )
    assert len(await list_notices(artist)) == 1

    await set_drawing_status(session, ContentStatus.VISIBLE)

    assert await list_notices(artist) == []


async def test_list_takes_two_statements_for_any_length(
    insert_rows, create_member, artist, record_statements
):
    for _ in range(10):
        member, drawing = await create_member(), build_drawing(artist)
        await insert_rows(drawing)
        await like_drawing(member, drawing)
        await create_comment(member, drawing)

    with record_statements() as statements:
        notices = await list_notices(artist)

    assert (len(notices), len(statements)) == (20, 2)
