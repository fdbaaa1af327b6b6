import re
import secrets
import unicodedata

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.media.service import find_stored_keys
from waypost.users.models import AuthProvider, User
from waypost.users.schemas import ProfileInput

MIN_HANDLE_LENGTH = 3
MAX_HANDLE_STEM_LENGTH = 21


def create_user(session: Session, auth_provider: AuthProvider) -> User:
    user = User(auth_provider=auth_provider, handle=f"traveller-{secrets.token_hex(6)}")
    session.add(user)
    session.flush()
    return user


def update_profile(session: Session, user: User, profile: ProfileInput) -> None:
    """Applies `profile` to the locked `user`. The first display name also sets the handle."""
    if profile.display_name is not None:
        if not user.display_name:
            user.handle = _derive_handle(session, profile.display_name) or user.handle
        user.display_name = profile.display_name
    if "avatar_media_key" in profile.model_fields_set:
        key = profile.avatar_media_key
        if key is not None and not find_stored_keys(session, user.id, {key}):
            raise ApiError(422, "media_missing", f"avatarMediaKey {key} has not been uploaded")
        user.avatar_media_key = key
    user.increment_revision()


def _derive_handle(session: Session, display_name: str) -> str | None:
    """Returns an unused handle, or None if `display_name` has too few Latin characters."""
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    stem = re.sub(r"[^a-z0-9]+", "-", ascii_name.lower())[:MAX_HANDLE_STEM_LENGTH].strip("-")
    if len(stem) < MIN_HANDLE_LENGTH:
        return None
    # Serialises concurrent sign-ups that derive the same stem.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(stem))))
    is_taken = session.scalar(select(exists().where(User.handle == stem)))
    return f"{stem}-{secrets.token_hex(4)}" if is_taken else stem
