from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.database import DatabaseSession
from waypost.media.responses import JpegResponse
from waypost.media.schemas import RenditionSizeQuery
from waypost.postcards import service, statuses
from waypost.postcards.address_rules import load_address_rules
from waypost.postcards.partner import PartnerOrder
from waypost.postcards.photos import read_postcard_photo
from waypost.postcards.quotas import get_user_quota
from waypost.postcards.schemas import (
    AddressRulesOutput,
    PostcardInput,
    PostcardOutput,
    PostcardQuota,
)
from waypost.postcards.webhook_signatures import verify_webhook_signature
from waypost.schemas import Page

PostcardIdPath = Annotated[UUID, Path(alias="id")]

router = APIRouter(tags=["postcards"])


@router.get("/postcards")
def list_postcards(
    sender: CurrentUser, session: DatabaseSession, cursor: UUID | None = None
) -> Page[PostcardOutput]:
    return service.list_postcards(session, sender.id, cursor)


@router.post("/postcards")
def submit_postcard(
    body: PostcardInput, sender: LockedUser, session: DatabaseSession
) -> PostcardOutput:
    """Creates an order, or returns it if the same request was made before.

    The error `invalid_postcard` maps each field to `required`, `invalid`,
    `unprintable:<characters>` or `too_many_lines:<limit>`. Other errors are `not_found` (the
    spot), `postcard_id_conflict`, `postcard_quota_exceeded` and `server_postcard_quota_exceeded`.
    """
    return PostcardOutput.model_validate(service.submit_postcard(session, sender.id, body))


@router.get("/postcards/quota")
def get_postcard_quota(sender: CurrentUser, session: DatabaseSession) -> PostcardQuota:
    return get_user_quota(session, sender.id)


@router.get("/postcards/address-rules")
def list_address_rules() -> AddressRulesOutput:
    return AddressRulesOutput(countries=list(load_address_rules().values()))


@router.get("/postcards/{id}")
def get_postcard(
    postcard_id: PostcardIdPath, sender: CurrentUser, session: DatabaseSession
) -> PostcardOutput:
    return PostcardOutput.model_validate(service.get_own_postcard(session, sender.id, postcard_id))


@router.post("/postcards/{id}/cancel")
def cancel_postcard(
    postcard_id: PostcardIdPath, sender: LockedUser, session: DatabaseSession
) -> PostcardOutput:
    """Returns the order. A status other than `cancelled` means that it was too late.

    The error `print_partner_unavailable` leaves the order unchanged.
    """
    postcard = service.get_own_postcard(session, sender.id, postcard_id)
    statuses.cancel_postcard(session, postcard)
    return PostcardOutput.model_validate(postcard)


@router.get("/postcards/{id}/photo", response_class=JpegResponse)
def get_postcard_photo(
    postcard_id: PostcardIdPath,
    sender: CurrentUser,
    session: DatabaseSession,
    size: RenditionSizeQuery = None,
) -> JpegResponse:
    postcard = service.get_own_postcard(session, sender.id, postcard_id)
    return JpegResponse(read_postcard_photo(postcard, size))


@router.post(
    "/webhooks/print-partner", status_code=204, dependencies=[Depends(verify_webhook_signature)]
)
def receive_partner_event(order: PartnerOrder, session: DatabaseSession) -> None:
    statuses.apply_partner_order(session, order)
