from typing import Annotated

from fastapi import APIRouter, Query

from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.database import DatabaseSession
from waypost.notifications import service
from waypost.notifications.schemas import NotificationPage, PushTokenInput, PushTokenOutput

router = APIRouter(tags=["notifications"])


@router.put("/push-tokens")
def register_push_token(
    body: PushTokenInput, user: LockedUser, session: DatabaseSession
) -> PushTokenOutput:
    return PushTokenOutput.model_validate(service.register_push_token(session, user.id, body))


@router.get("/notifications")
def list_notifications(
    user: CurrentUser, session: DatabaseSession, cursor: Annotated[int, Query(ge=0, lt=2**53)] = 0
) -> NotificationPage:
    return service.list_notifications(session, user.id, cursor)
