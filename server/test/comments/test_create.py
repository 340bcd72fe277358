import pytest

from test.support.api.community import create_comment, send_comment
from test.support.api.drawings import get_drawing
from test.support.api.responses import get_error


async def test_response_holds_the_comment_and_its_author(member, drawing):
    response = await send_comment(member, drawing, "nice lines")

    assert response.status_code == 201
    assert response.json() | {"id": None} == {
        "id": None,
        "body": "nice lines",
        "status": "visible",
        "createdAt": "2027-01-13T12:00:00Z",
        "author": {"id": str(member.id), "handle": member.handle, "avatarUrl": None},
    }


async def test_comment_increments_the_count(client, member, drawing):
    await create_comment(member, drawing)

    assert (await get_drawing(client, drawing))["commentCount"] == 1


async def test_repeated_request_does_not_increment_the_count(client, member, drawing):
    for _ in range(2):
        await create_comment(member, drawing, clientRequestId="request-1")

    assert (await get_drawing(client, drawing))["commentCount"] == 1


async def test_whitespace_in_the_body_is_normalized(member, drawing):
    comment = await create_comment(member, drawing, "  nice\r\nlines \n")

    assert comment["body"] == "nice\nlines"


async def test_body_of_500_code_points_is_accepted(member, drawing):
    comment = await create_comment(member, drawing, "\U0001f3a8" * 500)

    assert len(comment["body"]) == 500


@pytest.mark.parametrize("body", ["", " \n ", "x" * 501, "a\x00b"], ids=lambda body: repr(body[:4]))
async def test_invalid_body_is_refused(member, drawing, body):
    response = await send_comment(member, drawing, body)

    assert get_error(response) == (422, "validation_failed")


async def test_suspended_member_cannot_comment(suspended_member, drawing):
    response = await send_comment(suspended_member, drawing)

    assert get_error(response) == (403, "account_suspended")


async def test_removed_drawing_accepts_no_comment(member, removed_drawing):
    assert (await send_comment(member, removed_drawing)).status_code == 404
