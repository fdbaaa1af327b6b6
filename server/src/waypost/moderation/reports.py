from uuid import UUID

from sqlalchemy.orm import Session

from waypost.jobs import enqueue_job
from waypost.moderation.models import Report
from waypost.moderation.schemas import ReportInput
from waypost.moderation.settings import get_moderation_settings
from waypost.moderation.tasks import send_report_email
from waypost.rate_limits.service import enforce_hourly_limit
from waypost.trips.access import get_shared_trip


def create_report(session: Session, reporter_id: UUID, incoming: ReportInput) -> None:
    """Stores the report and enqueues its e-mail to the operator."""
    trip, _ = get_shared_trip(session, incoming.share_slug)
    max_count = get_moderation_settings().hourly_reports_per_user
    enforce_hourly_limit(session, "reports_per_user", str(reporter_id), max_count)
    report = Report(
        reporter_id=reporter_id, trip_id=trip.id, reason=incoming.reason, details=incoming.details
    )
    session.add(report)
    session.flush()
    enqueue_job(session, send_report_email, report_id=str(report.id))
