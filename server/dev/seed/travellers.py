"""Loads the sample travellers from travellers.toml, and each trip's spots from trips/."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from dev.sample_photos.records import PhotoRecord, read_photo_records
from waypost.trips.models import Visibility

SEED_DIRECTORY = Path(__file__).parent
TEST_LOGIN_EMAIL = "maya@example.com"


class SampleTrip(BaseModel):
    title: str
    summary: str
    visibility: Visibility
    time_zone: str
    spots_file: str

    def read_spots(self) -> list[PhotoRecord]:
        return read_photo_records(SEED_DIRECTORY / "trips" / self.spots_file)


class SampleTraveller(BaseModel):
    email: str
    display_name: str
    avatar: PhotoRecord
    trips: list[SampleTrip]


def load_travellers() -> list[SampleTraveller]:
    document = tomllib.loads((SEED_DIRECTORY / "travellers.toml").read_text("utf-8"))
    return [SampleTraveller.model_validate(traveller) for traveller in document["travellers"]]
