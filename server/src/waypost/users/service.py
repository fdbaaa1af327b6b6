from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.media.service import find_stored_keys
from waypost.users import handles
from waypost.users.home_area import set_home_area
from waypost.users.models import AuthProvider, User
from waypost.users.schemas import ProfileInput


def create_user(session: Session, auth_provider: AuthProvider, user_id: UUID | None = None) -> User:
    handle = handles.generate_placeholder_handle()
    user = User(id=user_id or uuid4(), auth_provider=auth_provider, handle=handle)
    session.add(user)
    session.flush()
    return user


def update_profile(session: Session, user: User, profile: ProfileInput) -> None:
    """Applies `profile` to the locked `user`.

    The first display name also sets the handle, unless the user has chosen one.
    """
    if profile.handle is not None:
        handles.change_handle(session, user, profile.handle)
    if profile.display_name is not None:
        if not user.display_name and handles.is_placeholder_handle(user.handle):
            user.handle = handles.derive_handle(session, profile.display_name) or user.handle
        user.display_name = profile.display_name
    if "avatar_media_key" in profile.model_fields_set:
        key = profile.avatar_media_key
        if key is not None and not find_stored_keys(session, user.id, {key}):
            raise ApiError(422, "media_missing", f"avatarMediaKey {key} has not been uploaded")
        user.avatar_media_key = key
    if "home_area" in profile.model_fields_set:
        set_home_area(user, profile.home_area)
    user.increment_revision()
