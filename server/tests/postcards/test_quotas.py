from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest
from sqlalchemy import delete, update

from tests.postcards.orders import cancel_postcard, create_postcard, post_event, post_order
from waypost.database import open_transaction
from waypost.postcards.models import Postcard, ServerQuotaEntry
from waypost.postcards.settings import get_postcard_settings
from waypost.users.models import User


@pytest.fixture
def set_quotas(monkeypatch):
    def set_limits(per_user=10, per_server=100):
        monkeypatch.setattr(get_postcard_settings(), "monthly_postcards_per_user", per_user)
        monkeypatch.setattr(get_postcard_settings(), "daily_postcards_per_server", per_server)

    return set_limits


def post_concurrently(senders, spots):
    """Returns the sorted error codes, with "ok" for each success."""
    with ThreadPoolExecutor(len(senders)) as executor:
        responses = executor.map(post_order, senders, spots)
        return sorted(response.json().get("code", "ok") for response in responses)


def test_quota_reports_the_remaining_count(owner, postcard):
    assert owner.get("/postcards/quota").json() == {
        "limit": 10,
        "periodDays": 30,
        "remainingCount": 9,
        "nextAvailableAt": None,
    }


def test_exhausted_quota_reports_when_the_next_order_is_allowed(owner, postcard, set_quotas):
    set_quotas(per_user=1)

    quota = owner.get("/postcards/quota").json()

    expected = datetime.fromisoformat(postcard["createdAt"]) + timedelta(days=30)
    assert datetime.fromisoformat(quota["nextAvailableAt"]) == expected


def test_user_quota_is_exact_under_concurrency(owner, spot, set_quotas):
    set_quotas(per_user=3)

    codes = post_concurrently([owner] * 8, [spot] * 8)

    assert codes == ["ok"] * 3 + ["postcard_quota_exceeded"] * 5


def test_server_quota_is_exact_under_concurrency(create_traveller, set_quotas):
    set_quotas(per_server=2)
    senders = [create_traveller(f"Sender{index}") for index in range(6)]
    spots = [sender.create_spot(sender.create_trip()) for sender in senders]

    assert post_concurrently(senders, spots) == ["ok"] * 2 + ["server_postcard_quota_exceeded"] * 4


def test_repeat_succeeds_when_the_quotas_are_exhausted(owner, spot, postcard, set_quotas):
    set_quotas(per_user=1, per_server=1)

    assert create_postcard(owner, spot, id=postcard["id"]) == postcard


def test_cancelled_order_does_not_count(owner, spot, postcard, set_quotas):
    set_quotas(per_user=1, per_server=1)
    cancel_postcard(owner, postcard)

    assert post_order(owner, spot).status_code == 200


def test_failed_order_does_not_count(owner, client, spot, postcard, set_quotas):
    set_quotas(per_user=1, per_server=1)
    post_event(client, postcard, "failed")

    assert post_order(owner, spot).status_code == 200


def test_order_older_than_the_period_does_not_count(owner, spot, postcard, set_quotas):
    set_quotas(per_user=1, per_server=1)
    with open_transaction() as session:
        for model, age in ((Postcard, timedelta(days=30)), (ServerQuotaEntry, timedelta(days=1))):
            session.execute(update(model).values(created_at=model.created_at - age))

    assert post_order(owner, spot).status_code == 200


def test_order_of_a_deleted_account_counts_for_the_server(owner, reader, postcard, set_quotas):
    set_quotas(per_server=1)
    with open_transaction() as session:
        session.execute(delete(User).filter_by(id=owner.user["id"]))

    assert post_order(reader, reader.create_spot(reader.create_trip())).status_code == 429
