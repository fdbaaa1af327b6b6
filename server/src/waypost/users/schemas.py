import re
import unicodedata
from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, computed_field

from waypost.schemas import TEXT_PATTERN, ApiModel, Position, Timestamp, constrain_text
from waypost.settings import build_public_url
from waypost.users.models import AuthProvider

MAX_DISPLAY_NAME_LENGTH = 50
MIN_HANDLE_LENGTH = 3
MAX_HANDLE_LENGTH = 30


def normalize_handle(typed_handle: str) -> str:
    handle = unicodedata.normalize("NFKC", typed_handle).strip().removeprefix("@").strip().lower()
    if not MIN_HANDLE_LENGTH <= len(handle) <= MAX_HANDLE_LENGTH:
        raise ValueError(f"length must be from {MIN_HANDLE_LENGTH} to {MAX_HANDLE_LENGTH}")
    if not re.fullmatch(r"[a-z0-9][a-z0-9_-]*[a-z0-9]", handle):
        raise ValueError("must consist of a-z and 0-9, with - or _ only between them")
    return handle


DisplayName = Annotated[str, constrain_text(MAX_DISPLAY_NAME_LENGTH, min_length=1)]
Handle = Annotated[str, AfterValidator(normalize_handle)]
HandlePath = Annotated[str, Path(pattern=TEXT_PATTERN), AfterValidator(str.lower)]


class AuthorOutput(ApiModel):
    """What other people see of a user."""

    id: UUID
    display_name: str
    handle: str
    avatar_url: str | None


class UserOutput(AuthorOutput):
    auth_provider: AuthProvider
    has_home_area: bool
    created_at: Timestamp

    @computed_field
    def portfolio_url(self) -> str:
        return build_public_url(f"/u/{self.handle}")


class ProfileInput(ApiModel):
    """An omitted field stays unchanged. A null `avatarMediaKey` or `homeArea` removes it."""

    display_name: DisplayName | None = None
    avatar_media_key: UUID | None = None
    handle: Handle | None = None
    home_area: Position | None = None
