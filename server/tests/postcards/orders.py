"""Builds orders, and drives them as the worker and the print partner do."""

import json
import time
from uuid import uuid4

from sqlalchemy import text

from dev.fakes.print_partner.orders import build_webhook_headers
from waypost.database import open_transaction

GB_ADDRESS = {
    "recipientName": "Ada Lovelace",
    "line1": "12 Example Road",
    "city": "Bristol",
    "postalCode": "BS1 4ST",
    "countryCode": "GB",
}


def build_order(spot, **fields):
    return {
        "id": str(uuid4()),
        "spotId": spot["id"],
        "layout": "framed",
        "orientation": "landscape",
        "message": "Wish you were here!",
        **GB_ADDRESS,
        **fields,
    }


def post_order(sender, spot, **fields):
    return sender.post("/postcards", json=build_order(spot, **fields))


def create_postcard(sender, spot, **fields):
    return post_order(sender, spot, **fields).raise_for_status().json()


def cancel_postcard(sender, postcard):
    return sender.post(f"/postcards/{postcard['id']}/cancel")


def list_postcards(sender):
    return sender.get("/postcards").raise_for_status().json()["items"]


def list_statuses(sender):
    return [postcard["status"] for postcard in list_postcards(sender)]


def list_job_arguments():
    with open_transaction() as session:
        query = text("SELECT args FROM procrastinate_jobs WHERE task_name = 'send_postcard'")
        return session.scalars(query).all()


def build_event(postcard, status, **fields):
    return json.dumps(
        {"reference": postcard["id"], "orderId": "order_1", "status": status, **fields}
    )


def post_event(client, postcard, status, age_seconds=0, **fields):
    body = build_event(postcard, status, **fields)
    headers = build_webhook_headers(body, int(time.time()) - age_seconds)
    return client.post("/webhooks/print-partner", content=body, headers=headers)
