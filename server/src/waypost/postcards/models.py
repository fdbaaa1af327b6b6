from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.geocoding.countries import get_country_name
from waypost.users.models import UserForeignKey

Layout = Literal["full_bleed", "framed"]
Orientation = Literal["landscape", "portrait"]
# A draft exists only on the phone.
PostcardStatus = Literal["submitted", "printing", "mailed", "failed", "cancelled"]
FailureReason = Literal[
    "address_not_found", "destination_not_served", "content_rejected", "print_error", "other"
]


class Postcard(Base):
    __tablename__ = "postcards"
    __table_args__ = (Index(None, "sender_id", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sender_id: Mapped[UserForeignKey]
    # Not a foreign key: an order outlives its spot, and copies what it prints of it.
    spot_id: Mapped[UUID]
    place_name: Mapped[str | None]
    place_country_code: Mapped[str | None]
    local_date: Mapped[date]
    layout: Mapped[Layout] = mapped_column(Text)
    orientation: Mapped[Orientation] = mapped_column(Text)
    focus_x: Mapped[float]
    focus_y: Mapped[float]
    message: Mapped[str]
    recipient_name: Mapped[str]
    line1: Mapped[str]
    line2: Mapped[str]
    city: Mapped[str]
    region: Mapped[str]
    postal_code: Mapped[str]
    country_code: Mapped[str]
    status: Mapped[PostcardStatus] = mapped_column(Text, default="submitted")
    failure_reason: Mapped[FailureReason | None] = mapped_column(Text)
    # Committed before the first request to the partner. From then on the partner may have the
    # order, even while provider_order_id is null.
    is_send_attempted: Mapped[bool] = mapped_column(default=False)
    provider_order_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def caption(self) -> str:
        country_name = self.place_country_code and get_country_name(self.place_country_code)
        distinct_names = dict.fromkeys([self.place_name, country_name])
        return ", ".join(name for name in distinct_names if name)


class ServerQuotaEntry(Base):
    """An order that counts against the server's daily cap, even after its account is deleted."""

    __tablename__ = "postcard_server_quota_entries"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    postcard_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("postcards.id", ondelete="SET NULL"), unique=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
