"""Unpublishes or republishes a trip."""

import argparse
import sys

from waypost.database import open_transaction
from waypost.moderation.unpublishing import find_trip, set_unpublished
from waypost.settings import validate_settings


def run_command(argv: list[str]) -> None:
    parser = argparse.ArgumentParser(prog="python -m waypost.moderation", description=__doc__)
    parser.add_argument("action", choices=["unpublish", "republish"])
    parser.add_argument("trip", help="the trip's id, share slug or share URL")
    arguments = parser.parse_args(argv)
    validate_settings()
    with open_transaction() as session:
        trip = find_trip(session, arguments.trip)
        if trip is None:
            raise SystemExit(f"No trip has the id, share slug or share URL {arguments.trip!r}.")
        set_unpublished(session, trip, arguments.action == "unpublish")
    print(f"Trip {trip.id} ({trip.title!r}) is {arguments.action}ed.")


if __name__ == "__main__":
    run_command(sys.argv[1:])
