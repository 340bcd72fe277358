from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from sketchtally.account_data.archive import open_archive
from sketchtally.account_data.deletion import delete_account
from sketchtally.account_data.export import read_export_content
from sketchtally.auth.dependencies import Member, SignedInUser
from sketchtally.auth.rate_limits import RateLimit, consume_rate_limits
from sketchtally.core.dates import get_local_date
from sketchtally.core.dependencies import CurrentTime, DatabaseSession, SettingsDependency
from sketchtally.core.errors import ErrorCode, InvalidInputError
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.users.handles import normalize_handle

router = APIRouter(tags=["account_data"])

EXPORTS_PER_HOUR = 10

_ZIP_MEDIA_TYPE = "application/zip"


@router.get(
    "/me/export",
    response_class=StreamingResponse,
    responses={HTTPStatus.OK.value: {"content": {_ZIP_MEDIA_TYPE: {}}}},
)
async def export_own_data(
    member: Member,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> StreamingResponse:
    """Stream a ZIP of the member's images and data. `Content-Length` is its exact size."""
    limit = RateLimit("exports", str(member.id), EXPORTS_PER_HOUR, timedelta(hours=1))
    await consume_rate_limits(
        session, limit, secret_key=settings.secret_key, current_time=current_time
    )
    content = await read_export_content(session, user_id=member.id)
    # Committing returns the connection to the pool before the image store is read.
    await session.commit()
    archive = await open_archive(image_store, content)
    file_name = f"sketchtally-{member.handle}-{get_local_date(current_time, member.time_zone)}.zip"
    return StreamingResponse(
        archive.chunks,
        media_type=_ZIP_MEDIA_TYPE,
        headers={
            "Content-Length": str(archive.byte_count),
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "no-store",
        },
    )


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_own_account(
    user: SignedInUser,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
    handle: str = "",
) -> None:
    """Delete the account. `handle` confirms it, in any letter case, unless none was chosen yet."""
    if user.handle and normalize_handle(handle) != normalize_handle(user.handle):
        raise InvalidInputError(
            ErrorCode.HANDLE_MISMATCH, "handle does not match the handle of the signed-in account"
        )
    await delete_account(session, image_store, user_id=user.id, current_time=current_time)
