from io import BytesIO

import pytest
from PIL import Image

from tests.builders import build_jpeg


def set_avatar(traveller, key):
    return traveller.patch("/me", json={"avatarMediaKey": key}).json()


def test_display_name_is_trimmed(owner):
    assert owner.patch("/me", json={"displayName": " Maya "}).json()["displayName"] == "Maya"


def test_display_name_length_counts_code_points(owner):
    assert owner.patch("/me", json={"displayName": "😀" * 50}).status_code == 200


@pytest.mark.parametrize("display_name", ["  ", "x" * 51, "Ma\x00ya"])
def test_invalid_display_name_is_field_error(owner, display_name):
    response = owner.patch("/me", json={"displayName": display_name})

    assert list(response.json()["fields"]) == ["displayName"]


def test_omitted_fields_stay_unchanged(owner):
    expected_user = set_avatar(owner, owner.upload_photo())

    assert owner.patch("/me", json={}).json() == expected_user


def test_visitor_gets_small_rendition_of_avatar(client, owner):
    user = set_avatar(owner, owner.upload_photo(build_jpeg((1000, 1000))))

    assert Image.open(BytesIO(client.get(user["avatarUrl"]).content)).size == (480, 480)


def test_avatar_url_changes_with_avatar(owner):
    previous_url = set_avatar(owner, owner.upload_photo())["avatarUrl"]

    assert set_avatar(owner, owner.upload_photo())["avatarUrl"] != previous_url


def test_removed_avatar_returns_404(client, owner):
    avatar_url = set_avatar(owner, owner.upload_photo())["avatarUrl"]

    set_avatar(owner, None)

    assert client.get(avatar_url).status_code == 404


def test_photo_of_another_user_is_refused_as_avatar(owner, reader):
    assert set_avatar(reader, owner.upload_photo())["code"] == "media_missing"
