from io import BytesIO

import pytest
from PIL import Image

from tests.builders import build_jpeg

ORANGE = (230, 120, 30)


def get_rendition(owner, key, max_edge_px):
    response = owner.get(f"/media/{key}", params={"maxEdgePx": max_edge_px})
    return Image.open(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(
    ("size", "max_edge_px", "expected_size"),
    [
        ((2048, 1536), 480, (480, 360)),
        ((1536, 2048), 1024, (768, 1024)),
        ((2048, 1), 480, (480, 1)),
        ((64, 48), 480, (64, 48)),
    ],
)
def test_rendition_fits_within_max_edge(owner, size, max_edge_px, expected_size):
    key = owner.upload_photo(build_jpeg(size))

    assert get_rendition(owner, key, max_edge_px).size == expected_size


@pytest.mark.parametrize(
    ("mode", "save_options"),
    [("CMYK", {}), ("L", {}), ("RGB", {"progressive": True}), ("RGB", {"keep_rgb": True})],
    ids=["CMYK", "greyscale", "progressive", "RGB without YCbCr"],
)
def test_rendition_keeps_colours(owner, mode, save_options):
    image = Image.new("RGB", (1200, 900), ORANGE).convert(mode)
    output = BytesIO()
    image.save(output, "JPEG", **save_options)

    rendition = get_rendition(owner, owner.upload_photo(output.getvalue()), 480)

    expected_pixel = image.convert("RGB").getpixel((0, 0))
    assert rendition.convert("RGB").getpixel((0, 0)) == pytest.approx(expected_pixel, abs=3)


def test_rendition_is_stored_on_first_request(owner, list_stored_files):
    key = owner.upload_photo(build_jpeg((1200, 900)))
    [original_path] = list_stored_files()
    get_rendition(owner, key, 480)

    original_path.unlink()

    assert get_rendition(owner, key, 480).size == (480, 360)


def test_unsupported_rendition_size_is_rejected(owner):
    response = owner.get(f"/media/{owner.upload_photo()}", params={"maxEdgePx": 500})

    assert response.status_code == 422
