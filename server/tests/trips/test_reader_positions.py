from waypost.trips.reader_positions import get_reader_position
from waypost.users.models import User


def test_rounds_coordinates_to_3_decimals():
    assert get_reader_position(User(), 38.7139, -9.1394) == (38.714, -9.139)


def test_keeps_position_on_prime_meridian():
    assert get_reader_position(User(), 51.4779, 0) == (51.478, 0)


def test_returns_none_without_position():
    assert get_reader_position(User(), None, None) is None


def test_hides_position_1_4_km_from_home_centre():
    assert get_reader_position(User(home_lat=51.5, home_lon=0), 51.513, 0) is None


def test_keeps_position_1_6_km_from_home_centre():
    assert get_reader_position(User(home_lat=51.5, home_lon=0), 51.514, 0) == (51.514, 0)
