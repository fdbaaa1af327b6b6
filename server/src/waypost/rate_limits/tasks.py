from sqlalchemy import delete, func

from waypost.database import open_transaction
from waypost.jobs import job_queue
from waypost.rate_limits.models import RateLimitWindow


@job_queue.periodic(cron="20 * * * *")
@job_queue.task(name="delete_expired_windows", queueing_lock="delete_expired_windows")
def delete_expired_windows(timestamp: int) -> None:
    with open_transaction() as session:
        session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= func.now()))
