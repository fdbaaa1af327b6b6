from uuid import UUID

from waypost.settings import build_public_url


def build_share_url(share_slug: str) -> str:
    return build_public_url(f"/t/{share_slug}")


def build_photo_url(share_slug: str, media_key: UUID | str) -> str:
    """Returns the URL, relative to the API's origin, from which readers load a photo."""
    return f"/shared-trips/{share_slug}/photos/{media_key}"
