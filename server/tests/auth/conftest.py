import re

import pytest

from waypost.auth.settings import get_auth_settings


@pytest.fixture
def request_code(client, fakes_client):
    def request(email="name@example.com"):
        client.post("/auth/email/request", json={"email": email}).raise_for_status()
        message = fakes_client.get("/messages", params={"to": email}).json()[0]
        return re.search(r"\d{6}", message["text"]).group()

    return request


@pytest.fixture
def issue_facebook_token(fakes_client):
    def issue(**login):
        return fakes_client.post("/facebook/tokens", json=login).raise_for_status().json()

    return issue


@pytest.fixture
def override_auth_settings(monkeypatch):
    def override(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        get_auth_settings.cache_clear()

    yield override
    get_auth_settings.cache_clear()
