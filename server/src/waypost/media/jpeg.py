"""Validates, strips and resizes JPEG data."""

import re
from io import BytesIO

from PIL import ExifTags, Image, ImageOps, JpegImagePlugin

from waypost.errors import ApiError

MAX_PHOTO_EDGE_PX = 2048
JPEG_QUALITY = 80

_START_OF_IMAGE = b"\xff\xd8"
_END_OF_IMAGE = b"\xff\xd9"
_START_OF_SCAN = b"\xff\xda"
# Stuffed zeros, restart markers and fill bytes do not start a segment.
_MARKER = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# Comments and APPn segments, except the ICC profile and Adobe's, which define the colours.
_METADATA_SEGMENT = re.compile(rb"\xff(?!\xe2..ICC_PROFILE|\xee..Adobe)[\xe0-\xef\xfe]", re.DOTALL)


def sanitize_photo(data: bytes) -> bytes:
    """Returns `data` upright and without metadata. Raises a 422 error unless it decodes in full."""
    try:
        image = JpegImagePlugin.JpegImageFile(BytesIO(data))
        if max(image.size) > MAX_PHOTO_EDGE_PX:
            message = f"longest edge {max(image.size)} px exceeds {MAX_PHOTO_EDGE_PX} px"
            raise ApiError(422, "photo_too_large", message)
        image.load()
        if image.getexif().get(ExifTags.Base.Orientation, 1) != 1:
            data = encode_jpeg(ImageOps.exif_transpose(image))
        return _strip_metadata(data)
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_photo", "body is not a complete JPEG") from error


def resize_photo(data: bytes, max_edge_px: int) -> bytes:
    image = Image.open(BytesIO(data))
    image.thumbnail((max_edge_px, max_edge_px), reducing_gap=1.0)
    return encode_jpeg(image)


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _strip_metadata(data: bytes) -> bytes:
    """Drops metadata segments and data after the image, without re-encoding the pixels."""
    segments = [_START_OF_IMAGE]
    marker = _find_marker(data, len(_START_OF_IMAGE))
    while marker.group() != _END_OF_IMAGE:
        segment_end = marker.end() + int.from_bytes(data[marker.end() : marker.end() + 2])
        next_marker = _find_marker(data, segment_end)
        if marker.group() == _START_OF_SCAN:
            segment_end = next_marker.start()
        if not _METADATA_SEGMENT.match(data, marker.start()):
            segments.append(data[marker.start() : segment_end])
        marker = next_marker
    return b"".join([*segments, _END_OF_IMAGE])


def _find_marker(data: bytes, offset: int) -> re.Match[bytes]:
    marker = _MARKER.search(data, offset)
    if marker is None:
        raise ValueError(f"no JPEG marker after offset {offset}")
    return marker
