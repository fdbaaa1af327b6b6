from waypost.jobs import job_queue

FINISHED_JOB_RETENTION_HOURS = 30 * 24


# No `lock`: if this job's own worker were killed, no later run could release it.
@job_queue.periodic(cron="* * * * *")
@job_queue.task(name="retry_stalled_jobs", queueing_lock="retry_stalled_jobs")
async def retry_stalled_jobs(timestamp: int) -> None:
    """Requeues the running jobs of each worker that has sent no heartbeat for 30 seconds."""
    for job in await job_queue.job_manager.get_stalled_jobs():
        await job_queue.job_manager.retry_job(job)


@job_queue.periodic(cron="10 3 * * *")
@job_queue.task(name="delete_old_jobs", queueing_lock="delete_old_jobs")
async def delete_old_jobs(timestamp: int) -> None:
    await job_queue.job_manager.delete_old_jobs(
        FINISHED_JOB_RETENTION_HOURS,
        include_failed=True,
        include_cancelled=True,
        include_aborted=True,
    )
