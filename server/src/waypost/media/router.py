from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body

from waypost.auth.dependencies import CurrentUser
from waypost.database import DatabaseSession
from waypost.errors import NotFoundError
from waypost.media.responses import JpegResponse
from waypost.media.schemas import RenditionSizeQuery
from waypost.media.service import find_stored_keys, store_photo
from waypost.media.storage import read_photo

router = APIRouter(tags=["media"])


@router.put("/media/{key}", status_code=204)
def upload_media(
    key: UUID,
    data: Annotated[bytes, Body(media_type="image/jpeg")],
    user: CurrentUser,
    session: DatabaseSession,
) -> None:
    store_photo(session, user.id, key, data)


@router.get("/media/{key}", response_class=JpegResponse)
def get_media(
    key: UUID, user: CurrentUser, session: DatabaseSession, size: RenditionSizeQuery = None
) -> JpegResponse:
    if not find_stored_keys(session, user.id, {key}):
        raise NotFoundError("media")
    return JpegResponse(read_photo(user.id, key, size))
