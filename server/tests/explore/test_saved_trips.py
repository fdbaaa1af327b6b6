from uuid import UUID

import pytest

from tests.builders import edit_group
from tests.concurrency import map_concurrently
from tests.explore.helpers import list_cards, list_titles, publish_trip, save_trip, unsave_trip
from waypost.database import open_transaction
from waypost.explore.saved_trips import remove_saves_of_user


def pull_save_counts(traveller, cursor=0):
    return [trip["saveCount"] for trip in traveller.pull_changes(cursor)["trips"]]


def remove_saves(traveller):
    with open_transaction() as session:
        remove_saves_of_user(session, UUID(traveller.user["id"]))


@pytest.fixture
def saved_trip(owner, reader):
    trip = publish_trip(owner)
    save_trip(reader, trip).raise_for_status()
    return trip


@pytest.mark.parametrize("path", ["/saved-trips", "/explore"])
def test_card_of_saved_trip_shows_save(reader, saved_trip, path):
    [card] = list_cards(reader, path)

    assert (card["isSaved"], card["saveCount"]) == (True, 1)


def test_card_is_not_saved_for_another_user(create_traveller, saved_trip):
    assert list_cards(create_traveller("Sam Stranger"))[0]["isSaved"] is False


def test_save_state_is_per_user(owner, reader, saved_trip):
    path = f"/saved-trips/{saved_trip['shareSlug']}"

    assert reader.get(path).json() == {"isSaved": True, "saveCount": 1}
    assert owner.get(path).json() == {"isSaved": False, "saveCount": 1}


def test_save_is_idempotent(reader, saved_trip):
    assert save_trip(reader, saved_trip).json() == {"isSaved": True, "saveCount": 1}


def test_unsave_is_idempotent(owner, reader, saved_trip):
    unsave_trip(reader, saved_trip)

    assert unsave_trip(reader, saved_trip).status_code == 204
    assert pull_save_counts(owner) == [0]


def test_unsave_of_unknown_slug_succeeds(reader):
    assert reader.delete("/saved-trips/unknown").status_code == 204


def test_owner_pulls_new_save_count(owner, reader):
    trip = publish_trip(owner)
    cursor = owner.pull_changes()["cursor"]

    save_trip(reader, trip)

    assert pull_save_counts(owner, cursor) == [1]


def test_lists_latest_save_first(owner, reader):
    older, newer = publish_trip(owner, title="Older"), publish_trip(owner, title="Newer")

    save_trip(reader, newer)
    save_trip(reader, older)

    assert list_titles(reader, "/saved-trips") == ["Older", "Newer"]


def test_lists_saved_unlisted_trip_without_spots(owner, reader):
    save_trip(reader, owner.create_trip(visibility="unlisted"))

    assert list_titles(reader, "/saved-trips") == ["Lisbon Week"]


def test_save_of_private_trip_returns_404(owner, reader):
    assert save_trip(reader, owner.create_trip()).status_code == 404


def test_owner_cannot_save_own_trip(owner):
    assert save_trip(owner, publish_trip(owner)).json()["code"] == "own_trip"


def test_omits_trip_that_became_private(owner, reader, saved_trip):
    owner.put_trip(edit_group(saved_trip, "visibility", visibility="private"))

    assert list_titles(reader, "/saved-trips") == []


def test_omits_deleted_trip(owner, reader, saved_trip):
    owner.delete(f"/trips/{saved_trip['id']}")

    assert list_titles(reader, "/saved-trips") == []


def test_concurrent_saves_count_each_user_once(owner, create_traveller):
    trip = publish_trip(owner)
    readers = [create_traveller(f"Reader{index}") for index in range(5)]

    map_concurrently(lambda reader: save_trip(reader, trip).raise_for_status(), readers * 2)

    assert pull_save_counts(owner) == [5]


def test_concurrent_mutual_saves_and_removals_do_not_deadlock(owner, reader):
    def save_and_remove(pair):
        traveller, trip = pair
        for _ in range(10):
            save_trip(traveller, trip).raise_for_status()
            remove_saves(traveller)

    pairs = [(owner, publish_trip(reader)), (reader, publish_trip(owner))]

    map_concurrently(save_and_remove, pairs)

    assert pull_save_counts(owner) == pull_save_counts(reader) == [0]


def test_remove_saves_of_user_keeps_saves_of_others(owner, reader, create_traveller, saved_trip):
    save_trip(create_traveller("Sam Stranger"), saved_trip)
    save_trip(reader, publish_trip(owner))

    remove_saves(reader)

    assert sorted(pull_save_counts(owner)) == [0, 1]
