"""The CSV format that lists the photos of a seeded trip or of the fake photo library."""

import csv
import zlib
from datetime import datetime
from pathlib import Path

from pydantic import BaseModel

from dev.sample_photos.illustrations.rendering import SceneName


class PhotoRecord(BaseModel, frozen=True):
    # Local time. Naive if the camera recorded no UTC offset.
    taken_at: datetime
    lat: float | None = None
    lon: float | None = None
    # Selects the illustration when SAMPLE_PHOTO_DIRECTORY is unset.
    scene: SceneName
    # Space-separated. Matched against the file names in SAMPLE_PHOTO_DIRECTORY.
    keywords: str
    description: str = ""
    has_exif: bool = True

    @property
    def random_seed(self) -> int:
        """Equal for photos of the same minute, so that a burst shows one subject."""
        return zlib.crc32(self.taken_at.isoformat(timespec="minutes").encode())


def read_photo_records(csv_path: Path) -> list[PhotoRecord]:
    """Returns one record per row. An empty cell takes the field's default."""
    with csv_path.open(encoding="utf-8", newline="") as file:
        return [
            PhotoRecord.model_validate({name: value for name, value in row.items() if value})
            for row in csv.DictReader(file)
        ]
