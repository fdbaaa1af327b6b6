"""Forwards the fakes' routes that a phone needs, because the fakes listen on loopback only."""

from typing import Any

import httpx2
from fastapi import APIRouter
from fastapi.responses import JSONResponse

from dev.environment import get_fakes_url

router = APIRouter(prefix="/fakes", include_in_schema=False)


@router.post("/facebook/tokens")
def forward_facebook_login(login: dict[str, Any]) -> JSONResponse:
    response = httpx2.post(f"{get_fakes_url()}/facebook/tokens", json=login)
    return JSONResponse(response.json(), response.status_code)
