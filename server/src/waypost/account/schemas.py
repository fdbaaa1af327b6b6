"""The JSON files of an export. A photo's path is relative to the JSON file that names it."""

from datetime import date, datetime

from waypost.auth.schemas import SignInMethodOutput
from waypost.postcards.schemas import PostcardOutput
from waypost.schemas import ApiModel
from waypost.trips.schemas import SpotOutput, TripOutput
from waypost.users.schemas import UserOutput


class ProfileExport(ApiModel):
    user: UserOutput
    sign_in_methods: list[SignInMethodOutput]


class PostcardsExport(ApiModel):
    postcards: list[PostcardOutput]


class SpotExport(SpotOutput):
    local_time: datetime
    place_name: str | None
    original_photo: str
    edited_photo: str | None


class DayExport(ApiModel):
    day_index: int
    date: date
    spots: list[SpotExport]


class TripExport(ApiModel):
    trip: TripOutput
    days: list[DayExport]
