from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from waypost.auth.models import Identity
from waypost.errors import ApiError, NotFoundError
from waypost.users.models import AuthProvider, User
from waypost.users.service import create_user

MAX_IDENTITIES_PER_USER = 20


def get_or_create_user(
    session: Session, provider: AuthProvider, subject: str, profile_name: str | None = None
) -> User:
    identity = _lock_identity(session, provider, subject)
    if identity is not None:
        return session.get_one(User, identity.user_id)
    user = create_user(session, provider)
    add_identity(session, user, provider, subject, profile_name)
    return user


def list_identities(session: Session, user: User) -> list[Identity]:
    query = select(Identity).where(Identity.user_id == user.id).order_by(Identity.created_at)
    return list(session.scalars(query))


def add_identity(
    session: Session,
    user: User,
    provider: AuthProvider,
    subject: str,
    profile_name: str | None = None,
) -> Identity:
    """Links `subject` to the locked `user`. Linking it again changes nothing."""
    identity = _lock_identity(session, provider, subject)
    if identity is not None:
        if identity.user_id != user.id:
            raise ApiError(409, "identity_taken", f"{provider} identity belongs to another user")
        return identity
    if len(list_identities(session, user)) >= MAX_IDENTITIES_PER_USER:
        message = f"identity count would exceed MAX_IDENTITIES_PER_USER {MAX_IDENTITIES_PER_USER}"
        raise ApiError(422, "too_many_sign_in_methods", message)
    identity = Identity(
        user_id=user.id, provider=provider, subject=subject, profile_name=profile_name
    )
    session.add(identity)
    session.flush()
    return identity


def remove_identity(session: Session, user: User, identity_id: UUID) -> None:
    """Removes an identity of the locked `user`, unless it is the only one."""
    identities = {identity.id: identity for identity in list_identities(session, user)}
    if identity_id not in identities:
        raise NotFoundError("sign-in method")
    if len(identities) == 1:
        raise ApiError(409, "last_sign_in_method", f"identity {identity_id} is the only one")
    session.delete(identities[identity_id])


def _lock_identity(session: Session, provider: AuthProvider, subject: str) -> Identity | None:
    """Returns the identity, if any. The advisory lock also covers a row that does not exist yet."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"{provider}:{subject}"))))
    return session.scalar(select(Identity).filter_by(provider=provider, subject=subject))
