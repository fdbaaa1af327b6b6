import re

import pytest

EMAIL = "name@example.com"


@pytest.fixture
def request_code(client, fakes_client):
    def request(email=EMAIL):
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        message = fakes_client.get("/messages", params={"to": email}).json()[0]
        return re.search(r"\d{6}", message["text"]).group()

    return request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def test_code_from_smtp_message_starts_session(client, request_code):
    token = verify_code(client, request_code()).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_address_case_and_whitespace_select_same_account(client, request_code):
    expected_user = verify_code(client, request_code()).json()["user"]
    typed_email = " Name@Example.COM "

    response = verify_code(client, request_code(typed_email), typed_email)

    assert response.json()["user"]["id"] == expected_user["id"]


def test_code_with_space_is_accepted(client, request_code):
    code = request_code()

    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_is_single_use(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "code_expired"
