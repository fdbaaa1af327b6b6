from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from waypost.database import DatabaseSession
from waypost.errors import ApiError
from waypost.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthOutput(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthOutput:
    try:
        session.execute(select(1))
    except OperationalError as error:
        raise ApiError(503, "database_unavailable", "PostgreSQL is unreachable") from error
    return HealthOutput()
