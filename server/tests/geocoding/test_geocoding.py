import pytest
from tzfpy import timezonenames

from tests.builders import LISBON
from waypost.geocoding.countries import get_country_name, load_country_codes_by_time_zone
from waypost.geocoding.service import geocode_position
from waypost.trips.schemas import load_time_zone_names


def test_geocode_route_returns_names_and_time_zone(owner):
    response = owner.get("/geocode", params=LISBON)

    assert response.json() == {
        "city": "Lisbon",
        "county": "Lisbon",
        "state": "Lisbon",
        "country": "Portugal",
        "countryCode": "PT",
        "timeZone": "Europe/Lisbon",
    }


@pytest.mark.parametrize(("lat", "lon"), [(90.1, 0), (0, -180.1), ("nan", 0), (0, "inf"), ("", 0)])
def test_geocode_route_rejects_invalid_position(owner, lat, lon):
    assert owner.get("/geocode", params={"lat": lat, "lon": lon}).status_code == 422


def test_position_near_border_keeps_its_own_country():
    place = geocode_position(42.20848, -83.09805)

    assert (place.state, place.country) == ("Ontario", "Canada")


def test_district_resolves_to_its_city():
    assert geocode_position(48.886, 2.343).city == "Paris"


def test_time_zone_shared_by_two_countries_resolves_to_nearer_one():
    place = geocode_position(21.03, 105.85)

    assert (place.city, place.country) == ("Hanoi", "Vietnam")


def test_open_sea_has_only_time_zone():
    assert geocode_position(30, -40).model_dump(exclude_none=True) == {"time_zone": "Etc/GMT+3"}


def test_wilderness_has_county_and_state_but_no_city():
    place = geocode_position(36.5, -117.1)

    assert (place.city, place.county, place.state) == (None, "Inyo County", "California")


def test_wilderness_without_county_has_state():
    place = geocode_position(24, 11)

    assert (place.city, place.county, place.state) == (None, None, "Djanet")


def test_land_far_from_every_place_has_only_country():
    place = geocode_position(-82, 30)

    assert (place.city, place.state, place.country) == (None, None, "Antarctica")


@pytest.mark.parametrize("lon", [179.99, -179.99])
def test_places_are_found_on_both_sides_of_antimeridian(lon):
    place = geocode_position(-16.8, lon)

    assert (place.state, place.country) == ("Northern", "Fiji")


def test_every_land_time_zone_maps_to_named_country():
    land_zones = {name for name in timezonenames() if not name.startswith("Etc/")}
    country_codes = load_country_codes_by_time_zone()

    assert land_zones - country_codes.keys() == set()
    assert all(get_country_name(code) for zone in land_zones for code in country_codes[zone])


def test_every_returned_time_zone_is_valid_for_trip():
    assert set(timezonenames()) <= load_time_zone_names()
