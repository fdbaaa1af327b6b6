from datetime import date
from uuid import UUID

from pydantic import Field, SkipValidation

from waypost.schemas import ApiModel, Timestamp
from waypost.trips.models import Visibility
from waypost.users.schemas import AuthorOutput


class SharedSpotOutput(ApiModel):
    id: UUID
    description: str
    # Validated when it was stored.
    taken_at: SkipValidation[Timestamp]
    utc_offset_minutes: int | None
    place_name: str | None = Field(
        description='The corrected city, city, county or state, or else "Unknown place". '
        "Null for a spot with neither a name nor a location."
    )
    country: str | None
    country_code: str | None
    lat: float | None = Field(description="Rounded to 3 decimals; null inside the home area.")
    lon: float | None
    media_key: UUID = Field(exclude=True)
    photo_url: str = Field(description="Relative to the API's origin.")
    width: int
    height: int


class SharedDayOutput(ApiModel):
    day_index: int
    date: date
    place_names: list[str] = Field(description="In route order, without consecutive repeats.")
    distance_km: float = Field(description="Along the route, from the first spot of the day.")
    spots: list[SharedSpotOutput]


class SharedTripOutput(ApiModel):
    id: UUID
    share_slug: str
    share_url: str
    title: str
    summary: str | None
    visibility: Visibility
    time_zone: str
    author: AuthorOutput
    cover: SharedSpotOutput | None
    start_date: date | None
    end_date: date | None
    save_count: int
    day_count: int
    spot_count: int
    city_count: int
    countries: list[str]
    distance_km: float
    days: list[SharedDayOutput]
