from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from waypost.account.deletion import delete_user
from waypost.account.export import build_export
from waypost.auth.dependencies import CurrentUser
from waypost.database import DatabaseSession
from waypost.schemas import ApiModel
from waypost.users.models import User

router = APIRouter(tags=["account"])


class AccountStatus(ApiModel):
    exists: bool


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/me/export", response_class=ZipResponse)
def export_account(user: CurrentUser, session: DatabaseSession) -> ZipResponse:
    archive = build_export(session, user)
    headers = {
        "Content-Length": str(archive.size_bytes),
        "Content-Disposition": 'attachment; filename="waypost-export.zip"',
    }
    return ZipResponse(archive.stream_chunks(), headers=headers)


@router.delete("/me", status_code=204)
def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    delete_user(session, user.id)


@router.get("/accounts/{id}/status")
def get_account_status(id: UUID, session: DatabaseSession) -> AccountStatus:
    """Needs no token, because it confirms a `DELETE /me` whose response was lost."""
    return AccountStatus(exists=session.get(User, id) is not None)
