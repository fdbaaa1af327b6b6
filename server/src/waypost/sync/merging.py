"""Merges an incoming record into the stored one: per field group, the later timestamp wins."""

from datetime import UTC, datetime, timedelta

from waypost.schemas import format_timestamp
from waypost.trips.models import SyncedRecord
from waypost.trips.schemas import SpotInput, TripInput

MAX_CLOCK_SKEW = timedelta(minutes=1)

FIELDS_BY_GROUP = {
    # Trip
    "details": ("title", "summary"),
    "visibility": ("visibility",),
    "time_zone": ("time_zone",),
    "cover": ("cover_spot_id",),
    # Spot
    "description": ("description",),
    "time": ("taken_at", "utc_offset_minutes"),
    "location": ("lat", "lon", "city_override"),
    "order": ("manual_order", "order_in_day", "order_date"),
    "media": ("original_media_key", "edited_media_key", "edit_recipe", "width", "height"),
}


def has_clock_skew(incoming: TripInput | SpotInput) -> bool:
    latest_allowed = datetime.now(UTC) + MAX_CLOCK_SKEW
    return any(timestamp > latest_allowed for _, timestamp in incoming.updated_at_by_group)


def find_winning_groups(
    stored: SyncedRecord | None, incoming: TripInput | SpotInput
) -> dict[str, str]:
    """Returns the timestamp of each group in which `incoming` is later than `stored`."""
    timestamps = {group: format_timestamp(value) for group, value in incoming.updated_at_by_group}
    return {
        group: timestamp
        for group, timestamp in timestamps.items()
        if stored is None or timestamp > stored.updated_at_by_group[group]
    }


def apply_groups(
    record: SyncedRecord, incoming: TripInput | SpotInput, winning_groups: dict[str, str]
) -> None:
    field_names = {name for group in winning_groups for name in FIELDS_BY_GROUP[group]}
    for name, value in incoming.model_dump(include=field_names).items():
        setattr(record, name, value)
    record.updated_at_by_group = (record.updated_at_by_group or {}) | winning_groups
