"""Validates, strips and resizes JPEG data."""

import re
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import ExifTags, Image, ImageOps, JpegImagePlugin

from waypost.errors import ApiError

MAX_PHOTO_EDGE_PX = 2048
JPEG_QUALITY = 80
# Decoding time grows with each scan. Progressive encoders write about 10.
MAX_SCAN_COUNT = 100

_TRANSPOSED_ORIENTATIONS = range(2, 9)
_START_OF_IMAGE = b"\xff\xd8"
_END_OF_IMAGE = b"\xff\xd9"
_START_OF_SCAN = b"\xff\xda"
# Stuffed zeros, restart markers and fill bytes do not start a segment.
_MARKER = re.compile(rb"\xff[^\x00\xd0-\xd7\xff]")
# Comments and APPn segments, except the ICC profile and Adobe's, which define the colours.
_METADATA_SEGMENT = re.compile(rb"\xff(?!\xe2..ICC_PROFILE|\xee..Adobe)[\xe0-\xef\xfe]", re.DOTALL)

# The allocator keeps a bitmap's memory for each thread that has decoded one, so few threads do.
_decoder_pool = ThreadPoolExecutor(max_workers=2)


class PhotoTooLargeError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "photo_too_large", f"longest edge exceeds {MAX_PHOTO_EDGE_PX} px")


def sanitize_photo(data: bytes) -> bytes:
    """Returns `data` upright and without metadata. Raises a 422 error unless it decodes in full."""
    return _decoder_pool.submit(_decode_and_strip, data).result()


def _decode_and_strip(data: bytes) -> bytes:
    try:
        exif = JpegImagePlugin.JpegImageFile(BytesIO(data)).getexif()
        photo = _strip_metadata(data)
        image = _open_within_limits(photo)
        orientation = exif.get(ExifTags.Base.Orientation)
        if orientation not in _TRANSPOSED_ORIENTATIONS:
            image.load()
            return photo
        # exif_transpose serialises every tag and fails on a corrupt one, so it gets only this tag.
        image.getexif()[ExifTags.Base.Orientation] = orientation
        return encode_jpeg(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise ApiError(422, "invalid_photo", "body is not a complete JPEG") from error


def resize_photo(data: bytes, max_edge_px: int) -> bytes:
    return _decoder_pool.submit(_decode_and_resize, data, max_edge_px).result()


def _decode_and_resize(data: bytes, max_edge_px: int) -> bytes:
    image = Image.open(BytesIO(data))
    # Image.thumbnail would round the short edge of a very thin photo to 0.
    scale = min(1, max_edge_px / max(image.size))
    width, height = (max(1, round(edge_px * scale)) for edge_px in image.size)
    image.draft(None, (width, height))
    return encode_jpeg(image.resize((width, height)))


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info.get("icc_profile"))
    return output.getvalue()


def _open_within_limits(photo: bytes) -> Image.Image:
    image = JpegImagePlugin.JpegImageFile(BytesIO(photo))
    if max(image.size) > MAX_PHOTO_EDGE_PX:
        raise PhotoTooLargeError
    if photo.count(_START_OF_SCAN) > MAX_SCAN_COUNT:
        raise ApiError(422, "invalid_photo", f"JPEG has over {MAX_SCAN_COUNT} scans")
    return image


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
