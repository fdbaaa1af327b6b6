from datetime import date
from functools import cache
from importlib.resources import files
from typing import Annotated, Generic, Literal, Self, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, computed_field, model_validator

from waypost.geocoding.schemas import PlaceNames
from waypost.media.jpeg import MAX_PHOTO_EDGE_PX
from waypost.schemas import ApiModel, Latitude, Longitude, Timestamp, constrain_text
from waypost.trips.links import build_share_url
from waypost.trips.models import GeocodeState, Spot, Visibility


@cache
def load_time_zone_names() -> frozenset[str]:
    return frozenset(files("tzdata").joinpath("zones").read_text("utf-8").split())


def validate_time_zone(name: str) -> str:
    if name not in load_time_zone_names():
        raise ValueError("must be an IANA time zone name")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone), Field(examples=["Europe/Lisbon"])]
Adjustment = Annotated[float, Field(ge=-1, le=1)]
EdgeLength = Annotated[int, Field(ge=1, le=MAX_PHOTO_EDGE_PX)]


class TripGroupTimestamps(ApiModel):
    details: Timestamp
    visibility: Timestamp
    time_zone: Timestamp
    cover: Timestamp


class TripInput(ApiModel):
    title: Annotated[str, constrain_text(80, min_length=1)]
    summary: Annotated[str, constrain_text(500)] | None = None
    visibility: Visibility = "private"
    time_zone: TimeZoneName
    cover_spot_id: UUID | None = None
    updated_at_by_group: TripGroupTimestamps


class TripOutput(TripInput):
    id: UUID
    revision: int
    share_slug: str
    save_count: int
    unpublished_at: Timestamp | None

    @computed_field
    def share_url(self) -> str:
        return build_share_url(self.share_slug)


class CropRectangle(ApiModel):
    """Fractions of the width and height of the rotated photo."""

    x: float = Field(ge=0, lt=1)
    y: float = Field(ge=0, lt=1)
    w: float = Field(gt=0, le=1)
    h: float = Field(gt=0, le=1)


class EditRecipe(ApiModel):
    filter: Literal["none", "vivid", "warm", "cool", "mono", "fade", "film", "bright"]
    crop: CropRectangle
    rotation: Literal[0, 90, 180, 270]
    brightness: Adjustment
    contrast: Adjustment
    saturation: Adjustment


ValueT = TypeVar("ValueT")


class SpotGroups(ApiModel, Generic[ValueT]):
    description: ValueT
    time: ValueT
    location: ValueT
    order: ValueT
    media: ValueT


class SpotGroupTimestamps(SpotGroups[Timestamp]):
    pass


class StoredSpotGroupTimestamps(SpotGroups[str]):
    """ISO 8601 in UTC, as stored. Parsing and formatting them again would slow a pull."""


class SpotFields(ApiModel):
    id: UUID
    description: Annotated[str, constrain_text(1000)] = ""
    taken_at: Timestamp
    utc_offset_minutes: Annotated[int, Field(ge=-18 * 60, le=18 * 60)] | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    city_override: Annotated[str, constrain_text(80)] | None = None
    manual_order: bool = False
    order_in_day: int = Field(default=0, ge=0, le=1_000_000)
    order_date: date | None = None
    original_media_key: UUID
    edited_media_key: UUID | None = None
    edit_recipe: EditRecipe | None = None
    width: EdgeLength
    height: EdgeLength


class SpotInput(SpotFields):
    updated_at_by_group: SpotGroupTimestamps

    @model_validator(mode="after")
    def validate_position(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must both be set or both be null")
        return self

    @property
    def media_keys(self) -> set[UUID]:
        return {self.original_media_key, self.edited_media_key or self.original_media_key}


class SpotOutput(PlaceNames, SpotFields):
    updated_at_by_group: StoredSpotGroupTimestamps
    trip_id: UUID
    revision: int
    geocode_state: GeocodeState


def build_spot_output(spot: Spot) -> SpotOutput:
    # With aliases, each camelCase lookup on the row would raise and catch an AttributeError.
    return SpotOutput.model_validate(spot, by_alias=False, by_name=True)
