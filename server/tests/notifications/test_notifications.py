from concurrent.futures import ThreadPoolExecutor, wait

import pytest

from tests.postcards.orders import create_postcard, post_event
from waypost.database import open_transaction
from waypost.notifications import service
from waypost.postcards.partner import PartnerOrder
from waypost.postcards.statuses import apply_partner_order


@pytest.fixture
def postcards(owner):
    spot = owner.create_spot(owner.create_trip())
    return [create_postcard(owner, spot) for _ in range(2)]


def get_page(user, cursor=0):
    return user.get("/notifications", params={"cursor": cursor}).raise_for_status().json()


def list_postcard_ids(*pages):
    return [item["postcard"]["id"] for page in pages for item in page["items"]]


def register_token(user):
    body = {"token": "installation-1", "platform": "ios"}
    return user.put("/push-tokens", json=body).raise_for_status().json()


@pytest.mark.parametrize(
    ("statuses", "expected_kinds"),
    [
        (["printing", "mailed"], ["mailed"]),
        (["mailed", "mailed"], ["mailed"]),
        (["failed"], ["failed"]),
        (["cancelled"], []),
    ],
)
def test_sender_is_notified_once_of_a_mailed_or_failed_order(
    owner, client, postcards, statuses, expected_kinds
):
    for status in statuses:
        post_event(client, postcards[0], status)

    assert [item["kind"] for item in get_page(owner)["items"]] == expected_kinds


def test_notifications_are_hidden_from_other_users(reader, client, postcards):
    post_event(client, postcards[0], "mailed")

    assert get_page(reader)["items"] == []


def test_feed_is_paginated_oldest_first(owner, client, postcards, monkeypatch):
    monkeypatch.setattr(service, "NOTIFICATION_PAGE_SIZE", 1)
    for postcard in postcards:
        post_event(client, postcard, "mailed")

    first_page = get_page(owner)
    last_page = get_page(owner, first_page["nextCursor"])

    assert list_postcard_ids(first_page, last_page) == [postcard["id"] for postcard in postcards]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_empty_page_keeps_the_cursor(owner):
    assert get_page(owner, 42) == {"items": [], "nextCursor": 42, "hasMore": False}


def test_cursor_does_not_skip_a_notification_that_commits_late(owner, client, postcards):
    with ThreadPoolExecutor() as executor, open_transaction() as session:
        apply_partner_order(session, PartnerOrder(reference=postcards[0]["id"], status="mailed"))
        session.flush()
        wait([executor.submit(post_event, client, postcards[1], "mailed")], timeout=0.5)
        first_page = get_page(owner)

    last_page = get_page(owner, first_page["nextCursor"])

    assert list_postcard_ids(first_page, last_page) == [postcard["id"] for postcard in postcards]


@pytest.mark.parametrize("cursor", ["garbled", -1, 10**30])
def test_invalid_cursor_returns_422(owner, cursor):
    assert owner.get("/notifications", params={"cursor": cursor}).status_code == 422


def test_initial_cursor_is_the_end_of_the_feed_at_the_first_registration(owner, client, postcards):
    post_event(client, postcards[0], "mailed")
    register_token(owner)
    post_event(client, postcards[1], "mailed")

    page = get_page(owner, register_token(owner)["initialCursor"])

    assert list_postcard_ids(page) == [postcards[1]["id"]]
