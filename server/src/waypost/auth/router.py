from fastapi import APIRouter

from waypost.auth.dependencies import BearerCredentials
from waypost.auth.email_codes import consume_code, send_code
from waypost.auth.identities import get_or_create_user
from waypost.auth.schemas import EmailCodeInput, EmailInput, SignInOutput
from waypost.auth.sessions import revoke_token, start_session
from waypost.database import DatabaseSession
from waypost.rate_limits.service import ClientAddress

router = APIRouter(tags=["auth"])


@router.post("/auth/email/request", status_code=204)
def request_email_code(
    body: EmailInput, client_address: ClientAddress, session: DatabaseSession
) -> None:
    send_code(session, body.email, client_address)


@router.post("/auth/email/verify")
def verify_email_code(body: EmailCodeInput, session: DatabaseSession) -> SignInOutput:
    consume_code(session, body.email, body.code)
    return start_session(session, get_or_create_user(session, "email", body.email))


@router.post("/auth/logout", status_code=204)
def revoke_session(bearer: BearerCredentials, session: DatabaseSession) -> None:
    revoke_token(session, bearer.credentials)
