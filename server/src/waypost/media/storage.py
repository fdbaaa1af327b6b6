"""The object store behind MEDIA_URL. Every object of a user is under the prefix `<user id>/`."""

import os
from contextlib import suppress
from enum import IntEnum
from functools import cache
from pathlib import Path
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


def write_object(path: str, data: bytes) -> None:
    """Stores `data` at `path` atomically, and returns when it is durable."""
    store = get_object_store()
    store.put(path, data)
    if isinstance(store, LocalStore) and store.prefix:
        # LocalStore never calls fsync. A new file also needs its directories' entries flushed.
        for relative_path in (Path(path), *Path(path).parents):
            _flush_to_disk(store.prefix / relative_path)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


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
        write_object(path, rendition)
        return rendition


def delete_photo(owner_id: UUID, key: UUID) -> None:
    """Deletes the objects of the photo and of its renditions, where they exist."""
    for size in (None, *RenditionSize):
        with suppress(FileNotFoundError):
            get_object_store().delete(get_photo_path(owner_id, key, size))
