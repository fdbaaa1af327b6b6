from typing import TypeVar

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from waypost.sync.models import Tombstone
from waypost.sync.schemas import ChangesOutput, TombstoneOutput
from waypost.trips.models import Spot, Trip
from waypost.trips.schemas import TripOutput, build_spot_output
from waypost.users.models import User

CHANGES_PAGE_SIZE = 1000

RecordT = TypeVar("RecordT", Trip, Spot, Tombstone)


def list_changes(session: Session, owner: User, cursor: int) -> ChangesOutput:
    """Returns a page of the records of `owner` with a revision above `cursor`.

    The page ends at or before `owner.revision`, which was read first. A write that commits
    between the queries takes a higher revision, so it is part of a later page.
    """
    page_end = _find_page_end(session, owner, cursor)

    def list_records(model: type[RecordT]) -> list[RecordT]:
        query = select(model).where(
            model.owner_id == owner.id, model.revision > cursor, model.revision <= page_end
        )
        return list(session.scalars(query.order_by(model.revision)))

    changes = ChangesOutput(
        trips=[TripOutput.model_validate(trip) for trip in list_records(Trip)],
        spots=[build_spot_output(spot) for spot in list_records(Spot)],
        cursor=page_end,
        has_more=page_end < owner.revision,
    )
    for tombstone in list_records(Tombstone):
        records = changes.trips if tombstone.record_type == "trip" else changes.spots
        records.append(TombstoneOutput.model_validate(tombstone))
    return changes


def _find_page_end(session: Session, owner: User, cursor: int) -> int:
    """Returns the revision of the last record of a full page, or else the owner's revision."""
    revisions = union_all(
        *(
            select(model.revision).where(model.owner_id == owner.id, model.revision > cursor)
            for model in (Trip, Spot, Tombstone)
        )
    )
    query = revisions.order_by("revision").offset(CHANGES_PAGE_SIZE - 1).limit(1)
    last_revision: int | None = session.scalar(query)
    return min(last_revision or owner.revision, owner.revision)
