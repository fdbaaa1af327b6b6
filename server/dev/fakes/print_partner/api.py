"""The routes that Waypost calls."""

import os
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, HTTPException, Response
from pydantic import Base64Bytes

from dev.fakes.print_partner.orders import (
    Order,
    advance_order,
    cancelled_references,
    find_order,
    orders,
    state_lock,
)
from waypost.schemas import ApiModel

# An order whose first address line contains this word is refused.
UNDELIVERABLE_WORD = "nowhere"


class OrderInput(ApiModel):
    reference: UUID
    recipient: dict[str, str]
    pdf_base64: Base64Bytes


def verify_api_key(authorization: Annotated[str, Header()] = "") -> None:
    if authorization != f"Bearer {os.environ['PRINT_PARTNER_API_KEY']}":
        raise HTTPException(401, "Authorization does not hold PRINT_PARTNER_API_KEY")


router = APIRouter(dependencies=[Depends(verify_api_key)])


def store_order(body: OrderInput, idempotency_key: str) -> Order:
    with state_lock:
        for order in orders:
            if order.idempotency_key == idempotency_key:
                return order
        order = Order(
            reference=body.reference,
            recipient=body.recipient,
            idempotency_key=idempotency_key,
            pdf=body.pdf_base64,
        )
        if body.reference in cancelled_references:
            advance_order(order, "cancelled")
        elif UNDELIVERABLE_WORD in body.recipient["line1"].lower():
            advance_order(order, "failed", "address_not_found")
        orders.append(order)
        return order


@router.post("/orders")
def create_order(
    body: OrderInput, idempotency_key: Annotated[str, Header()], response: Response
) -> Order:
    order = store_order(body, idempotency_key)
    if order.status == "failed":
        response.status_code = 422
    return order


@router.post("/orders/{reference}/cancel")
def cancel_order(reference: UUID) -> Order | dict[str, str]:
    with state_lock:
        order = find_order(reference)
        if order is None:
            cancelled_references.add(reference)
            return {"reference": str(reference), "status": "cancelled"}
        advance_order(order, "cancelled")
        return order
