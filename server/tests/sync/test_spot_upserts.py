from uuid import uuid4

from tests.builders import LISBON, PORTO, build_spot, edit_group


def test_new_spot_is_geocoded(owner):
    spot = owner.create_spot(owner.create_trip(), **LISBON)

    assert (spot["city"], spot["country"], spot["geocodeState"]) == ("Lisbon", "Portugal", "done")


def test_moved_spot_is_geocoded_again(owner):
    trip = owner.create_trip()
    spot = owner.create_spot(trip, **LISBON)

    response = owner.put_spots(trip, [edit_group(spot, "location", **PORTO)])

    assert response.json()["spots"][0]["city"] == "Porto"


def test_removing_position_clears_place_names(owner):
    trip = owner.create_trip()
    spot = owner.create_spot(trip, **LISBON)

    response = owner.put_spots(trip, [edit_group(spot, "location", lat=None, lon=None)])

    assert response.json()["spots"][0]["country"] is None


def test_spot_without_uploaded_media_is_rejected(owner):
    spot = build_spot(str(uuid4()))

    response = owner.put_spots(owner.create_trip(), [spot])

    assert response.json()["rejected"] == [{"id": spot["id"], "code": "media_missing"}]


def test_media_keys_of_losing_group_are_not_checked(owner):
    trip = owner.create_trip()
    spot = owner.create_spot(trip) | {"originalMediaKey": str(uuid4())}

    response = owner.put_spots(trip, [edit_group(spot, "description", description="Tram 28")])

    assert response.json()["spots"][0]["description"] == "Tram 28"


def test_invalid_spot_does_not_fail_batch(owner):
    key = owner.upload_photo()
    valid, invalid = build_spot(key), build_spot(key, description="a" * 1001)

    body = owner.put_spots(owner.create_trip(), [invalid, valid]).json()

    assert [spot["id"] for spot in body["spots"]] == [valid["id"]]
    assert body["rejected"] == [{"id": invalid["id"], "code": "validation_failed"}]
