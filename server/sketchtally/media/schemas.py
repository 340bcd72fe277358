from typing import Annotated

from fastapi import UploadFile
from pydantic import BeforeValidator, NonNegativeInt, PositiveInt, WithJsonSchema

from sketchtally.core.schemas import Schema


class CropRect(Schema):
    """A region of an image in pixels, measured after its EXIF orientation is applied."""

    x: NonNegativeInt
    y: NonNegativeInt
    width: PositiveInt
    height: PositiveInt


CropRectJson = Annotated[
    CropRect,
    BeforeValidator(CropRect.model_validate_json),
    WithJsonSchema({"type": "string", "examples": ['{"x":0,"y":0,"width":800,"height":600}']}),
]


class ImageForm(Schema):
    """The multipart fields of every route that takes an image."""

    image: UploadFile
    crop_rect: CropRectJson | None = None
