from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from waypost.database import Base
from waypost.users.models import AuthProvider, UserForeignKey


class Identity(Base):
    """One sign-in method of a user. `subject` identifies the user at the provider."""

    __tablename__ = "identities"
    __table_args__ = (UniqueConstraint("provider", "subject"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    provider: Mapped[AuthProvider] = mapped_column(Text)
    subject: Mapped[str]
    # The user's name at Facebook.
    profile_name: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    @property
    def label(self) -> str | None:
        return self.subject if self.provider == "email" else self.profile_name


class Passkey(Base):
    """The public key of an identity whose `subject` is a WebAuthn credential id."""

    __tablename__ = "passkeys"

    identity_id: Mapped[UUID] = mapped_column(
        ForeignKey("identities.id", ondelete="CASCADE"), primary_key=True
    )
    public_key: Mapped[bytes]
    sign_count: Mapped[int] = mapped_column(BigInteger)


class Challenge(Base):
    """An unused WebAuthn challenge or Limited Login nonce."""

    __tablename__ = "challenges"

    challenge_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    last_used_at: Mapped[datetime]


class EmailCode(Base):
    """The latest sign-in code sent to an address."""

    __tablename__ = "email_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
