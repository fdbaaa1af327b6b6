from functools import cache
from typing import Annotated

from pydantic import BeforeValidator, Field, HttpUrl, PositiveInt, SecretStr, StringConstraints
from pydantic_settings import NoDecode

from waypost.settings import EnvironmentSettings


def split_list(value: str | list[str]) -> list[str]:
    return value.split(",") if isinstance(value, str) else value


Sha256Fingerprint = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$"
    ),
]


class AuthSettings(EnvironmentSettings):
    hourly_codes_per_email: PositiveInt = 5
    hourly_codes_per_ip_address: PositiveInt = 200
    hourly_challenges_per_ip_address: PositiveInt = 1000

    facebook_app_id: str = ""
    facebook_app_secret: SecretStr = SecretStr("")
    facebook_graph_url: HttpUrl = HttpUrl("https://graph.facebook.com")
    facebook_jwks_url: HttpUrl = HttpUrl(
        "https://limited.facebook.com/.well-known/oauth/openid/jwks/"
    )

    # A domain name, without scheme or port.
    passkey_relying_party_id: str = Field(default="", pattern=r"^[a-z0-9.-]*$")
    # The iOS bundle identifier, which is also the Android package name.
    app_identifier: str = ""
    apple_team_id: str = ""
    android_certificate_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, BeforeValidator(split_list)
    ] = Field(default_factory=list)

    @property
    def is_facebook_configured(self) -> bool:
        return bool(self.facebook_app_id and self.facebook_app_secret)

    @property
    def is_passkey_configured(self) -> bool:
        return bool(self.passkey_relying_party_id)


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
