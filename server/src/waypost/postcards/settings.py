from functools import cache

from pydantic import Field, HttpUrl, NonNegativeInt, SecretStr

from waypost.settings import EnvironmentSettings


class PostcardSettings(EnvironmentSettings):
    print_partner_url: HttpUrl
    print_partner_api_key: SecretStr
    print_partner_webhook_secret: SecretStr = Field(min_length=32)
    monthly_postcards_per_user: NonNegativeInt = 10
    daily_postcards_per_server: NonNegativeInt = 200


@cache
def get_postcard_settings() -> PostcardSettings:
    return PostcardSettings()
