"""Purges media in two steps, rows before objects, so that no row outlives its object.

Both steps skip an owner who no longer exists: account deletion removes that owner's objects.
"""

from contextlib import suppress
from uuid import UUID

from procrastinate import RetryStrategy

from waypost.database import open_transaction
from waypost.errors import NotFoundError
from waypost.jobs import enqueue_job, job_queue
from waypost.media.purging import delete_expired_media_rows, find_owners_of_expired_media
from waypost.media.service import find_stored_keys
from waypost.media.storage import delete_photo
from waypost.users.locking import lock_user


@job_queue.periodic(cron="30 3 * * *")
@job_queue.task(name="purge_unreferenced_media", queueing_lock="purge_unreferenced_media")
def purge_unreferenced_media(timestamp: int) -> None:
    with open_transaction() as session:
        owner_ids = find_owners_of_expired_media(session)
    for owner_id in owner_ids:
        with suppress(NotFoundError), open_transaction() as session:
            for key in delete_expired_media_rows(session, owner_id):
                enqueue_job(session, delete_purged_photo, owner_id=str(owner_id), key=str(key))


@job_queue.task(name="delete_purged_photo", retry=RetryStrategy(wait=3600))
def delete_purged_photo(owner_id: str, key: str) -> None:
    """Deletes the objects of `key`, unless the owner has uploaded it again since the purge."""
    with suppress(NotFoundError), open_transaction() as session:
        owner = lock_user(session, UUID(owner_id))
        if not find_stored_keys(session, owner.id, {UUID(key)}):
            delete_photo(owner.id, UUID(key))
