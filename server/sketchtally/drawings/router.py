from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Response

from sketchtally.auth.dependencies import ActiveMember, OptionalViewer
from sketchtally.core.body_limits import MAX_IMAGE_REQUEST_BYTES
from sketchtally.core.dependencies import CurrentTime, DatabaseSession
from sketchtally.drawings import service
from sketchtally.drawings.posting import build_posted_response, post_drawing
from sketchtally.drawings.queries import get_visible_drawing
from sketchtally.drawings.schemas import (
    DrawingForm,
    DrawingResponse,
    DrawingUpdate,
    PostedDrawingResponse,
)
from sketchtally.media.dependencies import ImageStoreDependency

router = APIRouter(tags=["drawings"])


@router.post(
    "/drawings",
    status_code=HTTPStatus.CREATED,
    responses={200: {"model": PostedDrawingResponse, "description": "Repeated clientUploadId"}},
    max_body_size=MAX_IMAGE_REQUEST_BYTES,
)
async def create_drawing(
    form: Annotated[DrawingForm, File()],
    member: ActiveMember,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
    response: Response,
) -> PostedDrawingResponse:
    result = await post_drawing(
        session, image_store, member=member, form=form, current_time=current_time
    )
    if result.is_repeat:
        response.status_code = HTTPStatus.OK
    return await build_posted_response(
        session, member=member, form=form, result=result, current_time=current_time
    )


@router.get("/drawings/{drawing_id}")
async def get_drawing(
    drawing_id: UUID, viewer: OptionalViewer, session: DatabaseSession
) -> DrawingResponse:
    viewer_id = viewer.id if viewer else None
    return await get_visible_drawing(session, drawing_id=drawing_id, viewer_id=viewer_id)


@router.patch("/drawings/{drawing_id}")
async def update_drawing(
    drawing_id: UUID, body: DrawingUpdate, member: ActiveMember, session: DatabaseSession
) -> DrawingResponse:
    await service.update_drawing(session, drawing_id=drawing_id, user_id=member.id, changes=body)
    return await get_visible_drawing(session, drawing_id=drawing_id, viewer_id=member.id)


@router.delete("/drawings/{drawing_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_drawing(
    drawing_id: UUID,
    member: ActiveMember,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    current_time: CurrentTime,
) -> None:
    await service.delete_drawing(
        session, image_store, drawing_id=drawing_id, user_id=member.id, current_time=current_time
    )
