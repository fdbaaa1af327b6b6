"""The object store behind MEDIA_URL. Every object of a user is under the prefix `<user id>/`."""

from enum import IntEnum
from functools import cache
from uuid import UUID

from obstore.store import LocalStore, S3Store

from waypost.media.jpeg import resize_photo
from waypost.settings import get_settings


class RenditionSize(IntEnum):
    """The longest edge of a rendition, in pixels."""

    SMALL = 480
    MEDIUM = 1024


@cache
def get_object_store() -> LocalStore | S3Store:
    url = get_settings().media_url
    if url.startswith("s3://"):
        return S3Store.from_url(url)
    return LocalStore.from_url(url, mkdir=True, automatic_cleanup=True)


def read_object(path: str) -> bytes:
    return bytes(get_object_store().get(path).bytes())


def get_photo_path(owner_id: UUID, key: UUID, size: RenditionSize | None = None) -> str:
    return f"{owner_id}/photos/{key}/{size or 'full'}.jpg"


def read_photo(owner_id: UUID, key: UUID, size: RenditionSize | None = None) -> bytes:
    """Returns the photo, or its rendition at `size`, which is stored on the first request."""
    path = get_photo_path(owner_id, key, size)
    if size is None:
        return read_object(path)
    try:
        return read_object(path)
    except FileNotFoundError:
        rendition = resize_photo(read_photo(owner_id, key), size)
        get_object_store().put(path, rendition)
        return rendition
