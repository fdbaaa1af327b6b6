"""The job worker: `python -m waypost.worker`."""

from procrastinate import PsycopgConnector

from waypost.domains import import_domain_modules
from waypost.jobs import job_queue
from waypost.logs import configure_logging
from waypost.settings import get_settings, validate_settings

JOB_CONCURRENCY = 4


def run_worker(wait: bool = True) -> None:
    """Runs jobs until a signal arrives or, if `wait` is false, until no job is due."""
    configure_logging()
    import_domain_modules("models")
    import_domain_modules("tasks")
    validate_settings()
    with job_queue.replace_connector(PsycopgConnector(conninfo=get_settings().database_url)):
        job_queue.run_worker(concurrency=JOB_CONCURRENCY, delete_jobs="successful", wait=wait)


if __name__ == "__main__":
    run_worker()
