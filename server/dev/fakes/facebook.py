"""A fake of Facebook's login dialog, Graph API and Limited Login keys, from their documentation."""

import hmac
import secrets
import time
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm

from waypost.auth.settings import get_auth_settings
from waypost.schemas import ApiModel

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
KEY_ID = secrets.token_hex(20)
# The seed links this Facebook user to the test login.
DEFAULT_USER_ID = "10150000000000001"
DEFAULT_USER_NAME = "Maya Lindqvist"


class LoginInput(ApiModel):
    user_id: str = DEFAULT_USER_ID
    name: str = DEFAULT_USER_NAME
    email: str | None = None
    # With a nonce the login is a Limited Login.
    nonce: str | None = None
    # Defaults to FACEBOOK_APP_ID.
    app_id: str | None = None
    expires_in_seconds: int = 3600


@dataclass(frozen=True)
class Grant:
    login: LoginInput
    app_id: str
    expires_at: int


grants_by_access_token: dict[str, Grant] = {}
router = APIRouter(prefix="/facebook")


@router.post("/tokens")
def issue_token(login: LoginInput) -> dict[str, str]:
    """Replaces the SDK's dialog. The response is a request body for `POST /auth/facebook`."""
    app_id = login.app_id or get_auth_settings().facebook_app_id
    grant = Grant(login, app_id, int(time.time()) + login.expires_in_seconds)
    if login.nonce is not None:
        return {"authenticationToken": sign_claims(_build_claims(grant))}
    access_token = f"EAA{secrets.token_hex(32)}"
    grants_by_access_token[access_token] = grant
    return {"accessToken": access_token}


@router.get("/jwks")
def list_keys() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


@router.get("/graph/debug_token")
def debug_token(input_token: str, access_token: str) -> JSONResponse:
    if access_token != f"{get_auth_settings().facebook_app_id}|{_get_app_secret()}":
        return _build_error(190, "Invalid OAuth access token signature.")
    grant = grants_by_access_token.get(input_token)
    if grant is None:
        error = {"code": 190, "message": "Invalid OAuth access token."}
        return JSONResponse({"data": {"is_valid": False, "scopes": [], "error": error}})
    if grant.app_id != get_auth_settings().facebook_app_id:
        return _build_error(100, "The App_id in the input_token did not match the Viewing App")
    metadata = {
        "app_id": grant.app_id,
        "type": "USER",
        "user_id": grant.login.user_id,
        "expires_at": grant.expires_at,
        "is_valid": grant.expires_at > time.time(),
        "scopes": ["public_profile"],
    }
    return JSONResponse({"data": metadata})


@router.get("/graph/me")
def get_profile(access_token: str, appsecret_proof: str) -> JSONResponse:
    grant = grants_by_access_token.get(access_token)
    if grant is None or grant.expires_at <= time.time():
        return _build_error(190, "Error validating access token.")
    expected_proof = hmac.new(_get_app_secret().encode(), access_token.encode(), "sha256")
    if appsecret_proof != expected_proof.hexdigest():
        return _build_error(100, "Invalid appsecret_proof provided in the API argument.")
    return JSONResponse({"id": grant.login.user_id, "name": grant.login.name})


def sign_claims(claims: dict[str, Any], private_key: rsa.RSAPrivateKey = SIGNING_KEY) -> str:
    return jwt.encode(claims, jwt.Key.load(private_key, "RS256"), headers={"kid": KEY_ID})


def _build_claims(grant: Grant) -> dict[str, Any]:
    return {
        "iss": "https://www.facebook.com",
        "aud": grant.app_id,
        "sub": grant.login.user_id,
        "iat": int(time.time()),
        "exp": grant.expires_at,
        **grant.login.model_dump(include={"nonce", "name", "email"}, exclude_none=True),
    }


def _get_app_secret() -> str:
    return get_auth_settings().facebook_app_secret.get_secret_value()


def _build_error(code: int, message: str) -> JSONResponse:
    error = {"type": "OAuthException", "code": code, "message": message}
    return JSONResponse({"error": error}, 400)
