import re
from itertools import count
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.account.archive import StreamedArchive
from waypost.account.gpx import build_gpx
from waypost.account.schemas import (
    DayExport,
    PostcardsExport,
    ProfileExport,
    SpotExport,
    TripExport,
)
from waypost.auth.identities import list_identities
from waypost.media.models import Media
from waypost.media.storage import get_photo_path
from waypost.postcards.models import Postcard
from waypost.schemas import ApiModel
from waypost.trips.days import get_local_time, group_spots_by_day
from waypost.trips.models import Spot, Trip
from waypost.trips.schemas import TripOutput, build_spot_output
from waypost.users.models import User

# At 4 bytes a code point, a directory name stays within the 255 bytes that file systems allow.
MAX_DIRECTORY_TITLE_LENGTH = 50


def build_export(session: Session, user: User) -> StreamedArchive:
    """Reads the rows of `user`, one trip at a time. Photos are read while the archive streams."""
    archive = StreamedArchive()
    profile = ProfileExport.model_validate(
        {"user": user, "sign_in_methods": list_identities(session, user)}
    )
    archive.add_text("profile.json", _format_json(profile))
    if user.avatar_media_key is not None:
        _add_photos(session, archive, user.id, {"avatar.jpg": user.avatar_media_key})
    _add_postcards(session, archive, user.id)
    trips = session.scalars(select(Trip).filter_by(owner_id=user.id).order_by(Trip.created_at))
    for trip_number, trip in enumerate(trips, start=1):
        _add_trip(session, archive, trip, _build_directory_name(trip_number, trip.title))
    return archive


def _add_postcards(session: Session, archive: StreamedArchive, sender_id: UUID) -> None:
    query = select(Postcard).filter_by(sender_id=sender_id).order_by(Postcard.created_at)
    if postcards := session.scalars(query).all():
        document = PostcardsExport.model_validate({"postcards": postcards})
        archive.add_text("postcards.json", _format_json(document))


def _add_trip(session: Session, archive: StreamedArchive, trip: Trip, directory: str) -> None:
    document = _load_trip(session, trip)
    archive.add_text(f"{directory}/trip.json", _format_json(document))
    archive.add_text(f"{directory}/route.gpx", build_gpx(document))
    keys_by_entry_name = {}
    for day in document.days:
        for spot in day.spots:
            keys_by_entry_name[f"{directory}/{spot.original_photo}"] = spot.original_media_key
            if spot.edited_media_key is not None:
                keys_by_entry_name[f"{directory}/{spot.edited_photo}"] = spot.edited_media_key
    _add_photos(session, archive, trip.owner_id, keys_by_entry_name)


def _add_photos(
    session: Session, archive: StreamedArchive, owner_id: UUID, keys_by_entry_name: dict[str, UUID]
) -> None:
    query = select(Media.key, Media.size_bytes).where(
        Media.owner_id == owner_id, Media.key.in_(keys_by_entry_name.values())
    )
    sizes_by_key = {row.key: row.size_bytes for row in session.execute(query)}
    for entry_name, key in keys_by_entry_name.items():
        archive.add_object(entry_name, get_photo_path(owner_id, key), sizes_by_key[key])


def _load_trip(session: Session, trip: Trip) -> TripExport:
    spots = session.scalars(select(Spot).where(Spot.trip_id == trip.id))
    spot_numbers = count(1)
    days = [
        DayExport(
            day_index=day.day_index,
            date=day.date,
            spots=[_describe_spot(spot, next(spot_numbers), trip.time_zone) for spot in day.spots],
        )
        for day in group_spots_by_day(spots, trip.time_zone)
    ]
    return TripExport(trip=TripOutput.model_validate(trip), days=days)


def _describe_spot(spot: Spot, spot_number: int, time_zone: str) -> SpotExport:
    return SpotExport(
        **dict(build_spot_output(spot)),
        local_time=get_local_time(spot, ZoneInfo(time_zone)),
        place_name=spot.place_name,
        original_photo=f"photos/{spot_number:04d}.jpg",
        edited_photo=f"photos/{spot_number:04d}-edited.jpg" if spot.edited_media_key else None,
    )


def _build_directory_name(trip_number: int, title: str) -> str:
    """Keeps only the letters and digits of `title`, so that it cannot form a path."""
    words = re.findall(r"\w+", title[:MAX_DIRECTORY_TITLE_LENGTH])
    return "-".join([f"trips/{trip_number:03d}", *words])


def _format_json(document: ApiModel) -> str:
    return document.model_dump_json(by_alias=True, indent=2)
