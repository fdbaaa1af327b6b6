"""Finds and deletes the rows of media that nothing has referenced for the retention period."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select
from sqlalchemy.orm import Session

from waypost.media.models import Media
from waypost.trips.models import Spot
from waypost.users.locking import lock_user
from waypost.users.models import User

UNREFERENCED_MEDIA_RETENTION = timedelta(days=21)

_IS_EXPIRED = (
    (Media.last_used_at < func.now() - UNREFERENCED_MEDIA_RETENTION)
    & ~exists().where(Spot.owner_id == Media.owner_id, Spot.original_media_key == Media.key)
    & ~exists().where(Spot.owner_id == Media.owner_id, Spot.edited_media_key == Media.key)
    & ~exists().where(User.id == Media.owner_id, User.avatar_media_key == Media.key)
)


def find_owners_of_expired_media(session: Session) -> list[UUID]:
    return list(session.scalars(select(Media.owner_id).where(_IS_EXPIRED).distinct()))


def delete_expired_media_rows(session: Session, owner_id: UUID) -> list[UUID]:
    """Returns the deleted keys. The owner's lock excludes writes that add a reference."""
    lock_user(session, owner_id)
    statement = delete(Media).where(Media.owner_id == owner_id, _IS_EXPIRED)
    return list(session.scalars(statement.returning(Media.key)))
