import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from waypost.auth.models import UserSession
from waypost.auth.schemas import SignInOutput
from waypost.users.models import User
from waypost.users.schemas import UserOutput

SESSION_IDLE_TIMEOUT = timedelta(days=60)
# Limits the writes to last_used_at to one per interval.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)


def start_session(session: Session, user: User) -> SignInOutput:
    token = secrets.token_urlsafe(32)
    session.add(
        UserSession(token_hash=_hash_token(token), user_id=user.id, last_used_at=datetime.now(UTC))
    )
    return SignInOutput(token=token, user=UserOutput.model_validate(user))


def authenticate_token(session: Session, token: str) -> User | None:
    """Returns the user of an unexpired `token`, and renews its idle timeout."""
    now = datetime.now(UTC)
    row = session.execute(
        select(User, UserSession)
        .join(UserSession)
        .where(
            UserSession.token_hash == _hash_token(token),
            UserSession.last_used_at > now - SESSION_IDLE_TIMEOUT,
        )
    ).first()
    if row is None:
        return None
    user, user_session = row
    if user_session.last_used_at < now - SESSION_RENEWAL_INTERVAL:
        # Unlike a flush, this statement tolerates a row that a concurrent logout has deleted.
        renewal = update(UserSession).filter_by(token_hash=user_session.token_hash)
        session.execute(renewal.values(last_used_at=now))
        # Releases the row lock before the route locks the user.
        session.commit()
    return user


def revoke_token(session: Session, token: str) -> None:
    session.execute(delete(UserSession).where(UserSession.token_hash == _hash_token(token)))


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
