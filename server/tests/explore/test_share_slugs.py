from tests.builders import edit_group
from tests.explore.helpers import list_cards, publish_trip, save_trip


def replace_share_slug(traveller, trip):
    return traveller.post(f"/trips/{trip['id']}/share-slug")


def test_only_new_slug_opens_trip(owner, client):
    trip = publish_trip(owner, visibility="unlisted")

    new_slug = replace_share_slug(owner, trip).json()["shareSlug"]

    assert client.get(f"/shared-trips/{trip['shareSlug']}").status_code == 404
    assert client.get(f"/shared-trips/{new_slug}").status_code == 200


def test_owner_pulls_new_slug(owner):
    trip = owner.create_trip(visibility="public")

    updated_trip = replace_share_slug(owner, trip).json()

    assert owner.pull_changes(trip["revision"])["trips"] == [updated_trip]


def test_saves_of_unlisted_trip_are_removed(owner, reader):
    trip = publish_trip(owner, visibility="unlisted")
    save_trip(reader, trip)

    assert replace_share_slug(owner, trip).json()["saveCount"] == 0
    assert list_cards(reader, "/saved-trips") == []


def test_saves_of_private_trip_are_removed(owner, reader):
    trip = publish_trip(owner)
    save_trip(reader, trip)
    owner.put_trip(edit_group(trip, "visibility", visibility="private"))

    assert replace_share_slug(owner, trip).json()["saveCount"] == 0


def test_saves_of_public_trip_follow_new_slug(owner, reader):
    trip = publish_trip(owner)
    save_trip(reader, trip)

    new_slug = replace_share_slug(owner, trip).json()["shareSlug"]

    assert list_cards(reader, "/saved-trips")[0]["shareSlug"] == new_slug


def test_returns_404_for_trip_of_another_user(owner, reader):
    assert replace_share_slug(reader, publish_trip(owner)).status_code == 404
