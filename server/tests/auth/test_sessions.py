import time
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from waypost.auth.models import Challenge, EmailCode, UserSession
from waypost.auth.tasks import delete_expired_credentials
from waypost.database import open_transaction


def backdate_sessions(day_count):
    last_used_at = UserSession.last_used_at - timedelta(days=day_count)
    with open_transaction() as session:
        session.execute(update(UserSession).values(last_used_at=last_used_at))


def test_request_without_token_returns_401(client):
    assert client.get("/me").status_code == 401


def test_session_expires_after_60_idle_days(owner):
    backdate_sessions(60)

    assert owner.get("/me").status_code == 401


def test_request_renews_idle_timeout(owner):
    backdate_sessions(59)
    owner.get("/me")
    backdate_sessions(59)

    assert owner.get("/me").status_code == 200


def test_logout_revokes_token(owner):
    owner.post("/auth/logout")

    assert owner.get("/me").status_code == 401


def test_logout_keeps_session_of_other_phone(owner, create_traveller):
    other_phone = create_traveller(owner.user["displayName"])

    owner.post("/auth/logout")

    assert other_phone.get("/me").json()["id"] == owner.user["id"]


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (EmailCode, timedelta(minutes=9), 1),
        (EmailCode, timedelta(minutes=11), 0),
        (Challenge, timedelta(minutes=9), 1),
        (Challenge, timedelta(minutes=11), 0),
        (UserSession, timedelta(days=59), 1),
        (UserSession, timedelta(days=61), 0),
    ],
)
def test_cleanup_deletes_only_expired_rows(owner, request_code, model, age, expected_count):
    request_code()
    owner.post("/auth/facebook/nonce")

    delete_expired_credentials(timestamp=int(time.time() + age.total_seconds()))

    with open_transaction() as session:
        assert session.scalar(select(func.count()).select_from(model)) == expected_count
