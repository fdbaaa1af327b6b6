from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev import phone_routes


def test_forwarded_facebook_token_signs_in(client):
    phone_app = FastAPI()
    phone_app.include_router(phone_routes.router)
    credential = TestClient(phone_app).post("/fakes/facebook/tokens", json={}).json()

    response = client.post("/auth/facebook", json=credential)

    assert response.json()["user"]["authProvider"] == "facebook"
