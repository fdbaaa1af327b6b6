from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.database import DatabaseSession
from waypost.sync import changes, deletions, spot_upserts, trip_upserts
from waypost.sync.schemas import ChangesOutput, SpotBatchInput, SpotBatchOutput
from waypost.trips.schemas import TripInput, TripOutput

MAX_CURSOR = 2**53 - 1

RecordIdPath = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["sync"])


@router.put("/trips/{id}")
def upsert_trip(
    trip_id: RecordIdPath, trip: TripInput, owner: LockedUser, session: DatabaseSession
) -> TripOutput:
    return TripOutput.model_validate(trip_upserts.upsert_trip(session, owner, trip_id, trip))


@router.delete("/trips/{id}", status_code=204)
def delete_trip(trip_id: RecordIdPath, owner: LockedUser, session: DatabaseSession) -> None:
    deletions.delete_trip(session, owner, trip_id)


@router.put("/trips/{id}/spots")
def upsert_spots(
    trip_id: RecordIdPath, batch: SpotBatchInput, owner: LockedUser, session: DatabaseSession
) -> SpotBatchOutput:
    return spot_upserts.upsert_spots(session, owner, trip_id, batch)


@router.delete("/spots/{id}", status_code=204)
def delete_spot(spot_id: RecordIdPath, owner: LockedUser, session: DatabaseSession) -> None:
    deletions.delete_spot(session, owner, spot_id)


@router.get("/sync/changes")
def list_changes(
    owner: CurrentUser,
    session: DatabaseSession,
    cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0,
) -> ChangesOutput:
    return changes.list_changes(session, owner, cursor)
