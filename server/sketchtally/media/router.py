from typing import Annotated

from fastapi import APIRouter, Path, Response

from sketchtally.core.errors import NotFoundError
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.media.keys import is_image_key

router = APIRouter(tags=["media"])

_IMAGE_HEADERS = {
    # A key's content never changes. `private` stops a shared cache serving a removed image.
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/media/{imageKey}", response_class=JpegResponse)
async def get_image(
    image_key: Annotated[str, Path(alias="imageKey")], image_store: ImageStoreDependency
) -> JpegResponse:
    content = await image_store.read_image(image_key) if is_image_key(image_key) else None
    if content is None:
        raise NotFoundError("No image is stored under imageKey")
    return JpegResponse(content, headers=_IMAGE_HEADERS)
