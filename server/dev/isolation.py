"""A temporary database, media directory and ports, for tests and benchmarks."""

import os
import secrets
import socket
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import make_url

from dev.databases import create_database_if_absent, drop_database, migrate_database
from dev.environment import (
    DEFAULT_DATABASE_URL,
    DEFAULT_PORTS,
    LOOPBACK_HOST,
    get_development_settings,
)
from waypost.database import get_engine


@contextmanager
def isolate_environment() -> Iterator[None]:
    """Points `os.environ` at temporary resources and the fakes, and removes them on exit.

    Of the caller's settings, only the PostgreSQL server of DATABASE_URL is kept.
    """
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    database_url = server_url.set(database=f"waypost_test_{secrets.token_hex(4)}")
    with TemporaryDirectory(prefix="waypost-media-") as media_directory:
        os.environ.update(_find_free_ports())
        os.environ.update(
            get_development_settings(),
            DATABASE_URL=database_url.render_as_string(hide_password=False),
            MEDIA_URL=Path(media_directory).as_uri(),
        )
        create_database_if_absent()
        try:
            migrate_database()
            yield
        finally:
            get_engine().dispose()
            drop_database()


def _find_free_ports() -> dict[str, str]:
    with ExitStack() as stack:
        listeners = {
            name: stack.enter_context(socket.create_server((LOOPBACK_HOST, 0)))
            for name in DEFAULT_PORTS
        }
        return {name: str(listener.getsockname()[1]) for name, listener in listeners.items()}
