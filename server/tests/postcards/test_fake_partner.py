import threading

import pytest
import uvicorn

from dev.environment import LOOPBACK_HOST, get_port
from dev.processes import wait_for_port
from tests.postcards.orders import create_postcard, list_statuses
from waypost.postcards.tasks import send_postcard


@pytest.fixture(scope="module", autouse=True)
def serve_api(app):
    """Listens on the port to which the fake partner sends its webhooks."""
    port = get_port("API_PORT")
    server = uvicorn.Server(uvicorn.Config(app, LOOPBACK_HOST, port, log_level="warning"))
    thread = threading.Thread(target=server.run, daemon=True)
    thread.start()
    wait_for_port(port)
    yield
    server.should_exit = True
    thread.join()


@pytest.fixture
def order_path(postcard):
    send_postcard(postcard["id"])
    return f"/print-partner/console/orders/{postcard['id']}"


def test_order_marked_as_mailed_notifies_its_sender(owner, fakes_client, order_path):
    for status in ("printing", "mailed"):
        fakes_client.post(f"{order_path}/status", json={"status": status}).raise_for_status()

    [notification] = owner.get("/notifications").json()["items"]
    assert notification["kind"] == notification["postcard"]["status"] == "mailed"


def test_button_on_the_page_marks_the_order(owner, fakes_client, order_path):
    fakes_client.post(f"{order_path}/status/failed", follow_redirects=True).raise_for_status()

    assert list_statuses(owner) == ["failed"]


def test_orders_are_listed_by_postcard_id(postcard, fakes_client, order_path):
    response = fakes_client.get(
        "/print-partner/console/orders", params={"reference": postcard["id"]}
    )

    assert [order["reference"] for order in response.json()] == [postcard["id"]]


def test_pdf_is_served(fakes_client, order_path):
    assert fakes_client.get(f"{order_path}/pdf").content.startswith(b"%PDF")


def test_page_escapes_the_recipient(owner, spot, fakes_client):
    send_postcard(create_postcard(owner, spot, recipientName="<b>Ada</b>")["id"])

    assert "&lt;b&gt;Ada" in fakes_client.get("/print-partner/").text
