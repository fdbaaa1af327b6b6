from sqlalchemy.orm import Session

from waypost.account.tasks import delete_user_objects
from waypost.auth.email_codes import delete_code
from waypost.auth.identities import list_identities
from waypost.jobs import enqueue_job
from waypost.users.models import User


def delete_user(session: Session, user: User) -> None:
    """Deletes the locked `user`, whose rows cascade, and enqueues the removal of stored objects."""
    for identity in list_identities(session, user):
        if identity.provider == "email":
            delete_code(session, identity.subject)
    enqueue_job(session, delete_user_objects, user_id=str(user.id))
    session.delete(user)
