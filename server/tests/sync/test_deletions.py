from tests.builders import build_trip, edit_group


def test_trip_deletion_wins_over_later_edit(owner):
    trip = owner.create_trip()
    owner.delete(f"/trips/{trip['id']}")

    assert owner.put_trip(edit_group(trip, "details")).json()["code"] == "trip_deleted"


def test_deleting_unknown_trip_prevents_its_creation(owner):
    trip = build_trip()
    owner.delete(f"/trips/{trip['id']}")

    assert owner.put_trip(trip).json()["code"] == "trip_deleted"


def test_spot_deletion_wins_over_later_edit(owner):
    trip = owner.create_trip()
    spot = owner.create_spot(trip)
    owner.delete(f"/spots/{spot['id']}")

    response = owner.put_spots(trip, [edit_group(spot, "description")])

    assert response.json()["rejected"][0]["code"] == "spot_deleted"


def test_trip_deletion_leaves_only_tombstones_of_its_spots(owner):
    trip = owner.create_trip()
    owner.create_spot(trip)

    owner.delete(f"/trips/{trip['id']}")

    assert [set(spot) for spot in owner.pull_changes()["spots"]] == [
        {"id", "revision", "deletedAt"}
    ]
