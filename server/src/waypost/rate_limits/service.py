import math
from datetime import UTC, datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.hashing import hash_with_secret_key
from waypost.rate_limits.models import RateLimitWindow


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def enforce_hourly_limit(session: Session, limit_name: str, subject: str, max_count: int) -> None:
    """Counts one request by `subject`, and raises a 429 error beyond `max_count` in an hour."""
    now = datetime.now(UTC)
    next_expiry = now + timedelta(hours=1)
    is_expired = RateLimitWindow.expires_at <= now
    request_count, expires_at = session.execute(
        insert(RateLimitWindow)
        .values(
            key_hash=hash_with_secret_key(f"{limit_name}:{subject}"),
            request_count=1,
            expires_at=next_expiry,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((is_expired, next_expiry), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    ).one()
    if request_count > max_count:
        raise ApiError(
            429,
            "rate_limited",
            f"{limit_name} exceeds the limit of {max_count} per hour",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )
