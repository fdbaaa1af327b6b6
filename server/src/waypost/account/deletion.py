from uuid import UUID

from sqlalchemy.orm import Session

from waypost.account.tasks import delete_user_objects
from waypost.auth.email_codes import delete_code
from waypost.auth.identities import list_identities
from waypost.explore.saved_trips import remove_saves_of_user
from waypost.jobs import enqueue_job
from waypost.users.locking import lock_user


def delete_user(session: Session, user_id: UUID) -> None:
    """Deletes the user, whose rows cascade, and enqueues the removal of their stored objects."""
    # First, because it locks several users in an order that prevents deadlocks.
    remove_saves_of_user(session, user_id)
    user = lock_user(session, user_id)
    for identity in list_identities(session, user):
        if identity.provider == "email":
            delete_code(session, identity.subject)
    enqueue_job(session, delete_user_objects, user_id=str(user.id))
    session.delete(user)
