from unittest.mock import Mock

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.environment import get_fakes_url
from dev.fakes.facebook import sign_claims


@pytest.fixture
def nonce(client):
    return client.post("/auth/facebook/nonce").json()["nonce"]


@pytest.fixture(params=["access_token", "limited_login"])
def sign_in(request, client, issue_facebook_token):
    def sign_in(**login):
        if request.param == "limited_login":
            login |= client.post("/auth/facebook/nonce").json()
        return client.post("/auth/facebook", json=issue_facebook_token(**login))

    return sign_in


@pytest.fixture
def claims(issue_facebook_token, nonce):
    token = issue_facebook_token(nonce=nonce)["authenticationToken"]
    return jwt.decode(token, options={"verify_signature": False})


def post_authentication_token(client, token):
    return client.post("/auth/facebook", json={"authenticationToken": token})


def test_new_user_gets_account_without_profile(sign_in):
    user = sign_in().json()["user"]

    assert (user["authProvider"], user["displayName"]) == ("facebook", "")


def test_returning_user_gets_same_account(sign_in):
    assert sign_in().json()["user"]["id"] == sign_in().json()["user"]["id"]


def test_both_token_kinds_select_same_account(client, issue_facebook_token, nonce):
    expected_user = client.post("/auth/facebook", json=issue_facebook_token()).json()["user"]

    response = client.post("/auth/facebook", json=issue_facebook_token(nonce=nonce))

    assert response.json()["user"] == expected_user


def test_matching_email_address_does_not_merge_accounts(sign_in, owner):
    assert sign_in(email=owner.email).json()["user"]["id"] != owner.user["id"]


def test_token_of_another_app_is_refused(sign_in):
    assert sign_in(appId="2000000000000002").json()["code"] == "facebook_token_invalid"


def test_valid_token_metadata_with_another_app_id_is_refused(client, monkeypatch):
    metadata = {"is_valid": True, "type": "USER", "user_id": "1", "app_id": "2000000000000002"}
    fetch_graph_node = Mock(return_value={"data": metadata})
    monkeypatch.setattr("waypost.auth.facebook._fetch_graph_node", fetch_graph_node)

    response = client.post("/auth/facebook", json={"accessToken": "token"})

    assert response.json()["code"] == "facebook_token_invalid"


def test_expired_token_is_refused(sign_in):
    assert sign_in(expiresInSeconds=-120).json()["code"] == "facebook_token_invalid"


@pytest.mark.parametrize("field", ["accessToken", "authenticationToken"])
def test_malformed_token_is_refused(client, field):
    response = client.post("/auth/facebook", json={field: "not.a.token"})

    assert response.json()["code"] == "facebook_token_invalid"


def test_replayed_nonce_is_refused(client, issue_facebook_token, nonce):
    body = issue_facebook_token(nonce=nonce)
    client.post("/auth/facebook", json=body).raise_for_status()

    assert client.post("/auth/facebook", json=body).json()["code"] == "challenge_expired"


def test_nonce_that_server_did_not_issue_is_refused(client, issue_facebook_token):
    response = client.post("/auth/facebook", json=issue_facebook_token(nonce="client-nonce"))

    assert response.json()["code"] == "challenge_expired"


@pytest.mark.parametrize("invalid_claim", [{"iss": "https://example.com"}, {"nonce": None}])
def test_token_with_invalid_claim_is_refused(client, claims, invalid_claim):
    response = post_authentication_token(client, sign_claims(claims | invalid_claim))

    assert response.json()["code"] == "facebook_token_invalid"


def test_token_signed_by_another_key_is_refused(client, claims):
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    token = sign_claims(claims, private_key)

    assert post_authentication_token(client, token).json()["code"] == "facebook_token_invalid"


def test_failing_facebook_endpoint_returns_503(sign_in, override_auth_settings):
    missing_url = f"{get_fakes_url()}/missing"
    override_auth_settings(FACEBOOK_GRAPH_URL=missing_url, FACEBOOK_JWKS_URL=missing_url)

    response = sign_in()

    assert (response.status_code, response.json()["code"]) == (503, "facebook_unavailable")
