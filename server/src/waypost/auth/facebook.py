"""Verifies the two kinds of token that the Facebook SDK returns."""

import hmac
import logging
from dataclasses import dataclass
from functools import cache
from typing import Any

import httpx2
import jwt
from sqlalchemy.orm import Session

from waypost.auth.challenges import consume_challenge, issue_challenge
from waypost.auth.schemas import FacebookAccessTokenInput, FacebookLimitedLoginInput
from waypost.auth.settings import get_auth_settings
from waypost.errors import ApiError

REQUEST_TIMEOUT_SECONDS = 5
CLOCK_LEEWAY_SECONDS = 60
# Facebook has issued tokens with both values.
LIMITED_LOGIN_ISSUERS = ["https://www.facebook.com", "https://facebook.com"]
NONCE_PURPOSE = "facebook"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class FacebookLogin:
    # The app-scoped user id, which is the same in both kinds of token.
    subject: str
    name: str | None
    # Only a Limited Login token has a nonce.
    nonce: str | None = None


class InvalidFacebookTokenError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(400, "facebook_token_invalid", reason)


class FacebookUnavailableError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(503, "facebook_unavailable", reason)


def issue_nonce(session: Session, client_address: str) -> str:
    return issue_challenge(session, NONCE_PURPOSE, client_address)


def consume_nonce(session: Session, login: FacebookLogin) -> None:
    if login.nonce is not None:
        consume_challenge(session, NONCE_PURPOSE, login.nonce)


def verify_token(body: FacebookAccessTokenInput | FacebookLimitedLoginInput) -> FacebookLogin:
    if isinstance(body, FacebookAccessTokenInput):
        return _verify_access_token(body.access_token)
    return _verify_authentication_token(body.authentication_token)


def _verify_access_token(token: str) -> FacebookLogin:
    settings = get_auth_settings()
    app_token = f"{settings.facebook_app_id}|{settings.facebook_app_secret.get_secret_value()}"
    metadata = _fetch_graph_node("debug_token", app_token, input_token=token)["data"]
    if not metadata.get("is_valid") or metadata.get("type") != "USER":
        raise InvalidFacebookTokenError("accessToken is not a valid user token")
    if metadata.get("app_id") != settings.facebook_app_id:
        raise InvalidFacebookTokenError("accessToken was issued to another app")
    profile = _fetch_graph_node("me", token, fields="name")
    return FacebookLogin(metadata["user_id"], profile.get("name"))


def _fetch_graph_node(path: str, access_token: str, **parameters: str) -> dict[str, Any]:
    settings = get_auth_settings()
    url = f"{str(settings.facebook_graph_url).rstrip('/')}/{path}"
    app_secret = settings.facebook_app_secret.get_secret_value()
    proof = hmac.new(app_secret.encode(), access_token.encode(), "sha256").hexdigest()
    query = {"access_token": access_token, "appsecret_proof": proof, **parameters}
    try:
        response = _get_http_client().get(url, params=query)
        body: dict[str, Any] = response.json()
    except (httpx2.HTTPError, ValueError) as error:
        # The exception's text may hold the URL, and therefore the tokens.
        raise FacebookUnavailableError(f"/{path} failed with {type(error).__name__}") from None
    if response.is_success:
        return body
    error_code = body.get("error", {}).get("code")
    reason = f"/{path} returned status {response.status_code}, error.code {error_code}"
    logger.warning("Graph API %s", reason)
    # 100: the token was issued to another app. 190: it is malformed, expired or revoked.
    if error_code in (100, 190):
        raise InvalidFacebookTokenError(reason)
    raise FacebookUnavailableError(reason)


def _verify_authentication_token(token: str) -> FacebookLogin:
    settings = get_auth_settings()
    try:
        claims = jwt.decode(
            token,
            _get_jwks_client(str(settings.facebook_jwks_url)).get_signing_key_from_jwt(token),
            algorithms=["RS256"],
            audience=settings.facebook_app_id,
            issuer=LIMITED_LOGIN_ISSUERS,
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise FacebookUnavailableError("request to FACEBOOK_JWKS_URL failed") from error
    except jwt.PyJWTError as error:
        reason = f"authenticationToken failed with {type(error).__name__}"
        raise InvalidFacebookTokenError(reason) from None
    return FacebookLogin(claims["sub"], claims.get("name"), claims["nonce"])


@cache
def _get_http_client() -> httpx2.Client:
    return httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS)


@cache
def _get_jwks_client(url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(url, timeout=REQUEST_TIMEOUT_SECONDS)
