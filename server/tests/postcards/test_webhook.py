import time
from uuid import uuid4

import pytest

from dev.fakes.print_partner.orders import build_webhook_headers
from tests.postcards.orders import build_event, list_postcards, list_statuses, post_event


@pytest.mark.parametrize(
    ("statuses", "expected"),
    [
        (["printing"], "printing"),
        (["printing", "mailed"], "mailed"),
        (["printing", "failed"], "failed"),
        (["printing", "submitted"], "printing"),
        (["mailed", "printing"], "mailed"),
        (["mailed", "failed"], "mailed"),
        (["failed", "printing"], "failed"),
    ],
)
def test_events_only_advance_the_status(owner, client, postcard, statuses, expected):
    for status in statuses:
        post_event(client, postcard, status).raise_for_status()

    assert list_statuses(owner) == [expected]


@pytest.mark.parametrize(
    ("reason", "expected"),
    [("content_rejected", "content_rejected"), ("out of ink", "other"), (None, "other")],
)
def test_failure_reason_is_stored_as_a_known_code(owner, client, postcard, reason, expected):
    post_event(client, postcard, "failed", failureReason=reason)

    assert list_postcards(owner)[0]["failureReason"] == expected


def test_unsigned_event_is_rejected(client, postcard):
    event = {"reference": postcard["id"], "status": "mailed"}

    assert client.post("/webhooks/print-partner", json=event).status_code == 401


def test_modified_body_is_rejected(owner, client, postcard):
    headers = build_webhook_headers(build_event(postcard, "printing"), int(time.time()))

    response = client.post(
        "/webhooks/print-partner", content=build_event(postcard, "mailed"), headers=headers
    )

    assert response.json()["code"] == "invalid_signature"
    assert list_statuses(owner) == ["submitted"]


@pytest.mark.parametrize("age_seconds", [600, -600])
def test_timestamp_outside_the_tolerance_is_rejected(client, postcard, age_seconds):
    assert post_event(client, postcard, "mailed", age_seconds).json()["code"] == "stale_timestamp"


def test_event_for_an_unknown_order_is_acknowledged(client):
    assert post_event(client, {"id": str(uuid4())}, "mailed").status_code == 204
