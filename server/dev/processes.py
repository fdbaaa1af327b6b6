"""Starts the development processes as children of a test or a benchmark."""

import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager

from dev.environment import LOOPBACK_HOST, SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 120


@contextmanager
def start_module(module_name: str) -> Iterator[subprocess.Popen[bytes]]:
    """Runs `python -m module_name` with its output on stderr, and kills it on exit."""
    command = [sys.executable, "-m", module_name]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, stdin=subprocess.DEVNULL, stdout=sys.__stderr__
    ) as process:
        try:
            yield process
        finally:
            process.kill()


def wait_for_port(port: int) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(0.05)
    raise TimeoutError(f"port {port} did not open within {STARTUP_TIMEOUT_SECONDS} s")
