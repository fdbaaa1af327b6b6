from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware


def allow_preview_origin(app: FastAPI) -> None:
    """Lets the app's browser preview, served from a loopback port, call `app`."""
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
