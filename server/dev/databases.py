"""Creates, migrates and drops the database that DATABASE_URL names."""

import os

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.environment import SERVER_DIRECTORY


def create_database_if_absent() -> None:
    name = _get_database_name()
    try:
        with _connect_to_maintenance_database() as connection:
            if not connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL and give your role CREATEDB, or set DATABASE_URL ({reason})."
        ) from None


def migrate_database() -> None:
    command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini"), "heads")


def drop_database() -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with _connect_to_maintenance_database() as connection:
        connection.execute(statement.format(sql.Identifier(_get_database_name())))


def _get_database_name() -> str:
    return str(make_url(os.environ["DATABASE_URL"]).database)


def _connect_to_maintenance_database() -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"], dbname="postgres", autocommit=True, connect_timeout=5
    )
