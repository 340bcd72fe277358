from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.models.user import User


async def get_or_create_user(session: AsyncSession, *, email: str, current_time: datetime) -> User:
    """Return the locked account of a verified address. The first sign-in creates it."""
    users = await session.scalars(
        insert(User)
        .values(email=email, created_at=current_time, joined_on=current_time.date())
        # DO NOTHING would return no row for an existing account.
        .on_conflict_do_update(index_elements=[User.email], set_={"created_at": User.created_at})
        .returning(User)
    )
    return users.one()
