from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest
from PIL import Image

from tests.builders import build_jpeg
from tests.postcards.orders import (
    build_order,
    create_postcard,
    list_job_arguments,
    list_postcards,
    post_order,
)
from waypost.postcards import service
from waypost.postcards.tasks import send_postcard
from waypost.settings import validate_settings


def test_valid_order_is_submitted(owner, postcard):
    assert postcard["status"] == "submitted"
    assert list_postcards(owner) == [postcard]


def test_order_copies_the_place_of_its_spot(postcard):
    assert (postcard["caption"], postcard["placeCountryCode"]) == ("Lisbon, Portugal", "PT")


def test_order_takes_the_date_at_the_offset_of_its_spot(owner):
    spot = owner.create_spot(
        owner.create_trip(), takenAt="2024-05-01T20:00:00Z", utcOffsetMinutes=540
    )

    assert create_postcard(owner, spot)["localDate"] == "2024-05-02"


def test_job_carries_only_the_postcard_id(postcard):
    assert list_job_arguments() == [{"postcard_id": postcard["id"]}]


def test_double_tap_yields_one_order_at_the_partner(owner, spot, partner_orders):
    order = build_order(spot, postalCode="bs14st")

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: owner.post("/postcards", json=order), range(2)))
    for arguments in list_job_arguments():
        send_postcard(**arguments)

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_postcards(owner)) == len(partner_orders) == 1


def test_repeat_succeeds_after_the_spot_is_deleted(owner, spot, postcard):
    owner.delete(f"/spots/{spot['id']}")

    assert create_postcard(owner, spot, id=postcard["id"]) == postcard


def test_same_id_with_other_content_returns_409(owner, spot, postcard):
    assert post_order(owner, spot, id=postcard["id"], message="Other").status_code == 409


def test_id_of_another_sender_returns_409(reader, spot, postcard):
    assert post_order(reader, spot, id=postcard["id"]).status_code == 409


def test_spot_of_another_user_returns_404(reader, spot):
    assert post_order(reader, spot).status_code == 404


def test_order_is_hidden_from_other_users(reader, postcard):
    assert list_postcards(reader) == []
    assert reader.get(postcard["photoUrl"]).status_code == 404


def test_order_keeps_the_edited_photo_after_its_trip_is_deleted(owner, media_directory):
    key = owner.upload_photo(build_jpeg(color="red"))
    expected_photo = owner.get(f"/media/{key}").content
    trip = owner.create_trip()
    postcard = create_postcard(owner, owner.create_spot(trip, editedMediaKey=key))

    owner.delete(f"/trips/{trip['id']}")

    copy_path = media_directory / owner.user["id"] / "postcards" / postcard["id"] / "full.jpg"
    assert owner.get(postcard["photoUrl"]).content == copy_path.read_bytes() == expected_photo


def test_photo_is_served_as_a_thumbnail(owner):
    key = owner.upload_photo(build_jpeg(size=(1200, 800)))
    postcard = create_postcard(owner, owner.create_spot(owner.create_trip(), editedMediaKey=key))

    response = owner.get(postcard["photoUrl"], params={"maxEdgePx": 480})

    assert Image.open(BytesIO(response.content)).size == (480, 320)


def test_list_is_paginated_newest_first(owner, spot, monkeypatch):
    monkeypatch.setattr(service, "POSTCARD_PAGE_SIZE", 2)
    postcards = [create_postcard(owner, spot) for _ in range(3)]

    first_page = owner.get("/postcards").json()
    last_page = owner.get("/postcards", params={"cursor": first_page["nextCursor"]}).json()

    assert first_page["items"] + last_page["items"] == postcards[::-1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    "name", ["PRINT_PARTNER_URL", "PRINT_PARTNER_API_KEY", "PRINT_PARTNER_WEBHOOK_SECRET"]
)
def test_startup_names_a_missing_partner_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=name):
        validate_settings()


def test_get_postcard_returns_the_order(owner, postcard):
    assert owner.get(f"/postcards/{postcard['id']}").json() == postcard
