from uuid import UUID

from sqlalchemy import Exists, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from waypost.errors import ApiError, NotFoundError
from waypost.moderation.models import Block
from waypost.users.models import User


def build_block_condition(user_id: UUID, owner_id_column: InstrumentedAttribute[UUID]) -> Exists:
    """Returns the SQL condition that `user_id` has blocked the user in `owner_id_column`."""
    return exists().where(Block.user_id == user_id, Block.blocked_user_id == owner_id_column)


def list_blocked_users(session: Session, user_id: UUID) -> list[User]:
    query = select(User).join(Block, Block.blocked_user_id == User.id).filter_by(user_id=user_id)
    return list(session.scalars(query.order_by(Block.created_at.desc())))


def block_user(session: Session, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise ApiError(422, "own_account", f"userId {blocked_user_id} is the caller's own id")
    if session.get(User, blocked_user_id) is None:
        raise NotFoundError("user")
    statement = insert(Block).values(user_id=user_id, blocked_user_id=blocked_user_id)
    session.execute(statement.on_conflict_do_nothing())


def unblock_user(session: Session, user_id: UUID, blocked_user_id: UUID) -> None:
    session.execute(delete(Block).filter_by(user_id=user_id, blocked_user_id=blocked_user_id))
