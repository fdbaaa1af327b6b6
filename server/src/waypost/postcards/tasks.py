import logging
from uuid import UUID

from procrastinate import BaseRetryStrategy, RetryDecision
from procrastinate.jobs import Job
from typst import TypstError

from waypost.database import open_transaction
from waypost.jobs import job_queue
from waypost.postcards import partner
from waypost.postcards.models import Postcard
from waypost.postcards.photos import read_postcard_photo
from waypost.postcards.rendering import render_pdf
from waypost.postcards.statuses import advance_status, apply_partner_order, lock_postcard

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 3600

logger = logging.getLogger(__name__)


class UnlimitedBackoff(BaseRetryStrategy):
    """Has no attempt limit: after an unanswered request only the partner knows the status."""

    def get_retry_decision(self, *, exception: BaseException, job: Job) -> RetryDecision:
        delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**job.attempts, MAX_RETRY_DELAY_SECONDS)
        logger.warning("job_id=%s retry_delay_seconds=%d %r", job.id, delay_seconds, exception)
        return RetryDecision(retry_in={"seconds": delay_seconds})


@job_queue.task(name="send_postcard", retry=UnlimitedBackoff())
def send_postcard(postcard_id: str) -> None:
    """Renders the order and sends it to the partner. Safe to repeat from any point."""
    with open_transaction() as session:
        postcard = session.get(Postcard, UUID(postcard_id))
    if postcard is None or postcard.status != "submitted" or postcard.provider_order_id:
        return
    try:
        pdf = render_pdf(postcard, read_postcard_photo(postcard))
    except TypstError:
        # The diagnostic is not logged because it can quote the address.
        logger.error("postcard_id=%s raised TypstError", postcard_id)
        if postcard.is_send_attempted:
            raise RuntimeError("rendering failed for an order that the partner may have") from None
        _record_render_failure(postcard.id)
        return
    if _record_send_attempt(postcard.id):
        order = partner.create_order(postcard, pdf)
        with open_transaction() as session:
            apply_partner_order(session, order)


def _record_render_failure(postcard_id: UUID) -> None:
    with open_transaction() as session:
        if postcard := lock_postcard(session, postcard_id):
            advance_status(session, postcard, "failed", "print_error")


def _record_send_attempt(postcard_id: UUID) -> bool:
    """Returns False if the order was cancelled or deleted while it was being rendered."""
    with open_transaction() as session:
        postcard = lock_postcard(session, postcard_id)
        if postcard is None or postcard.status != "submitted":
            return False
        postcard.is_send_attempted = True
        return True
