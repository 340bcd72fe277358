"""Recognition of a creation that a client repeats because its response was lost."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.models.challenge import Challenge
from sketchtally.models.comment import Comment
from sketchtally.users.locking import lock_user


async def find_created_row_id(
    session: AsyncSession,
    model: type[Challenge | Comment],
    *,
    user_id: UUID,
    client_request_id: str | None,
) -> UUID | None:
    """Return the id of the row that the member created with `client_request_id`, if any.

    The member's lock makes a concurrent repeat wait until the first request has committed.
    """
    if client_request_id is None:
        return None
    await lock_user(session, user_id=user_id)
    return await session.scalar(
        select(model.id).filter_by(user_id=user_id, client_request_id=client_request_id)
    )
