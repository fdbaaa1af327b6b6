"""Runs the API, the worker and the fakes on temporary resources until stdin closes.

Prints one JSON line with the addresses when they accept requests.
"""

import argparse
import json
import os
import sys

from dev.environment import get_api_url, get_fakes_url, get_port
from dev.isolation import isolate_environment
from dev.processes import start_module, wait_for_port
from dev.seed.service import seed_database_once


def run_isolated_server(*, should_seed: bool) -> None:
    # Every test client signs in from the loopback address, and many as one seeded traveller.
    os.environ.update(HOURLY_CODES_PER_IP_ADDRESS="1000000", HOURLY_CODES_PER_EMAIL="1000000")
    with (
        isolate_environment(),
        start_module("dev.fakes"),
        start_module("dev.worker") as worker,
        start_module("dev.api") as api,
    ):
        if should_seed:
            seed_database_once()
        wait_for_port(get_port("FAKES_PORT"))
        wait_for_port(get_port("API_PORT"))
        description = {
            "apiUrl": get_api_url(),
            "fakesUrl": get_fakes_url(),
            "databaseUrl": os.environ["DATABASE_URL"],
            "mediaUrl": os.environ["MEDIA_URL"],
            "apiPid": api.pid,
            "workerPid": worker.pid,
        }
        print(json.dumps(description), flush=True)
        sys.stdin.read()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--seed", action="store_true", help="write the sample travellers and trips")
    run_isolated_server(should_seed=parser.parse_args().seed)
