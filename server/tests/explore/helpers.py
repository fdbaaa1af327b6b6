from tests.builders import LISBON


def publish_trip(traveller, spot_fields=LISBON, **trip_fields):
    """Creates a trip with one spot; it is public unless `trip_fields` sets the visibility."""
    trip = traveller.create_trip(**{"visibility": "public", **trip_fields})
    traveller.create_spot(trip, **spot_fields)
    return trip


def get_page(traveller, path="/explore", **params):
    return traveller.get(path, params=params).raise_for_status().json()


def list_cards(traveller, path="/explore", **params):
    return get_page(traveller, path, **params)["items"]


def list_titles(traveller, path="/explore", **params):
    return [card["title"] for card in list_cards(traveller, path, **params)]


def save_trip(traveller, trip):
    return traveller.put(f"/saved-trips/{trip['shareSlug']}")


def unsave_trip(traveller, trip):
    return traveller.delete(f"/saved-trips/{trip['shareSlug']}")
