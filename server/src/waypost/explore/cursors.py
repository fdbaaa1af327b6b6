"""Opaque cursors for keyset paging. Each holds the sort key of the last trip of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from typing import Self
from uuid import UUID

from pydantic import BaseModel, Field

from waypost.errors import ApiError
from waypost.schemas import Timestamp

PAGE_SIZE = 20
MAX_POSTGRES_INTEGER = 2**31 - 1


class Cursor(BaseModel):
    trip_id: UUID

    def encode_token(self) -> str:
        return urlsafe_b64encode(self.model_dump_json().encode()).decode()

    @classmethod
    def decode_token(cls, token: str) -> Self:
        try:
            return cls.model_validate_json(urlsafe_b64decode(token))
        except ValueError:
            message = "cursor is not a nextCursor of this list"
            raise ApiError(422, "invalid_cursor", message) from None


class SearchCursor(Cursor):
    published_at: Timestamp
    save_count: int = Field(default=0, ge=0, le=MAX_POSTGRES_INTEGER)
    first_page_at: Timestamp


class SavedTripCursor(Cursor):
    saved_at: Timestamp
