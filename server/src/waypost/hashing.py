import hmac

from waypost.settings import get_settings


def hash_with_secret_key(value: str) -> str:
    """Returns an HMAC of `value`. A plain hash of a code or an address could be enumerated."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), value.encode(), "sha256").hexdigest()
