from typing import Annotated
from uuid import UUID

from fastapi import Path
from pydantic import AfterValidator, computed_field

from waypost.schemas import TEXT_PATTERN, ApiModel, Timestamp, constrain_text
from waypost.settings import build_public_url
from waypost.users.models import AuthProvider

MAX_DISPLAY_NAME_LENGTH = 50

DisplayName = Annotated[str, constrain_text(MAX_DISPLAY_NAME_LENGTH, min_length=1)]
HandlePath = Annotated[str, Path(pattern=TEXT_PATTERN), AfterValidator(str.lower)]


class AuthorOutput(ApiModel):
    """What other people see of a user."""

    id: UUID
    display_name: str
    handle: str
    avatar_url: str | None


class UserOutput(AuthorOutput):
    auth_provider: AuthProvider
    created_at: Timestamp

    @computed_field
    def portfolio_url(self) -> str:
        return build_public_url(f"/u/{self.handle}")


class ProfileInput(ApiModel):
    """An omitted field stays unchanged. A null `avatarMediaKey` removes the avatar."""

    display_name: DisplayName | None = None
    avatar_media_key: UUID | None = None
