"""Refusals of an image. Each takes one argument, so that it can be pickled between processes."""

from sketchtally.core.errors import ContentTooLargeError, ErrorCode, InvalidInputError


class ImageTooLargeError(ContentTooLargeError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.IMAGE_TOO_LARGE, message)


class ImageNotReadableError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.IMAGE_NOT_READABLE, message)


class InvalidCropError(InvalidInputError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_CROP, message)
