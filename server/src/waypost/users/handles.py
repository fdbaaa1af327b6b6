import re
import secrets
import unicodedata

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.users.models import User
from waypost.users.schemas import MIN_HANDLE_LENGTH

MAX_HANDLE_STEM_LENGTH = 21


def generate_placeholder_handle() -> str:
    return f"traveller-{secrets.token_hex(6)}"


def is_placeholder_handle(handle: str) -> bool:
    return re.fullmatch(r"traveller-[0-9a-f]{12}", handle) is not None


def change_handle(session: Session, user: User, handle: str) -> None:
    if handle != user.handle and not _reserve_handle(session, handle):
        message = f"handle {handle} belongs to another user"
        raise ApiError(409, "handle_taken", message, {"handle": message})
    user.handle = handle


def derive_handle(session: Session, display_name: str) -> str | None:
    """Returns an unused handle, or None if `display_name` has too few Latin characters."""
    ascii_name = unicodedata.normalize("NFKD", display_name).encode("ascii", "ignore").decode()
    stem = re.sub(r"[^a-z0-9]+", "-", ascii_name.lower())[:MAX_HANDLE_STEM_LENGTH].strip("-")
    if len(stem) < MIN_HANDLE_LENGTH:
        return None
    return stem if _reserve_handle(session, stem) else f"{stem}-{secrets.token_hex(4)}"


def _reserve_handle(session: Session, handle: str) -> bool:
    """Returns whether `handle` is unused. Concurrent requests for it wait until the commit."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(handle))))
    return not session.scalar(select(exists().where(User.handle == handle)))
