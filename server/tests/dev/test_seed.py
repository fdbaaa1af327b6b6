import pytest
from PIL import Image
from sqlalchemy import delete, func, select
from sqlalchemy.schema import DropSchema

from dev.seed import service
from dev.seed.service import MARKER_SCHEMA, seed_database_once
from dev.seed.travellers import load_travellers
from waypost.database import open_transaction
from waypost.users.models import User


@pytest.fixture(autouse=True)
def use_small_photo(sample_photo_directory):
    Image.new("RGB", (40, 30)).save(sample_photo_directory / "photo.jpg")


@pytest.fixture(autouse=True)
def drop_marker_schema(app):
    yield
    with open_transaction() as session:
        session.execute(DropSchema(MARKER_SCHEMA, if_exists=True))


@pytest.fixture
def failed_seed(monkeypatch):
    travellers = load_travellers()
    travellers[-1].trips[-1].time_zone = "Invalid/Zone"
    with monkeypatch.context() as patch, pytest.raises(ValueError, match="IANA time zone"):
        patch.setattr(service, "load_travellers", lambda: travellers)
        seed_database_once()


def count_users():
    with open_transaction() as session:
        return session.scalar(select(func.count(User.id)))


def test_seeded_trip_syncs_to_test_login(create_traveller):
    seed_database_once()

    changes = create_traveller("Maya Lindqvist").get("/sync/changes").json()

    [trip] = [trip for trip in changes["trips"] if trip["title"] == "Portugal by Train"]
    spots = [spot for spot in changes["spots"] if spot["tripId"] == trip["id"]]
    assert len(spots) == 48
    assert spots[0]["city"] == "Lisbon"


def test_default_facebook_user_signs_in_as_test_login(client, fakes_client):
    seed_database_once()
    credential = fakes_client.post("/facebook/tokens", json={}).json()

    response = client.post("/auth/facebook", json=credential)

    assert response.json()["user"]["displayName"] == "Maya Lindqvist"


def test_seed_does_not_restore_deleted_accounts():
    seed_database_once()
    with open_transaction() as session:
        session.execute(delete(User))

    seed_database_once()

    assert count_users() == 0


def test_failed_seed_writes_no_user(failed_seed):
    assert count_users() == 0


def test_seed_runs_again_after_failure(failed_seed):
    seed_database_once()

    assert count_users() == len(load_travellers())
