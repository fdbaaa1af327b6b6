from datetime import date
from typing import Literal

from pydantic import Field

from waypost.schemas import ApiModel, Page
from waypost.users.schemas import AuthorOutput

ExploreSort = Literal["newest", "most_saved"]


class CardPhoto(ApiModel):
    url: str
    width: int
    height: int


class CardCountry(ApiModel):
    code: str
    name: str


class SaveState(ApiModel):
    save_count: int
    is_saved: bool


class TripCard(SaveState):
    share_slug: str
    title: str
    summary: str | None
    author: AuthorOutput
    start_date: date | None
    end_date: date | None
    day_count: int
    spot_count: int
    city_count: int
    places: list[str] = Field(description="The first of the cityCount places, in route order.")
    countries: list[CardCountry] = Field(description="In route order.")
    photos: list[CardPhoto] = Field(description="The cover and up to 2 more; none without spots.")


class AuthorTripsPage(Page[TripCard]):
    author: AuthorOutput
    is_blocked: bool = Field(description="The caller has blocked the author, so items is empty.")
