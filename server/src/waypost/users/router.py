from fastapi import APIRouter, Response
from sqlalchemy import select

from waypost.auth.dependencies import CurrentUser, LockedUser
from waypost.database import DatabaseSession
from waypost.errors import NotFoundError
from waypost.media.responses import JpegResponse
from waypost.media.storage import RenditionSize, read_photo
from waypost.revalidation import IfNoneMatch, build_revalidated_response
from waypost.users import service
from waypost.users.models import User
from waypost.users.schemas import HandlePath, ProfileInput, UserOutput

router = APIRouter(tags=["users"])


@router.get("/me")
def get_profile(user: CurrentUser) -> UserOutput:
    return UserOutput.model_validate(user)


@router.patch("/me")
def update_profile(profile: ProfileInput, user: LockedUser, session: DatabaseSession) -> UserOutput:
    service.update_profile(session, user, profile)
    return UserOutput.model_validate(user)


@router.get("/users/{handle}/avatar", response_class=JpegResponse)
def get_avatar(
    handle: HandlePath, session: DatabaseSession, if_none_match: IfNoneMatch = None
) -> Response:
    user = session.scalar(select(User).where(User.handle == handle))
    if user is None or user.avatar_media_key is None:
        raise NotFoundError("avatar")
    key = user.avatar_media_key
    return build_revalidated_response(
        key.hex, if_none_match, lambda: JpegResponse(read_photo(user.id, key, RenditionSize.SMALL))
    )
