from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from waypost.auth import facebook_router, passkey_router, well_known_router
from waypost.auth.dependencies import BearerCredentials, CurrentUser, LockedUser
from waypost.auth.email_codes import consume_code, send_code
from waypost.auth.identities import (
    add_identity,
    get_or_create_user,
    list_identities,
    remove_identity,
)
from waypost.auth.schemas import (
    ConfiguredMethodsOutput,
    EmailCodeInput,
    EmailInput,
    SignInMethodOutput,
    SignInOutput,
)
from waypost.auth.sessions import revoke_token, start_session
from waypost.auth.settings import get_auth_settings
from waypost.database import DatabaseSession
from waypost.rate_limits.service import ClientAddress
from waypost.schemas import Page

router = APIRouter(tags=["auth"])
router.include_router(facebook_router.router)
router.include_router(passkey_router.router)
router.include_router(well_known_router.router)


@router.get("/auth/methods")
def get_configured_methods() -> ConfiguredMethodsOutput:
    settings = get_auth_settings()
    return ConfiguredMethodsOutput(
        email=True, facebook=settings.is_facebook_configured, passkey=settings.is_passkey_configured
    )


@router.post("/auth/email/request", status_code=204)
def request_email_code(body: EmailInput, client_address: ClientAddress) -> None:
    send_code(body.email, client_address)


@router.post("/auth/email/verify")
def verify_email_code(body: EmailCodeInput, session: DatabaseSession) -> SignInOutput:
    consume_code(session, body.email, body.code)
    return start_session(session, get_or_create_user(session, "email", body.email))


@router.post("/auth/logout", status_code=204)
def revoke_session(bearer: BearerCredentials, session: DatabaseSession) -> None:
    revoke_token(session, bearer.credentials)


@router.get("/me/sign-in-methods")
def list_sign_in_methods(user: CurrentUser, session: DatabaseSession) -> Page[SignInMethodOutput]:
    items = [SignInMethodOutput.model_validate(row) for row in list_identities(session, user)]
    return Page(items=items, next_cursor=None)


@router.post("/me/sign-in-methods/email")
def add_email_method(
    body: EmailCodeInput, user: LockedUser, session: DatabaseSession
) -> SignInMethodOutput:
    """Takes a code from `POST /auth/email/request`."""
    consume_code(session, body.email, body.code)
    return SignInMethodOutput.model_validate(add_identity(session, user, "email", body.email))


@router.delete("/me/sign-in-methods/{id}", status_code=204)
def remove_sign_in_method(
    identity_id: Annotated[UUID, Path(alias="id")], user: LockedUser, session: DatabaseSession
) -> None:
    remove_identity(session, user, identity_id)
