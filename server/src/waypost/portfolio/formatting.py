"""Formats dates and figures for the pages, in British English."""

from datetime import UTC, date, timedelta, timezone
from zoneinfo import ZoneInfo

from waypost.sharing.schemas import SharedSpotOutput, SharedTripOutput


def format_day(value: date) -> str:
    return f"{value:%A} {value.day} {value:%B}"


def format_date_range(start: date, end: date) -> str:
    end_text = f"{end.day} {end:%B %Y}"
    if start == end:
        return end_text
    if start.year != end.year:
        return f"{start.day} {start:%B %Y} – {end_text}"
    if start.month != end.month:
        return f"{start.day} {start:%B} – {end_text}"
    return f"{start.day}–{end_text}"


def format_local_time(spot: SharedSpotOutput, time_zone: str) -> str:
    """Returns the clock time of `spot`, with its offset if that differs from `time_zone`'s."""
    if spot.utc_offset_minutes is None:
        return spot.taken_at.astimezone(UTC).time().isoformat("minutes")
    offset = timedelta(minutes=spot.utc_offset_minutes)
    local_time = spot.taken_at.astimezone(timezone(offset))
    clock_time = local_time.time().isoformat("minutes")
    if offset == spot.taken_at.astimezone(ZoneInfo(time_zone)).utcoffset():
        return clock_time
    return f"{clock_time} ({local_time.tzname()})"


def format_place(spot: SharedSpotOutput) -> str:
    """Returns "City, Country", and a city state's name only once."""
    return ", ".join(dict.fromkeys(filter(None, [spot.place_name, spot.country])))


def format_route(place_names: list[str], max_count: int) -> str:
    """Joins the first `max_count` of `place_names` with arrows; an ellipsis replaces the rest."""
    ellipsis = ["…"] if len(place_names) > max_count else []
    return " → ".join(place_names[:max_count] + ellipsis)


def format_trip_figures(trip: SharedTripOutput) -> str:
    figures = [format_count(trip.day_count, "day"), format_count(trip.spot_count, "spot")]
    if trip.distance_km:
        figures.append(f"{format_number(trip.distance_km)} km")
    return " · ".join(figures)


def format_number(value: float) -> str:
    """Keeps one decimal below 10, and groups thousands."""
    return f"{round(value, 1):g}" if value < 10 else f"{value:,.0f}"


def select_noun(count: int, singular: str, plural: str | None = None) -> str:
    return singular if count == 1 else plural or f"{singular}s"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {select_noun(count, singular, plural)}"
