import pytest

from test.support.api.members import get_profile, update_profile


async def test_omitted_fields_keep_their_values(create_member):
    member = await create_member(time_zone="Asia/Tokyo", reminder_time="18:00")

    await update_profile(member, bio="Ink and ferns")

    profile = await get_profile(member)
    assert profile["bio"] == "Ink and ferns"
    assert (profile["timeZone"], profile["reminderTime"]) == ("Asia/Tokyo", "18:00")


@pytest.mark.parametrize(("length", "expected_status"), [(160, 200), (161, 422)])
async def test_bio_length_counts_code_points(member, length, expected_status):
    assert (await update_profile(member, bio="🎨" * length)).status_code == expected_status


@pytest.mark.parametrize("reminder_time", ["07:30", None])
async def test_reminder_can_be_changed_or_turned_off(create_member, reminder_time):
    member = await create_member(reminder_time="18:00")

    response = await update_profile(member, reminderTime=reminder_time)

    assert response.json()["reminderTime"] == reminder_time


@pytest.mark.parametrize("reminder_time", ["24:00", "18:60", "18:00\n", "evening"])
async def test_malformed_reminder_time_is_refused(member, reminder_time):
    assert (await update_profile(member, reminderTime=reminder_time)).status_code == 422


async def test_legacy_time_zone_name_is_valid(member):
    profile = (await update_profile(member, timeZone="Asia/Calcutta")).json()

    assert (profile["timeZone"], profile["utcOffsetMinutes"]) == ("Asia/Calcutta", 330)
