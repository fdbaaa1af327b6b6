from datetime import UTC, datetime

from sqlalchemy import delete

from waypost.auth.models import Challenge, EmailCode, UserSession
from waypost.auth.sessions import SESSION_IDLE_TIMEOUT
from waypost.database import open_transaction
from waypost.jobs import job_queue


@job_queue.periodic(cron="10 * * * *")
@job_queue.task(name="delete_expired_credentials", queueing_lock="delete_expired_credentials")
def delete_expired_credentials(timestamp: int) -> None:
    """Deletes the codes, challenges and sessions that expired before the epoch `timestamp`."""
    now = datetime.fromtimestamp(timestamp, UTC)
    idle_cutoff = now - SESSION_IDLE_TIMEOUT
    with open_transaction() as session:
        session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
        session.execute(delete(Challenge).where(Challenge.expires_at <= now))
        session.execute(delete(UserSession).where(UserSession.last_used_at <= idle_cutoff))
