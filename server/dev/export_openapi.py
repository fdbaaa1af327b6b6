"""Rewrites openapi.json from the routes."""

import json

from dev.environment import SERVER_DIRECTORY, apply_development_defaults
from waypost.main import create_app

if __name__ == "__main__":
    apply_development_defaults()
    document = json.dumps(create_app().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", "utf-8")
