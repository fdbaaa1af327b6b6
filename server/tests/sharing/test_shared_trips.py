import pytest
from sqlalchemy import update

from tests.builders import LISBON, PORTO, edit_group
from waypost.database import open_transaction
from waypost.trips.models import Trip

MID_ATLANTIC = {"lat": 30, "lon": -40}


@pytest.fixture
def trip(owner):
    return owner.create_trip(visibility="unlisted")


@pytest.fixture
def get_trip(client, trip):
    return lambda **options: client.get(f"/shared-trips/{trip['shareSlug']}", **options)


def test_groups_spots_into_days_in_time_order(owner, trip, get_trip):
    owner.create_spot(trip, description="Evening", takenAt="2024-05-01T17:00:00Z")
    owner.create_spot(trip, description="Last", takenAt="2024-05-03T08:00:00Z")
    owner.create_spot(trip, description="Morning", takenAt="2024-05-01T09:00:00Z")

    days = get_trip().json()["days"]

    assert [
        (day["dayIndex"], day["date"], [spot["description"] for spot in day["spots"]])
        for day in days
    ] == [(1, "2024-05-01", ["Morning", "Evening"]), (3, "2024-05-03", ["Last"])]


def test_spot_has_only_reader_fields(owner, trip, get_trip):
    spot = owner.create_spot(trip, **LISBON, description="Tram 28")

    assert get_trip().json()["days"][0]["spots"] == [
        {
            "id": spot["id"],
            "description": "Tram 28",
            "takenAt": "2024-05-01T09:00:00.000Z",
            "utcOffsetMinutes": 60,
            "placeName": "Lisbon",
            "country": "Portugal",
            "countryCode": "PT",
            "lat": 38.714,
            "lon": -9.139,
            "photoUrl": f"/shared-trips/{trip['shareSlug']}/photos/{spot['originalMediaKey']}",
            "width": 64,
            "height": 48,
        }
    ]


def test_derives_trip_figures(owner, trip, get_trip):
    owner.create_spot(trip, **LISBON)
    owner.create_spot(trip, **LISBON)
    owner.create_spot(trip, **PORTO, takenAt="2024-05-04T09:00:00Z")

    body = get_trip().json()

    assert (body["startDate"], body["endDate"]) == ("2024-05-01", "2024-05-04")
    assert (body["dayCount"], body["spotCount"], body["cityCount"]) == (4, 3, 2)
    assert body["distanceKm"] == pytest.approx(274, abs=1)


def test_lists_places_of_day_in_route_order(owner, trip, get_trip):
    for hour, position in enumerate([LISBON, LISBON, PORTO, LISBON], start=10):
        owner.create_spot(trip, **position, takenAt=f"2024-05-01T{hour}:00:00Z")

    [day] = get_trip().json()["days"]

    assert day["placeNames"] == ["Lisbon", "Porto", "Lisbon"]
    assert day["distanceKm"] == pytest.approx(549, abs=1)


@pytest.mark.parametrize(("position", "expected"), [(MID_ATLANTIC, "Unknown place"), ({}, None)])
def test_names_unknown_place_only_for_located_spot(owner, trip, get_trip, position, expected):
    owner.create_spot(trip, **position)

    assert get_trip().json()["cover"]["placeName"] == expected


def test_uses_chosen_cover(owner, trip, get_trip):
    owner.create_spot(trip)
    cover = owner.create_spot(trip, takenAt="2024-05-02T09:00:00Z")
    owner.put_trip(edit_group(trip, "cover", coverSpotId=cover["id"]))

    assert get_trip().json()["cover"]["id"] == cover["id"]


def test_returns_trip_without_spots(get_trip):
    body = get_trip().json()

    assert (body["days"], body["cover"], body["dayCount"]) == ([], None, 0)


def test_returns_304_for_current_etag(get_trip):
    etag = get_trip().headers["ETag"]

    assert get_trip(headers={"If-None-Match": etag}).status_code == 304


def test_edit_replaces_cached_body(owner, trip, get_trip):
    etag = get_trip().headers["ETag"]

    owner.put_trip(edit_group(trip, "details", title="Porto Week"))

    assert get_trip(headers={"If-None-Match": etag}).json()["title"] == "Porto Week"


def test_save_replaces_cached_body(get_trip):
    get_trip()

    with open_transaction() as session:
        session.execute(update(Trip).values(save_count=1))

    assert get_trip().json()["saveCount"] == 1


def test_etag_does_not_reveal_edit_to_private_trip(owner, get_trip):
    etag = get_trip().headers["ETag"]

    owner.create_trip(visibility="private")

    assert get_trip().headers["ETag"] == etag


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_uses_accepted_encoding(get_trip, accepted, expected):
    response = get_trip(headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json()["title"] == "Lisbon Week"
