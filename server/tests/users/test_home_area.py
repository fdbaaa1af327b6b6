from uuid import UUID

import pytest

from tests.builders import LISBON, PORTO
from waypost.database import open_transaction
from waypost.geometry import get_distance_km
from waypost.schemas import Position
from waypost.users.home_area import set_home_area
from waypost.users.models import User


def store_home(traveller, home):
    """Sets the home area and returns the stored centre."""
    traveller.patch("/me", json={"homeArea": home}).raise_for_status()
    with open_transaction() as session:
        user = session.get_one(User, traveller.user["id"])
        return user.home_lat, user.home_lon


def test_profile_reports_home_area_without_its_position(owner):
    store_home(owner, LISBON)

    assert owner.get("/me").json() == owner.user | {"hasHomeArea": True}


def test_null_removes_home_area(owner):
    store_home(owner, LISBON)

    assert store_home(owner, None) == (None, None)


def test_other_profile_edit_keeps_home_area(owner):
    store_home(owner, LISBON)

    assert owner.patch("/me", json={"displayName": "Maya"}).json()["hasHomeArea"]


@pytest.mark.parametrize(("lat", "lon"), [(38.7, -9.1), (0, 0), (-16.8, 180), (90, 0)])
def test_shifts_span_up_to_500_metres(lat, lon):
    distances_km = []
    for index in range(200):
        user = User(id=UUID(int=index))
        set_home_area(user, Position(lat=lat, lon=lon))
        centre = Position(lat=user.home_lat, lon=user.home_lon)
        distances_km.append(get_distance_km(lat, lon, centre.lat, centre.lon))

    assert 0.45 < max(distances_km) <= 0.5


def test_same_home_keeps_its_shift(owner):
    assert store_home(owner, LISBON) == store_home(owner, LISBON)


def test_same_home_keeps_its_shift_after_removal(owner):
    expected_centre = store_home(owner, LISBON)
    store_home(owner, None)

    assert store_home(owner, LISBON) == expected_centre


def test_users_with_same_home_get_different_shifts(owner, reader):
    assert store_home(owner, LISBON) != store_home(reader, LISBON)


def test_new_home_replaces_centre(owner):
    store_home(owner, LISBON)

    assert get_distance_km(*store_home(owner, PORTO), PORTO["lat"], PORTO["lon"]) <= 0.5


def test_latitude_out_of_range_is_field_error(owner):
    response = owner.patch("/me", json={"homeArea": {"lat": 91, "lon": 0}})

    assert list(response.json()["fields"]) == ["homeArea.lat"]
