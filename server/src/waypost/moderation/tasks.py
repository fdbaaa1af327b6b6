import textwrap
from uuid import UUID

from procrastinate import RetryStrategy

from waypost.database import open_transaction
from waypost.jobs import job_queue
from waypost.mail import send_email
from waypost.moderation.models import Report
from waypost.settings import get_settings
from waypost.trips.links import build_share_url
from waypost.trips.models import Trip

# The delays add up to more than 2 days.
EMAIL_RETRY_STRATEGY = RetryStrategy(max_attempts=80, wait=30, linear_wait=60)


@job_queue.task(name="send_report_email", retry=EMAIL_RETRY_STRATEGY)
def send_report_email(report_id: str) -> None:
    with open_transaction() as session:
        report = session.get(Report, UUID(report_id))
        if report is None:
            # The report was deleted with its trip or with the reporter's account.
            return
        text = _format_report(report, session.get_one(Trip, report.trip_id))
    send_email(get_settings().support_email, f"Trip reported: {report.reason}", text)


def _format_report(report: Report, trip: Trip) -> str:
    lines = [
        f"Reason: {report.reason}",
        f"Link: {build_share_url(trip.share_slug)}",
        f"Owner id: {trip.owner_id}",
        f"Reporter id: {report.reporter_id}",
        "",
        "Trip title:",
        _quote_text(trip.title),
        "",
        "Reporter's details:",
        _quote_text(report.details) if report.details else "None given.",
        "",
        "To unpublish the trip:",
        f"python -m waypost.moderation unpublish {trip.id}",
    ]
    return "\n".join(lines)


def _quote_text(text: str) -> str:
    """Prefixes each line of a user's `text`, so that none can imitate the server's lines."""
    return textwrap.indent(text, "> ")
