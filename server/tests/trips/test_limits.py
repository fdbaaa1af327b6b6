import pytest
from sqlalchemy import func, select

from tests.builders import build_spot, build_trip, edit_group
from tests.concurrency import map_concurrently
from waypost.database import open_transaction
from waypost.trips.models import Spot

EMOJI = "\U0001f600"


def build_spots(owner, spot_count):
    key = owner.upload_photo()
    return [build_spot(key) for _ in range(spot_count)]


def count_stored_spots():
    with open_transaction() as session:
        return session.scalar(select(func.count(Spot.id)))


@pytest.mark.parametrize("spot_count", [1, 100])
def test_batch_of_1_to_100_spots_is_stored(owner, spot_count):
    owner.put_spots(owner.create_trip(), build_spots(owner, spot_count))

    assert count_stored_spots() == spot_count


@pytest.mark.parametrize(("spot_count", "limit"), [(0, "at least 1"), (101, "at most 100")])
def test_batch_outside_1_to_100_spots_is_rejected_with_limit(owner, spot_count, limit):
    response = owner.put_spots(owner.create_trip(), build_spots(owner, spot_count))

    assert response.status_code == 422
    assert limit in response.json()["fields"]["spots"]
    assert count_stored_spots() == 0


def test_concurrent_batches_store_at_most_1000_spots(owner):
    trip = owner.create_trip()
    batches = [build_spots(owner, 90) for _ in range(14)]

    outputs = map_concurrently(lambda spots: owner.put_spots(trip, spots).json(), batches)

    rejection_codes = [spot["code"] for output in outputs for spot in output["rejected"]]
    assert count_stored_spots() == 1000
    assert rejection_codes == ["trip_full"] * (14 * 90 - 1000)


def test_spot_of_full_trip_can_be_edited(owner, monkeypatch):
    monkeypatch.setattr("waypost.sync.spot_upserts.MAX_SPOTS_PER_TRIP", 1)
    trip = owner.create_trip()
    edited_spot = edit_group(owner.create_spot(trip), "description", description="Tram 28")

    response = owner.put_spots(trip, [edited_spot])

    assert response.json()["spots"][0]["description"] == "Tram 28"


@pytest.mark.parametrize(("field_name", "max_length"), [("title", 80), ("summary", 500)])
def test_trip_text_is_limited_in_code_points(owner, field_name, max_length):
    accepted = owner.put_trip(build_trip(**{field_name: EMOJI * max_length}))
    rejected = owner.put_trip(build_trip(**{field_name: EMOJI * (max_length + 1)}))

    assert accepted.json()[field_name] == EMOJI * max_length
    assert str(max_length) in rejected.json()["fields"][field_name]


def test_spot_description_is_limited_to_1000_code_points(owner):
    key = owner.upload_photo()
    accepted, rejected = (build_spot(key, description=EMOJI * length) for length in (1000, 1001))

    output = owner.put_spots(owner.create_trip(), [accepted, rejected]).json()

    assert [spot["id"] for spot in output["spots"]] == [accepted["id"]]
    assert output["rejected"] == [{"id": rejected["id"], "code": "validation_failed"}]


def test_display_name_is_limited_to_50_code_points(owner):
    accepted = owner.patch("/me", json={"displayName": EMOJI * 50})
    rejected = owner.patch("/me", json={"displayName": EMOJI * 51})

    assert accepted.json()["displayName"] == EMOJI * 50
    assert "50" in rejected.json()["fields"]["displayName"]
