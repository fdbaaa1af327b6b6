from io import BytesIO

import pytest
from PIL import ExifTags, Image

from dev.sample_photos.records import PhotoRecord
from dev.sample_photos.source import render_photo

TRAM_RECORD = PhotoRecord(taken_at="2024-05-01T10:00:00+01:00", scene="town", keywords="tram")


def get_rendered_size(record):
    return Image.open(BytesIO(render_photo(record))).size


def test_keyword_selects_image_by_file_name(sample_photo_directory):
    Image.new("RGB", (10, 10)).save(sample_photo_directory / "beach.jpg")
    Image.new("RGB", (20, 10)).save(sample_photo_directory / "Yellow Tram 2.JPG")

    assert get_rendered_size(TRAM_RECORD) == (20, 10)


def test_any_image_is_used_when_no_file_name_matches(sample_photo_directory):
    Image.new("RGBA", (30, 10)).save(sample_photo_directory / "0001.png")

    assert get_rendered_size(TRAM_RECORD) == (30, 10)


def test_large_rotated_image_is_upright_and_scaled(sample_photo_directory):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    Image.new("RGB", (4000, 3000)).save(sample_photo_directory / "tram.jpg", exif=exif)

    assert get_rendered_size(TRAM_RECORD) == (1080, 1440)


def test_empty_directory_raises_error_naming_the_variable(sample_photo_directory):
    with pytest.raises(FileNotFoundError, match="SAMPLE_PHOTO_DIRECTORY"):
        render_photo(TRAM_RECORD)
