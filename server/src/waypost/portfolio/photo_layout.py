"""Arranges the photos of a day in rows, and lists the renditions of a photo."""

from itertools import cycle
from typing import Literal

from waypost.media.storage import RenditionSize
from waypost.sharing.schemas import SharedSpotOutput

RENDITION_EDGES_PX = [size.value for size in RenditionSize]
ROW_SIZES = (2, 1, 3, 2, 3)
MAX_SHORT_DESCRIPTION_LENGTH = 180

# days.css gives each shape an aspect ratio, because the Content-Security-Policy bans inline styles.
PhotoShape = Literal["portrait", "square", "landscape", "panorama"]


def classify_shape(spot: SharedSpotOutput) -> PhotoShape:
    aspect_ratio = spot.width / spot.height
    if aspect_ratio < 0.9:
        return "portrait"
    if aspect_ratio < 1.15:
        return "square"
    return "landscape" if aspect_ratio < 2 else "panorama"


def split_into_rows(spots: list[SharedSpotOutput]) -> list[list[SharedSpotOutput]]:
    """Fills rows of ROW_SIZES in order. A panorama or a long description gets its own row."""
    rows: list[list[SharedSpotOutput]] = []
    row_sizes = cycle(ROW_SIZES)
    free_slot_count = 0
    for spot in spots:
        if _needs_full_width(spot):
            rows.append([spot])
            free_slot_count = 0
        elif free_slot_count == 0:
            rows.append([spot])
            free_slot_count = next(row_sizes) - 1
        else:
            rows[-1].append(spot)
            free_slot_count -= 1
    return rows


def build_srcset(photo_url: str, width: int, height: int) -> str:
    longest_edge = max(width, height)
    renditions = [
        f"{photo_url}?maxEdgePx={size} {max(1, width * size // longest_edge)}w"
        for size in RENDITION_EDGES_PX
        if size < longest_edge
    ]
    return ", ".join([*renditions, f"{photo_url} {width}w"])


def _needs_full_width(spot: SharedSpotOutput) -> bool:
    has_long_description = len(spot.description) > MAX_SHORT_DESCRIPTION_LENGTH
    return has_long_description or classify_shape(spot) == "panorama"
