from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text, func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.trips.models import TripForeignKey
from waypost.users.models import UserForeignKey

ReportReason = Literal["spam", "inappropriate", "harassment", "privacy", "copyright", "other"]


class Block(Base):
    __tablename__ = "blocks"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    blocked_user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UserForeignKey] = mapped_column(index=True)
    trip_id: Mapped[TripForeignKey] = mapped_column(index=True)
    reason: Mapped[ReportReason] = mapped_column(Text)
    details: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
