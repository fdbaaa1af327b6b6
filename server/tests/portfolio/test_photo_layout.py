from types import SimpleNamespace

import pytest

from waypost.portfolio.photo_layout import build_srcset, split_into_rows


def build_photo(width=2048, height=1536, description=""):
    return SimpleNamespace(width=width, height=height, description=description)


def test_rows_keep_spot_order():
    spots = [build_photo(description=str(index)) for index in range(7)]

    assert split_into_rows(spots) == [spots[:2], spots[2:3], spots[3:6], spots[6:]]


@pytest.mark.parametrize("wide_spot", [build_photo(height=600), build_photo(description="a" * 500)])
def test_wide_spot_has_own_row(wide_spot):
    spot = build_photo()

    assert split_into_rows([spot, wide_spot, spot]) == [[spot], [wide_spot], [spot]]


def test_srcset_has_actual_widths_of_portrait_renditions():
    expected = "/a?maxEdgePx=480 360w, /a?maxEdgePx=1024 768w, /a 1536w"

    assert build_srcset("/a", 1536, 2048) == expected


def test_srcset_omits_renditions_larger_than_photo():
    assert build_srcset("/a", 400, 300) == "/a 400w"
