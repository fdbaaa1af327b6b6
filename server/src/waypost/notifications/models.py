from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from waypost.database import Base
from waypost.postcards.models import Postcard
from waypost.users.models import UserForeignKey

NotificationKind = Literal["mailed", "failed"]
PushPlatform = Literal["ios", "android"]


class PushToken(Base):
    """An installation of the app that reads the notifications of a user."""

    __tablename__ = "push_tokens"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform] = mapped_column(Text)
    # The end of the feed at the first registration, so that a new phone replays no history.
    initial_cursor: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UserForeignKey]
    kind: Mapped[NotificationKind] = mapped_column(Text)
    postcard_id: Mapped[UUID] = mapped_column(
        ForeignKey("postcards.id", ondelete="CASCADE"), unique=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    postcard: Mapped[Postcard] = relationship(lazy="raise")
