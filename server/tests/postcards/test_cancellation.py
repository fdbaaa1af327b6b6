import pytest

from dev.fakes.print_partner import api
from tests.postcards.orders import cancel_postcard, list_statuses, post_event
from waypost.postcards.partner import PartnerUnavailableError
from waypost.postcards.tasks import send_postcard


def test_order_cancelled_before_sending_never_reaches_the_partner(owner, postcard, partner_orders):
    response = cancel_postcard(owner, postcard)
    send_postcard(postcard["id"])

    assert response.json()["status"] == "cancelled"
    assert partner_orders == []


def test_sent_order_is_cancelled_at_the_partner(owner, postcard, partner_orders):
    send_postcard(postcard["id"])

    assert cancel_postcard(owner, postcard).json()["status"] == "cancelled"
    assert partner_orders[0].status == "cancelled"


@pytest.mark.parametrize("phase", ["before", "after"])
def test_cancel_during_sending_cancels_both_sides(
    owner, postcard, partner_orders, intercept_next_order, phase
):
    intercept_next_order(**{phase: lambda: cancel_postcard(owner, postcard)})

    send_postcard(postcard["id"])

    assert list_statuses(owner) == [order.status for order in partner_orders] == ["cancelled"]


def test_cancel_after_a_lost_response_reaches_the_partner(
    owner, postcard, partner_orders, intercept_next_order, raise_gateway_error
):
    intercept_next_order(after=raise_gateway_error)
    with pytest.raises(PartnerUnavailableError):
        send_postcard(postcard["id"])

    cancel_postcard(owner, postcard)

    assert partner_orders[0].status == "cancelled"


def test_cancel_that_races_with_printing_takes_the_status_of_the_partner(
    owner, postcard, fakes_client
):
    send_postcard(postcard["id"])
    fakes_client.post(
        f"/print-partner/console/orders/{postcard['id']}/status",
        json={"status": "printing", "sendWebhook": False},
    )

    assert cancel_postcard(owner, postcard).json()["status"] == "printing"
    assert list_statuses(owner) == ["printing"]


def test_printing_order_is_not_cancelled(owner, client, postcard):
    post_event(client, postcard, "printing")

    assert cancel_postcard(owner, postcard).json()["status"] == "printing"


def test_cancel_during_an_outage_changes_nothing(owner, postcard, monkeypatch, raise_gateway_error):
    send_postcard(postcard["id"])
    monkeypatch.setattr(api, "find_order", raise_gateway_error)

    assert cancel_postcard(owner, postcard).json()["code"] == "print_partner_unavailable"
    assert list_statuses(owner) == ["submitted"]


def test_cancel_by_another_user_returns_404(reader, postcard):
    assert cancel_postcard(reader, postcard).status_code == 404
