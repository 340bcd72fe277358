from datetime import timedelta

import pytest

from test.support.api.challenges import (
    CHALLENGE_FIELDS,
    create_challenge,
    get_challenge,
    post_to_challenges,
    update_challenge,
)
from test.support.api.responses import get_error

DAILY_WEEK = {"type": "daily", "target": 7, "startDate": "2027-01-11", "endDate": "2027-01-17"}


async def list_challenges(member, **parameters):
    return (await member.client.get("/challenges", params=parameters)).raise_for_status().json()


def get_names(page):
    return [challenge["name"] for challenge in page["items"]]


async def test_new_challenge_is_active_without_progress(member):
    response = await member.client.post("/challenges", json={"name": " Ink ", **DAILY_WEEK})

    assert response.status_code == 201
    assert response.json() == {
        **DAILY_WEEK,
        "id": response.json()["id"],
        "name": "Ink",
        "status": "active",
        "progress": 0,
        "createdAt": "2027-01-13T12:00:00Z",
        "completedAt": None,
        "firstDrawing": None,
        "latestDrawings": [],
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "🎨" * 40},
        {"target": 1},
        {"target": 1000},
        {"startDate": "2027-01-13", "endDate": "2027-01-13"},
        {"type": "daily", "target": 1000},
    ],
)
async def test_boundary_value_is_accepted(member, fields):
    challenge = await create_challenge(member, **fields)

    assert fields.items() <= challenge.items()


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"name": "  "}, "validation_failed"),
        ({"name": "🎨" * 41}, "validation_failed"),
        ({"target": 0}, "validation_failed"),
        ({"target": 1001}, "validation_failed"),
        ({"type": "weekly"}, "validation_failed"),
        ({"startDate": "2027-01-13", "endDate": "2027-01-12"}, "challenge_end_before_start"),
        (DAILY_WEEK | {"target": 8}, "challenge_target_exceeds_range"),
    ],
)
async def test_invalid_challenge_is_refused_with_its_cause(member, fields, expected_code):
    response = await member.client.post("/challenges", json=CHALLENGE_FIELDS | fields)

    assert get_error(response) == (422, expected_code)


async def test_update_keeps_omitted_fields(member):
    challenge = await create_challenge(member, **DAILY_WEEK)

    response = await update_challenge(member, challenge, name="Renamed")

    assert response.json() == challenge | {"name": "Renamed"}


async def test_null_removes_a_date(member):
    challenge = await create_challenge(member, **DAILY_WEEK)

    response = await update_challenge(member, challenge, endDate=None)

    assert response.json() == challenge | {"endDate": None}


@pytest.mark.parametrize("field_name", ["name", "type", "target", "status"])
async def test_required_field_cannot_be_set_to_null(member, field_name):
    challenge = await create_challenge(member)

    response = await update_challenge(member, challenge, **{field_name: None})

    assert response.status_code == 422


async def test_update_that_contradicts_stored_fields_changes_nothing(member):
    challenge = await create_challenge(member, **DAILY_WEEK)

    response = await update_challenge(member, challenge, name="Renamed", endDate="2027-01-16")

    assert response.json()["code"] == "challenge_target_exceeds_range"
    assert await get_challenge(member, challenge) == challenge


async def test_member_cannot_declare_a_challenge_completed(member):
    challenge = await create_challenge(member)

    response = await update_challenge(member, challenge, status="completed")

    assert get_error(response) == (409, "challenge_status_not_allowed")


async def test_deleting_a_challenge_keeps_its_drawings(member):
    challenge = await create_challenge(member)
    drawing = (await post_to_challenges(member, challenge)).json()

    response = await member.client.delete(f"/challenges/{challenge['id']}")

    assert response.status_code == 204
    assert get_names(await list_challenges(member)) == []
    assert (await member.client.get(f"/drawings/{drawing['id']}")).status_code == 200


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("GET", "/drawings")]
)
async def test_another_members_challenge_is_not_found(member, other_member, method, suffix):
    challenge = await create_challenge(member)

    response = await other_member.client.request(
        method, f"/challenges/{challenge['id']}{suffix}", json={}
    )

    assert response.status_code == 404


async def test_list_holds_only_own_challenges(member, other_member):
    await create_challenge(member, name="Own")
    await create_challenge(other_member, name="Foreign")

    assert get_names(await list_challenges(member)) == ["Own"]


async def test_list_filters_by_several_statuses(member):
    for status in ("active", "paused", "archived"):
        await create_challenge(member, name=status, status=status)

    page = await list_challenges(member, status=["active", "paused"])

    assert sorted(get_names(page)) == ["active", "paused"]


async def test_list_is_paged_newest_first(member, clock):
    names = [f"Challenge {index}" for index in range(21)]
    for name in names:
        clock.advance_time(timedelta(seconds=1))
        await create_challenge(member, name=name)

    first_page = await list_challenges(member)
    second_page = await list_challenges(member, cursor=first_page["nextCursor"])

    assert get_names(first_page) + get_names(second_page) == names[::-1]
    assert second_page["nextCursor"] is None


async def test_statement_count_does_not_depend_on_list_length(member, record_statements):
    with record_statements() as empty_list_statements:
        await list_challenges(member)
    challenges = [await create_challenge(member) for _ in range(5)]
    await post_to_challenges(member, *challenges)

    with record_statements() as statements:
        await list_challenges(member)

    assert len(statements) == len(empty_list_statements)
