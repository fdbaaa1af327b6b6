import re
from datetime import UTC, datetime
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from tests.builders import LISBON, PORTO, build_jpeg, build_trip, edit_group
from waypost.database import open_transaction
from waypost.trips.models import Trip

JSON_PATH = "/shared-trips/{shareSlug}"
PAGE_PATH = "/t/{shareSlug}"
PHOTO_PATH = "/shared-trips/{shareSlug}/photos/{key}"
TEXT_PATHS = [JSON_PATH, PAGE_PATH]
IMAGE_PATHS = [PHOTO_PATH, f"{PHOTO_PATH}?maxEdgePx=480", f"{PAGE_PATH}/preview.jpg"]

for_each_reader_path = pytest.mark.parametrize("path", TEXT_PATHS + IMAGE_PATHS)


@pytest.fixture
def trip(owner):
    return owner.create_trip(visibility="unlisted")


@pytest.fixture
def spot(owner, trip):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Secret camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 42.0, 50.0)}
    photo = build_jpeg(exif=exif, xmp=b"Secret XMP", comment=b"Secret comment")
    return owner.create_spot(trip, **LISBON, originalMediaKey=owner.upload_photo(photo))


@pytest.fixture
def get_path(client, trip, spot):
    def get_response(path, key=spot["originalMediaKey"], etag=""):
        url = path.format(shareSlug=trip["shareSlug"], key=key)
        return client.get(url, headers={"If-None-Match": etag})

    return get_response


def test_new_trip_is_private(client, owner):
    body = build_trip()
    del body["visibility"]

    trip = owner.put_trip(body).json()

    assert client.get(JSON_PATH.format(**trip)).status_code == 404


def test_slug_has_96_bits(trip):
    assert re.fullmatch(r"[0-9a-f]{24}", trip["shareSlug"])


@for_each_reader_path
def test_response_requires_revalidation(get_path, path):
    response = get_path(path)

    assert response.headers["Cache-Control"] == "private, no-cache"
    assert get_path(path, etag=response.headers["ETag"]).status_code == 304


@for_each_reader_path
def test_going_private_closes_url(owner, trip, get_path, path):
    etag = get_path(path).headers["ETag"]

    owner.put_trip(edit_group(trip, "visibility", visibility="private"))

    assert get_path(path, etag=etag).status_code == 404


@for_each_reader_path
def test_deleting_trip_closes_url(owner, trip, get_path, path):
    etag = get_path(path).headers["ETag"]

    owner.delete(f"/trips/{trip['id']}")

    assert get_path(path, etag=etag).status_code == 404


@for_each_reader_path
def test_replacing_link_closes_url(owner, trip, get_path, path):
    etag = get_path(path).headers["ETag"]

    owner.post(f"/trips/{trip['id']}/share-slug")

    assert get_path(path, etag=etag).status_code == 404


@for_each_reader_path
def test_access_is_checked_although_body_is_cached(get_path, path):
    get_path(path).raise_for_status()

    # Leaves the owner's revision, and therefore the cache key, unchanged.
    with open_transaction() as session:
        session.execute(update(Trip).values(unpublished_at=datetime.now(UTC)))

    assert get_path(path).status_code == 404


@for_each_reader_path
def test_unlisted_trip_is_noindex(get_path, path):
    assert get_path(path).headers["X-Robots-Tag"] == "noindex"


def test_public_page_is_indexable(owner, trip, get_path):
    owner.put_trip(edit_group(trip, "visibility", visibility="public"))

    response = get_path(PAGE_PATH).raise_for_status()

    assert "X-Robots-Tag" not in response.headers
    assert "noindex" not in response.text


def test_page_sends_no_path_as_referrer(get_path):
    assert get_path(PAGE_PATH).headers["Referrer-Policy"] == "strict-origin"


def test_deleting_spot_closes_its_photo(owner, spot, get_path):
    owner.delete(f"/spots/{spot['id']}")

    assert get_path(PHOTO_PATH).status_code == 404


def test_edit_closes_original_photo(owner, trip, spot, get_path):
    edited_key = owner.upload_photo()

    owner.put_spots(trip, [edit_group(spot, "media", editedMediaKey=edited_key)])

    assert get_path(PHOTO_PATH).status_code == 404
    assert get_path(PHOTO_PATH, key=edited_key).status_code == 200


def test_preview_shows_edited_photo(owner, trip, spot, get_path):
    edited_key = owner.upload_photo(build_jpeg(color="white"))
    owner.put_spots(trip, [edit_group(spot, "media", editedMediaKey=edited_key)])

    preview = Image.open(BytesIO(get_path(f"{PAGE_PATH}/preview.jpg").content))

    assert preview.getpixel((0, 0)) == (255, 255, 255)


def test_slug_does_not_open_photo_of_another_trip(owner, get_path):
    private_spot = owner.create_spot(owner.create_trip())

    assert get_path(PHOTO_PATH, key=private_spot["originalMediaKey"]).status_code == 404


@pytest.mark.parametrize("path", IMAGE_PATHS)
def test_image_has_no_metadata(get_path, path):
    content = get_path(path).content

    assert not Image.open(BytesIO(content)).getexif()
    assert b"Secret" not in content


@pytest.mark.parametrize("path", TEXT_PATHS)
def test_coordinates_are_rounded_to_3_decimals(get_path, path):
    assert set(re.findall(r"38\.7\d+|-9\.1\d+", get_path(path).text)) == {"38.714", "-9.139"}


@pytest.mark.parametrize("path", TEXT_PATHS)
def test_home_area_removes_coordinates_from_cached_body(owner, spot, get_path, path):
    get_path(path)

    owner.patch("/me", json={"homeArea": LISBON})

    text = get_path(path).text
    assert spot["id"] in text
    assert "38.71" not in text


def test_distances_omit_spots_in_home_area(owner, trip, get_path):
    owner.create_spot(trip, **PORTO)
    owner.patch("/me", json={"homeArea": LISBON})

    body = get_path(JSON_PATH).json()

    assert (body["distanceKm"], body["days"][0]["distanceKm"]) == (0, 0)


@pytest.mark.parametrize("path", [*TEXT_PATHS, "/u/olivia-owner", "/"])
def test_body_omits_email_address(owner, trip, get_path, path):
    owner.put_trip(edit_group(trip, "visibility", visibility="public"))

    text = get_path(path).text

    assert "Olivia Owner" in text
    assert owner.email not in text


@for_each_reader_path
def test_request_log_omits_slug(trip, get_path, path, caplog):
    with caplog.at_level("INFO", "waypost.requests"):
        get_path(path)

    [line] = [record.getMessage() for record in caplog.records if record.name == "waypost.requests"]
    assert trip["shareSlug"] not in line
