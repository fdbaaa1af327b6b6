from functools import cache

from pydantic import Field

from waypost.settings import EnvironmentSettings


class PortfolioSettings(EnvironmentSettings):
    # A raster tile template, such as https://tiles.example.com/{z}/{x}/{y}.png. The host is
    # literal because it becomes a source of the Content-Security-Policy.
    map_tile_url: str | None = Field(default=None, pattern=r"^https?://[\w.:-]+/\S*\{z\}\S*$")


@cache
def get_portfolio_settings() -> PortfolioSettings:
    return PortfolioSettings()
