"""The files that `npm run build:web` writes. Each name contains a hash of the content."""

import json
from functools import cache
from mimetypes import guess_type
from pathlib import Path

from fastapi import Request
from fastapi.responses import FileResponse

from waypost.errors import NotFoundError
from waypost.sharing.body_cache import is_gzip_accepted

STATIC_DIRECTORY = Path(__file__).parent / "static"


@cache
def load_manifest() -> dict[str, str]:
    """Maps each asset's name to its file name. Loaded on first use: the API runs without it."""
    manifest_path = STATIC_DIRECTORY / "manifest.json"
    if not manifest_path.exists():
        raise RuntimeError(f"{manifest_path} is missing; run `npm run build:web`")
    manifest: dict[str, str] = json.loads(manifest_path.read_bytes())
    return manifest


def get_asset_url(name: str) -> str:
    return f"/static/{load_manifest()[name]}"


def get_asset_path(name: str) -> Path:
    return STATIC_DIRECTORY / load_manifest()[name]


def build_asset_response(request: Request, file_name: str) -> FileResponse:
    if file_name not in load_manifest().values():
        raise NotFoundError("asset")
    path = STATIC_DIRECTORY / file_name
    gzip_path = STATIC_DIRECTORY / f"{file_name}.gz"
    headers = {"Cache-Control": "public, max-age=31536000, immutable", "Vary": "Accept-Encoding"}
    if is_gzip_accepted(request) and gzip_path.exists():
        path = gzip_path
        headers["Content-Encoding"] = "gzip"
    return FileResponse(path, headers=headers, media_type=guess_type(file_name)[0])
