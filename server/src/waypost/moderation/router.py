from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from waypost.auth.dependencies import CurrentUser
from waypost.database import DatabaseSession
from waypost.moderation import blocks, reports
from waypost.moderation.schemas import ReportInput
from waypost.schemas import Page
from waypost.users.schemas import AuthorOutput

UserIdPath = Annotated[UUID, Path(alias="userId")]

router = APIRouter(tags=["moderation"])


@router.post("/reports", status_code=204)
def create_report(report: ReportInput, user: CurrentUser, session: DatabaseSession) -> None:
    reports.create_report(session, user.id, report)


@router.get("/blocks")
def list_blocked_users(user: CurrentUser, session: DatabaseSession) -> Page[AuthorOutput]:
    """Returns every blocked user in one page, latest block first."""
    blocked_users = blocks.list_blocked_users(session, user.id)
    return Page(items=list(map(AuthorOutput.model_validate, blocked_users)), next_cursor=None)


@router.put("/blocks/{userId}", status_code=204)
def block_user(blocked_user_id: UserIdPath, user: CurrentUser, session: DatabaseSession) -> None:
    blocks.block_user(session, user.id, blocked_user_id)


@router.delete("/blocks/{userId}", status_code=204)
def unblock_user(blocked_user_id: UserIdPath, user: CurrentUser, session: DatabaseSession) -> None:
    blocks.unblock_user(session, user.id, blocked_user_id)
