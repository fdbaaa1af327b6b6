"""Saved trips. A trip's saves and its save_count change together, under the owner's lock."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, tuple_, update
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.explore.cursors import PAGE_SIZE, SavedTripCursor
from waypost.explore.listings import load_trip_cards
from waypost.explore.models import SavedTrip, TripListing, TripSearchTerm
from waypost.explore.schemas import SaveState, TripCard
from waypost.moderation.blocks import build_block_condition
from waypost.schemas import Page, normalize_timestamp
from waypost.trips.access import IS_SHARED, get_own_trip, get_shared_trip
from waypost.trips.models import Trip, generate_share_slug
from waypost.users.models import User


def list_saved_trips(session: Session, user_id: UUID, cursor: str | None) -> Page[TripCard]:
    """Returns a page of the saved trips that are still shared, latest save first."""
    query = (
        select(SavedTrip)
        .join(Trip)
        .where(
            SavedTrip.user_id == user_id,
            IS_SHARED,
            ~build_block_condition(user_id, Trip.owner_id),
        )
        .order_by(SavedTrip.saved_at.desc(), SavedTrip.trip_id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = SavedTripCursor.decode_token(cursor)
        sort_key = tuple_(SavedTrip.saved_at, SavedTrip.trip_id)
        query = query.where(sort_key < (position.saved_at, position.trip_id))
    saves = session.scalars(query).all()
    next_cursor = None
    if len(saves) > PAGE_SIZE:
        last = saves[PAGE_SIZE - 1]
        next_cursor = SavedTripCursor(saved_at=last.saved_at, trip_id=last.trip_id).encode_token()
    trip_ids = [save.trip_id for save in saves[:PAGE_SIZE]]
    return Page(items=load_trip_cards(session, trip_ids, user_id), next_cursor=next_cursor)


def get_save_state(session: Session, user_id: UUID, share_slug: str) -> SaveState:
    trip, _ = get_shared_trip(session, share_slug)
    is_saved = session.get(SavedTrip, (user_id, trip.id)) is not None
    return SaveState(is_saved=is_saved, save_count=trip.save_count)


def save_trip(session: Session, user_id: UUID, share_slug: str) -> SaveState:
    _lock_user_and_owners(session, user_id, Trip.share_slug == share_slug)
    trip, owner = get_shared_trip(session, share_slug)
    if owner.id == user_id:
        raise ApiError(422, "own_trip", "the owner of a trip cannot save it")
    if session.get(SavedTrip, (user_id, trip.id)) is None:
        saved_at = normalize_timestamp(datetime.now(UTC))
        session.add(SavedTrip(user_id=user_id, trip_id=trip.id, saved_at=saved_at))
        _set_save_count(session, owner, trip, trip.save_count + 1)
    return SaveState(is_saved=True, save_count=trip.save_count)


def unsave_trip(session: Session, user_id: UUID, share_slug: str) -> None:
    """Removes the save if there is one, whether or not the trip is still shared."""
    _remove_saves(session, user_id, Trip.share_slug == share_slug)


def remove_saves_of_user(session: Session, user_id: UUID) -> None:
    """Removes every save by `user_id`, and leaves that user locked.

    Call it before `lock_user`: it locks the user and the trips' owners in a deadlock-free order.
    """
    saved_ids = select(SavedTrip.trip_id).where(SavedTrip.user_id == user_id)
    _remove_saves(session, user_id, Trip.id.in_(saved_ids))


def replace_share_slug(session: Session, owner: User, trip_id: UUID) -> Trip:
    """Closes the link of a trip of the locked `owner`, and issues a new one."""
    trip = get_own_trip(session, owner.id, trip_id)
    trip.share_slug = generate_share_slug()
    trip.revision = owner.increment_revision()
    if trip.visibility != "public":
        # A remaining save would disclose the new slug to a holder of the old one.
        session.execute(delete(SavedTrip).where(SavedTrip.trip_id == trip.id))
        _set_save_count(session, owner, trip, 0)
    return trip


def _remove_saves(session: Session, user_id: UUID, trip_condition: ColumnElement[bool]) -> None:
    _lock_user_and_owners(session, user_id, trip_condition)
    # A save that committed while the first call waited can have added an owner.
    _lock_user_and_owners(session, user_id, trip_condition)
    rows = session.execute(
        select(SavedTrip, Trip, User)
        .join_from(SavedTrip, Trip)
        .join(User, User.id == Trip.owner_id)
        .where(SavedTrip.user_id == user_id, trip_condition)
    )
    for save, trip, owner in rows.all():
        session.delete(save)
        _set_save_count(session, owner, trip, trip.save_count - 1)


def _lock_user_and_owners(
    session: Session, user_id: UUID, trip_condition: ColumnElement[bool]
) -> None:
    """Takes the lock of `lock_user` on `user_id` and the owners of the matching trips.

    The order by id prevents a deadlock between users who save each other's trips.
    """
    user_ids = {user_id, *session.scalars(select(Trip.owner_id).where(trip_condition))}
    query = select(User).where(User.id.in_(user_ids)).order_by(User.id)
    session.scalars(
        query.with_for_update(key_share=True).execution_options(populate_existing=True)
    ).all()


def _set_save_count(session: Session, owner: User, trip: Trip, save_count: int) -> None:
    if save_count < trip.save_count:
        session.get_one(TripListing, trip.id).last_unsaved_at = datetime.now(UTC)
    trip.save_count = save_count
    trip.revision = owner.increment_revision()
    session.execute(update(TripSearchTerm).filter_by(trip_id=trip.id).values(save_count=save_count))
