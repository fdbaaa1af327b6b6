"""The page and the JSON routes by which a developer or a test operates the fake."""

from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from dev.fakes.print_partner.orders import (
    NEXT_STATUSES,
    Order,
    advance_order,
    find_order,
    orders,
    send_webhook,
    state_lock,
)
from waypost.schemas import ApiModel

MarkedStatus = Literal["printing", "mailed", "failed"]


class StatusInput(ApiModel):
    status: MarkedStatus
    failure_reason: str = "address_not_found"
    # False simulates a webhook that has not arrived yet.
    send_webhook: bool = True


def get_order(reference: UUID) -> Order:
    order = find_order(reference)
    if order is None:
        raise HTTPException(404, f"no order has the reference {reference}")
    return order


StoredOrder = Annotated[Order, Depends(get_order)]

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent)


@router.get("/")
def show_orders(request: Request) -> Response:
    context = {"orders": list_orders(), "next_statuses": NEXT_STATUSES}
    return templates.TemplateResponse(request, "orders.html", context)


@router.get("/console/orders")
def list_orders(reference: UUID | None = None) -> list[Order]:
    """Returns the orders, newest first. `reference` is the id of a postcard."""
    return [order for order in reversed(orders) if reference in (None, order.reference)]


@router.get("/console/orders/{reference}/pdf")
def get_order_pdf(order: StoredOrder) -> Response:
    return Response(order.pdf, media_type="application/pdf")


@router.post("/console/orders/{reference}/status")
def mark_order(order: StoredOrder, body: StatusInput) -> Order:
    """Changes the status, and responds after Waypost has accepted the webhook."""
    with state_lock:
        advance_order(order, body.status, body.failure_reason)
    if order.status != body.status:
        raise HTTPException(409, f"status {order.status} cannot change to {body.status}")
    if body.send_webhook:
        send_webhook(order)
    return order


@router.post("/console/orders/{reference}/status/{status}")
def submit_status_form(order: StoredOrder, status: MarkedStatus, request: Request) -> Response:
    mark_order(order, StatusInput(status=status))
    return RedirectResponse(request.url_for("show_orders"), 303)
