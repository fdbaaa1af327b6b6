"""Every change of an order's status, whether from a response, a webhook or the sender."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from waypost.errors import ApiError
from waypost.notifications.service import notify_sender
from waypost.postcards import partner
from waypost.postcards.models import FailureReason, Postcard, PostcardStatus
from waypost.postcards.quotas import UNCOUNTED_STATUSES, release_server_quota
from waypost.users.models import User

_NEXT_STATUSES: dict[PostcardStatus, tuple[PostcardStatus, ...]] = {
    "submitted": ("printing", "mailed", "failed", "cancelled"),
    "printing": ("mailed", "failed"),
    "mailed": (),
    "failed": (),
    "cancelled": (),
}


def lock_postcard(session: Session, postcard_id: UUID) -> Postcard | None:
    """Reloads the order under its sender's row lock. Returns None if the account is deleted."""
    sender_query = select(User.id).join(Postcard).where(Postcard.id == postcard_id)
    session.execute(sender_query.with_for_update(key_share=True, of=User))
    return session.get(Postcard, postcard_id, populate_existing=True)


def apply_partner_order(session: Session, order: partner.PartnerOrder) -> None:
    postcard = lock_postcard(session, order.reference)
    if postcard is not None:
        postcard.provider_order_id = postcard.provider_order_id or order.order_id
        advance_status(session, postcard, order.status, order.failure_reason)


def advance_status(
    session: Session,
    postcard: Postcard,
    status: PostcardStatus,
    failure_reason: FailureReason | None = None,
) -> None:
    """Sets `status` unless it is a repeat or a step backwards. The caller holds the lock."""
    if status not in _NEXT_STATUSES[postcard.status]:
        return
    postcard.status = status
    if status == "failed":
        postcard.failure_reason = failure_reason or "other"
    if status in UNCOUNTED_STATUSES:
        release_server_quota(session, postcard.id)
    if status in ("mailed", "failed"):
        notify_sender(session, postcard, status)


def cancel_postcard(session: Session, postcard: Postcard) -> None:
    """Cancels the order, or takes the later status that the partner has.

    The caller holds the sender's row lock.
    """
    if postcard.status != "submitted":
        return
    if not postcard.is_send_attempted:
        advance_status(session, postcard, "cancelled")
        return
    # Releases the lock, so that neither sync nor the partner's webhook waits for this request.
    session.commit()
    try:
        apply_partner_order(session, partner.cancel_order(postcard.id))
    except partner.PartnerUnavailableError as error:
        raise ApiError(503, "print_partner_unavailable", str(error)) from error
