"""Writes a migration for the models' changes: `python -m dev.generate_migration ID MESSAGE`."""

import argparse

from alembic import command
from alembic.config import Config

from dev.environment import SERVER_DIRECTORY
from dev.isolation import isolate_environment

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("revision_id", help="the next four-digit number")
    parser.add_argument("message")
    arguments = parser.parse_args()
    with isolate_environment():
        command.revision(
            Config(SERVER_DIRECTORY / "alembic.ini"),
            message=arguments.message,
            rev_id=arguments.revision_id,
            autogenerate=True,
            version_path=str(SERVER_DIRECTORY / "migrations" / "versions"),
        )
