from datetime import timedelta

from test.support.api.community import (
    create_comment,
    delete_comment,
    like_drawing,
    list_notice_types,
    list_notices,
)
from test.support.api.drawings import post_on_dates
from test.support.api.moderation import remove_drawing, undo_action
from test.support.dates import list_january_dates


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

    await delete_comment(member, comment)

    assert await list_notices(artist) == []


async def test_removed_comment_has_no_notice_for_the_artist(artist, removed_comment):
    assert await list_notices(artist) == []


async def test_removed_drawing_has_no_like_or_comment_notice(admin, member, artist, drawing):
    await like_drawing(member, drawing)
    await create_comment(member, drawing)

    await remove_drawing(admin, drawing)

    assert await list_notice_types(artist) == ["drawing_removed"]


async def test_comment_removal_notice_omits_a_hidden_drawing(
    admin, commenter, drawing, removed_comment
):
    await remove_drawing(admin, drawing)

    [notice] = await list_notices(commenter)

    assert (notice["type"], notice["drawing"]) == ("comment_removed", None)


async def test_removal_notice_is_hidden_after_the_drawing_is_restored(admin, artist, drawing):
    action_id = await remove_drawing(admin, drawing)
    assert len(await list_notices(artist)) == 1

    await undo_action(admin, action_id)

    assert await list_notices(artist) == []


async def test_list_takes_two_statements_for_any_length(
    clock, create_member, artist, record_statements
):
    for drawing in await post_on_dates(artist, clock, list_january_dates(*range(1, 11))):
        member = await create_member()
        await like_drawing(member, drawing)
        await create_comment(member, drawing)

    with record_statements() as statements:
        notices = await list_notices(artist)

    assert (len(notices), len(statements)) == (20, 2)
