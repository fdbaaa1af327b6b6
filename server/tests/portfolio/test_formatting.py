from datetime import date

import pytest

from waypost.portfolio.formatting import format_date_range, format_number, format_route


@pytest.mark.parametrize(
    ("end", "expected"),
    [
        (date(2024, 5, 1), "1 May 2024"),
        (date(2024, 5, 9), "1–9 May 2024"),
        (date(2024, 6, 2), "1 May – 2 June 2024"),
        (date(2025, 5, 1), "1 May 2024 – 1 May 2025"),
    ],
)
def test_date_range_omits_shared_parts(end, expected):
    assert format_date_range(date(2024, 5, 1), end) == expected


@pytest.mark.parametrize(("value", "expected"), [(0.4, "0.4"), (8.0, "8"), (9410.4, "9,410")])
def test_number_keeps_decimal_only_below_10(value, expected):
    assert format_number(value) == expected


def test_long_route_ends_with_ellipsis():
    assert format_route(["Lisbon", "Porto", "Braga"], max_count=2) == "Lisbon → Porto → …"
