from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import delete, select, update

from tests.builders import build_jpeg, edit_group
from waypost.database import open_transaction
from waypost.media.models import Media
from waypost.media.tasks import purge_unreferenced_media
from waypost.users.locking import lock_user
from waypost.users.models import User
from waypost.worker import run_worker


@pytest.fixture
def trip(owner):
    return owner.create_trip()


def age_media(days):
    with open_transaction() as session:
        session.execute(update(Media).values(last_used_at=Media.last_used_at - timedelta(days)))


def run_purge():
    purge_unreferenced_media(timestamp=0)
    run_worker(wait=False)


def is_downloadable(owner, key):
    return owner.get(f"/media/{key}").status_code == 200


def test_purge_deletes_photo_and_renditions(owner, list_stored_files):
    key = owner.upload_photo()
    owner.get(f"/media/{key}?maxEdgePx=480").raise_for_status()
    owner.get(f"/media/{key}?maxEdgePx=1024").raise_for_status()
    age_media(days=21)

    run_purge()

    assert not is_downloadable(owner, key)
    assert list_stored_files() == []


def test_purge_keeps_original_edit_and_avatar(owner, trip):
    edited_key, avatar_key = owner.upload_photo(), owner.upload_photo()
    original_key = owner.create_spot(trip, editedMediaKey=edited_key)["originalMediaKey"]
    owner.patch("/me", json={"avatarMediaKey": avatar_key})
    age_media(days=100)

    run_purge()

    assert all(is_downloadable(owner, key) for key in (original_key, edited_key, avatar_key))


def test_reference_by_another_user_does_not_keep_media(owner, reader, trip):
    key = owner.create_spot(trip)["originalMediaKey"]
    reader.put_media(key, build_jpeg()).raise_for_status()
    age_media(days=21)

    run_purge()

    assert (is_downloadable(owner, key), is_downloadable(reader, key)) == (True, False)


@pytest.fixture(params=["delete spot", "delete trip", "revert edit", "remove avatar"])
def released_key(request, owner, trip):
    """The key of a 100-day-old photo whose only reference has just been removed."""
    key = owner.upload_photo()
    if request.param == "remove avatar":
        owner.patch("/me", json={"avatarMediaKey": key})
    else:
        spot = owner.create_spot(trip, editedMediaKey=key)
    age_media(days=100)
    match request.param:
        case "delete spot":
            owner.delete(f"/spots/{spot['id']}")
        case "delete trip":
            owner.delete(f"/trips/{trip['id']}")
        case "revert edit":
            owner.put_spots(trip, [edit_group(spot, "media", editedMediaKey=None)])
        case "remove avatar":
            owner.patch("/me", json={"avatarMediaKey": None})
    return key


@pytest.mark.parametrize(("elapsed_days", "is_kept"), [(20, True), (21, False)])
def test_retention_starts_when_reference_is_removed(owner, released_key, elapsed_days, is_kept):
    age_media(elapsed_days)

    run_purge()

    assert is_downloadable(owner, released_key) == is_kept


def test_repeated_upload_restarts_retention(owner):
    key = owner.upload_photo()
    age_media(days=21)
    owner.put_media(key, build_jpeg())

    run_purge()

    assert is_downloadable(owner, key)


def test_purge_keeps_media_that_concurrent_write_references(owner):
    key = owner.upload_photo()
    age_media(days=21)

    with ThreadPoolExecutor() as executor, open_transaction() as session:
        lock_user(session, UUID(owner.user["id"])).avatar_media_key = UUID(key)
        purge = executor.submit(purge_unreferenced_media, timestamp=0)
        wait([purge], timeout=0.5)
    purge.result()

    assert is_downloadable(owner, key)


def test_purge_commits_row_deletion_before_deleting_object(owner, list_stored_files):
    key = owner.upload_photo()
    age_media(days=21)

    purge_unreferenced_media(timestamp=0)

    assert not is_downloadable(owner, key)
    assert len(list_stored_files()) == 1


def test_photo_uploaded_again_during_purge_is_kept(owner):
    key = owner.upload_photo()
    age_media(days=21)
    purge_unreferenced_media(timestamp=0)

    owner.put_media(key, build_jpeg())
    run_worker(wait=False)

    assert is_downloadable(owner, key)


def test_user_deletion_cascades_to_media_that_two_spots_share(owner, trip):
    key = owner.upload_photo()
    owner.create_spot(trip, editedMediaKey=key)
    owner.create_spot(trip, editedMediaKey=key)

    with open_transaction() as session:
        session.execute(delete(User))

        assert session.scalars(select(Media)).all() == []
