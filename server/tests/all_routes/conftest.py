from dataclasses import dataclass
from uuid import uuid4

import pytest

from tests.all_routes.valid_requests import build_valid_requests
from tests.builders import build_jpeg, build_spot

EXACT_POSITION = {"lat": 38.713912, "lon": -9.139437}
VALID_FIELD_VALUES = {
    "email": "someone@example.com",
    "code": "123456",
    "postalCode": "1100-148",
    "countryCode": "PT",
    "region": "",
}


@dataclass
class OwnerData:
    identifiers: dict[str, list[str]]
    private_values: dict[str, bytes]


@pytest.fixture
def owner_data(owner):
    """A private trip, a public trip with an edited photo, a postcard and a push token."""
    private_key = owner.upload_photo(build_jpeg(color="crimson"))
    edited_key = owner.upload_photo()
    private_trip = owner.create_trip(title="Confidential title")
    public_trip = owner.create_trip(visibility="public")
    private_spot = build_spot(private_key, description="Confidential description")
    public_spot = build_spot(private_key, editedMediaKey=edited_key, **EXACT_POSITION)
    owner.put_spots(private_trip, [private_spot]).raise_for_status()
    owner.put_spots(public_trip, [public_spot]).raise_for_status()
    owner.put("/push-tokens", json={"token": "owner-phone", "platform": "ios"}).raise_for_status()
    postcard = submit_postcard(owner, private_spot)
    [sign_in_method] = owner.get("/me/sign-in-methods").json()["items"]
    records = [private_trip, public_trip, private_spot, public_spot, postcard, sign_in_method]
    return OwnerData(
        identifiers={
            "id": [*(record["id"] for record in [*records, owner.user]), private_key],
            "spotId": [private_spot["id"], public_spot["id"]],
            "shareSlug": [public_trip["shareSlug"], private_trip["shareSlug"]],
            "handle": [owner.user["handle"], "unused-handle"],
            "originalMediaKey": [private_key],
            "editedMediaKey": [edited_key],
        },
        private_values={
            "title": b"Confidential title",
            "description": b"Confidential description",
            "postal address": b"Confidential Street",
            "e-mail address": owner.email.encode(),
            "exact latitude": str(EXACT_POSITION["lat"]).encode(),
            "private slug": private_trip["shareSlug"].encode(),
            "photo": owner.get(f"/media/{private_key}").content,
            "postcard photo": owner.get(postcard["photoUrl"]).content,
        },
    )


@pytest.fixture
def valid_requests(app, owner_data):
    return build_valid_requests(app, VALID_FIELD_VALUES, owner_data.identifiers)


def submit_postcard(owner, spot):
    postcard = {
        "id": str(uuid4()),
        "spotId": spot["id"],
        "layout": "full_bleed",
        "orientation": "landscape",
        "recipientName": "Ana Silva",
        "line1": "1 Confidential Street",
        "city": "Lisbon",
        "postalCode": "1100-148",
        "countryCode": "PT",
    }
    return owner.post("/postcards", json=postcard).raise_for_status().json()
