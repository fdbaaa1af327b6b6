from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.builders import build_jpeg

PRIVATE_TEXT = b"12 Private Street"


def build_exif(orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.ImageDescription] = PRIVATE_TEXT.decode()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 42.0, 50.0)}
    return exif.tobytes()


def insert_segment_after_scans(marker, payload):
    data = build_jpeg(progressive=True)
    return data[:-2] + marker + (len(payload) + 2).to_bytes(2) + payload + data[-2:]


PHOTOS_WITH_METADATA = {
    "EXIF": build_jpeg(exif=build_exif()),
    "XMP": build_jpeg(xmp=PRIVATE_TEXT),
    "comment": build_jpeg(comment=PRIVATE_TEXT),
    "rotated": build_jpeg(exif=build_exif(6), xmp=PRIVATE_TEXT, comment=PRIVATE_TEXT),
    "IPTC after the scans": insert_segment_after_scans(b"\xff\xed", PRIVATE_TEXT),
    "trailer": build_jpeg() + PRIVATE_TEXT,
    "second image": build_jpeg() + build_jpeg(exif=build_exif()),
}


@pytest.fixture
def upload_and_read_file(owner, list_stored_files):
    def upload_and_read(data):
        owner.upload_photo(data)
        [path] = list_stored_files()
        return path.read_bytes()

    return upload_and_read


@pytest.mark.parametrize("data", PHOTOS_WITH_METADATA.values(), ids=PHOTOS_WITH_METADATA)
def test_stored_photo_has_no_metadata(upload_and_read_file, data):
    assert PRIVATE_TEXT in data

    stored = upload_and_read_file(data)

    assert PRIVATE_TEXT not in stored
    assert not Image.open(BytesIO(stored)).getexif()


def test_upright_photo_is_not_reencoded(upload_and_read_file):
    data = build_jpeg(exif=build_exif(), quality=95, restart_marker_rows=1)
    tables_and_scan = data[data.index(b"\xff\xdb") :]

    assert upload_and_read_file(data).endswith(tables_and_scan)


def test_orientation_is_applied_to_pixels(upload_and_read_file):
    stored = upload_and_read_file(build_jpeg((64, 48), exif=build_exif(orientation=6)))

    assert Image.open(BytesIO(stored)).size == (48, 64)


def test_colour_profile_is_kept(upload_and_read_file):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    stored = upload_and_read_file(build_jpeg(icc_profile=profile))

    assert Image.open(BytesIO(stored)).info["icc_profile"] == profile
