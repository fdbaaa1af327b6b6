from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from waypost.explore.listing_updates import refresh_listing
from waypost.geocoding.schemas import PlaceNames
from waypost.geocoding.service import geocode_position
from waypost.media.service import find_stored_keys
from waypost.sync.deletions import find_deleted_ids, reject_deleted_trip
from waypost.sync.merging import apply_groups, find_winning_groups, has_clock_skew
from waypost.sync.schemas import RejectedSpot, RejectionCode, SpotBatchInput, SpotBatchOutput
from waypost.trips.access import get_own_trip
from waypost.trips.models import Spot, Trip
from waypost.trips.schemas import SpotInput, build_spot_output
from waypost.users.models import User

MAX_SPOTS_PER_TRIP = 1000


@dataclass
class _BatchState:
    """The stored data that a batch is checked against, loaded once under the owner's lock."""

    trip: Trip
    spot_count: int
    spots_by_id: dict[UUID, Spot]
    deleted_ids: set[UUID]
    stored_media_keys: set[UUID]
    changed_groups: set[str] = field(default_factory=set)


def upsert_spots(
    session: Session, owner: User, trip_id: UUID, batch: SpotBatchInput
) -> SpotBatchOutput:
    """Merges each acceptable spot of `batch` into the trip of the locked `owner`."""
    reject_deleted_trip(session, owner, trip_id)
    state = _load_batch_state(session, owner, get_own_trip(session, owner.id, trip_id), batch)
    output = SpotBatchOutput(spots=[], rejected=[])
    for incoming in batch.spots:
        if not isinstance(incoming, SpotInput):
            output.rejected.append(RejectedSpot(id=incoming.id, code="validation_failed"))
        elif code := _find_rejection_code(state, incoming):
            output.rejected.append(RejectedSpot(id=incoming.id, code=code))
        else:
            spot = _merge_spot(state, owner, incoming)
            session.add(spot)
            output.spots.append(build_spot_output(spot))
    # A listing depends on every group but description.
    if state.changed_groups - {"description"}:
        refresh_listing(session, state.trip)
    return output


def _load_batch_state(
    session: Session, owner: User, trip: Trip, batch: SpotBatchInput
) -> _BatchState:
    valid_spots = [spot for spot in batch.spots if isinstance(spot, SpotInput)]
    ids = [spot.id for spot in valid_spots]
    media_keys = {key for spot in valid_spots for key in spot.media_keys}
    stored_spots = session.scalars(select(Spot).where(Spot.id.in_(ids)))
    return _BatchState(
        trip=trip,
        spots_by_id={spot.id: spot for spot in stored_spots},
        spot_count=session.scalars(select(func.count()).where(Spot.trip_id == trip.id)).one(),
        deleted_ids=find_deleted_ids(session, owner, "spot", ids),
        stored_media_keys=find_stored_keys(session, owner.id, media_keys),
    )


def _find_rejection_code(state: _BatchState, incoming: SpotInput) -> RejectionCode | None:
    stored = state.spots_by_id.get(incoming.id)
    if incoming.id in state.deleted_ids:
        return "spot_deleted"
    if stored is not None and stored.trip_id != state.trip.id:
        return "not_found"
    if stored is None and state.spot_count >= MAX_SPOTS_PER_TRIP:
        return "trip_full"
    if has_clock_skew(incoming):
        return "clock_skew"
    is_media_missing = not incoming.media_keys <= state.stored_media_keys
    if is_media_missing and "media" in find_winning_groups(stored, incoming):
        return "media_missing"
    return None


def _merge_spot(state: _BatchState, owner: User, incoming: SpotInput) -> Spot:
    spot = state.spots_by_id.get(incoming.id)
    winning_groups = find_winning_groups(spot, incoming)
    if spot is None:
        spot = Spot(id=incoming.id, owner_id=owner.id, trip_id=state.trip.id)
        state.spots_by_id[spot.id] = spot
        state.spot_count += 1
    if winning_groups:
        apply_groups(spot, incoming, winning_groups)
        spot.revision = owner.increment_revision()
        state.changed_groups.update(winning_groups)
    if "location" in winning_groups:
        _update_place_names(spot)
    return spot


def _update_place_names(spot: Spot) -> None:
    place_names = PlaceNames()
    if spot.lat is not None and spot.lon is not None:
        place_names = geocode_position(spot.lat, spot.lon)
    for name in PlaceNames.model_fields:
        setattr(spot, name, getattr(place_names, name))
