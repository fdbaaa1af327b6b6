import re
from datetime import UTC

from gpxpy.gpx import GPX, GPXTrack, GPXTrackPoint, GPXTrackSegment, GPXWaypoint

from waypost.account.schemas import TripExport

# XML 1.0 cannot represent these characters, even escaped.
INVALID_XML_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_gpx(document: TripExport) -> str:
    """Returns GPX 1.1 with a waypoint for each located spot, and one track that joins them."""
    gpx = GPX()
    gpx.creator = "Waypost"
    gpx.name = document.trip.title
    gpx.description = document.trip.summary
    segment = GPXTrackSegment()
    for day in document.days:
        for spot in day.spots:
            if spot.lat is None:
                continue
            time = spot.local_time.astimezone(UTC)
            name = spot.place_name or f"Day {day.day_index}"
            gpx.waypoints.append(
                GPXWaypoint(spot.lat, spot.lon, time=time, name=name, description=spot.description)
            )
            segment.points.append(GPXTrackPoint(spot.lat, spot.lon, time=time))
    track = GPXTrack(name=document.trip.title)
    track.segments.append(segment)
    gpx.tracks.append(track)
    return INVALID_XML_CHARACTERS.sub("", gpx.to_xml(version="1.1"))
