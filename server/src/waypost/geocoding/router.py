from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI

from waypost.auth.dependencies import get_current_user
from waypost.geocoding.schemas import GeocodeOutput
from waypost.geocoding.service import geocode_position
from waypost.schemas import Latitude, Longitude


@asynccontextmanager
async def preload_place_data(_app: FastAPI) -> AsyncIterator[None]:
    """Geocodes one position on land, so that no request waits for the data to load."""
    geocode_position(51.5, 0)
    yield


router = APIRouter(tags=["geocoding"], lifespan=preload_place_data)


@router.get("/geocode", dependencies=[Depends(get_current_user)])
def get_place(lat: Latitude, lon: Longitude) -> GeocodeOutput:
    return geocode_position(lat, lon)
