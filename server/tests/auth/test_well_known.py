import pytest


def test_apple_association_names_app_for_passkeys_and_trip_links(client, override_auth_settings):
    override_auth_settings(APP_IDENTIFIER="com.example.waypost", APPLE_TEAM_ID="ABCDE12345")
    app_id = "ABCDE12345.com.example.waypost"

    assert client.get("/.well-known/apple-app-site-association").json() == {
        "webcredentials": {"apps": [app_id]},
        "applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/t/*"}]}]},
    }


def test_asset_links_list_normalized_fingerprints(client, override_auth_settings):
    upload_key, signing_key = ":".join(["AB"] * 32), ":".join(["CD"] * 32)
    override_auth_settings(
        APP_IDENTIFIER="com.example.waypost",
        ANDROID_CERTIFICATE_FINGERPRINTS=f"{upload_key}, {signing_key.lower()}",
    )

    assert client.get("/.well-known/assetlinks.json").json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "com.example.waypost",
        "sha256_cert_fingerprints": [upload_key, signing_key],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_file_is_absent_without_app_identifier(client, override_auth_settings, file_name):
    override_auth_settings(APP_IDENTIFIER="")

    assert client.get(f"/.well-known/{file_name}").status_code == 404
