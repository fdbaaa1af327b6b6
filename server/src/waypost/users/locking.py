from uuid import UUID

from sqlalchemy.orm import Session

from waypost.errors import NotFoundError
from waypost.users.models import User


def lock_user(session: Session, user_id: UUID) -> User:
    """Reloads the user `FOR NO KEY UPDATE`, which serialises all writes to that user's data.

    Revisions therefore commit in ascending order, and a pull by cursor skips none.
    """
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError("user")
    return user
