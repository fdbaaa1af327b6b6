from procrastinate import RetryStrategy

from waypost.jobs import job_queue
from waypost.media.storage import get_object_store

RETRY_DELAY_SECONDS = 600


# The job is the only remaining reference to the objects, so its attempts are unlimited.
@job_queue.task(name="delete_user_objects", retry=RetryStrategy(wait=RETRY_DELAY_SECONDS))
def delete_user_objects(user_id: str) -> None:
    store = get_object_store()
    for batch in store.list(f"{user_id}/"):
        store.delete([stored_object["path"] for stored_object in batch])
