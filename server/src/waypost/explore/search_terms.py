"""Normalises place names and queries, so that a search is a prefix comparison."""

import re
import unicodedata
from functools import lru_cache

from waypost.geocoding.countries import get_country_name

# Both limits bound the index entries that one cityOverride can cause.
MAX_TERM_LENGTH = 120
MAX_INDEXED_WORD_COUNT = 8

_APOSTROPHES = re.compile(r"['‘’ʻʼ`´]")
_WORD_SEPARATORS = re.compile(r"[\s,.;/()\-‐–—]+")
# NFKD has no decomposition for these letters.
_TRANSLITERATIONS = str.maketrans(
    {"æ": "ae", "œ": "oe", "þ": "th", "&": " and "} | dict(zip("øłđðħıə", "olddhia", strict=True))
)
_COUNTRY_ALIASES = {
    "AE": ["UAE"],
    "CI": ["Ivory Coast"],
    "CZ": ["Czech Republic"],
    "GB": ["UK", "Great Britain"],
    "NL": ["Holland"],
    "TR": ["Turkey"],
    "US": ["USA"],
}


def normalize_search_text(text: str) -> str:
    """Returns the words of `text` without case, accents or apostrophes, joined by spaces."""
    decomposed = unicodedata.normalize("NFKD", _APOSTROPHES.sub("", text)).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    words = _WORD_SEPARATORS.sub(" ", unaccented.translate(_TRANSLITERATIONS))
    return words.strip()[:MAX_TERM_LENGTH]


# Each write to a trip needs the terms of all of its places again.
@lru_cache(maxsize=4096)
def build_search_terms(place_name: str | None, country_code: str | None) -> frozenset[str]:
    """Returns the terms of one place. A query matches if it is a prefix of one of them."""
    countries = _list_country_names(country_code) if country_code else [""]
    terms = {phrase for country in countries for phrase in _list_word_suffixes(country)}
    if place_name:
        phrases = {
            *_list_word_suffixes(place_name),
            # "aquila" finds L'Aquila.
            *_list_word_suffixes(_APOSTROPHES.sub(" ", place_name)),
            # "frankfurt germany" finds Frankfurt am Main.
            *_list_word_prefixes(place_name),
        }
        terms |= {
            normalize_search_text(f"{phrase} {country}")
            for phrase in phrases
            for country in countries
        }
    return frozenset(terms)


def _list_country_names(country_code: str) -> list[str]:
    return [get_country_name(country_code), *_COUNTRY_ALIASES.get(country_code, [])]


def _list_word_suffixes(name: str) -> list[str]:
    words = normalize_search_text(name).split()
    return [" ".join(words[index:]) for index in range(len(words))][:MAX_INDEXED_WORD_COUNT]


def _list_word_prefixes(name: str) -> list[str]:
    words = normalize_search_text(name).split()
    return [" ".join(words[:index]) for index in range(1, len(words))][:MAX_INDEXED_WORD_COUNT]
