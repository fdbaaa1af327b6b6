import re

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.builders import LISBON
from waypost.database import open_transaction


def test_request_is_logged_with_route_template_status_and_duration(owner, caplog):
    owner.create_trip()

    assert re.fullmatch(
        r"method=PUT route=/trips/\{id\} status=200 duration_ms=[\d.]+", caplog.messages[-1]
    )


def test_logs_hold_no_slug_token_address_or_coordinates(owner, caplog):
    share_slug = owner.create_trip(visibility="unlisted")["shareSlug"]
    token = owner.headers["Authorization"].removeprefix("Bearer ")
    client = TestClient(owner.app, headers=owner.headers, client=("203.0.113.7", 50000))
    caplog.clear()

    client.get(f"/t/{share_slug}")
    client.get(f"/shared-trips/{share_slug}")
    client.get(f"/unknown/{share_slug}")
    client.get("/geocode", params=LISBON)
    client.post("/auth/email/request", json={"email": owner.email})

    private_values = [share_slug, token, owner.email, "203.0.113.7", *map(str, LISBON.values())]
    assert caplog.text.count("route=") == 5
    assert [value for value in private_values if value in caplog.text] == []


def test_database_error_omits_statement_parameters():
    with pytest.raises(DBAPIError) as raised, open_transaction() as session:
        session.execute(text("SELECT :email, 1 / 0"), {"email": "olivia@example.com"})

    assert "olivia" not in str(raised.value)


@pytest.fixture
def failing_client(owner, monkeypatch):
    monkeypatch.setattr("waypost.geocoding.router.geocode_position", lambda lat, lon: 1 / 0)
    return TestClient(owner.app, headers=owner.headers, raise_server_exceptions=False)


def test_response_to_unhandled_exception_has_server_time(failing_client):
    assert "X-Server-Time" in failing_client.get("/geocode", params=LISBON).headers


def test_unhandled_exception_is_logged_and_returned_as_500(failing_client, caplog):
    response = failing_client.get("/geocode", params=LISBON)

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "route=/geocode status=500" in caplog.text
