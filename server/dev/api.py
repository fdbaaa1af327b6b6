"""The development entry point of the API."""

import os

import uvicorn

from dev import phone_routes
from dev.cors import allow_preview_origin
from dev.environment import LOOPBACK_HOST, apply_development_defaults, get_port
from waypost.main import create_app

if __name__ == "__main__":
    apply_development_defaults()
    app = create_app()
    app.include_router(phone_routes.router)
    allow_preview_origin(app)
    host = os.environ.get("API_HOST", LOOPBACK_HOST)
    uvicorn.run(app, host=host, port=get_port("API_PORT"), access_log=False, timeout_keep_alive=75)
