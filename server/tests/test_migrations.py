import sys

from alembic import command
from alembic.config import Config

from dev.environment import SERVER_DIRECTORY


def test_migrations_match_models(capsys):
    command.check(Config(SERVER_DIRECTORY / "alembic.ini", stdout=sys.stdout))

    assert "No new upgrade operations" in capsys.readouterr().out
