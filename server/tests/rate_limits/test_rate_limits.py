import pytest
from sqlalchemy import func, select, update

from waypost.database import open_transaction
from waypost.errors import ApiError
from waypost.rate_limits.models import RateLimitWindow
from waypost.rate_limits.service import enforce_hourly_limit
from waypost.rate_limits.tasks import delete_expired_windows


def count_requests(subject, request_count):
    for _ in range(request_count):
        with open_transaction() as session:
            enforce_hourly_limit(session, "request_count", subject, max_count=2)


def expire_windows():
    with open_transaction() as session:
        session.execute(update(RateLimitWindow).values(expires_at=func.now()))


def list_request_counts():
    with open_transaction() as session:
        return sorted(session.scalars(select(RateLimitWindow.request_count)))


def test_request_beyond_limit_raises_429_with_retry_delay():
    count_requests("first", 2)

    with pytest.raises(ApiError, match=r"429: .* limit of 2 per hour") as raised:
        count_requests("first", 1)

    assert 3500 < int(raised.value.headers["Retry-After"]) <= 3600


def test_subjects_are_counted_separately():
    count_requests("first", 2)
    count_requests("second", 1)

    assert list_request_counts() == [1, 2]


def test_count_restarts_after_window_expires():
    count_requests("first", 2)
    expire_windows()

    count_requests("first", 1)

    assert list_request_counts() == [1]


def test_delete_expired_windows_keeps_current_windows():
    count_requests("expired", 1)
    expire_windows()
    count_requests("current", 2)

    delete_expired_windows(timestamp=0)

    assert list_request_counts() == [2]
