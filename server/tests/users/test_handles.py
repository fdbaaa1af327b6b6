import pytest

from tests.auth.authenticator import SoftwareAuthenticator
from tests.concurrency import map_concurrently


def set_handle(traveller, handle):
    return traveller.patch("/me", json={"handle": handle})


def test_first_display_name_sets_handle(create_traveller):
    assert create_traveller("Zoë Müller").user["handle"] == "zoe-muller"


def test_derived_handle_gets_suffix_when_taken(owner, create_traveller):
    set_handle(owner, "maya")

    assert create_traveller("Maya").user["handle"].startswith("maya-")


def test_later_display_name_keeps_handle(owner):
    assert owner.patch("/me", json={"displayName": "Maya"}).json()["handle"] == "olivia-owner"


def test_first_display_name_keeps_chosen_handle(client):
    token = SoftwareAuthenticator().sign_up(client).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"

    response = client.patch("/me", json={"displayName": "Maya", "handle": "wanderer"})

    assert response.json()["handle"] == "wanderer"


@pytest.mark.parametrize("typed_handle", [" @Maya ", "MAYA", "@ maya", "＠ｍａｙａ"])
def test_handle_is_normalized(owner, typed_handle):
    assert set_handle(owner, typed_handle).json()["handle"] == "maya"


@pytest.mark.parametrize("handle", ["", "@ab", "x" * 31, "ma ya", "ma/ya", "-maya", "ma\x00ya"])
def test_invalid_handle_is_field_error(owner, handle):
    response = set_handle(owner, handle)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["handle"])


def test_taken_handle_is_field_error(owner, reader):
    error = set_handle(reader, owner.user["handle"].upper()).json()

    assert (error["code"], list(error["fields"])) == ("handle_taken", ["handle"])


def test_own_handle_is_accepted(owner):
    assert set_handle(owner, owner.user["handle"]).status_code == 200


def test_one_of_concurrent_requests_gets_handle(create_traveller):
    travellers = [create_traveller(f"User{index}") for index in range(5)]

    responses = map_concurrently(lambda traveller: set_handle(traveller, "maya"), travellers)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
