import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from waypost.auth.code_message import send_code_message
from waypost.auth.models import EmailCode
from waypost.auth.settings import get_auth_settings
from waypost.database import open_transaction
from waypost.errors import ApiError
from waypost.hashing import hash_with_secret_key
from waypost.rate_limits.service import enforce_hourly_limit

CODE_LIFETIME_MINUTES = 10
MAX_CODE_ATTEMPTS = 5


def send_code(email: str, client_address: str) -> None:
    """Sends a new code to `email`, which invalidates the previous one."""
    settings = get_auth_settings()
    code = f"{secrets.randbelow(1_000_000):06d}"
    # Not the request's transaction: a slow SMTP server must not occupy the database sessions.
    with open_transaction() as session:
        enforce_hourly_limit(
            session, "codes per IP address", client_address, settings.hourly_codes_per_ip_address
        )
        enforce_hourly_limit(
            session, "codes per e-mail address", email, settings.hourly_codes_per_email
        )
        delete_code(session, email)
        session.add(
            EmailCode(
                email_hash=hash_with_secret_key(email),
                code_hash=_hash_code(email, code),
                attempt_count=0,
                expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
            )
        )
    try:
        send_code_message(email, code, CODE_LIFETIME_MINUTES)
    except OSError as error:
        message = f"SMTP delivery failed with {type(error).__name__}"
        raise ApiError(503, "email_unavailable", message) from None


def delete_code(session: Session, email: str) -> None:
    session.execute(delete(EmailCode).where(EmailCode.email_hash == hash_with_secret_key(email)))


def consume_code(session: Session, email: str, code: str) -> None:
    """Deletes the stored code of `email` if `code` matches it, and raises otherwise."""
    stored = session.get(EmailCode, hash_with_secret_key(email), with_for_update=True)
    if stored is None or stored.expires_at <= datetime.now(UTC):
        raise ApiError(400, "code_expired", "code is expired, used or was never requested")
    if stored.attempt_count >= MAX_CODE_ATTEMPTS:
        raise ApiError(429, "too_many_attempts", f"code exceeds {MAX_CODE_ATTEMPTS} attempts")
    if not hmac.compare_digest(stored.code_hash, _hash_code(email, code)):
        stored.attempt_count += 1
        # The error would otherwise roll back the attempt count.
        session.commit()
        raise ApiError(400, "code_incorrect", "code does not match")
    session.delete(stored)


def _hash_code(email: str, code: str) -> str:
    return hash_with_secret_key(f"{email}:{code}")
