from datetime import timedelta
from uuid import UUID

import pytest
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url

from tests.auth.authenticator import USER_PRESENT, SoftwareAuthenticator

MALFORMED_VALUES = ["A", *map(bytes_to_base64url, [b"\xff\xfe", b"1", b"[]", b"{}", b"\xa0"])]


@pytest.fixture
def authenticator(client):
    """An authenticator whose passkey has created an account."""
    authenticator = SoftwareAuthenticator()
    authenticator.user = authenticator.sign_up(client).raise_for_status().json()["user"]
    return authenticator


def test_registration_creates_account_without_profile(authenticator):
    assert (authenticator.user["authProvider"], authenticator.user["displayName"]) == (
        "passkey",
        "",
    )


def test_user_handle_is_id_of_created_user(client):
    options = client.post("/auth/passkey/register/options").json()
    credential = SoftwareAuthenticator().create_credential(options)

    user = client.post("/auth/passkey/register", json=credential).json()["user"]

    assert UUID(user["id"]).bytes == base64url_to_bytes(options["user"]["id"])


def test_assertion_signs_in_returning_user(client, authenticator):
    assert authenticator.sign_in(client).json()["user"] == authenticator.user


def test_replayed_assertion_is_refused(client, authenticator):
    assertion = authenticator.get_assertion(client.post("/auth/passkey/assert/options").json())
    client.post("/auth/passkey/assert", json=assertion).raise_for_status()

    assert client.post("/auth/passkey/assert", json=assertion).json()["code"] == "challenge_expired"


def test_replayed_registration_is_refused(client):
    options = client.post("/auth/passkey/register/options").json()
    credential = SoftwareAuthenticator().create_credential(options)
    client.post("/auth/passkey/register", json=credential).raise_for_status()

    response = client.post("/auth/passkey/register", json=credential)

    assert response.json()["code"] == "challenge_expired"


def test_expired_challenge_is_refused(client, authenticator, monkeypatch):
    monkeypatch.setattr("waypost.auth.challenges.CHALLENGE_LIFETIME", timedelta(0))

    assert authenticator.sign_in(client).json()["code"] == "challenge_expired"


def test_link_challenge_of_another_user_is_refused(owner, reader):
    options = owner.post("/me/sign-in-methods/passkey/options").json()
    credential = SoftwareAuthenticator().create_credential(options)

    response = reader.post("/me/sign-in-methods/passkey", json=credential)

    assert response.json()["code"] == "challenge_expired"


def test_registration_from_wrong_origin_is_refused(client):
    response = SoftwareAuthenticator("https://example.com").sign_up(client)

    assert response.json()["code"] == "passkey_invalid"


def test_assertion_from_wrong_origin_is_refused(client, authenticator):
    authenticator.origin = "https://example.com"

    assert authenticator.sign_in(client).json()["code"] == "passkey_invalid"


def test_origin_of_configured_android_certificate_is_accepted(client, override_auth_settings):
    digest = bytes(range(224, 256))
    override_auth_settings(ANDROID_CERTIFICATE_FINGERPRINTS=digest.hex(":"))
    authenticator = SoftwareAuthenticator(f"android:apk-key-hash:{bytes_to_base64url(digest)}")

    assert authenticator.sign_up(client).status_code == 200


def test_registration_without_user_verification_is_refused(client):
    authenticator = SoftwareAuthenticator()
    authenticator.flags = USER_PRESENT

    assert authenticator.sign_up(client).json()["code"] == "passkey_invalid"


def test_assertion_without_user_verification_is_refused(client, authenticator):
    authenticator.flags = USER_PRESENT

    assert authenticator.sign_in(client).json()["code"] == "passkey_invalid"


def test_signature_by_another_key_is_refused(client, authenticator):
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert authenticator.sign_in(client).json()["code"] == "passkey_invalid"


def test_repeated_sign_count_is_refused(client, authenticator):
    authenticator.sign_count = 2**32 - 1
    authenticator.sign_in(client).raise_for_status()

    assert authenticator.sign_in(client).json()["code"] == "passkey_invalid"


def test_unregistered_credential_is_refused(client):
    assert SoftwareAuthenticator().sign_in(client).json()["code"] == "passkey_unknown"


def test_registered_credential_id_cannot_sign_up_again(client, authenticator):
    assert authenticator.sign_up(client).json()["code"] == "identity_taken"


@pytest.mark.parametrize("value", MALFORMED_VALUES)
@pytest.mark.parametrize("field", ["clientDataJSON", "attestationObject"])
def test_malformed_registration_is_refused(client, field, value):
    options = client.post("/auth/passkey/register/options").json()
    credential = SoftwareAuthenticator().create_credential(options)
    credential["response"][field] = value

    response = client.post("/auth/passkey/register", json=credential)

    assert response.json()["code"] == "passkey_invalid"


def test_challenges_are_rate_limited(client, override_auth_settings):
    override_auth_settings(HOURLY_CHALLENGES_PER_IP_ADDRESS="1")
    client.post("/auth/passkey/assert/options").raise_for_status()

    assert client.post("/auth/passkey/assert/options").status_code == 429
