import re
import unicodedata

from pydantic.alias_generators import to_camel

from waypost.postcards.address_rules import load_address_rules
from waypost.postcards.models import Postcard
from waypost.postcards.schemas import RegionRules

ADDRESS_FIELDS = ("recipient_name", "line1", "line2", "city", "region", "postal_code")

_PLACEHOLDER = re.compile(r"(?P<separator>[ ,/-]*)\{(?P<field>\w+)\}")


def normalize_region(text: str, rules: RegionRules) -> str | None:
    """Returns the value of the choice that `text` names, or None if it names none."""
    if not rules.choices:
        return text
    for choice in rules.choices:
        if _fold_name(text) in map(_fold_name, (choice.value, choice.name, choice.local_name)):
            return choice.value
    return None


def _fold_name(name: str) -> str:
    """Removes case, accents, punctuation and spaces."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", name).casefold()))


def format_address_lines(postcard: Postcard) -> list[str]:
    values = {to_camel(field): getattr(postcard, field) for field in ADDRESS_FIELDS}

    def fill_placeholder(match: re.Match[str]) -> str:
        value: str = values[match["field"]]
        return match["separator"] + value if value else ""

    templates = load_address_rules()[postcard.country_code].line_templates
    lines = [_PLACEHOLDER.sub(fill_placeholder, template).lstrip(" ,") for template in templates]
    return [line for line in lines if line]
