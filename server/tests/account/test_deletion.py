import pytest
from sqlalchemy import inspect, text

from tests.auth.authenticator import SoftwareAuthenticator
from tests.builders import LISBON
from tests.concurrency import map_concurrently
from tests.postcards.orders import GB_ADDRESS, create_postcard, post_event
from waypost.database import Base, get_engine, open_transaction
from waypost.worker import run_worker


def dump_tables():
    """Returns the rows, as text, of every table of the database, the job queue's included."""
    with open_transaction() as session:
        return {
            name: session.scalars(text(f"SELECT record::text FROM {name} record")).all()
            for name in inspect(get_engine()).get_table_names()
        }


def find_tables_containing(values):
    return {
        name
        for name, rows in dump_tables().items()
        if any(value in row for row in rows for value in values)
    }


def save_new_trip(traveller, author):
    trip = author.create_trip(visibility="public")
    author.create_spot(trip, **LISBON)
    traveller.put(f"/saved-trips/{trip['shareSlug']}").raise_for_status()
    return trip


def report_trip_and_block_author(traveller, trip, author):
    report = {"shareSlug": trip["shareSlug"], "reason": "spam"}
    traveller.post("/reports", json=report).raise_for_status()
    traveller.put(f"/blocks/{author.user['id']}").raise_for_status()


@pytest.fixture
def owner_identifiers(client, owner, reader):
    """Gives the owner a record of every kind, and returns the values that identify them."""
    owner.patch("/me", json={"avatarMediaKey": owner.upload_photo(), "homeArea": LISBON})
    owner.put("/push-tokens", json={"token": "installation", "platform": "ios"})
    method = SoftwareAuthenticator().register_at(owner, "/me/sign-in-methods/passkey").json()
    trip = save_new_trip(reader, author=owner)
    report_trip_and_block_author(reader, trip, author=owner)
    report_trip_and_block_author(owner, save_new_trip(owner, author=reader), author=reader)
    spot = owner.create_spot(trip, **LISBON)
    owner.get(f"/media/{spot['originalMediaKey']}?maxEdgePx=480").raise_for_status()
    owner.delete(f"/spots/{owner.create_spot(trip)['id']}")
    queued_postcard, mailed_postcard = create_postcard(owner, spot), create_postcard(owner, spot)
    post_event(client, mailed_postcard, "mailed")
    records = [owner.user, method, trip, spot, queued_postcard, mailed_postcard]
    names = [owner.user["handle"], owner.user["displayName"], GB_ADDRESS["recipientName"]]
    return [*(record["id"] for record in records), *names, owner.email]


def test_fixture_populates_every_table_with_foreign_key(owner_identifiers):
    populated_names = {name for name, rows in dump_tables().items() if rows}

    expected_names = {table.name for table in Base.metadata.sorted_tables if table.foreign_keys}
    assert expected_names <= populated_names


def test_no_table_holds_data_of_deleted_user(owner, owner_identifiers):
    owner.delete("/me").raise_for_status()
    run_worker(wait=False)

    assert find_tables_containing(owner_identifiers) == set()


def test_no_stored_file_of_deleted_user_remains(owner, owner_identifiers, media_directory):
    owner.delete("/me").raise_for_status()
    run_worker(wait=False)

    assert not (media_directory / owner.user["id"]).exists()


def test_pending_sign_in_code_is_deleted(owner):
    owner.post("/auth/email/request", json={"email": owner.email}).raise_for_status()

    owner.delete("/me")

    assert dump_tables()["email_codes"] == []


def test_sessions_end_before_worker_runs(owner):
    owner.delete("/me")

    assert owner.get("/me").status_code == 401


def test_shared_trip_closes_before_worker_runs(client, owner):
    path = f"/shared-trips/{owner.create_trip(visibility='public')['shareSlug']}"
    client.get(path).raise_for_status()

    owner.delete("/me")

    assert client.get(path).status_code == 404


def test_photos_of_other_users_remain(owner, reader):
    key = reader.upload_photo()

    owner.delete("/me")
    run_worker(wait=False)

    assert reader.get(f"/media/{key}").status_code == 200


def test_save_counts_of_other_users_trips_decrease(owner, reader):
    save_new_trip(owner, author=reader)
    cursor = reader.pull_changes()["cursor"]

    owner.delete("/me")

    assert reader.pull_changes(cursor)["trips"][0]["saveCount"] == 0


def test_trips_leave_saved_lists_of_other_users(owner, reader):
    save_new_trip(reader, author=owner)

    owner.delete("/me")

    assert reader.get("/saved-trips").json()["items"] == []


def test_users_with_mutual_saves_are_deleted_concurrently(owner, reader):
    save_new_trip(owner, author=reader)
    save_new_trip(reader, author=owner)

    responses = map_concurrently(lambda traveller: traveller.delete("/me"), [owner, reader])

    assert [response.status_code for response in responses] == [204, 204]
