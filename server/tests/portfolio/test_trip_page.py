import re
from io import BytesIO

import pytest
from PIL import Image
from pydantic import ValidationError

from tests.builders import LISBON, build_jpeg, edit_group
from waypost.portfolio.assets import load_manifest
from waypost.portfolio.settings import PortfolioSettings, get_portfolio_settings
from waypost.sharing.body_cache import get_cached_body

MARKUP = '"><script>alert(1)</script> # &\n{{ 7 * 7 }}'
ESCAPED_MARKUP = "&#34;&gt;&lt;script&gt;alert(1)&lt;/script&gt; # &amp;\n{{ 7 * 7 }}"


@pytest.fixture
def render_trip(client, owner):
    def get_page(*spots, **trip_fields):
        trip = owner.create_trip(visibility="public", **trip_fields)
        for spot_fields in spots:
            owner.create_spot(trip, **spot_fields)
        return client.get(trip["shareUrl"]).raise_for_status()

    return get_page


def find_day_headings(page):
    return re.findall(r"<h2>Day (\d+) – <time [^>]+>([^<]+)", page.text)


def test_shows_local_date_and_time(render_trip):
    spot = {"takenAt": "2024-05-02T09:00:00+07:00", "utcOffsetMinutes": 420}

    page = render_trip(spot, timeZone="Asia/Bangkok")

    assert find_day_headings(page) == [("1", "Thursday 2 May")]
    assert ">09:00<" in page.text


def test_shows_offset_that_differs_from_trip_zone(render_trip):
    page = render_trip({"takenAt": "2024-05-01T18:00:00+09:00", "utcOffsetMinutes": 540})

    assert ">18:00 (UTC+09:00)<" in page.text


def test_reads_floating_time_in_trip_zone(render_trip):
    phone_spot = {"takenAt": "2024-01-10T10:30:00+01:00", "utcOffsetMinutes": 60}
    camera_spot = {"takenAt": "2024-01-10T10:00:00Z", "utcOffsetMinutes": None}

    page = render_trip(phone_spot, camera_spot, timeZone="Europe/Berlin")

    assert re.findall(r">(\d\d:\d\d)<", page.text) == ["10:00", "10:30"]


def test_counts_calendar_days_across_clock_change(render_trip):
    page = render_trip(
        {"takenAt": "2024-03-30T23:30:00Z", "utcOffsetMinutes": 0},
        {"takenAt": "2024-04-01T00:30:00+01:00", "utcOffsetMinutes": 60},
    )

    assert find_day_headings(page) == [("1", "Saturday 30 March"), ("3", "Monday 1 April")]


def test_shows_corrected_city(client, owner):
    trip = owner.create_trip(visibility="unlisted")
    spot = owner.create_spot(trip, **LISBON)
    assert "Lisbon, Portugal" in client.get(trip["shareUrl"]).text

    owner.put_spots(trip, [edit_group(spot, "location", cityOverride="Alfama")])

    assert "Alfama, Portugal" in client.get(trip["shareUrl"]).text


@pytest.mark.parametrize("path", ["/t/{shareSlug}", "/u/olivia-owner", "/"])
def test_escapes_user_text(client, owner, path):
    owner.patch("/me", json={"displayName": MARKUP}).raise_for_status()
    trip = owner.create_trip(visibility="public", title=MARKUP, summary=MARKUP)
    owner.create_spot(trip, **LISBON, description=MARKUP, cityOverride=MARKUP)

    text = client.get(path.format(**trip)).text

    assert ESCAPED_MARKUP in text
    assert "<script>" not in text


def test_shows_title_of_80_emoji(render_trip):
    title = "\U0001f600" * 80

    assert f"{title}</h1>" in render_trip(title=title).text


def test_shows_empty_state_without_spots(render_trip):
    assert "No photos yet" in render_trip().text


@pytest.mark.parametrize(("spot", "expected"), [({}, False), ({"lat": 0, "lon": 36.05}, True)])
def test_has_map_only_with_located_spot(render_trip, spot, expected):
    assert ("Route map" in render_trip(spot).text) is expected


@pytest.mark.parametrize("photo_sizes", [[], [(1536, 2048)], [(1, 1)]])
def test_open_graph_image_is_1200_by_630(client, owner, render_trip, photo_sizes):
    spots = [{"originalMediaKey": owner.upload_photo(build_jpeg(size))} for size in photo_sizes]

    [url] = re.findall(r'property="og:image" content="(http[^"]+)"', render_trip(*spots).text)

    assert Image.open(BytesIO(client.get(url).content)).size == (1200, 630)


def test_etag_changes_with_release_of_assets(client, render_trip, monkeypatch):
    page = render_trip()

    monkeypatch.setitem(load_manifest(), "site.css", "site-RELEASE2.css")
    get_cached_body.cache_clear()

    assert client.get(page.url).headers["ETag"] != page.headers["ETag"]


def test_policy_allows_only_own_origin(render_trip):
    policy = render_trip().headers["Content-Security-Policy"]

    directives = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert directives["default-src"] == "'none'"
    assert set(directives.values()) == {"'none'", "'self'"}


def test_tile_url_reaches_map_and_policy(render_trip, monkeypatch):
    tile_url = "https://tiles.example.com/{z}/{x}/{y}.png"
    monkeypatch.setattr(get_portfolio_settings(), "map_tile_url", tile_url)

    page = render_trip(LISBON)

    assert f'data-tile-url="{tile_url}"' in page.text
    assert "img-src 'self' https://tiles.example.com " in page.headers["Content-Security-Policy"]


def test_rejects_tile_url_without_placeholders():
    with pytest.raises(ValidationError):
        PortfolioSettings(map_tile_url="https://tiles.example.com/")
