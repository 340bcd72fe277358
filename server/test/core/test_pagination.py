from base64 import urlsafe_b64encode
from datetime import timedelta

import pytest
from sqlalchemy import select

from sketchtally.core.errors import InvalidInputError
from sketchtally.core.pagination import PAGE_SIZE, KeysetQuery
from sketchtally.models.user import User

SORT_COLUMNS = [User.joined_on, User.created_at, User.id]


@pytest.fixture
async def sorted_user_ids(insert_rows, clock):
    """Exactly two pages of users, in groups that share a timestamp."""
    start_time = clock.get_current_time()
    users = [
        User(
            created_at=start_time + timedelta(microseconds=index // 3), joined_on=start_time.date()
        )
        for index in range(2 * PAGE_SIZE)
    ]
    await insert_rows(*users)
    return [user.id for user in sorted(users, key=lambda user: (user.created_at, user.id))]


@pytest.mark.parametrize("is_descending", [False, True])
async def test_pages_hold_every_row_once_in_order(session, sorted_user_ids, is_descending):
    query = KeysetQuery(select(User.id), sort_columns=SORT_COLUMNS, is_descending=is_descending)

    first_page = await query.fetch_page(session, cursor=None, build_item=lambda row: row.id)
    last_page = await query.fetch_page(
        session, cursor=first_page.next_cursor, build_item=lambda row: row.id
    )

    expected_ids = sorted_user_ids[::-1] if is_descending else sorted_user_ids
    assert first_page.items + last_page.items == expected_ids
    assert last_page.next_cursor is None


@pytest.mark.parametrize(
    "cursor",
    [
        "not base64 é",
        urlsafe_b64encode(b"\xff").decode(),
        urlsafe_b64encode(b"2027-01-13").decode(),
        urlsafe_b64encode(b"2027-01-13|0001-01-01T00:00+14:00|" + b"0" * 32).decode(),
    ],
)
async def test_malformed_cursor_is_refused(session, cursor):
    query = KeysetQuery(select(User.id), sort_columns=SORT_COLUMNS)

    with pytest.raises(InvalidInputError, match="cursor"):
        await query.fetch_page(session, cursor=cursor, build_item=lambda row: row.id)
