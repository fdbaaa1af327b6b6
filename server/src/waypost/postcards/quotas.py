from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.postcards.models import Postcard, ServerQuotaEntry
from waypost.postcards.schemas import PostcardQuota
from waypost.postcards.settings import get_postcard_settings

USER_QUOTA_PERIOD = timedelta(days=30)
SERVER_QUOTA_PERIOD = timedelta(days=1)
UNCOUNTED_STATUSES = ("failed", "cancelled")


def lock_quotas(session: Session) -> None:
    """Serialises the orders of all users until the transaction ends, which makes counts exact."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext("postcard_quotas"))))


def get_user_quota(session: Session, sender_id: UUID) -> PostcardQuota:
    limit = get_postcard_settings().monthly_postcards_per_user
    order_times = session.scalars(
        select(Postcard.created_at)
        .where(
            Postcard.sender_id == sender_id,
            Postcard.status.not_in(UNCOUNTED_STATUSES),
            Postcard.created_at > func.now() - USER_QUOTA_PERIOD,
        )
        .order_by(Postcard.created_at.desc())
        .limit(limit)
    ).all()
    is_exhausted = 0 < limit == len(order_times)
    return PostcardQuota(
        limit=limit,
        period_days=USER_QUOTA_PERIOD.days,
        remaining_count=limit - len(order_times),
        next_available_at=order_times[-1] + USER_QUOTA_PERIOD if is_exhausted else None,
    )


def enforce_quotas(session: Session, sender_id: UUID) -> None:
    """Raises a 429 error unless both quotas allow an order. The caller holds `lock_quotas`."""
    quota = get_user_quota(session, sender_id)
    if quota.remaining_count == 0:
        message = f"order exceeds MONTHLY_POSTCARDS_PER_USER {quota.limit}"
        raise ApiError(429, "postcard_quota_exceeded", message)
    is_expired = ServerQuotaEntry.created_at <= func.now() - SERVER_QUOTA_PERIOD
    session.execute(delete(ServerQuotaEntry).where(is_expired))
    server_limit = get_postcard_settings().daily_postcards_per_server
    if session.scalars(select(func.count(ServerQuotaEntry.id))).one() >= server_limit:
        message = f"order exceeds DAILY_POSTCARDS_PER_SERVER {server_limit}"
        raise ApiError(429, "server_postcard_quota_exceeded", message)


def consume_server_quota(session: Session, postcard_id: UUID) -> None:
    session.add(ServerQuotaEntry(postcard_id=postcard_id))


def release_server_quota(session: Session, postcard_id: UUID) -> None:
    session.execute(delete(ServerQuotaEntry).filter_by(postcard_id=postcard_id))
