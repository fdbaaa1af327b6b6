from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

from waypost.settings import get_settings

POOL_SIZE = 10
CONNECT_TIMEOUT_SECONDS = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


@cache
def get_engine() -> Engine:
    url = make_url(get_settings().database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url,
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Statement parameters hold addresses and must not reach the log through an exception.
        hide_parameters=True,
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Yields a session that commits on success and rolls back on an exception."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


def open_request_transaction() -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent. Without max_concurrency, requests
# waiting for a connection could occupy every thread that the connections' holders need.
DatabaseSession = Annotated[
    Session, Depends(open_request_transaction, scope="function", max_concurrency=POOL_SIZE)
]
