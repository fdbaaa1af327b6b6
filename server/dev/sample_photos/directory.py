"""Selects and loads the images in SAMPLE_PHOTO_DIRECTORY."""

import os
import re
from functools import cache
from pathlib import Path
from random import Random

from PIL import ExifTags, Image, ImageOps

from dev.environment import SERVER_DIRECTORY
from dev.sample_photos.records import PhotoRecord
from waypost.media.jpeg import encode_jpeg

MAX_EDGE_PX = 1440
IMAGE_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp", ".avif")
AXIS_SWAPPING_ORIENTATIONS = (5, 6, 7, 8)


def get_sample_photo_directory() -> Path | None:
    """Resolves a relative SAMPLE_PHOTO_DIRECTORY against the repository root."""
    value = os.environ.get("SAMPLE_PHOTO_DIRECTORY")
    return SERVER_DIRECTORY.parent / Path(value).expanduser() if value else None


def choose_image_path(directory: Path, record: PhotoRecord) -> Path:
    """Returns the image whose name has the most keywords of `record`. Its seed breaks a tie."""
    keywords = set(record.keywords.split())
    match_counts = {
        path: len(keywords.intersection(re.findall("[a-z]+", path.stem.lower())))
        for path in _list_image_paths(directory)
    }
    max_match_count = max(match_counts.values())
    best_paths = [path for path, count in match_counts.items() if count == max_match_count]
    return Random(record.random_seed).choice(best_paths)


def read_scaled_size(path: Path) -> tuple[int, int]:
    """Returns the upright size, limited to MAX_EDGE_PX, from the image's header."""
    with Image.open(path) as image:
        width, height = image.size
        if image.getexif().get(ExifTags.Base.Orientation) in AXIS_SWAPPING_ORIENTATIONS:
            width, height = height, width
    scale = min(1, MAX_EDGE_PX / max(width, height))
    return round(width * scale), round(height * scale)


@cache
def load_scaled_jpeg(path: Path) -> bytes:
    with Image.open(path) as image:
        upright_image = ImageOps.exif_transpose(image).convert("RGB")
    return encode_jpeg(upright_image.resize(read_scaled_size(path), Image.Resampling.HAMMING))


@cache
def _list_image_paths(directory: Path) -> list[Path]:
    # The pattern excludes hidden files, such as the `._name.jpg` metadata files of macOS.
    paths = [path for path in directory.rglob("[!.]*") if path.suffix.lower() in IMAGE_SUFFIXES]
    if not paths:
        suffixes = ", ".join(IMAGE_SUFFIXES)
        raise FileNotFoundError(f"SAMPLE_PHOTO_DIRECTORY {directory} has no image ({suffixes})")
    return sorted(paths)
