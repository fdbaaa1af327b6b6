"""Chooses the font of each character. Validation and rendering share it, so they cannot differ."""

import re
import unicodedata
from array import array
from bisect import bisect_left
from functools import cache
from pathlib import Path

import typst
from fontTools.ttLib import TTFont

PRINT_FONT_DIRECTORY = Path(__file__).parent / "print_fonts"

# Tried in this order, before the Noto families of the other scripts.
_FIRST_FALLBACK_FAMILIES = (
    "Noto Color Emoji",
    "Noto Sans",
    "Noto Naskh Arabic",
    "Noto Sans CJK JP",
)
# Joiners, directional marks and variation selectors need no glyph.
_INVISIBLE_CHARACTER = re.compile(
    "[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\U000e0100-\U000e01ef]"
)
# Some fonts map control and private-use characters, but not to what the sender saw.
_UNPRINTABLE_CATEGORIES = ("Cc", "Co")


@cache
def load_fonts() -> typst.Fonts:
    if not any(PRINT_FONT_DIRECTORY.glob("*.ttf")):
        raise FileNotFoundError(f"no fonts in {PRINT_FONT_DIRECTORY}: run `npm run build:web`")
    return typst.Fonts(include_embedded_fonts=False, font_paths=[PRINT_FONT_DIRECTORY])


def find_unprintable_characters(text: str, family: str) -> str:
    """Returns the characters of `text` that neither `family` nor a fallback family has."""
    return "".join(
        cluster for cluster in _list_clusters(text) if _find_family(cluster, family) is None
    )


def list_required_families(text: str, family: str) -> list[str]:
    """Returns `family`, followed by the fallback families that `text` needs."""
    required = {_find_family(cluster, family) for cluster in _list_clusters(text)}
    return [family, *(fallback for fallback in _list_fallback_families() if fallback in required)]


def _list_clusters(text: str) -> list[str]:
    """Returns each distinct character with its combining marks, which one font must provide."""
    clusters: list[str] = []
    for character in _INVISIBLE_CHARACTER.sub("", text.replace("\n", " ")):
        if clusters and unicodedata.category(character).startswith("M"):
            clusters[-1] += character
        else:
            clusters.append(character)
    return list(dict.fromkeys(clusters))


def _find_family(cluster: str, preferred_family: str) -> str | None:
    if unicodedata.category(cluster[0]) in _UNPRINTABLE_CATEGORIES:
        return None
    for family in (preferred_family, *_list_fallback_families()):
        if all(_has_glyph(family, character) for character in cluster):
            return family
    return None


@cache
def _list_fallback_families() -> list[str]:
    installed = load_fonts().families()
    first = [family for family in _FIRST_FALLBACK_FAMILIES if family in installed]
    # The CJK families are large, and all have the same characters.
    others = [name for name in installed if re.match("Noto (Sans|Serif) (?!.*CJK)", name)]
    return first + others


def _has_glyph(family: str, character: str) -> bool:
    code_points = _load_code_points(family)
    index = bisect_left(code_points, ord(character))
    return index < len(code_points) and code_points[index] == ord(character)


@cache
def _load_code_points(family: str) -> "array[int]":
    """Reads only the character map of `family`, and keeps it as a compact sorted array."""
    variants = [font for font in load_fonts().fonts() if font.family == family]
    regular = min(variants, key=lambda font: (font.style != "normal", abs(font.weight - 400)))
    with TTFont(regular.path, fontNumber=regular.index, lazy=True) as font:
        # With a glyph order set, fontTools does not parse the outlines to find glyph names.
        font.setGlyphOrder([""] * font["maxp"].numGlyphs)
        return array("I", sorted(font.getBestCmap()))
