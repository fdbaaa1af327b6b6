import json
from datetime import date, datetime
from pathlib import Path
from uuid import UUID

import pytest

from waypost.trips.days import group_spots_by_day
from waypost.trips.models import Spot

CASES = json.loads(Path(__file__).with_name("day_grouping_cases.json").read_text())


def build_spot_row(index, fields):
    is_manual = "orderDate" in fields
    return Spot(
        id=UUID(int=index),
        taken_at=datetime.fromisoformat(fields["takenAt"]),
        utc_offset_minutes=fields["utcOffsetMinutes"],
        manual_order=is_manual,
        order_in_day=fields.get("orderInDay", 0),
        order_date=date.fromisoformat(fields["orderDate"]) if is_manual else None,
    )


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_group_spots_by_day(case):
    spots = [build_spot_row(index, fields) for index, fields in enumerate(case["spots"])]

    days = group_spots_by_day(reversed(spots), case["timeZone"])

    assert [
        {
            "dayIndex": day.day_index,
            "date": day.date.isoformat(),
            "spotIndexes": [spot.id.int for spot in day.spots],
        }
        for day in days
    ] == case["expectedDays"]
