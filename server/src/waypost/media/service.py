from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, select
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.media.jpeg import sanitize_photo
from waypost.media.models import Media
from waypost.media.storage import get_photo_path, write_object
from waypost.settings import get_settings
from waypost.users.locking import lock_user

_STORED_KEYS = select(Media.key).where(
    Media.owner_id == bindparam("owner_id"), Media.key == any_(bindparam("keys", type_=ARRAY(Uuid)))
)


def find_stored_keys(session: Session, owner_id: UUID, keys: set[UUID]) -> set[UUID]:
    """Returns the subset of `keys` that `owner_id` has uploaded."""
    return set(session.scalars(_STORED_KEYS, {"owner_id": owner_id, "keys": list(keys)}))


def store_photo(session: Session, owner_id: UUID, key: UUID, data: bytes) -> None:
    """Stores `data` under `key`. A key is written once; a repeat only postpones its purge."""
    photo = sanitize_photo(data)
    lock_user(session, owner_id)
    if stored := session.get(Media, (owner_id, key)):
        stored.last_used_at = func.now()
        return
    _enforce_quota(session, owner_id, len(photo))
    write_object(get_photo_path(owner_id, key), photo)
    session.add(Media(owner_id=owner_id, key=key, size_bytes=len(photo)))


def _enforce_quota(session: Session, owner_id: UUID, added_bytes: int) -> None:
    used_bytes = session.scalar(select(func.sum(Media.size_bytes)).filter_by(owner_id=owner_id))
    quota_bytes = get_settings().media_quota_bytes
    if (used_bytes or 0) + added_bytes > quota_bytes:
        message = f"stored media would exceed MEDIA_QUOTA_BYTES {quota_bytes}"
        raise ApiError(413, "media_quota_exceeded", message)
