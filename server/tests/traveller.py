from uuid import uuid4

from fastapi.testclient import TestClient

from tests.builders import build_jpeg, build_spot, build_trip


class Traveller(TestClient):
    """A signed-in client that creates its records through the API."""

    def upload_photo(self, data=None):
        key = str(uuid4())
        self.put_media(key, data or build_jpeg()).raise_for_status()
        return key

    def put_media(self, key, data):
        return self.put(f"/media/{key}", content=data, headers={"Content-Type": "image/jpeg"})

    def put_trip(self, trip):
        return self.put(f"/trips/{trip['id']}", json=trip)

    def put_spots(self, trip, spots):
        return self.put(f"/trips/{trip['id']}/spots", json={"spots": spots})

    def create_trip(self, **fields):
        return self.put_trip(build_trip(**fields)).raise_for_status().json()

    def create_spot(self, trip, **fields):
        response = self.put_spots(trip, [build_spot(self.upload_photo(), **fields)])
        return response.raise_for_status().json()["spots"][0]

    def pull_changes(self, cursor=0):
        return self.get("/sync/changes", params={"cursor": cursor}).raise_for_status().json()
