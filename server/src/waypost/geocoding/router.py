from fastapi import APIRouter, Depends

from waypost.auth.dependencies import get_current_user
from waypost.geocoding.schemas import GeocodeOutput
from waypost.geocoding.service import geocode_position
from waypost.schemas import Latitude, Longitude

router = APIRouter(tags=["geocoding"])


@router.get("/geocode", dependencies=[Depends(get_current_user)])
def get_place(lat: Latitude, lon: Longitude) -> GeocodeOutput:
    return geocode_position(lat, lon)
