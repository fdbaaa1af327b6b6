from fastapi import APIRouter, Depends

from waypost.auth import passkeys
from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.auth.passkey_schemas import (
    PasskeyAssertionInput,
    PasskeyCreationOptions,
    PasskeyRegistrationInput,
    PasskeyRequestOptions,
)
from waypost.auth.schemas import SignInMethodOutput, SignInOutput
from waypost.auth.sessions import start_session
from waypost.auth.settings import get_auth_settings
from waypost.database import DatabaseSession
from waypost.errors import ApiError
from waypost.rate_limits.service import ClientAddress


def require_passkey_settings() -> None:
    if not get_auth_settings().is_passkey_configured:
        raise ApiError(404, "method_not_configured", "PASSKEY_RELYING_PARTY_ID is not set")


router = APIRouter(dependencies=[Depends(require_passkey_settings)])


@router.post("/auth/passkey/register/options")
def create_passkey_sign_up_options(
    client_address: ClientAddress, session: DatabaseSession
) -> PasskeyCreationOptions:
    return passkeys.start_sign_up(session, client_address)


@router.post("/auth/passkey/register")
def sign_up_with_passkey(
    credential: PasskeyRegistrationInput, session: DatabaseSession
) -> SignInOutput:
    return start_session(session, passkeys.finish_sign_up(session, credential))


@router.post("/auth/passkey/assert/options")
def create_passkey_sign_in_options(
    client_address: ClientAddress, session: DatabaseSession
) -> PasskeyRequestOptions:
    return passkeys.start_sign_in(session, client_address)


@router.post("/auth/passkey/assert")
def sign_in_with_passkey(
    credential: PasskeyAssertionInput, session: DatabaseSession
) -> SignInOutput:
    return start_session(session, passkeys.finish_sign_in(session, credential))


@router.post("/me/sign-in-methods/passkey/options")
def create_passkey_link_options(
    user: CurrentUser, client_address: ClientAddress, session: DatabaseSession
) -> PasskeyCreationOptions:
    return passkeys.start_link(session, user, client_address)


@router.post("/me/sign-in-methods/passkey")
def add_passkey_method(
    credential: PasskeyRegistrationInput, user: LockedUser, session: DatabaseSession
) -> SignInMethodOutput:
    return SignInMethodOutput.model_validate(passkeys.finish_link(session, user, credential))
