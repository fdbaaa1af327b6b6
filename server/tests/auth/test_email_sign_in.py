from collections import Counter
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import update

from dev.fakes import inbox
from tests.concurrency import map_concurrently
from waypost.auth.models import EmailCode
from waypost.database import open_transaction

EMAIL = "name@example.com"


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def post_code_request(client, email):
    return client.post("/auth/email/request", json={"email": email})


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


def test_subject_and_html_hold_code_of_text(request_code):
    code = request_code()

    assert code in inbox.messages[0].subject
    assert code in inbox.messages[0].html


def test_wrong_code_is_refused(client, request_code):
    assert verify_code(client, get_wrong_code(request_code())).json()["code"] == "code_incorrect"


@pytest.mark.parametrize(("wrong_count", "expected_error"), [(4, None), (5, "too_many_attempts")])
def test_code_allows_five_attempts(client, request_code, wrong_count, expected_error):
    code = request_code()
    for _ in range(wrong_count):
        verify_code(client, get_wrong_code(code))

    assert verify_code(client, code).json().get("code") == expected_error


def test_concurrent_attempts_are_all_counted(client, request_code):
    wrong_codes = [get_wrong_code(request_code())] * 12

    errors = map_concurrently(lambda code: verify_code(client, code).json()["code"], wrong_codes)

    assert Counter(errors) == {"code_incorrect": 5, "too_many_attempts": 7}


def test_concurrent_uses_of_code_start_one_session(client, request_code):
    responses = map_concurrently(lambda code: verify_code(client, code), [request_code()] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_new_code_resets_attempt_count(client, request_code):
    wrong_code = get_wrong_code(request_code())
    for _ in range(5):
        verify_code(client, wrong_code)

    assert verify_code(client, request_code()).status_code == 200


def test_new_code_invalidates_previous_code(client, request_code):
    previous_code = request_code()
    request_code()

    assert verify_code(client, previous_code).json()["code"] == "code_incorrect"


@pytest.mark.parametrize(("age_minutes", "expected_error"), [(9, None), (10, "code_expired")])
def test_code_expires_after_ten_minutes(client, request_code, age_minutes, expected_error):
    code = request_code()
    with open_transaction() as session:
        expires_at = EmailCode.expires_at - timedelta(minutes=age_minutes)
        session.execute(update(EmailCode).values(expires_at=expires_at))

    assert verify_code(client, code).json().get("code") == expected_error


def test_address_gets_five_codes_an_hour_under_concurrent_requests(client):
    responses = map_concurrently(lambda email: post_code_request(client, email), [EMAIL] * 7)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 2}


def test_codes_per_ip_address_are_rate_limited(client, request_code, override_auth_settings):
    override_auth_settings(HOURLY_CODES_PER_IP_ADDRESS="1")
    request_code()

    assert post_code_request(client, "other@example.com").json()["code"] == "rate_limited"


def test_code_request_does_not_disclose_account(client, owner):
    responses = [post_code_request(client, email) for email in (owner.email, EMAIL)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_wrong_code_does_not_disclose_account(client, owner, request_code):
    known_error = verify_code(client, get_wrong_code(request_code(owner.email)), owner.email)
    unknown_error = verify_code(client, get_wrong_code(request_code()))

    assert known_error.json() == unknown_error.json()


def test_smtp_failure_returns_503(client, monkeypatch):
    monkeypatch.setattr("smtplib.SMTP", Mock(side_effect=ConnectionRefusedError))

    response = post_code_request(client, EMAIL)

    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
