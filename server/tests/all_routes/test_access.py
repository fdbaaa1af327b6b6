"""Calls every route with the identifiers of one user's records, as someone else."""

from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from tests.builders import build_spot, edit_group
from waypost.database import Base, open_transaction

# Saving or unsaving a public trip changes these columns of its owner's rows.
COLUMNS_CHANGED_BY_SAVES = {"save_count", "revision", "last_unsaved_at"}
SESSION_ENDING_ROUTES = {"POST /auth/logout", "DELETE /me"}


def take_snapshot(media_directory):
    """Returns every database row and every stored file."""
    snapshot = {(path, path.read_bytes()) for path in media_directory.rglob("*") if path.is_file()}
    with open_transaction() as session:
        for table in Base.metadata.sorted_tables:
            columns = [column for column in table.c if column.name not in COLUMNS_CHANGED_BY_SAVES]
            snapshot |= {(table.name, str(tuple(row))) for row in session.execute(select(*columns))}
    return snapshot


def read_content(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.content
    archive = ZipFile(BytesIO(response.content))
    return b"".join(map(archive.read, archive.namelist()))


def find_disclosures(results, owner_data):
    return {
        (request.route, name)
        for request, response in results
        for name, value in owner_data.private_values.items()
        if value in read_content(response)
    }


@pytest.fixture
def call_every_route(valid_requests, client, create_traveller):
    def call(display_name):
        """Signs in as `display_name` unless it is None. Returns (request, response) pairs."""
        caller = create_traveller(display_name) if display_name else client
        results = []
        for request in sorted(valid_requests, key=lambda item: item.route in SESSION_ENDING_ROUTES):
            results.append((request, request.send(caller)))
            if display_name and request.route in SESSION_ENDING_ROUTES:
                caller = create_traveller(display_name)
        return results

    return call


@pytest.fixture(params=["Robin Reader", None], ids=["another user", "visitor"])
def caller_name(request):
    return request.param


def test_no_route_discloses_private_data(call_every_route, caller_name, owner_data):
    results = call_every_route(caller_name)

    assert find_disclosures(results, owner_data) == set()


def test_no_route_changes_owner_data(call_every_route, caller_name, media_directory):
    snapshot = take_snapshot(media_directory)

    call_every_route(caller_name)

    assert snapshot - take_snapshot(media_directory) == set()


def test_requests_pass_validation_and_authentication(call_every_route):
    results = call_every_route("Robin Reader")

    assert {
        request.route: response.text
        for request, response in results
        if response.status_code in (401, 422)
        and response.json()["code"] in ("validation_failed", "unauthorized")
    } == {}


def test_same_requests_disclose_each_private_value_to_owner(owner, owner_data, valid_requests):
    read_requests = [request for request in valid_requests if request.route.startswith("GET")]

    results = [(request, request.send(owner)) for request in read_requests]

    disclosed_names = {name for _, name in find_disclosures(results, owner_data)}
    assert disclosed_names == owner_data.private_values.keys()


def test_spot_of_another_user_is_not_reachable_through_own_trip(owner, reader):
    spot = owner.create_spot(owner.create_trip())
    edited_spot = edit_group(build_spot(reader.upload_photo(), id=spot["id"]), "description")

    output = reader.put_spots(reader.create_trip(), [edited_spot]).json()

    assert output == {"spots": [], "rejected": [{"id": spot["id"], "code": "not_found"}]}
    assert owner.pull_changes()["spots"] == [spot]


def test_photo_of_another_user_is_not_reachable_through_own_spot(owner, reader):
    spot = build_spot(owner.upload_photo())

    output = reader.put_spots(reader.create_trip(), [spot]).json()

    assert output["rejected"] == [{"id": spot["id"], "code": "media_missing"}]
