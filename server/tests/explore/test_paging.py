import json
from base64 import urlsafe_b64encode
from uuid import uuid4

import pytest

from dev.load_explore_trips import load_explore_trips
from tests.builders import CREATED_AT
from tests.explore.helpers import get_page, list_cards, publish_trip, save_trip, unsave_trip
from waypost.explore.cursors import PAGE_SIZE
from waypost.settings import get_settings


def list_all_cards(traveller, path="/explore", **params):
    page = get_page(traveller, path, **params)
    cards = page["items"]
    while page["nextCursor"]:
        page = get_page(traveller, path, **params, cursor=page["nextCursor"])
        cards += page["items"]
    return cards


def sort_slugs(trips):
    return sorted(trip["shareSlug"] for trip in trips)


@pytest.fixture
def trips(owner):
    """One trip more than a page, oldest first."""
    return [publish_trip(owner) for _ in range(PAGE_SIZE + 1)]


@pytest.mark.parametrize("sort", ["newest", "most_saved"])
def test_explore_pages_list_each_trip_once(reader, sort):
    load_explore_trips(get_settings().database_url, trip_count=100, seed=1)

    slugs = sort_slugs(list_all_cards(reader, sort=sort))

    assert len(slugs) == len(set(slugs)) == 100


def test_full_last_page_has_no_cursor(reader):
    load_explore_trips(get_settings().database_url, trip_count=PAGE_SIZE, seed=1)

    assert get_page(reader)["nextCursor"] is None


def test_trip_published_between_pages_causes_no_repeat(owner, reader, trips):
    cursor = get_page(reader)["nextCursor"]

    publish_trip(owner)

    assert sort_slugs(list_cards(reader, cursor=cursor)) == [trips[0]["shareSlug"]]


def test_trip_unsaved_between_pages_is_not_repeated(reader, trips):
    save_trip(reader, trips[0])
    first_page = get_page(reader, sort="most_saved")

    unsave_trip(reader, trips[0])

    later_cards = list_cards(reader, sort="most_saved", cursor=first_page["nextCursor"])
    assert sort_slugs(first_page["items"] + later_cards) == sort_slugs(trips)


def test_author_pages_list_each_trip_once(reader, trips):
    assert sort_slugs(list_all_cards(reader, "/users/olivia-owner/trips")) == sort_slugs(trips)


def test_saved_pages_list_each_trip_once(reader, trips):
    for trip in trips:
        save_trip(reader, trip)

    assert sort_slugs(list_all_cards(reader, "/saved-trips")) == sort_slugs(trips)


@pytest.mark.parametrize("path", ["/explore", "/saved-trips"])
@pytest.mark.parametrize("cursor", ["x", "é", "\0", "e30=", "____"])
def test_rejects_malformed_cursor(reader, path, cursor):
    assert reader.get(path, params={"cursor": cursor}).json()["code"] == "invalid_cursor"


@pytest.mark.parametrize(
    "fields", [{"save_count": 2**31}, {"published_at": "9999-12-31T23:59:59-23:00"}]
)
def test_rejects_cursor_with_value_out_of_range(reader, fields):
    position = {"trip_id": str(uuid4()), "published_at": CREATED_AT, "first_page_at": CREATED_AT}
    cursor = urlsafe_b64encode(json.dumps(position | fields).encode()).decode()

    response = reader.get("/explore", params={"sort": "most_saved", "cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"
