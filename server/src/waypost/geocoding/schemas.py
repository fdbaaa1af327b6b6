from waypost.schemas import ApiModel


class PlaceNames(ApiModel):
    city: str | None = None
    county: str | None = None
    state: str | None = None
    country: str | None = None
    country_code: str | None = None


class GeocodeOutput(PlaceNames):
    time_zone: str
