import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests.builders import build_jpeg
from waypost.settings import get_settings


def encode_gradient(image_format, **save_options):
    output = BytesIO()
    Image.radial_gradient("L").save(output, image_format, **save_options)
    return output.getvalue()


def build_jpeg_with_repeated_scan(repeat_count):
    data = encode_gradient("JPEG", progressive=True)
    last_scan = data[data.rindex(b"\xff\xda") : -2]
    return data[:-2] + last_scan * repeat_count + data[-2:]


EXIF_WITH_CORRUPT_ORIENTATION = b"Exif\0\0MM" + bytes.fromhex(
    "002a 00000008 0001 0112 0005 00000001 00010000 00000000"
)
INVALID_PHOTOS = {
    "truncated header": encode_gradient("JPEG")[:100],
    "truncated scan": encode_gradient("JPEG")[:-1000],
    "truncated progressive scan": encode_gradient("JPEG", progressive=True)[:-200],
    "missing end marker": encode_gradient("JPEG")[:-2],
    "too many scans": build_jpeg_with_repeated_scan(100),
    "orientation offset out of range": build_jpeg(exif=EXIF_WITH_CORRUPT_ORIENTATION),
    "PNG": encode_gradient("PNG"),
    "WebP": encode_gradient("WEBP"),
    "HTML": b"<html></html>",
}


@pytest.mark.filterwarnings("ignore::UserWarning:PIL.TiffImagePlugin")
@pytest.mark.parametrize("data", INVALID_PHOTOS.values(), ids=INVALID_PHOTOS)
def test_invalid_photo_is_rejected_and_leaves_no_file(owner, list_stored_files, data):
    response = owner.put_media(uuid4(), data)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_photo")
    assert list_stored_files() == []


def test_empty_body_is_rejected(owner):
    assert owner.put_media(uuid4(), b"").status_code == 422


@pytest.mark.parametrize("size", [(2049, 8), (8, 2049)])
def test_photo_over_2048_px_is_rejected_and_leaves_no_file(owner, list_stored_files, size):
    response = owner.put_media(uuid4(), build_jpeg(size))

    assert (response.status_code, response.json()["code"]) == (422, "photo_too_large")
    assert "2048" in response.json()["message"]
    assert list_stored_files() == []


def test_header_that_declares_billions_of_pixels_is_rejected(owner):
    data = bytearray(build_jpeg())
    size_offset = data.index(b"\xff\xc0") + 5
    data[size_offset : size_offset + 4] = (60_000).to_bytes(2) * 2

    assert owner.put_media(uuid4(), bytes(data)).json()["code"] == "photo_too_large"


def test_photo_over_8_mb_is_rejected_and_leaves_no_file(owner, list_stored_files):
    response = owner.put_media(uuid4(), build_jpeg().ljust(8 * 1024**2 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert list_stored_files() == []


def test_photo_at_both_limits_is_accepted(owner):
    data = build_jpeg((2048, 2048)).ljust(8 * 1024**2)

    assert owner.put_media(uuid4(), data).status_code == 204


def test_key_of_rejected_upload_can_be_used_again(owner):
    key = uuid4()
    owner.put_media(key, INVALID_PHOTOS["truncated scan"])

    owner.put_media(key, build_jpeg())

    assert owner.get(f"/media/{key}").status_code == 200


def test_repeated_upload_succeeds_and_keeps_first_photo(owner):
    key = owner.upload_photo()
    first_photo = owner.get(f"/media/{key}").content

    response = owner.put_media(key, build_jpeg(color="red"))

    assert response.status_code == 204
    assert owner.get(f"/media/{key}").content == first_photo


def test_same_key_holds_separate_photo_per_user(owner, reader):
    key = owner.upload_photo()

    reader.put_media(key, build_jpeg(color="red")).raise_for_status()

    assert owner.get(f"/media/{key}").content != reader.get(f"/media/{key}").content


def test_upload_flushes_file_and_directory_to_disk(owner, list_stored_files, monkeypatch):
    flushed_inodes = set()
    monkeypatch.setattr(os, "fsync", lambda file: flushed_inodes.add(os.fstat(file).st_ino))

    owner.upload_photo()

    [path] = list_stored_files()
    assert {path.stat().st_ino, path.parent.stat().st_ino} <= flushed_inodes


@pytest.fixture
def quota_filling_key(owner, monkeypatch):
    key = owner.upload_photo()
    size_bytes = len(owner.get(f"/media/{key}").content)
    monkeypatch.setattr(get_settings(), "media_quota_bytes", size_bytes)
    return key


@pytest.mark.usefixtures("quota_filling_key")
def test_upload_beyond_quota_is_rejected_and_leaves_no_file(owner, list_stored_files):
    response = owner.put_media(uuid4(), build_jpeg())

    assert (response.status_code, response.json()["code"]) == (413, "media_quota_exceeded")
    assert len(list_stored_files()) == 1


def test_repeated_upload_succeeds_at_quota(owner, quota_filling_key):
    assert owner.put_media(quota_filling_key, build_jpeg()).status_code == 204


@pytest.mark.usefixtures("quota_filling_key")
def test_quota_is_per_user(reader):
    assert reader.put_media(uuid4(), build_jpeg()).status_code == 204
