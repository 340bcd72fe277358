import asyncio
from datetime import date

import pytest

from sketchtally.models.user import User
from test.support.api.members import get_profile
from test.support.api.responses import get_error


@pytest.fixture
async def new_user(create_member):
    return await create_member(handle=None)


async def choose_handle(user, handle, time_zone="Europe/Berlin"):
    return await user.client.post("/me/handle", json={"handle": handle, "timeZone": time_zone})


async def test_handle_is_trimmed_and_keeps_its_letter_case(new_user):
    await choose_handle(new_user, " Ink_1 ")

    profile = await get_profile(new_user)
    assert (profile["handle"], profile["timeZone"]) == ("Ink_1", "Europe/Berlin")


async def test_join_date_is_the_local_date_in_the_chosen_zone(new_user, session):
    await choose_handle(new_user, "ink", time_zone="Pacific/Auckland")

    assert (await session.get(User, new_user.id)).joined_on == date(2027, 1, 14)


async def test_handle_is_taken_in_any_letter_case(new_user, create_member):
    await create_member(handle="Ink_1")

    response = await choose_handle(new_user, "ink_1")

    assert get_error(response) == (409, "handle_taken")


async def test_one_of_two_parallel_requests_gets_the_handle(create_member):
    users = [await create_member(handle=None) for _ in range(2)]

    responses = await asyncio.gather(*(choose_handle(user, "ink") for user in users))

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "two words", "café", "ink-1", "١٢٣"])
async def test_malformed_handle_is_refused(new_user, handle):
    response = await choose_handle(new_user, handle)

    assert response.status_code == 422
    assert "body.handle" in response.json()["message"]


async def test_request_can_be_repeated_after_a_lost_response(new_user):
    await choose_handle(new_user, "ink")

    assert (await choose_handle(new_user, "ink")).status_code == 200


async def test_handle_cannot_be_changed(member):
    response = await choose_handle(member, "another_handle")

    assert get_error(response) == (409, "handle_already_set")
