"""Settings that point the server at local storage and at the fakes."""

import os
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
LOOPBACK_HOST = "127.0.0.1"
DEFAULT_DATABASE_URL = "postgresql:///waypost"
# Outside the checkout, because every checkout of a user shares the default database.
DEFAULT_MEDIA_DIRECTORY = Path.home() / ".local/share/waypost/media"
DEFAULT_PORTS = {"API_PORT": 8000, "FAKES_PORT": 8025, "SMTP_PORT": 8026}


def get_port(variable_name: str) -> int:
    return int(os.environ.get(variable_name) or DEFAULT_PORTS[variable_name])


def get_api_url() -> str:
    return f"http://{LOOPBACK_HOST}:{get_port('API_PORT')}"


def get_fakes_url() -> str:
    return f"http://{LOOPBACK_HOST}:{get_port('FAKES_PORT')}"


def get_development_settings() -> dict[str, str]:
    return {
        "DATABASE_URL": DEFAULT_DATABASE_URL,
        "PUBLIC_BASE_URL": get_api_url(),
        "MEDIA_URL": DEFAULT_MEDIA_DIRECTORY.as_uri(),
        "SMTP_URL": f"smtp://{LOOPBACK_HOST}:{get_port('SMTP_PORT')}",
        "MAIL_SENDER": "hello@example.com",
        "SUPPORT_EMAIL": "support@example.com",
        "SECRET_KEY": "development-secret-key-not-for-production",
        "FACEBOOK_APP_ID": "1000000000000001",
        "FACEBOOK_APP_SECRET": "development-facebook-secret",
        "FACEBOOK_GRAPH_URL": f"{get_fakes_url()}/facebook/graph",
        "FACEBOOK_JWKS_URL": f"{get_fakes_url()}/facebook/jwks",
        "PASSKEY_RELYING_PARTY_ID": "localhost",
        "PRINT_PARTNER_URL": f"{get_fakes_url()}/print-partner",
        "PRINT_PARTNER_API_KEY": "development-print-partner-key",
        "PRINT_PARTNER_WEBHOOK_SECRET": "development-print-partner-webhook-secret",
    }


def apply_development_defaults() -> None:
    """Sets each environment variable that is unset or empty."""
    for name, value in get_development_settings().items():
        os.environ[name] = os.environ.get(name) or value
