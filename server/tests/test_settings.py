import subprocess
import sys

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.environment import SERVER_DIRECTORY
from dev.processes import STARTUP_TIMEOUT_SECONDS
from waypost.settings import validate_settings


@pytest.mark.parametrize(
    "module_command",
    [
        "uvicorn --factory waypost.main:create_app --host 127.0.0.1 --port 0",
        "waypost.worker",
        "alembic upgrade heads",
    ],
    ids=["API", "worker", "alembic"],
)
def test_process_exits_and_names_each_missing_setting(module_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")
    monkeypatch.setenv("SECRET_KEY", "")

    process = subprocess.run(
        [sys.executable, "-m", *module_command.split()],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )

    assert process.returncode == STARTUP_FAILURE
    assert "DATABASE_URL: Field required; SECRET_KEY: Field required" in process.stderr
    assert "Traceback" not in process.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "too-short"),
        ("DATABASE_URL", "mysql://waypost:password@database.invalid/waypost"),
        ("MEDIA_URL", "file://relative/directory"),
        ("MEDIA_QUOTA_BYTES", "20 GB"),
        ("HOURLY_CODES_PER_EMAIL", "-5"),
    ],
)
def test_invalid_setting_is_named_without_its_value(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as raised:
        validate_settings()

    assert value not in str(raised.value)
