"""The device's photo library, for the app's browser preview.

photo_library.csv lists a week in Portugal, everyday photos at home in Bristol, and a long weekend
in Amsterdam and Copenhagen. The seed imports none of them.
"""

from functools import cache
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, HTTPException, Query, Response

from dev.sample_photos.exif import embed_exif
from dev.sample_photos.records import PhotoRecord, read_photo_records
from dev.sample_photos.source import get_photo_size, render_photo
from waypost.media.jpeg import MAX_PHOTO_EDGE_PX, resize_photo
from waypost.schemas import ApiModel

# The zone in which the device interprets a time that has no UTC offset.
DEVICE_TIME_ZONE = ZoneInfo("Europe/London")

router = APIRouter(prefix="/photo-library")


class LibraryPhoto(ApiModel):
    id: str
    created_at_ms: int
    width: int
    height: int
    lat: float | None
    lon: float | None


@router.get("")
def list_photos() -> list[LibraryPhoto]:
    photos = [_describe_photo(photo_id) for photo_id in _load_records_by_id()]
    return sorted(photos, key=lambda photo: photo.created_at_ms, reverse=True)


@router.get("/{photo_id}")
def get_photo(
    photo_id: str,
    max_edge_px: Annotated[int | None, Query(alias="maxEdgePx", ge=1, le=MAX_PHOTO_EDGE_PX)] = None,
) -> Response:
    if photo_id not in _load_records_by_id():
        raise HTTPException(404, f"photo_id {photo_id} is not in the library")
    return Response(_render_library_photo(photo_id, max_edge_px), media_type="image/jpeg")


@cache
def _load_records_by_id() -> dict[str, PhotoRecord]:
    records = read_photo_records(Path(__file__).with_suffix(".csv"))
    return {f"IMG_{record.taken_at:%Y%m%d_%H%M%S}": record for record in records}


@cache
def _describe_photo(photo_id: str) -> LibraryPhoto:
    record = _load_records_by_id()[photo_id]
    created_at = record.taken_at.replace(tzinfo=record.taken_at.tzinfo or DEVICE_TIME_ZONE)
    width, height = get_photo_size(record)
    return LibraryPhoto(
        id=photo_id,
        created_at_ms=round(created_at.timestamp() * 1000),
        width=width,
        height=height,
        lat=record.lat,
        lon=record.lon,
    )


@cache
def _render_library_photo(photo_id: str, max_edge_px: int | None) -> bytes:
    record = _load_records_by_id()[photo_id]
    jpeg = render_photo(record)
    if max_edge_px is not None:
        return resize_photo(jpeg, max_edge_px)
    return embed_exif(jpeg, record) if record.has_exif else jpeg
