"""Kills a real API process during uploads, then reads its data through another instance."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from io import BytesIO
from threading import Event
from uuid import uuid4

import httpx2
from PIL import Image

from dev.environment import get_api_url, get_port
from dev.processes import start_module, wait_for_port
from tests.builders import build_jpeg, build_spot

UPLOADER_COUNT = 6
SPOT_COUNT_BEFORE_KILL = 30
TIMEOUT_SECONDS = 60
PHOTO = build_jpeg((1024, 768))


class Uploader:
    """Uploads photos and their spots until the connection fails, and records the outcomes."""

    def __init__(self, owner, trip):
        self.headers = {"Authorization": owner.headers["Authorization"]}
        self.spots_path = f"/trips/{trip['id']}/spots"
        self.sent_keys = set()
        self.acknowledged_keys = set()
        self.acknowledged_spot_ids = set()
        self.has_enough_spots = Event()

    def upload_until_disconnected(self):
        client = httpx2.Client(
            base_url=get_api_url(), headers=self.headers, timeout=TIMEOUT_SECONDS
        )
        with client, suppress(httpx2.TransportError):
            while True:
                self.upload_spot(client)

    def upload_spot(self, client):
        key = str(uuid4())
        self.sent_keys.add(key)
        headers = {"Content-Type": "image/jpeg"}
        client.put(f"/media/{key}", content=PHOTO, headers=headers).raise_for_status()
        self.acknowledged_keys.add(key)
        response = client.put(self.spots_path, json={"spots": [build_spot(key)]})
        self.acknowledged_spot_ids.add(response.json()["spots"][0]["id"])
        if len(self.acknowledged_spot_ids) >= SPOT_COUNT_BEFORE_KILL:
            self.has_enough_spots.set()


def kill_server_during_uploads(uploader):
    with ThreadPoolExecutor(UPLOADER_COUNT) as executor, start_module("dev.api") as server:
        wait_for_port(get_port("API_PORT"))
        uploads = [
            executor.submit(uploader.upload_until_disconnected) for _ in range(UPLOADER_COUNT)
        ]
        uploader.has_enough_spots.wait(TIMEOUT_SECONDS)
        server.kill()
    for upload in uploads:
        upload.result()


def decode_pixels(data):
    return Image.open(BytesIO(data)).tobytes()


def test_killed_server_loses_nothing_that_it_acknowledged(owner):
    uploader = Uploader(owner, owner.create_trip())

    kill_server_during_uploads(uploader)

    # As the app does, repeat only the uploads that got no response.
    for key in uploader.sent_keys - uploader.acknowledged_keys:
        owner.put_media(key, PHOTO).raise_for_status()
    assert len(uploader.acknowledged_spot_ids) >= SPOT_COUNT_BEFORE_KILL
    assert uploader.acknowledged_spot_ids <= {spot["id"] for spot in owner.pull_changes()["spots"]}
    for key in uploader.sent_keys:
        stored_photo = owner.get(f"/media/{key}").raise_for_status().content
        assert decode_pixels(stored_photo) == decode_pixels(PHOTO)
