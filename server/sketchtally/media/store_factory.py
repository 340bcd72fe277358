from sketchtally.core.settings import Settings
from sketchtally.media.disk_store import DiskImageStore
from sketchtally.media.s3_store import S3ImageStore
from sketchtally.media.store import ImageStore


def create_image_store(settings: Settings) -> ImageStore:
    """Return the S3 store when it is configured, else the disk store."""
    if (
        settings.s3_endpoint
        and settings.s3_bucket
        and settings.s3_access_key_id
        and settings.s3_secret_access_key
    ):
        return S3ImageStore(
            endpoint=settings.s3_endpoint,
            bucket=settings.s3_bucket,
            region=settings.s3_region,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        )
    return DiskImageStore(settings.media_directory)
