"""The files by which iOS and Android associate this domain's passkeys and links with the app."""

from fastapi import APIRouter
from pydantic import JsonValue

from waypost.auth.settings import get_auth_settings
from waypost.errors import NotFoundError

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
def get_apple_association() -> dict[str, JsonValue]:
    settings = get_auth_settings()
    if not (settings.app_identifier and settings.apple_team_id):
        raise NotFoundError("APP_IDENTIFIER or APPLE_TEAM_ID")
    app_id = f"{settings.apple_team_id}.{settings.app_identifier}"
    return {
        "webcredentials": {"apps": [app_id]},
        "applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/t/*"}]}]},
    }


@router.get("/assetlinks.json")
def get_android_asset_links() -> list[JsonValue]:
    settings = get_auth_settings()
    if not (settings.app_identifier and settings.android_certificate_fingerprints):
        raise NotFoundError("APP_IDENTIFIER or ANDROID_CERTIFICATE_FINGERPRINTS")
    return [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.app_identifier,
                "sha256_cert_fingerprints": [*settings.android_certificate_fingerprints],
            },
        }
    ]
