"""An in-memory image store whose operations can be made to fail."""

from sketchtally.media.store import ImageStoreError


class FakeImageStore:
    def __init__(self):
        self.images = {}
        self.is_failing = False
        self.max_image_count = None

    async def write_image(self, key, content):
        self._raise_if_failing()
        if self.max_image_count is not None and len(self.images) >= self.max_image_count:
            raise ImageStoreError(f"Fake image store is full at {self.max_image_count} images")
        self.images[key] = content

    async def read_image(self, key):
        self._raise_if_failing()
        return self.images.get(key)

    async def get_byte_count(self, key):
        content = await self.read_image(key)
        return None if content is None else len(content)

    async def delete_image(self, key):
        self._raise_if_failing()
        self.images.pop(key, None)

    def _raise_if_failing(self):
        if self.is_failing:
            raise ImageStoreError("Fake image store failed because is_failing is set")
