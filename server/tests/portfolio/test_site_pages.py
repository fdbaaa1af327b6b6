import re

import pytest

from tests.builders import LISBON, PORTO
from waypost.portfolio.assets import get_asset_url

TOKYO = {"lat": 35.6895, "lon": 139.6917}
BROWSER_HEADERS = {"Accept": "text/html,*/*"}
NOT_FOUND_HEADING = "Nothing at this address"


@pytest.mark.parametrize("path", ["/", "/u/olivia-owner"])
def test_lists_only_public_trips(client, owner, path):
    for visibility in ["private", "unlisted", "public"]:
        owner.create_spot(owner.create_trip(visibility=visibility, title=f"Trip-{visibility}"))

    assert re.findall(r"Trip-\w+", client.get(path).text) == ["Trip-public"]


@pytest.mark.parametrize("path", ["/", "/u/olivia-owner"])
def test_shows_empty_state_without_public_trips(client, owner, path):
    assert "No public trips yet" in client.get(path).text


def test_author_figures_count_only_public_trips(client, owner):
    for visibility, position in [("public", LISBON), ("public", PORTO), ("unlisted", TOKYO)]:
        owner.create_spot(owner.create_trip(visibility=visibility), **position)

    figures = re.findall(r"<strong>(\d+)</strong> (\w+)", client.get("/u/olivia-owner").text)

    assert figures == [("2", "trips"), ("1", "country"), ("2", "days"), ("2", "spots")]


def test_author_handle_ignores_case(client, owner):
    assert client.get("/u/Olivia-Owner").status_code == 200


@pytest.mark.parametrize("path", ["/privacy", "/support"])
def test_text_page_links_to_support_address(client, path):
    assert "mailto:support@example.com" in client.get(path).text


@pytest.mark.parametrize("path", ["/t/unknown", "/t/%00", "/u/unknown", "/no/such/page"])
def test_browser_gets_404_page(client, path):
    with client:
        response = client.get(path, headers=BROWSER_HEADERS)

    assert response.status_code == 404
    assert NOT_FOUND_HEADING in response.text


@pytest.mark.parametrize(
    ("path", "headers"), [("/no/such/route", {}), ("/shared-trips/unknown", BROWSER_HEADERS)]
)
def test_api_404_stays_json(client, path, headers):
    with client:
        assert client.get(path, headers=headers).json()["code"] == "not_found"


def test_private_trip_is_indistinguishable_from_unknown_one(client, owner):
    trip = owner.create_trip(visibility="private")

    assert client.get(trip["shareUrl"]).text == client.get("/t/unknown").text


def test_asset_is_compressed_and_immutable(client):
    response = client.get(get_asset_url("site.css"))

    assert response.headers["Content-Type"].startswith("text/css")
    assert response.headers["Content-Encoding"] == "gzip"
    assert "immutable" in response.headers["Cache-Control"]


def test_file_outside_manifest_is_not_served(client):
    assert client.get("/static/manifest.json").status_code == 404
