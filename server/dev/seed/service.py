"""Writes the sample travellers through the services that the API's routes call."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import inspect, select
from sqlalchemy.orm import Session
from sqlalchemy.schema import CreateSchema

from dev.fakes import facebook
from dev.sample_photos.records import PhotoRecord
from dev.sample_photos.source import get_photo_size, render_photo
from dev.seed.travellers import TEST_LOGIN_EMAIL, SampleTraveller, SampleTrip, load_travellers
from waypost.auth.identities import add_identity, get_or_create_user
from waypost.database import open_transaction
from waypost.domains import import_domain_modules
from waypost.explore.saved_trips import save_trip
from waypost.media.service import store_photo
from waypost.sync.schemas import SpotBatchInput
from waypost.sync.spot_upserts import upsert_spots
from waypost.sync.trip_upserts import upsert_trip
from waypost.trips.models import Trip
from waypost.trips.schemas import SpotGroupTimestamps, SpotInput, TripGroupTimestamps, TripInput
from waypost.users.models import User
from waypost.users.schemas import ProfileInput
from waypost.users.service import update_profile

# This empty schema marks a seeded database. It commits with the sample data, outlives the
# deletion of the seeded accounts, and is outside the schema that the migrations manage.
MARKER_SCHEMA = "waypost_seeded"

JpegsByRecord = dict[PhotoRecord, bytes]


def seed_database_once() -> None:
    """Writes all sample data in one transaction, unless the database has ever been seeded."""
    import_domain_modules("models")
    with open_transaction() as session:
        if inspect(session.connection()).has_schema(MARKER_SCHEMA):
            return
        session.execute(CreateSchema(MARKER_SCHEMA))
        travellers = load_travellers()
        # Rendering precedes every write, so an unreadable image leaves no stored object.
        jpegs = _render_photos(travellers)
        for traveller in travellers:
            _create_traveller(session, traveller, jpegs)
        _create_saves(session)


def _create_saves(session: Session) -> None:
    """Makes each traveller save a fixed pseudo-random half of the others' public trips."""
    public_trips = select(Trip).filter_by(visibility="public").order_by(Trip.title)
    for user in session.scalars(select(User)).all():
        trips = session.scalars(public_trips.where(Trip.owner_id != user.id)).all()
        for trip in Random(user.display_name).sample(trips, len(trips) // 2):
            save_trip(session, user.id, trip.share_slug)


def _render_photos(travellers: list[SampleTraveller]) -> JpegsByRecord:
    trips = [trip for traveller in travellers for trip in traveller.trips]
    records = [record for trip in trips for record in trip.read_spots()]
    records += [traveller.avatar for traveller in travellers]
    with ThreadPoolExecutor(max_workers=4) as executor:
        return dict(zip(records, executor.map(render_photo, records), strict=True))


def _create_traveller(session: Session, traveller: SampleTraveller, jpegs: JpegsByRecord) -> None:
    user = get_or_create_user(session, "email", traveller.email)
    if traveller.email == TEST_LOGIN_EMAIL:
        add_identity(
            session, user, "facebook", facebook.DEFAULT_USER_ID, facebook.DEFAULT_USER_NAME
        )
    avatar_key = _upload_photo(session, user, jpegs[traveller.avatar])
    profile = ProfileInput(display_name=traveller.display_name, avatar_media_key=avatar_key)
    update_profile(session, user, profile)
    for trip in traveller.trips:
        _create_trip(session, user, trip, jpegs)


def _create_trip(session: Session, owner: User, sample: SampleTrip, jpegs: JpegsByRecord) -> None:
    records = sample.read_spots()
    updated_at = records[-1].taken_at.astimezone(UTC)
    timestamps = dict.fromkeys(TripGroupTimestamps.model_fields, updated_at)
    trip_input = TripInput(
        **sample.model_dump(exclude={"spots_file"}),
        updated_at_by_group=TripGroupTimestamps(**timestamps),
    )
    trip = upsert_trip(session, owner, uuid4(), trip_input)
    spots = [
        _build_spot(record, _upload_photo(session, owner, jpegs[record]), updated_at)
        for record in records
    ]
    output = upsert_spots(session, owner, trip.id, SpotBatchInput(spots=spots))
    if output.rejected:
        raise RuntimeError(f"upsert_spots rejected rows of {sample.spots_file}: {output.rejected}")


def _build_spot(record: PhotoRecord, media_key: UUID, updated_at: datetime) -> SpotInput:
    utc_offset = record.taken_at.utcoffset()
    if utc_offset is None:
        raise ValueError(f"taken_at {record.taken_at} has no UTC offset")
    width, height = get_photo_size(record)
    timestamps = dict.fromkeys(SpotGroupTimestamps.model_fields, updated_at)
    return SpotInput(
        id=uuid4(),
        description=record.description,
        taken_at=record.taken_at,
        utc_offset_minutes=utc_offset // timedelta(minutes=1),
        lat=record.lat,
        lon=record.lon,
        original_media_key=media_key,
        width=width,
        height=height,
        updated_at_by_group=SpotGroupTimestamps(**timestamps),
    )


def _upload_photo(session: Session, owner: User, jpeg: bytes) -> UUID:
    key = uuid4()
    store_photo(session, owner.id, key, jpeg)
    return key
