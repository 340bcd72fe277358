import asyncio
from datetime import date

import pytest
from sqlalchemy import func, select

from sketchtally.core.dates import list_month_weekdays
from sketchtally.media.deletions import retry_image_deletions
from sketchtally.models.base import Base
from sketchtally.models.block import Block
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User
from test.account_data.helpers import PERSONAL_TEXT, like_and_comment
from test.support.api.auth import build_auth_headers, sign_in
from test.support.api.community import block_member, list_notices
from test.support.api.drawings import get_drawing, post_drawing, send_drawing
from test.support.api.members import delete_account, send_account_deletion
from test.support.api.responses import get_error, get_json
from test.support.locks import wait_until_blocked
from test.support.rows import count_rows, insert_theme_posts

USER_REFERENCES = {
    str(foreign_key.parent): foreign_key.parent
    for table in Base.metadata.sorted_tables
    for foreign_key in table.foreign_keys
    if foreign_key.references(User.__table__)
}
# Records of the community's administration. They hold nothing that the member wrote.
RETAINED_REFERENCES = {
    "moderation_actions.admin_id",
    "moderation_actions.undone_by_id",
    "prize_draws.run_by",
    "prize_draw_winners.user_id",
}


async def find_references(session, member):
    """Return the name of each column in the schema that references `member`."""
    return {
        name
        for name, column in USER_REFERENCES.items()
        if await session.scalar(select(func.count()).where(column == member.id))
    }


async def get_counts(client, drawing):
    drawing = await get_drawing(client, drawing)
    return drawing["likeCount"], drawing["commentCount"]


@pytest.mark.parametrize("typed_handle", ["Ink_1", "ink_1", " INK_1 ", "@Ink_1"])
async def test_handle_confirms_however_it_is_typed(create_member, typed_handle):
    member = await create_member(handle="Ink_1")

    assert (await send_account_deletion(member, typed_handle)).status_code == 204


@pytest.mark.parametrize("typed_handle", ["", "Ink", "Ink_12"])
async def test_wrong_handle_deletes_nothing(create_member, typed_handle):
    member = await create_member(handle="Ink_1")

    assert get_error(await send_account_deletion(member, typed_handle)) == (422, "handle_mismatch")
    assert (await member.client.get("/me")).status_code == 200


async def test_account_without_a_handle_needs_no_confirmation(create_member):
    user = await create_member(handle=None)

    assert (await user.client.delete("/me")).status_code == 204


async def test_suspended_member_can_delete_the_account(suspended_member):
    assert (
        await send_account_deletion(suspended_member, suspended_member.handle)
    ).status_code == 204


async def test_only_administration_records_reference_a_deleted_member(referenced_member, session):
    # A new table fails here until the fixture gives it a row.
    assert await find_references(session, referenced_member) == set(USER_REFERENCES)

    await delete_account(referenced_member)

    assert await find_references(session, referenced_member) == RETAINED_REFERENCES


async def test_no_table_keeps_a_deleted_members_text(referenced_member, session):
    await delete_account(referenced_member)

    for table in Base.metadata.sorted_tables:
        for row in await session.execute(select(table)):
            assert PERSONAL_TEXT not in str(tuple(row)), table.name


async def test_remaining_row_is_anonymous(referenced_member, session, clock):
    await delete_account(referenced_member)

    result = await session.execute(select(User.__table__).where(User.id == referenced_member.id))
    assert {name: value for name, value in result.mappings().one().items() if value} == {
        "id": referenced_member.id,
        "time_zone": "UTC",
        "role": "member",
        "created_at": clock.get_current_time(),
        "joined_on": clock.get_current_time().date(),
        "deleted_at": clock.get_current_time(),
    }


async def test_only_other_members_images_remain(referenced_member, other_drawing, image_store):
    await delete_account(referenced_member)

    assert set(image_store.images) == {other_drawing["imageKey"], other_drawing["thumbnailKey"]}


