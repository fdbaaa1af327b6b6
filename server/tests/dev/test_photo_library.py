from io import BytesIO

import pytest
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

LISBON_PHOTO_ID = "IMG_20250614_100500"
CAMERA_PHOTO_ID = "IMG_20250616_141000"
NO_EXIF_PHOTO_ID = "IMG_20250618_214000"


@pytest.fixture
def fetch_image(fakes_client):
    def fetch(photo_id, **params):
        response = fakes_client.get(f"/photo-library/{photo_id}", params=params)
        return Image.open(BytesIO(response.content))

    return fetch


def test_list_is_newest_first(fakes_client):
    timestamps = [photo["createdAtMs"] for photo in fakes_client.get("/photo-library").json()]

    assert len(timestamps) > 50
    assert timestamps == sorted(timestamps, reverse=True)


def test_listed_size_equals_image_size(fakes_client, fetch_image):
    photo = fakes_client.get("/photo-library").json()[0]

    assert fetch_image(photo["id"]).size == (photo["width"], photo["height"])


def test_phone_photo_has_exif_time_and_offset(fetch_image):
    assert fetch_image(LISBON_PHOTO_ID).getexif().get_ifd(IFD.Exif) == {
        Base.DateTimeOriginal: "2025:06:14 10:05:00",
        Base.OffsetTimeOriginal: "+01:00",
    }


def test_phone_photo_has_exif_position(fetch_image):
    assert fetch_image(LISBON_PHOTO_ID).getexif().get_ifd(IFD.GPSInfo) == {
        GPS.GPSLatitudeRef: "N",
        GPS.GPSLatitude: (38, 42, 50.04),
        GPS.GPSLongitudeRef: "W",
        GPS.GPSLongitude: (9, 8, 21.84),
    }


def test_camera_photo_has_no_offset_or_position(fetch_image):
    exif = fetch_image(CAMERA_PHOTO_ID).getexif()

    assert exif.get_ifd(IFD.Exif) == {Base.DateTimeOriginal: "2025:06:16 14:10:00"}
    assert IFD.GPSInfo not in exif


def test_photo_without_exif_has_no_tags(fetch_image):
    assert dict(fetch_image(NO_EXIF_PHOTO_ID).getexif()) == {}


def test_thumbnail_is_limited_to_max_edge(fetch_image):
    assert max(fetch_image(LISBON_PHOTO_ID, maxEdgePx=480).size) == 480


def test_unknown_photo_returns_404(fakes_client):
    assert fakes_client.get("/photo-library/unknown").status_code == 404
