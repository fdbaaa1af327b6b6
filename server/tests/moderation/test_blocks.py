from uuid import uuid4

import pytest

from tests.explore.helpers import get_page, list_titles, publish_trip, save_trip


def block_user(traveller, blocked_traveller):
    return traveller.put(f"/blocks/{blocked_traveller.user['id']}")


def list_blocked_handles(traveller):
    return [user["handle"] for user in get_page(traveller, "/blocks")["items"]]


@pytest.mark.parametrize("path", ["/explore", "/saved-trips", "/users/olivia-owner/trips"])
def test_block_hides_trips(owner, reader, path):
    save_trip(reader, publish_trip(owner))

    block_user(reader, owner)

    assert list_titles(reader, path) == []


def test_block_does_not_affect_other_readers(owner, reader, create_traveller):
    publish_trip(owner)

    block_user(reader, owner)

    assert list_titles(create_traveller("Sam Stranger")) == ["Lisbon Week"]


def test_author_route_reports_block(owner, reader):
    block_user(reader, owner)

    assert get_page(reader, "/users/olivia-owner/trips")["isBlocked"] is True


def test_unblock_restores_trips(owner, reader):
    publish_trip(owner)
    block_user(reader, owner)

    reader.delete(f"/blocks/{owner.user['id']}")

    assert list_titles(reader) == ["Lisbon Week"]


def test_block_is_idempotent(owner, reader):
    block_user(reader, owner)
    block_user(reader, owner).raise_for_status()

    assert list_blocked_handles(reader) == ["olivia-owner"]


def test_list_omits_blocks_by_other_users(owner, reader):
    block_user(reader, owner)

    assert list_blocked_handles(owner) == []


def test_user_cannot_block_own_account(reader):
    assert block_user(reader, reader).json()["code"] == "own_account"


def test_block_of_unknown_user_returns_404(reader):
    assert reader.put(f"/blocks/{uuid4()}").status_code == 404