async def test_job_deletes_the_images_that_a_failing_store_kept(
    member, image_store, session, clock
):
    await post_drawing(member)
    image_store.is_failing = True
    await delete_account(member)
    image_store.is_failing = False

    await retry_image_deletions(session, image_store, current_time=clock.get_current_time())

    assert image_store.images == {}


@pytest.mark.parametrize("path_prefix", ["/users", "/u"])
async def test_gallery_is_not_found(referenced_member, client, path_prefix):
    path = f"{path_prefix}/{referenced_member.handle}"
    assert (await client.get(path)).status_code == 200

    await delete_account(referenced_member)

    assert (await client.get(path)).status_code == 404


async def test_tokens_of_every_device_are_refused(member, client, mailer):
    tokens = await sign_in(client, mailer, member.email)

    await delete_account(member)

    assert (await client.get("/me", headers=build_auth_headers(tokens))).status_code == 401
    assert (await client.post("/auth/refresh", json=tokens)).status_code == 401


async def test_email_address_and_handle_are_free_for_a_new_account(member, client, mailer):
    await delete_account(member)

    response = await client.post(
        "/me/handle",
        json={"handle": member.handle, "timeZone": "UTC"},
        headers=build_auth_headers(await sign_in(client, mailer, member.email)),
    )

    assert response.raise_for_status().json()["id"] != str(member.id)


async def test_other_members_counts_are_corrected(referenced_member, member, other_drawing, client):
    await like_and_comment(member, other_drawing)
    assert await get_counts(client, other_drawing) == (2, 2)

    await delete_account(referenced_member)

    assert await get_counts(client, other_drawing) == (1, 1)


async def test_other_members_notices_omit_the_deleted_member(referenced_member, other_member):
    await delete_account(referenced_member)

    assert await list_notices(other_member) == []


async def test_deleted_member_is_not_eligible_for_the_draw(referenced_member, admin, session):
    await insert_theme_posts(session, referenced_member, list_month_weekdays(date(2026, 12, 1)))
    assert (await get_json(admin.client, "/admin/draws/2026-12"))["eligibleCount"] == 1

    await delete_account(referenced_member)

    assert (await get_json(admin.client, "/admin/draws/2026-12"))["eligibleCount"] == 0


async def test_members_who_interacted_can_be_deleted_simultaneously(
    create_member, other_drawing, client
):
    members = [await create_member() for _ in range(4)]
    drawings = [other_drawing] + [await post_drawing(member) for member in members]
    for member in members:
        for drawing in drawings:
            await like_and_comment(member, drawing)

    await asyncio.gather(*(delete_account(member) for member in members))

    assert await get_counts(client, other_drawing) == (0, 0)


async def test_members_who_block_each_other_can_be_deleted_simultaneously(
    session, member, other_member
):
    await block_member(member, other_member)
    await block_member(other_member, member)
    # Holding the blocks makes both deletions reach them together.
    await session.execute(select(Block).with_for_update())
    deletions = asyncio.gather(delete_account(member), delete_account(other_member))
    await wait_until_blocked(session, transaction_count=2)

    await session.rollback()
    await deletions

    assert await count_rows(session, Block) == 0


async def test_counts_stay_correct_when_interactions_race_a_deletion(
    create_member, member, other_drawing, client
):
    own_drawing = await post_drawing(member)
    remaining_members = [await create_member() for _ in range(3)]

    await asyncio.gather(
        like_and_comment(member, other_drawing),
        *(
            like_and_comment(remaining_member, drawing)
            for remaining_member in remaining_members
            for drawing in (own_drawing, other_drawing)
        ),
        delete_account(member),
    )

    assert await get_counts(client, other_drawing) == (3, 3)


async def test_upload_that_races_a_deletion_leaves_nothing(member, image_store, session):
    await asyncio.gather(send_drawing(member), delete_account(member))

    assert await count_rows(session, Drawing) == 0
    assert image_store.images == {}
