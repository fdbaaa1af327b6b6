from functools import cache
from importlib.resources import files

from babel import Locale

# zone.tab lists one country per zone, but these zones' polygons cover a second one.
_SECOND_COUNTRY_BY_TIME_ZONE = {
    "Asia/Bangkok": "VN",
    "Asia/Jerusalem": "PS",
    "Europe/Belgrade": "XK",
}
# CLDR's short forms, which Babel does not expose.
_SHORT_COUNTRY_NAMES = {"HK": "Hong Kong", "MO": "Macao", "MM": "Myanmar", "PS": "Palestine"}
_ENGLISH = Locale("en")


@cache
def load_country_codes_by_time_zone() -> dict[str, list[str]]:
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text("utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    country_codes = {time_zone: [country_code] for country_code, _, time_zone, *_ in rows}
    for time_zone, country_code in _SECOND_COUNTRY_BY_TIME_ZONE.items():
        country_codes[time_zone].append(country_code)
    return country_codes


@cache
def get_country_name(country_code: str) -> str:
    return _SHORT_COUNTRY_NAMES.get(country_code) or str(_ENGLISH.territories[country_code])
