import pytest

from tests.auth.authenticator import SoftwareAuthenticator
from tests.concurrency import map_concurrently

METHODS_PATH = "/me/sign-in-methods"


def list_methods(traveller):
    return traveller.get(METHODS_PATH).json()["items"]


def remove_method(traveller, method):
    return traveller.delete(f"{METHODS_PATH}/{method['id']}")


@pytest.fixture
def linked_authenticator(owner):
    authenticator = SoftwareAuthenticator()
    authenticator.register_at(owner, f"{METHODS_PATH}/passkey").raise_for_status()
    return authenticator


def test_configured_methods_are_offered(client):
    assert client.get("/auth/methods").json() == {"email": True, "facebook": True, "passkey": True}


def test_unconfigured_methods_are_not_offered(client, override_auth_settings):
    override_auth_settings(FACEBOOK_APP_SECRET="", PASSKEY_RELYING_PARTY_ID="")

    methods = client.get("/auth/methods").json()

    assert methods == {"email": True, "facebook": False, "passkey": False}


@pytest.mark.parametrize("path", ["/auth/facebook", "/auth/passkey/assert/options"])
def test_unconfigured_method_is_refused(client, override_auth_settings, path):
    override_auth_settings(FACEBOOK_APP_ID="", PASSKEY_RELYING_PARTY_ID="")

    assert client.post(path).json()["code"] == "method_not_configured"


def test_methods_are_listed_oldest_first(owner, linked_authenticator, issue_facebook_token):
    owner.post(f"{METHODS_PATH}/facebook", json=issue_facebook_token(name="Liv Owner"))

    assert [(method["provider"], method["label"]) for method in list_methods(owner)] == [
        ("email", owner.email),
        ("passkey", None),
        ("facebook", "Liv Owner"),
    ]


def test_added_email_address_signs_in(client, owner, request_code):
    email = "second@example.com"
    owner.post(f"{METHODS_PATH}/email", json={"email": email, "code": request_code(email)})

    response = client.post("/auth/email/verify", json={"email": email, "code": request_code(email)})

    assert response.json()["user"] == owner.user


def test_email_address_is_not_added_without_its_code(owner):
    body = {"email": "second@example.com", "code": "123456"}

    assert owner.post(f"{METHODS_PATH}/email", json=body).json()["code"] == "code_expired"


def test_added_facebook_account_signs_in(client, owner, issue_facebook_token):
    owner.post(f"{METHODS_PATH}/facebook", json=issue_facebook_token())

    assert client.post("/auth/facebook", json=issue_facebook_token()).json()["user"] == owner.user


def test_added_passkey_signs_in(client, owner, linked_authenticator):
    assert linked_authenticator.sign_in(client).json()["user"] == owner.user


def test_link_options_exclude_existing_passkeys(owner, linked_authenticator):
    options = owner.post(f"{METHODS_PATH}/passkey/options").json()

    expected_id = linked_authenticator.create_credential(options)["id"]
    assert options["excludeCredentials"] == [{"type": "public-key", "id": expected_id}]


def test_adding_same_identity_again_changes_nothing(owner, request_code):
    body = {"email": owner.email, "code": request_code(owner.email)}

    method = owner.post(f"{METHODS_PATH}/email", json=body).json()

    assert list_methods(owner) == [method]


def test_email_address_of_another_account_is_refused(owner, reader, request_code):
    body = {"email": reader.email, "code": request_code(reader.email)}

    assert owner.post(f"{METHODS_PATH}/email", json=body).json()["code"] == "identity_taken"


def test_facebook_identity_of_another_account_is_refused(client, owner, issue_facebook_token):
    client.post("/auth/facebook", json=issue_facebook_token())

    response = owner.post(f"{METHODS_PATH}/facebook", json=issue_facebook_token())

    assert response.json()["code"] == "identity_taken"


def test_method_count_is_limited(owner, issue_facebook_token, monkeypatch):
    monkeypatch.setattr("waypost.auth.identities.MAX_IDENTITIES_PER_USER", 1)

    response = owner.post(f"{METHODS_PATH}/facebook", json=issue_facebook_token())

    assert response.json()["code"] == "too_many_sign_in_methods"


def test_removed_passkey_no_longer_signs_in(client, owner, linked_authenticator):
    remove_method(owner, list_methods(owner)[1])

    assert linked_authenticator.sign_in(client).json()["code"] == "passkey_unknown"


def test_auth_provider_stays_after_first_method_is_removed(owner, linked_authenticator):
    remove_method(owner, list_methods(owner)[0]).raise_for_status()

    assert owner.get("/me").json()["authProvider"] == "email"


def test_last_method_cannot_be_removed(owner):
    assert remove_method(owner, list_methods(owner)[0]).json()["code"] == "last_sign_in_method"


def test_concurrent_removals_leave_one_method(owner, linked_authenticator):
    map_concurrently(lambda method: remove_method(owner, method), list_methods(owner))

    assert len(list_methods(owner)) == 1


def test_method_of_another_user_cannot_be_removed(owner, reader, linked_authenticator):
    assert remove_method(reader, list_methods(owner)[0]).status_code == 404
