from importlib import import_module
from pathlib import Path
from pkgutil import iter_modules

import uvicorn
from fastapi import FastAPI

from dev.cors import allow_preview_origin
from dev.environment import LOOPBACK_HOST, get_port


def create_fakes_server() -> uvicorn.Server:
    """Serves the `router` of every other module of this package, on the loopback interface."""
    app = FastAPI(openapi_url=None)
    for module in iter_modules([str(Path(__file__).parent)]):
        if module.name not in ("app", "__main__"):
            app.include_router(import_module(f"dev.fakes.{module.name}").router)
    allow_preview_origin(app)
    port = get_port("FAKES_PORT")
    return uvicorn.Server(
        uvicorn.Config(app, LOOPBACK_HOST, port, log_level="warning", timeout_keep_alive=75)
    )
