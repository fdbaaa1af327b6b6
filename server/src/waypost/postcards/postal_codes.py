import re
import string
import unicodedata
from collections.abc import Iterator

from waypost.postcards.schemas import PostalCodeRules

_SEPARATORS = ("-", " ")
# One character of a pattern, with its exact repeat count. An optional separator counts as fixed.
_FIXED_TOKEN = re.compile(r"(?:([ -])\??|(\\d|\[[^]]+\]|[A-Z0-9])(?:\{(\d+)\})?)")


def build_input_mask(pattern: str) -> str | None:
    """Returns the input mask of `pattern`, or None if it has alternatives or a variable length."""
    if _FIXED_TOKEN.sub("", pattern):
        return None
    return "".join(
        separator or _get_mask_symbol(character_class) * int(repeat_count or 1)
        for separator, character_class, repeat_count in _FIXED_TOKEN.findall(pattern)
    )


def _get_mask_symbol(character_class: str) -> str:
    if not re.search(character_class, string.ascii_uppercase):
        return "9"
    return "*" if re.search(character_class, string.digits) else "A"


def normalize_postal_code(text: str, country_code: str, rules: PostalCodeRules) -> str | None:
    """Returns `text` as its country writes it, or None if no spelling of it is valid.

    Case, separators, the script of the digits and a country prefix do not affect the result.
    """
    code = _compact_code(text)
    prefix_variants = [
        code,
        code.removeprefix(_compact_code(rules.prefix)),
        code.removeprefix(country_code),
    ]
    if all(example.startswith(country_code) for example in rules.examples):
        prefix_variants.append(country_code + code)
    for variant in prefix_variants:
        for spelling in _generate_spellings(variant, rules.examples):
            if re.fullmatch(rules.pattern, spelling):
                return spelling
    return None


def _compact_code(text: str) -> str:
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text).upper()
        if character.isalnum()
    )


def _generate_spellings(code: str, examples: list[str]) -> Iterator[str]:
    """Yields `code` separated like each of `examples`, then unseparated, then at every index."""
    for example in examples:
        if match := re.search(r"([ -])(\w+)$", example):
            separator, suffix = match.groups()
            yield code[: -len(suffix)] + separator + code[-len(suffix) :]
    yield code
    for separator in _SEPARATORS:
        for index in range(1, len(code)):
            yield code[:index] + separator + code[index:]
