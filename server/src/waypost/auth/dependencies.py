from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from waypost.auth.sessions import authenticate_token
from waypost.database import DatabaseSession
from waypost.errors import ApiError
from waypost.users.locking import lock_user
from waypost.users.models import User

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_user(bearer: BearerCredentials, session: DatabaseSession) -> User:
    user = authenticate_token(session, bearer.credentials)
    if user is None:
        raise ApiError(
            401,
            "unauthorized",
            "session token is unknown or expired",
            headers={"WWW-Authenticate": "Bearer"},
        )
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


def lock_current_user(user: CurrentUser, session: DatabaseSession) -> User:
    return lock_user(session, user.id)


# For routes that write the caller's data.
LockedUser = Annotated[User, Depends(lock_current_user)]
