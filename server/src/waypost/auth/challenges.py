"""Single-use random values: WebAuthn challenges and Limited Login nonces."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from waypost.auth.models import Challenge
from waypost.auth.settings import get_auth_settings
from waypost.errors import ApiError
from waypost.hashing import hash_with_secret_key
from waypost.rate_limits.service import enforce_hourly_limit

CHALLENGE_LIFETIME = timedelta(minutes=10)


def issue_challenge(session: Session, purpose: str, client_address: str) -> str:
    """Returns 32 random bytes in base64url, which are valid once and only for `purpose`."""
    max_count = get_auth_settings().hourly_challenges_per_ip_address
    enforce_hourly_limit(session, "challenges per IP address", client_address, max_count)
    challenge = secrets.token_urlsafe(32)
    session.add(
        Challenge(
            challenge_hash=_hash_challenge(purpose, challenge),
            expires_at=datetime.now(UTC) + CHALLENGE_LIFETIME,
        )
    )
    return challenge


def consume_challenge(session: Session, purpose: str, challenge: str) -> None:
    expires_at = session.scalar(
        delete(Challenge)
        .where(Challenge.challenge_hash == _hash_challenge(purpose, challenge))
        .returning(Challenge.expires_at)
    )
    if expires_at is None or expires_at <= datetime.now(UTC):
        raise ApiError(400, "challenge_expired", "challenge is expired, used or was never issued")


def _hash_challenge(purpose: str, challenge: str) -> str:
    return hash_with_secret_key(f"{purpose}:{challenge}")
