from functools import cache

from pydantic import PositiveInt

from waypost.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    hourly_codes_per_email: PositiveInt = 5
    hourly_codes_per_ip_address: PositiveInt = 200


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
