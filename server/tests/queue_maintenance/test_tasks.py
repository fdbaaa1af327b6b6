from datetime import timedelta

from sqlalchemy import text

from waypost.database import open_transaction
from waypost.jobs import enqueue_job
from waypost.queue_maintenance.tasks import delete_old_jobs, retry_stalled_jobs
from waypost.worker import run_worker


def insert_job(status, age):
    """Inserts a job whose last event and whose worker's last heartbeat are `age` old."""
    with open_transaction() as session:
        job_id = session.scalar(
            text("""
                WITH worker AS (
                    INSERT INTO procrastinate_workers (last_heartbeat)
                    VALUES (now() - :age) RETURNING id
                )
                INSERT INTO procrastinate_jobs (queue_name, task_name, args, worker_id)
                SELECT 'default', 'delete_expired_windows', '{"timestamp": 0}', id FROM worker
                RETURNING id
            """),
            {"age": age},
        )
        session.execute(text("UPDATE procrastinate_jobs SET status = :status"), {"status": status})
        session.execute(text("UPDATE procrastinate_events SET at = now() - :age"), {"age": age})
    return job_id


def run_task(task):
    with open_transaction() as session:
        enqueue_job(session, task, timestamp=0)
    run_worker(wait=False)


def get_job_status(job_id):
    """Returns None for a deleted job. The worker deletes a job when it succeeds."""
    with open_transaction() as session:
        query = text("SELECT status FROM procrastinate_jobs WHERE id = :id")
        return session.scalar(query, {"id": job_id})


def test_job_of_worker_without_heartbeat_is_completed_by_another_worker():
    job_id = insert_job("doing", age=timedelta(minutes=1))

    run_task(retry_stalled_jobs)
    run_worker(wait=False)

    assert get_job_status(job_id) is None


def test_job_of_live_worker_is_not_retried():
    job_id = insert_job("doing", age=timedelta(0))

    run_task(retry_stalled_jobs)

    assert get_job_status(job_id) == "doing"


def test_failed_job_is_deleted_after_30_days():
    job_id = insert_job("failed", age=timedelta(days=31))

    run_task(delete_old_jobs)

    assert get_job_status(job_id) is None


def test_failed_job_is_kept_for_30_days():
    job_id = insert_job("failed", age=timedelta(days=29))

    run_task(delete_old_jobs)

    assert get_job_status(job_id) == "failed"
