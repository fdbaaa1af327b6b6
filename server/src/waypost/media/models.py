from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.users.models import UserForeignKey


class Media(Base):
    """An uploaded photo. The row commits only after the object is stored."""

    __tablename__ = "media"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The time of the last upload, or of the last removal of a reference. Database triggers on
    # `spots` and `users` record removals, because cascading deletions bypass the ORM.
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())
