from typing import Annotated

from fastapi import APIRouter, Depends

from waypost.auth.dependencies import LockedUser
from waypost.auth.facebook import FacebookLogin, consume_nonce, issue_nonce, verify_token
from waypost.auth.identities import add_identity, get_or_create_user
from waypost.auth.schemas import FacebookNonceOutput, SignInMethodOutput, SignInOutput
from waypost.auth.sessions import start_session
from waypost.auth.settings import get_auth_settings
from waypost.database import DatabaseSession
from waypost.errors import ApiError
from waypost.rate_limits.service import ClientAddress

# Routes declare it first, so that they hold no database session while Facebook responds.
VerifiedLogin = Annotated[FacebookLogin, Depends(verify_token)]


def require_facebook_settings() -> None:
    if not get_auth_settings().is_facebook_configured:
        message = "FACEBOOK_APP_ID or FACEBOOK_APP_SECRET is not set"
        raise ApiError(404, "method_not_configured", message)


router = APIRouter(dependencies=[Depends(require_facebook_settings)])


@router.post("/auth/facebook/nonce")
def create_facebook_nonce(
    client_address: ClientAddress, session: DatabaseSession
) -> FacebookNonceOutput:
    return FacebookNonceOutput(nonce=issue_nonce(session, client_address))


@router.post("/auth/facebook")
def sign_in_with_facebook(login: VerifiedLogin, session: DatabaseSession) -> SignInOutput:
    consume_nonce(session, login)
    user = get_or_create_user(session, "facebook", login.subject, login.name)
    return start_session(session, user)


@router.post("/me/sign-in-methods/facebook")
def add_facebook_method(
    login: VerifiedLogin, user: LockedUser, session: DatabaseSession
) -> SignInMethodOutput:
    consume_nonce(session, login)
    identity = add_identity(session, user, "facebook", login.subject, login.name)
    return SignInMethodOutput.model_validate(identity)
