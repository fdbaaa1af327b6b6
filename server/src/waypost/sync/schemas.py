from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from waypost.schemas import ApiModel, Timestamp
from waypost.trips.schemas import SpotInput, SpotOutput, TripOutput

MAX_SPOTS_PER_REQUEST = 100

RejectionCode = Literal[
    "clock_skew", "media_missing", "not_found", "spot_deleted", "trip_full", "validation_failed"
]


class InvalidSpotInput(ApiModel):
    """A batch element that is not a valid SpotInput. It is rejected without failing the batch."""

    id: UUID


class SpotBatchInput(ApiModel):
    spots: list[
        Annotated[SpotInput | SkipJsonSchema[InvalidSpotInput], Field(union_mode="left_to_right")]
    ] = Field(min_length=1, max_length=MAX_SPOTS_PER_REQUEST)


class RejectedSpot(ApiModel):
    id: UUID
    code: RejectionCode


class SpotBatchOutput(ApiModel):
    spots: list[SpotOutput]
    rejected: list[RejectedSpot]


class TombstoneOutput(ApiModel):
    id: UUID
    revision: int
    deleted_at: Timestamp


class ChangesOutput(ApiModel):
    trips: list[TripOutput | TombstoneOutput]
    spots: list[SpotOutput | TombstoneOutput]
    cursor: int
    has_more: bool
