"""Provides a record's image: a file of SAMPLE_PHOTO_DIRECTORY if set, else an illustration."""

from dev.sample_photos.directory import (
    choose_image_path,
    get_sample_photo_directory,
    load_scaled_jpeg,
    read_scaled_size,
)
from dev.sample_photos.illustrations.canvas import OUTPUT_SIZE
from dev.sample_photos.illustrations.rendering import render_illustration
from dev.sample_photos.records import PhotoRecord
from waypost.media.jpeg import encode_jpeg


def render_photo(record: PhotoRecord) -> bytes:
    """Returns a JPEG without EXIF."""
    if directory := get_sample_photo_directory():
        return load_scaled_jpeg(choose_image_path(directory, record))
    return encode_jpeg(render_illustration(record.scene, record.taken_at.hour, record.random_seed))


def get_photo_size(record: PhotoRecord) -> tuple[int, int]:
    """Returns the width and height of `render_photo(record)` without rendering it."""
    if directory := get_sample_photo_directory():
        return read_scaled_size(choose_image_path(directory, record))
    return OUTPUT_SIZE
