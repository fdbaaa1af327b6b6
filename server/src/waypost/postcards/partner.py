"""The client of the print partner. docs/print-partner.md gives the contract."""

from base64 import b64encode
from typing import Annotated, Any, get_args
from uuid import UUID

import httpx2
from pydantic import BeforeValidator, ValidationError
from pydantic.alias_generators import to_camel

from waypost.postcards.addresses import ADDRESS_FIELDS
from waypost.postcards.models import FailureReason, Postcard, PostcardStatus
from waypost.postcards.settings import get_postcard_settings
from waypost.schemas import ApiModel, constrain_text

CREATE_TIMEOUT_SECONDS = 60
CANCEL_TIMEOUT_SECONDS = 5
REFUSAL_STATUS_CODE = 422


def _replace_unknown_reason(reason: object) -> object:
    return reason if reason is None or reason in get_args(FailureReason) else "other"


class PartnerOrder(ApiModel):
    """The state of an order at the partner, in a response or a webhook event."""

    reference: UUID
    order_id: Annotated[str, constrain_text(200)] | None = None
    status: PostcardStatus
    failure_reason: Annotated[FailureReason | None, BeforeValidator(_replace_unknown_reason)] = None


class PartnerUnavailableError(Exception):
    """The outcome of a request is unknown. The message holds no part of either body."""


def create_order(postcard: Postcard, pdf: bytes) -> PartnerOrder:
    """Sends the order. The partner answers a repeat with the state of the first."""
    fields = (*ADDRESS_FIELDS, "country_code")
    body = {
        "reference": str(postcard.id),
        "recipient": {to_camel(field): getattr(postcard, field) for field in fields},
        "pdfBase64": b64encode(pdf).decode(),
    }
    return _post_request("/orders", str(postcard.id), body, CREATE_TIMEOUT_SECONDS)


def cancel_order(postcard_id: UUID) -> PartnerOrder:
    """Requests a cancellation and returns the resulting state, which may be another."""
    path = f"/orders/{postcard_id}/cancel"
    return _post_request(path, f"{postcard_id}-cancel", {}, CANCEL_TIMEOUT_SECONDS)


def _post_request(
    path: str, idempotency_key: str, body: dict[str, Any], timeout_seconds: float
) -> PartnerOrder:
    settings = get_postcard_settings()
    url = str(settings.print_partner_url).rstrip("/") + path
    headers = {
        "Authorization": f"Bearer {settings.print_partner_api_key.get_secret_value()}",
        "Idempotency-Key": idempotency_key,
    }
    try:
        response = httpx2.post(url, json=body, headers=headers, timeout=timeout_seconds)
        if not response.is_success and response.status_code != REFUSAL_STATUS_CODE:
            raise PartnerUnavailableError(f"POST {path} returned status {response.status_code}")
        return PartnerOrder.model_validate_json(response.content)
    except (httpx2.HTTPError, ValidationError) as error:
        # The cause is dropped because it can quote a response that holds the address.
        raise PartnerUnavailableError(f"POST {path} raised {type(error).__name__}") from None
