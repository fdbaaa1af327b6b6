"""Builds valid requests for every route from its OpenAPI description."""

import itertools
import json
import re
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from fastapi.routing import iter_route_contexts

from tests.builders import build_jpeg

DEFAULT_VALUES_BY_TYPE = {"string": "text", "integer": 1, "number": 0.5, "boolean": True}
# Serialised as the current time, so that each edit wins over the stored record.
SEND_TIME = object()


@dataclass(frozen=True)
class ApiRequest:
    route: str
    path_parameters: dict
    query: dict
    body: Any

    def send(self, client):
        method, path_template = self.route.split()
        url = path_template.format_map(self.path_parameters)
        if not isinstance(self.body, dict):
            return client.request(method, url, params=self.query, content=self.body)
        # The client's own JSON encoder rejects NaN and lone surrogates.
        content = json.dumps(self.body, default=lambda _: datetime.now(UTC).isoformat())
        headers = {"Content-Type": "application/json"}
        return client.request(method, url, params=self.query, content=content, headers=headers)


def build_valid_requests(app, field_values, identifiers):
    """Returns a request for each route and each combination of the `identifiers` that it takes.

    `identifiers` maps a parameter or field name to its candidates. `field_values` maps the name
    of any other field to a valid value, where the default of its type is not one.
    """
    schemas = app.openapi()["components"]["schemas"]
    requests = []
    for route, operation in list_operations(app).items():
        path_names = re.findall(r"{(\w+)}", route)
        for combination in itertools.product(*identifiers.values()):
            values = field_values | dict(zip(identifiers, combination, strict=True))
            request = ApiRequest(
                route,
                path_parameters={name: values.get(name, values["id"]) for name in path_names},
                query=build_query(operation, schemas, values),
                body=build_body(operation, schemas, values),
            )
            if request not in requests:
                requests.append(request)
    return requests


def list_operations(app):
    """Maps each route to its OpenAPI operation, which is empty for a page."""
    paths = app.openapi()["paths"]
    return {
        f"{method} {route.path}": paths.get(route.path, {}).get(method.lower(), {})
        for route in iter_route_contexts(app.routes)
        for method in sorted(route.methods - {"HEAD"})
    }


def build_query(operation, schemas, values):
    return {
        parameter["name"]: build_value(parameter["name"], parameter["schema"], schemas, values)
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query" and parameter["required"]
    }


def build_body(operation, schemas, values):
    if "requestBody" not in operation:
        return None
    content = operation["requestBody"]["content"]
    if "image/jpeg" in content:
        return build_jpeg(color="black")
    return build_value(None, content["application/json"]["schema"], schemas, values)


def build_value(name, schema, schemas, values):
    if name in values:
        return values[name]
    match schema:
        case {"$ref": reference}:
            return build_value(name, schemas[reference.rpartition("/")[2]], schemas, values)
        case {"anyOf": [first_schema, *_]}:
            return build_value(name, first_schema, schemas, values)
        case {"const": value} | {"enum": [value, *_]} | {"examples": [value, *_]}:
            return value
        case {"items": item_schema}:
            return [build_value(None, item_schema, schemas, values)]
        case {"properties": properties}:
            return {
                field_name: build_value(field_name, field_schema, schemas, values)
                for field_name, field_schema in properties.items()
            }
        case {"format": "date-time"}:
            return SEND_TIME
        case {"format": "date"}:
            return "2024-05-01"
        case {"format": "uuid"}:
            return values["id"]
    return DEFAULT_VALUES_BY_TYPE[schema["type"]]
