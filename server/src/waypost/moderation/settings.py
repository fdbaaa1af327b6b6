from functools import cache

from pydantic import PositiveInt

from waypost.settings import EnvironmentSettings


class ModerationSettings(EnvironmentSettings):
    hourly_reports_per_user: PositiveInt = 10


@cache
def get_moderation_settings() -> ModerationSettings:
    return ModerationSettings()
