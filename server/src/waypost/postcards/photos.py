"""An order's own copy of its photo, which outlives edits to the spot and its deletion."""

from waypost.media.jpeg import resize_photo
from waypost.media.storage import RenditionSize, read_object, write_object
from waypost.postcards.models import Postcard


def store_postcard_photo(postcard: Postcard, photo: bytes) -> None:
    write_object(_get_path(postcard, None), photo)
    for size in RenditionSize:
        write_object(_get_path(postcard, size), resize_photo(photo, size))


def read_postcard_photo(postcard: Postcard, size: RenditionSize | None = None) -> bytes:
    return read_object(_get_path(postcard, size))


def _get_path(postcard: Postcard, size: RenditionSize | None) -> str:
    return f"{postcard.sender_id}/postcards/{postcard.id}/{size or 'full'}.jpg"
