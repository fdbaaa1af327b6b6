from uuid import UUID

from tests.builders import LISBON, PORTO, edit_group
from tests.explore.helpers import get_page, list_cards, list_titles, publish_trip
from waypost.database import open_transaction
from waypost.explore.listings import list_recent_trips, list_trips_of_author


def list_photo_keys(traveller):
    return [photo["url"].rpartition("/")[2] for photo in list_cards(traveller)[0]["photos"]]


def create_daily_spots(traveller, trip, spot_count):
    dates = [f"2024-05-{day:02}" for day in range(1, spot_count + 1)]
    return [traveller.create_spot(trip, takenAt=f"{date}T09:00:00Z") for date in dates]


def test_card_summarises_trip(owner, reader):
    trip = owner.create_trip(visibility="public")
    owner.create_spot(trip, takenAt="2024-05-02T09:00:00Z", **LISBON)
    owner.create_spot(trip, takenAt="2024-05-01T09:00:00Z", **PORTO)
    owner.create_spot(trip, takenAt="2024-05-05T09:00:00Z", **PORTO)
    expected = {
        "shareSlug": trip["shareSlug"],
        "startDate": "2024-05-01",
        "endDate": "2024-05-05",
        "dayCount": 5,
        "spotCount": 3,
        "cityCount": 2,
        "places": ["Porto", "Lisbon"],
        "countries": [{"code": "PT", "name": "Portugal"}],
    }

    [card] = list_cards(reader)

    assert {name: card[name] for name in expected} == expected


def test_card_has_only_public_fields_of_author(owner, reader):
    publish_trip(owner)

    assert list_cards(reader)[0]["author"] == {
        name: owner.user[name] for name in ["id", "displayName", "handle", "avatarUrl"]
    }


def test_photos_are_first_spot_and_two_along_route(owner, reader):
    spots = create_daily_spots(owner, owner.create_trip(visibility="public"), 7)

    assert list_photo_keys(reader) == [spots[index]["originalMediaKey"] for index in (0, 3, 5)]


def test_chosen_cover_is_first_photo(owner, reader):
    trip = owner.create_trip(visibility="public")
    first, second = create_daily_spots(owner, trip, 2)

    owner.put_trip(edit_group(trip, "cover", coverSpotId=second["id"]))

    assert list_photo_keys(reader) == [second["originalMediaKey"], first["originalMediaKey"]]


def test_deleted_cover_falls_back_to_first_spot(owner, reader):
    trip = owner.create_trip(visibility="public")
    first, second = create_daily_spots(owner, trip, 2)
    owner.put_trip(edit_group(trip, "cover", coverSpotId=second["id"]))

    owner.delete(f"/spots/{second['id']}")

    assert list_photo_keys(reader) == [first["originalMediaKey"]]


def test_edited_photo_replaces_original(owner, reader):
    trip = owner.create_trip(visibility="public")
    spot = owner.create_spot(trip)
    key = owner.upload_photo()

    owner.put_spots(trip, [edit_group(spot, "media", editedMediaKey=key, width=48)])

    assert list_cards(reader)[0]["photos"] == [
        {"url": f"/shared-trips/{trip['shareSlug']}/photos/{key}", "width": 48, "height": 48}
    ]


def test_dates_follow_time_zone_change(owner, reader):
    trip = publish_trip(owner, {"takenAt": "2024-05-01T20:00:00Z"})

    owner.put_trip(edit_group(trip, "timeZone", timeZone="Asia/Tokyo"))

    assert list_cards(reader)[0]["startDate"] == "2024-05-02"


def test_list_recent_trips_returns_newest_public_trips(owner):
    for title in ["First", "Second", "Third"]:
        publish_trip(owner, title=title)
    publish_trip(owner, visibility="unlisted")

    with open_transaction() as session:
        assert [card.title for card in list_recent_trips(session, 2)] == ["Third", "Second"]


def test_list_trips_of_author_returns_only_their_public_trips(owner, reader):
    publish_trip(owner, title="Public")
    publish_trip(owner, visibility="unlisted")
    publish_trip(reader)

    with open_transaction() as session:
        cards = list_trips_of_author(session, UUID(owner.user["id"]))

    assert [card.title for card in cards] == ["Public"]


def test_author_route_lists_only_their_public_trips(owner, reader):
    publish_trip(owner, title="Public")
    publish_trip(owner, visibility="private")
    publish_trip(reader)

    assert list_titles(reader, "/users/Olivia-Owner/trips") == ["Public"]


def test_author_route_names_author_without_trips(owner, reader):
    assert get_page(reader, "/users/olivia-owner/trips")["author"]["id"] == owner.user["id"]


def test_author_route_returns_404_for_unknown_handle(reader):
    assert reader.get("/users/nobody/trips").status_code == 404
