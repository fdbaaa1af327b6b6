import json
from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZipFile

import gpxpy
import pytest

from tests.builders import LISBON, PORTO, build_jpeg
from tests.postcards.orders import create_postcard
from waypost.database import get_engine
from waypost.media.storage import read_object

TRIP_DIRECTORY = "trips/001-Lisbon-Week"


def download_export(traveller):
    return ZipFile(BytesIO(traveller.get("/me/export").raise_for_status().content))


def download_gpx(traveller):
    return gpxpy.parse(download_export(traveller).read(f"{TRIP_DIRECTORY}/route.gpx"))


def test_export_holds_profile_avatar_and_files_of_each_trip(owner):
    owner.patch("/me", json={"avatarMediaKey": owner.upload_photo()})
    owner.create_spot(owner.create_trip(), editedMediaKey=owner.upload_photo())
    owner.create_trip()

    assert download_export(owner).namelist() == [
        "profile.json",
        "avatar.jpg",
        "trips/001-Lisbon-Week/trip.json",
        "trips/001-Lisbon-Week/route.gpx",
        "trips/001-Lisbon-Week/photos/0001.jpg",
        "trips/001-Lisbon-Week/photos/0001-edited.jpg",
        "trips/002-Lisbon-Week/trip.json",
        "trips/002-Lisbon-Week/route.gpx",
    ]


def test_export_omits_trips_of_other_users(owner, reader):
    owner.create_spot(owner.create_trip(visibility="public"))

    assert download_export(reader).namelist() == ["profile.json"]


def test_export_holds_postcards_oldest_first(owner):
    spot = owner.create_spot(owner.create_trip())
    expected = [create_postcard(owner, spot, message=message) for message in ("First", "Second")]

    document = json.loads(download_export(owner).read("postcards.json"))

    assert document == {"postcards": expected}


def test_export_omits_postcards_of_other_users(owner, reader):
    create_postcard(owner, owner.create_spot(owner.create_trip()))

    assert download_export(reader).namelist() == ["profile.json"]


def test_content_length_equals_body_size(owner):
    owner.create_spot(owner.create_trip(title="東京 São Paulo"), description="😀")

    response = owner.get("/me/export")

    assert int(response.headers["Content-Length"]) == len(response.content)


def test_profile_lists_sign_in_methods(owner):
    profile = json.loads(download_export(owner).read("profile.json"))

    assert [method["label"] for method in profile["signInMethods"]] == [owner.email]


def test_photo_path_in_json_resolves_to_stored_photo(owner):
    key = owner.upload_photo(build_jpeg(color="red"))
    owner.create_spot(owner.create_trip(), editedMediaKey=key)

    archive = download_export(owner)

    spot = json.loads(archive.read(f"{TRIP_DIRECTORY}/trip.json"))["days"][0]["spots"][0]
    expected_photo = owner.get(f"/media/{key}").content
    assert archive.read(f"{TRIP_DIRECTORY}/{spot['editedPhoto']}") == expected_photo


def test_track_joins_located_spots_in_day_order(owner):
    trip = owner.create_trip()
    owner.create_spot(trip, takenAt="2024-05-03T09:00:00Z", **PORTO)
    owner.create_spot(trip, takenAt="2024-05-02T09:00:00Z")
    owner.create_spot(trip, takenAt="2024-05-01T09:00:00Z", **LISBON)

    points = download_gpx(owner).tracks[0].segments[0].points

    assert [{"lat": point.latitude, "lon": point.longitude} for point in points] == [LISBON, PORTO]


def test_floating_time_is_read_in_zone_of_trip(owner):
    trip = owner.create_trip(timeZone="Asia/Tokyo")
    owner.create_spot(trip, takenAt="2024-05-01T10:00:00Z", utcOffsetMinutes=None, **LISBON)

    assert download_gpx(owner).waypoints[0].time == datetime(2024, 5, 1, 1, tzinfo=UTC)


def test_gpx_keeps_markup_as_text_and_drops_control_characters(owner):
    owner.create_spot(owner.create_trip(), description="<b>Fish\x08 & chips</b>", **LISBON)

    assert download_gpx(owner).waypoints[0].description == "<b>Fish & chips</b>"


@pytest.mark.parametrize(
    ("title", "expected_directory"),
    [("../../a\\b: c?", "001-a-b-c"), ("😀" * 80, "001"), ("東京 2024", "001-東京-2024")],
)
def test_title_becomes_portable_directory_name(owner, title, expected_directory):
    owner.create_trip(title=title)

    assert f"trips/{expected_directory}/trip.json" in download_export(owner).namelist()


def test_photos_stream_without_database_connection(owner, monkeypatch):
    owner.create_spot(owner.create_trip())
    connection_counts = []

    def record_connection_count(path):
        connection_counts.append(get_engine().pool.checkedout())
        return read_object(path)

    monkeypatch.setattr("waypost.account.archive.read_object", record_connection_count)

    download_export(owner)

    assert connection_counts == [0]
