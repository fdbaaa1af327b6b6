import asyncio
import json

import httpx2
import pytest

MEGABYTE = 1024**2
JSON_HEADERS = {"Content-Type": "application/json"}


def build_profile_body(size_bytes):
    return json.dumps({"displayName": "Renamed"}).ljust(size_bytes)


def stream_large_body(traveller, method, path, headers):
    """Offers 20 chunks of 1 MB. Returns the response and the count of chunks that were read."""
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 20:
            chunk_count += 1
            yield b" " * MEGABYTE

    headers = {"Authorization": traveller.headers["Authorization"], **headers}
    request = httpx2.Request(
        method, f"http://testserver{path}", content=generate_chunks(), headers=headers
    )
    response = asyncio.run(httpx2.ASGITransport(traveller.app).handle_async_request(request))
    return response, chunk_count


def test_json_body_of_1_mb_is_accepted(owner):
    response = owner.patch("/me", content=build_profile_body(MEGABYTE), headers=JSON_HEADERS)

    assert response.json()["displayName"] == "Renamed"


def test_json_body_over_1_mb_is_rejected_with_limit(owner):
    response = owner.patch("/me", content=build_profile_body(MEGABYTE + 1), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
    assert str(MEGABYTE) in response.json()["message"]
    assert owner.get("/me").json() == owner.user


@pytest.mark.parametrize(
    ("method", "path", "limit_megabytes"),
    [("PATCH", "/me", 1), ("PUT", "/media/6f1c0c0e-8d5b-4a53-9a53-0d7c1f3b9a11", 8)],
)
def test_chunked_body_is_read_only_until_it_exceeds_limit(owner, method, path, limit_megabytes):
    response, chunk_count = stream_large_body(owner, method, path, headers={})

    assert (response.status_code, chunk_count) == (413, limit_megabytes + 1)


def test_body_with_oversized_content_length_is_not_read(owner):
    headers = {"Content-Length": str(20 * MEGABYTE)}

    response, chunk_count = stream_large_body(owner, "PATCH", "/me", headers)

    assert (response.status_code, chunk_count) == (413, 0)
