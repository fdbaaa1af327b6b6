import json
import re
from pathlib import Path

import pytest

from waypost.postcards.address_rules import load_address_rules
from waypost.postcards.addresses import format_address_lines, normalize_region
from waypost.postcards.models import Postcard
from waypost.postcards.postal_codes import normalize_postal_code

POSTAL_CODE_CASES = json.loads(
    (Path(__file__).parent / "postal_code_cases.json").read_text("utf-8")
)


@pytest.fixture
def served_rules(client):
    countries = client.get("/postcards/address-rules").json()["countries"]
    return {country["countryCode"]: country for country in countries}


def list_postal_code_examples():
    return [
        (country_code, rules.postal_code, example)
        for country_code, rules in load_address_rules().items()
        if rules.postal_code
        for example in rules.postal_code.examples
    ]


def format_lines(country_code, **fields):
    address = {
        "recipient_name": "Ada",
        "line1": "1 Road",
        "line2": "",
        "city": "Town",
        "region": "",
        "postal_code": "12345",
    }
    return format_address_lines(Postcard(country_code=country_code, **address | fields))


@pytest.mark.parametrize("case", POSTAL_CODE_CASES, ids=lambda case: case["input"])
def test_postal_code_is_normalized(case):
    rules = load_address_rules()[case["countryCode"]].postal_code

    assert normalize_postal_code(case["input"], case["countryCode"], rules) == case["expected"]


def test_every_example_is_accepted_in_lower_case_without_separators():
    for country_code, rules, example in list_postal_code_examples():
        expected = normalize_postal_code(example, country_code, rules)
        typed = re.sub("[ -]", "", example).lower()

        assert expected is not None, (country_code, example)
        assert normalize_postal_code(typed, country_code, rules) == expected


def test_every_example_fits_the_mask_of_its_country():
    symbols = str.maketrans({"9": r"\d", "A": "[A-Z]", "*": r"\w", " ": " ?", "-": "-?"})
    for country_code, rules, example in list_postal_code_examples():
        if rules.mask:
            assert re.fullmatch(rules.mask.translate(symbols), example), (country_code, example)


def test_every_region_choice_is_accepted_unchanged():
    for rules in load_address_rules().values():
        for choice in rules.region.choices if rules.region else []:
            assert normalize_region(choice.value, rules.region) == choice.value


def test_mask_is_served_only_for_a_fixed_format(served_rules):
    masks = {
        code: served_rules[code]["postalCode"]["mask"] for code in ("PT", "CA", "IE", "GB", "US")
    }

    assert masks == {"PT": "9999-999", "CA": "A9A 9A9", "IE": "*** ****", "GB": None, "US": None}


def test_labels_follow_the_country(served_rules):
    assert served_rules["US"]["postalCode"]["label"] == "ZIP code"
    assert served_rules["JP"]["region"]["label"] == "Prefecture"
    assert served_rules["GB"]["cityLabel"] == "Post town"


def test_unused_fields_are_served_as_null(served_rules):
    assert served_rules["HK"]["postalCode"] is None
    assert served_rules["PT"]["region"] is None


def test_every_country_prints_each_field_of_its_form():
    for rules in load_address_rules().values():
        expected = {"recipientName", "line1", "line2", "city"}
        expected |= {"region"} if rules.region else set()
        expected |= {"postalCode"} if rules.postal_code else set()

        assert set(re.findall(r"{(\w+)}", "".join(rules.line_templates))) == expected, rules.name


def test_address_lines_follow_the_country():
    assert format_lines("US", region="MA") == ["Ada", "1 Road", "Town, MA 12345", "United States"]


def test_empty_region_is_dropped_with_its_separator():
    assert format_lines("TR")[2] == "12345 Town"
