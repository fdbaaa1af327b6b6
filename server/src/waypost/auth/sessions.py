import hashlib
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from waypost.auth.models import UserSession
from waypost.auth.schemas import SignInOutput
from waypost.users.models import User
from waypost.users.schemas import UserOutput

SESSION_IDLE_TIMEOUT = timedelta(days=60)
# Limits the writes to last_used_at to one per interval.
SESSION_RENEWAL_INTERVAL = timedelta(hours=1)

_USER_BY_TOKEN_HASH = (
    select(User, UserSession.last_used_at)
    .join(UserSession)
    .where(UserSession.token_hash == bindparam("token_hash"))
)


def start_session(session: Session, user: User) -> SignInOutput:
    token = secrets.token_urlsafe(32)
    session.add(
        UserSession(token_hash=_hash_token(token), user_id=user.id, last_used_at=datetime.now(UTC))
    )
    return SignInOutput(token=token, user=UserOutput.model_validate(user))


def authenticate_token(session: Session, token: str) -> User | None:
    """Returns the user of an unexpired `token`, and renews its idle timeout."""
    now = datetime.now(UTC)
    token_hash = _hash_token(token)
    row = session.execute(_USER_BY_TOKEN_HASH, {"token_hash": token_hash}).first()
    if row is None or row.last_used_at <= now - SESSION_IDLE_TIMEOUT:
        return None
    user, last_used_at = row
    if last_used_at < now - SESSION_RENEWAL_INTERVAL:
        # Unlike a flush, this statement tolerates a row that a concurrent logout has deleted.
        renewal = update(UserSession).filter_by(token_hash=token_hash)
        session.execute(renewal.values(last_used_at=now))
        # Releases the row lock before the route locks the user.
        session.commit()
    return user


def revoke_token(session: Session, token: str) -> None:
    session.execute(delete(UserSession).where(UserSession.token_hash == _hash_token(token)))


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
