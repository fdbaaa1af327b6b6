"""The fake's state. It shares no code with the real client, so that tests check the contract."""

import hmac
import os
import secrets
import threading
import time
from typing import Literal
from uuid import UUID

import httpx2
from pydantic import Field

from dev.environment import get_api_url
from waypost.schemas import ApiModel

OrderStatus = Literal["submitted", "printing", "mailed", "failed", "cancelled"]

NEXT_STATUSES: dict[OrderStatus, list[OrderStatus]] = {
    "submitted": ["printing", "mailed", "failed", "cancelled"],
    "printing": ["mailed", "failed"],
}


class Order(ApiModel):
    reference: UUID
    order_id: str = Field(default_factory=lambda: f"order_{secrets.token_hex(6)}")
    status: OrderStatus = "submitted"
    failure_reason: str | None = None
    recipient: dict[str, str] = Field(default_factory=dict)
    idempotency_key: str
    pdf: bytes = Field(default=b"", exclude=True)


orders: list[Order] = []
# References that were cancelled before their order arrived.
cancelled_references: set[UUID] = set()
state_lock = threading.Lock()


def find_order(reference: UUID) -> Order | None:
    return next((order for order in orders if order.reference == reference), None)


def advance_order(order: Order, status: OrderStatus, failure_reason: str | None = None) -> None:
    """Sets `status` unless the order is past it. The caller holds `state_lock`."""
    if status in NEXT_STATUSES.get(order.status, []):
        order.status = status
        order.failure_reason = failure_reason if status == "failed" else None


def build_webhook_headers(body: str, timestamp: int) -> dict[str, str]:
    secret = os.environ["PRINT_PARTNER_WEBHOOK_SECRET"]
    signature = hmac.new(secret.encode(), f"{timestamp}.{body}".encode(), "sha256")
    return {
        "Content-Type": "application/json",
        "X-Print-Timestamp": str(timestamp),
        "X-Print-Signature": signature.hexdigest(),
    }


def send_webhook(order: Order) -> None:
    fields = {"reference", "order_id", "status", "failure_reason"}
    body = order.model_dump_json(by_alias=True, include=fields)
    headers = build_webhook_headers(body, int(time.time()))
    url = f"{get_api_url()}/webhooks/print-partner"
    httpx2.post(url, content=body, headers=headers, timeout=30).raise_for_status()
