from typing import NamedTuple

from PIL import ImageColor


class Palette(NamedTuple):
    """The colours of one time of day, each as `#rrggbb`."""

    zenith: str
    horizon: str
    light: str
    background: str
    foreground: str
    water: str


MORNING_PALETTES = (
    Palette("#8fb8d8", "#fde3c8", "#fffaf0", "#a9b4d0", "#263a4e", "#5b93b3"),
    Palette("#e9a9a4", "#fdebd0", "#fffaf0", "#c9a3b4", "#3b3a5c", "#6f93b0"),
    Palette("#7fc0c4", "#f9efcf", "#fffdf2", "#93bdb2", "#1c4648", "#3f9aa3"),
)
DAY_PALETTES = (
    Palette("#4f9fd1", "#dff0f2", "#fffbe8", "#8db6cf", "#1d4260", "#1f7fae"),
    Palette("#4aa9b8", "#f3f1d8", "#fffbe8", "#8cbfae", "#1b4d45", "#168a9c"),
    Palette("#86b3d9", "#f8f0df", "#fffcf7", "#a5b98f", "#2c4f3c", "#3a82b0"),
)
EVENING_PALETTES = (
    Palette("#e2764e", "#fcdc9c", "#fff6d8", "#d98a63", "#4a2430", "#a85550"),
    Palette("#5a4f8f", "#fbb58a", "#ffefc9", "#b5748f", "#272348", "#54508c"),
    Palette("#34688a", "#fbcb8b", "#fff3d1", "#b58a80", "#1c2e45", "#2f6285"),
)
NIGHT_PALETTES = (
    Palette("#0b1633", "#35608a", "#ffe9b0", "#33527a", "#091226", "#12294a"),
    Palette("#161238", "#6a4a86", "#ffe3b3", "#4b3f78", "#0f0c26", "#221c4d"),
)


def get_palettes(hour: int) -> tuple[Palette, ...]:
    if 5 <= hour < 11:
        return MORNING_PALETTES
    if 11 <= hour < 16:
        return DAY_PALETTES
    if 16 <= hour < 21:
        return EVENING_PALETTES
    return NIGHT_PALETTES


def mix_colours(start: str, end: str, fraction: float) -> str:
    channel_pairs = zip(ImageColor.getrgb(start), ImageColor.getrgb(end), strict=True)
    return "#" + bytes(round(a + (b - a) * fraction) for a, b in channel_pairs).hex()
