from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.auth.models import Identity
from waypost.users.models import AuthProvider, User
from waypost.users.service import create_user


def get_or_create_user(session: Session, provider: AuthProvider, subject: str) -> User:
    user = session.scalar(
        select(User)
        .join(Identity)
        .where(Identity.provider == provider, Identity.subject == subject)
    )
    if user is None:
        user = create_user(session, provider)
        session.add(Identity(user_id=user.id, provider=provider, subject=subject))
    return user
