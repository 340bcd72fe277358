from typing import Annotated

from fastapi import APIRouter, File

from sketchtally.auth.dependencies import ActiveMember, SignedInUser
from sketchtally.core.body_limits import MAX_IMAGE_REQUEST_BYTES
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.core.pagination import Page
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.media.schemas import ImageForm
from sketchtally.media.thumbnails import store_thumbnail
from sketchtally.models.user import User
from sketchtally.profiles.schemas import (
    HandleSelection,
    OwnProfile,
    ProfileUpdate,
    TimeZoneResponse,
)
from sketchtally.profiles.service import (
    build_own_profile,
    replace_avatar,
    set_handle,
    update_profile,
)
from sketchtally.profiles.time_zones import list_selectable_time_zones
from sketchtally.users.locking import lock_user

router = APIRouter(tags=["profiles"])


@router.get("/me")
async def get_own_profile(
    viewer: SignedInUser, session: DatabaseSession, current_time: CurrentTime
) -> OwnProfile:
    return build_own_profile(await session.get_one(User, viewer.id), current_time=current_time)


@router.post("/me/handle")
async def choose_handle(
    body: HandleSelection, viewer: SignedInUser, session: DatabaseSession, current_time: CurrentTime
) -> OwnProfile:
    """Complete sign-up. Handles are unique without regard to letter case."""
    user = await lock_user(session, user_id=viewer.id)
    await set_handle(session, user=user, selection=body, current_time=current_time)
    return build_own_profile(user, current_time=current_time)


@router.patch("/me")
async def update_own_profile(
    body: ProfileUpdate, member: ActiveMember, session: DatabaseSession, current_time: CurrentTime
) -> OwnProfile:
    """Edit the profile. A time zone change that would break the streak is a 409."""
    user = await lock_user(session, user_id=member.id)
    await update_profile(session, user=user, changes=body, current_time=current_time)
    return build_own_profile(user, current_time=current_time)


@router.put("/me/avatar", max_body_size=MAX_IMAGE_REQUEST_BYTES)
async def upload_avatar(
    form: Annotated[ImageForm, File()],
    member: ActiveMember,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> OwnProfile:
    async with store_thumbnail(session, image_store, form=form, current_time=current_time) as key:
        user = await lock_user(session, user_id=member.id)
        await replace_avatar(
            session, image_store, user=user, avatar_key=key, current_time=current_time
        )
    return build_own_profile(user, current_time=current_time)


@router.delete("/me/avatar")
async def delete_avatar(
    member: ActiveMember,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> OwnProfile:
    user = await lock_user(session, user_id=member.id)
    await replace_avatar(
        session, image_store, user=user, avatar_key=None, current_time=current_time
    )
    return build_own_profile(user, current_time=current_time)


@router.get("/time-zones")
async def list_time_zones(current_time: CurrentTime) -> Page[TimeZoneResponse]:
    """List the zones to choose from, by name, on one page. Legacy names are valid but unlisted."""
    return Page(items=list_selectable_time_zones(current_time=current_time), next_cursor=None)
