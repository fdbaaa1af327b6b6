from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base

AuthProvider = Literal["facebook", "passkey", "email"]
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Empty until the user completes Profile setup.
    display_name: Mapped[str] = mapped_column(default="")
    handle: Mapped[str] = mapped_column(unique=True)
    avatar_media_key: Mapped[UUID | None]
    auth_provider: Mapped[AuthProvider] = mapped_column(Text)
    # The centre of the hidden home area, after its random shift.
    home_lat: Mapped[float | None]
    home_lon: Mapped[float | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def avatar_url(self) -> str | None:
        if self.avatar_media_key is None:
            return None
        return f"/users/{self.handle}/avatar?version={self.avatar_media_key.hex[:8]}"

    @property
    def has_home_area(self) -> bool:
        return self.home_lat is not None

    def increment_revision(self) -> int:
        """Returns the next revision. The caller holds the row lock from `lock_user`."""
        self.revision += 1
        return self.revision
