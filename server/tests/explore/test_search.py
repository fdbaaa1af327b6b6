import pytest

from tests.builders import LISBON, PORTO, edit_group
from tests.explore.helpers import list_titles, publish_trip, save_trip


@pytest.mark.parametrize(
    "query", ["", "  ", " PORTUGAL ", "lisb", "l", "Lisbon, Portugal", "lisbon,port", "Lisbon, "]
)
def test_finds_lisbon_trip(owner, reader, query):
    publish_trip(owner)

    assert list_titles(reader, q=query) == ["Lisbon Week"]


@pytest.mark.parametrize("query", ["isbon", "Spain", "Lisbon, Spain", "%", "l_sbon", "\\", "😀"])
def test_does_not_find_lisbon_trip(owner, reader, query):
    publish_trip(owner)

    assert list_titles(reader, q=query) == []


@pytest.mark.parametrize(
    ("lat", "lon", "query"),
    [
        (-23.5505, -46.6333, "sao paulo"),
        (-23.5505, -46.6333, "SÃO PAULO"),
        (-23.5505, -46.6333, "paulo"),
        (50.1109, 8.6821, "Frankfurt, Germany"),
        (40.7128, -74.006, "New York, USA"),
        (-41.2866, 174.7756, "zealand"),
        (43.8563, 18.4131, "Bosnia and Herzegovina"),
    ],
)
def test_finds_geocoded_place(owner, reader, lat, lon, query):
    publish_trip(owner, {"lat": lat, "lon": lon}, title="Match")

    assert list_titles(reader, q=query) == ["Match"]


@pytest.mark.parametrize(
    ("city", "query"),
    [
        ("Tromsø", "tromso"),
        ("Tromso", "TROMSØ"),
        ("Gießen", "giessen"),
        ("Łódź", "lodz"),
        ("İstanbul", "istanbul"),
        ("Đà Nẵng", "da nang"),
        ("Xi’an", "xi'an"),
        ("Xi’an", "xian"),
        ("L'Aquila", "aquila"),
        ("Aix-en-Provence", "aix en prov"),
        ("Москва", "моск"),
        ("東京", "東"),
        ("<script>#&\nx", "<script>"),
        pytest.param("\ufdfa" * 80, "\ufdfa" * 80, id="longest NFKD expansion"),
    ],
)
def test_finds_city_override(owner, reader, city, query):
    publish_trip(owner, {"cityOverride": city}, title="Match")

    assert list_titles(reader, q=query) == ["Match"]


def test_percent_sign_is_literal(owner, reader):
    publish_trip(owner, {"cityOverride": "100 Mile House"}, title="Without")
    publish_trip(owner, {"cityOverride": "100% Beach"}, title="With")

    assert list_titles(reader, q="100%") == ["With"]


def test_corrected_city_name_replaces_geocoded_name(owner, reader):
    trip = owner.create_trip(visibility="public")
    spot = owner.create_spot(trip, **LISBON)

    owner.put_spots(trip, [edit_group(spot, "location", cityOverride="Belém")])

    assert list_titles(reader, q="belem, portugal") == ["Lisbon Week"]
    assert list_titles(reader, q="lisbon") == []


def test_lists_trip_once_when_several_places_match(owner, reader):
    owner.create_spot(publish_trip(owner), **PORTO)

    assert list_titles(reader, q="port") == ["Lisbon Week"]


def test_lists_trip_without_located_spot(owner, reader):
    publish_trip(owner, {})

    assert list_titles(reader) == ["Lisbon Week"]


def test_omits_own_trip(owner):
    publish_trip(owner)

    assert list_titles(owner) == []


def test_omits_trip_without_spots(owner, reader):
    owner.create_trip(visibility="public")

    assert list_titles(reader) == []


def test_omits_trip_after_deletion_of_last_spot(owner, reader):
    spot = owner.create_spot(owner.create_trip(visibility="public"))

    owner.delete(f"/spots/{spot['id']}")

    assert list_titles(reader) == []


@pytest.mark.parametrize("visibility", ["private", "unlisted"])
def test_omits_saved_trip_that_is_no_longer_public(owner, reader, visibility):
    trip = publish_trip(owner)
    save_trip(reader, trip)

    owner.put_trip(edit_group(trip, "visibility", visibility=visibility))

    assert list_titles(reader) == []


def test_newest_sorts_by_first_appearance_in_explore(owner, reader):
    draft = publish_trip(owner, title="Published second", visibility="private")
    publish_trip(owner, title="Published first")

    owner.put_trip(edit_group(draft, "visibility", visibility="public"))

    assert list_titles(reader) == ["Published second", "Published first"]


def test_toggling_visibility_keeps_rank(owner, reader):
    trip = publish_trip(owner, title="Older")
    publish_trip(owner, title="Newer")

    owner.put_trip(edit_group(trip, "visibility", visibility="private"))
    owner.put_trip(edit_group(trip, "visibility", "2024-06-03T00:00:00Z", visibility="public"))

    assert list_titles(reader) == ["Newer", "Older"]


def test_most_saved_sorts_by_save_count_then_newest(owner, reader):
    save_trip(reader, publish_trip(owner, title="Saved"))
    publish_trip(owner, title="Older")
    publish_trip(owner, title="Newer")

    assert list_titles(reader, sort="most_saved") == ["Saved", "Newer", "Older"]


@pytest.mark.parametrize("params", [{"q": "a\0"}, {"q": "a" * 201}, {"sort": "oldest"}])
def test_rejects_invalid_parameter(reader, params):
    assert reader.get("/explore", params=params).json()["fields"].keys() == params.keys()


def test_requires_session(client):
    assert client.get("/explore").status_code == 401
