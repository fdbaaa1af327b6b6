from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.users.models import UserForeignKey

RecordType = Literal["trip", "spot"]


class Tombstone(Base):
    """What remains of a deleted trip or spot, so that no later write restores it."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "owner_id", "revision"),)

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    record_type: Mapped[RecordType] = mapped_column(Text, primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    deleted_at: Mapped[datetime] = mapped_column(server_default=func.now())
