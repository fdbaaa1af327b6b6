from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, joinedload

from waypost.notifications.models import Notification, NotificationKind, PushToken
from waypost.notifications.schemas import NotificationOutput, NotificationPage, PushTokenInput
from waypost.postcards.models import Postcard
from waypost.rate_limits.service import enforce_hourly_limit
from waypost.users.locking import lock_user

NOTIFICATION_PAGE_SIZE = 100
MAX_NEW_PUSH_TOKENS_PER_HOUR = 20


def register_push_token(session: Session, user_id: UUID, body: PushTokenInput) -> PushToken:
    """Stores the token unless it is known. The caller holds the row lock from `lock_user`."""
    push_token = session.get(PushToken, (user_id, body.token))
    if push_token is None:
        enforce_hourly_limit(session, "new_push_tokens", str(user_id), MAX_NEW_PUSH_TOKENS_PER_HOUR)
        last_id = session.scalar(select(func.max(Notification.id)).filter_by(user_id=user_id))
        push_token = PushToken(user_id=user_id, initial_cursor=last_id or 0, **body.model_dump())
        session.add(push_token)
    return push_token


def notify_sender(session: Session, postcard: Postcard, kind: NotificationKind) -> None:
    # The id is drawn under the lock, so a user's ids commit in order and no cursor skips one.
    lock_user(session, postcard.sender_id)
    session.add(Notification(user_id=postcard.sender_id, postcard_id=postcard.id, kind=kind))


def list_notifications(session: Session, user_id: UUID, cursor: int) -> NotificationPage:
    """Returns a page of the notifications with an id above `cursor`, oldest first."""
    notifications = session.scalars(
        select(Notification)
        .options(joinedload(Notification.postcard))
        .where(Notification.user_id == user_id, Notification.id > cursor)
        .order_by(Notification.id)
        .limit(NOTIFICATION_PAGE_SIZE + 1)
    ).all()
    page = notifications[:NOTIFICATION_PAGE_SIZE]
    return NotificationPage(
        items=[NotificationOutput.model_validate(notification) for notification in page],
        next_cursor=page[-1].id if page else cursor,
        has_more=len(notifications) > len(page),
    )
