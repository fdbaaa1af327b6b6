import pytest

from tests.builders import edit_group
from tests.explore.helpers import list_titles, publish_trip, save_trip
from waypost.moderation.__main__ import run_command


@pytest.fixture
def unpublished_trip(owner, reader):
    trip = publish_trip(owner)
    save_trip(reader, trip)
    run_command(["unpublish", trip["id"]])
    return trip


@pytest.mark.parametrize("field_name", ["id", "shareSlug", "shareUrl"])
def test_unpublish_closes_link(owner, client, field_name):
    trip = publish_trip(owner)

    run_command(["unpublish", trip[field_name]])

    assert client.get(f"/shared-trips/{trip['shareSlug']}").status_code == 404


@pytest.mark.parametrize("path", ["/explore", "/saved-trips", "/users/olivia-owner/trips"])
def test_unpublished_trip_is_not_listed(reader, unpublished_trip, path):
    assert list_titles(reader, path) == []


def test_owner_pulls_unpublished_at(owner):
    trip = owner.create_trip(visibility="public")

    run_command(["unpublish", trip["id"]])

    assert owner.pull_changes(trip["revision"])["trips"][0]["unpublishedAt"] is not None


def test_edits_by_owner_do_not_republish(owner, reader, unpublished_trip):
    owner.put_trip(edit_group(unpublished_trip, "visibility", unpublishedAt=None))
    owner.create_spot(unpublished_trip)
    owner.post(f"/trips/{unpublished_trip['id']}/share-slug")

    assert list_titles(reader) == []


@pytest.mark.parametrize("path", ["/explore", "/saved-trips"])
def test_republish_restores_trip(reader, unpublished_trip, path):
    run_command(["republish", unpublished_trip["id"]])

    assert list_titles(reader, path) == ["Lisbon Week"]


def test_unknown_trip_exits_with_message():
    with pytest.raises(SystemExit, match="No trip has the id, share slug or share URL 'unknown'"):
        run_command(["unpublish", "unknown"])
