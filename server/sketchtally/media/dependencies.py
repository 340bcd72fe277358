"""Gives routes the image store that `create_app` received."""

from typing import Annotated

from fastapi import Depends, Request

from sketchtally.media.store import ImageStore


async def get_image_store(request: Request) -> ImageStore:
    image_store: ImageStore = request.app.state.image_store
    return image_store


ImageStoreDependency = Annotated[ImageStore, Depends(get_image_store)]
