"""The job queue. A domain declares its tasks in `tasks.py` with `@job_queue.task(name=...)`."""

from typing import Any

from procrastinate import App, SyncPsycopgConnector
from procrastinate.tasks import Task
from procrastinate.types import JSONValue
from sqlalchemy.orm import Session

# This connector is never opened: enqueue_job passes a connection, and the worker replaces it.
job_queue = App(connector=SyncPsycopgConnector())


def enqueue_job(session: Session, task: Task[Any, Any, Any], **arguments: JSONValue) -> None:
    """Enqueues `task` in the transaction of `session`: it runs only if that commits."""
    connection = session.connection().connection.driver_connection
    task.configure(connection=connection).defer(**arguments)
