from fastapi import Response

from waypost.trips.models import Trip


def restrict_indexing(response: Response, trip: Trip) -> Response:
    """Marks `response` as `noindex` unless `trip` is public."""
    if trip.visibility != "public":
        response.headers["X-Robots-Tag"] = "noindex"
    return response
