"""Replaces one value at a time in a valid request with one that storage cannot represent."""

from dataclasses import replace
from urllib.parse import quote

from tests.all_routes.valid_requests import list_operations

INVALID_TEXTS = [
    "a\x00b",
    "NaN",
    "9" * 30,
    "9999-12-31",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00:00+23:59",
    "Mars/Olympus_Mons",
]
INVALID_JSON_VALUES = [*INVALID_TEXTS, "\ud800", float("nan"), float("inf"), 10**30, None]


def replace_each_field(value):
    """Yields copies of the JSON `value` with one scalar replaced by one invalid value."""
    if isinstance(value, dict):
        for name, field_value in value.items():
            yield from (value | {name: variant} for variant in replace_each_field(field_value))
    elif isinstance(value, list):
        yield from ([variant] for variant in replace_each_field(value[0]))
    else:
        yield from INVALID_JSON_VALUES


def build_invalid_variants(request, operation):
    query_names = [
        item["name"] for item in operation.get("parameters", []) if item["in"] == "query"
    ]
    for text in INVALID_TEXTS:
        for name in request.path_parameters:
            yield replace(request, path_parameters=request.path_parameters | {name: quote(text)})
        for name in query_names:
            yield replace(request, query=request.query | {name: text})
    if isinstance(request.body, dict):
        yield from (replace(request, body=body) for body in replace_each_field(request.body))


def test_one_invalid_value_in_valid_request_causes_no_server_error(app, owner, valid_requests):
    for route, operation in list_operations(app).items():
        valid_request = next(request for request in valid_requests if request.route == route)
        for request in build_invalid_variants(valid_request, operation):
            assert request.send(owner).status_code < 500, request

    assert owner.get("/me").status_code == 200
