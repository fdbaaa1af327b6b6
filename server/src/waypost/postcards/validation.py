"""Checks that an order can be printed and delivered."""

from pydantic.alias_generators import to_camel

from waypost.errors import ApiError
from waypost.postcards.address_rules import load_address_rules
from waypost.postcards.addresses import ADDRESS_FIELDS, normalize_region
from waypost.postcards.fonts import find_unprintable_characters
from waypost.postcards.geometry import CARD_GEOMETRY, TextStyle, get_font_family
from waypost.postcards.postal_codes import normalize_postal_code
from waypost.postcards.schemas import AddressRules, PostcardInput

FieldErrors = dict[str, str]


class InvalidPostcardError(ApiError):
    def __init__(self, errors: FieldErrors) -> None:
        fields = {to_camel(field): reason for field, reason in errors.items()}
        super().__init__(422, "invalid_postcard", f"invalid fields: {', '.join(fields)}", fields)


def validate_order(order: PostcardInput) -> PostcardInput:
    """Returns `order` with its address normalised, or raises an error with every invalid field."""
    rules = load_address_rules().get(order.country_code)
    if rules is None:
        reason = "invalid" if order.country_code else "required"
        raise InvalidPostcardError({"country_code": reason})
    address = _normalize_address(order, rules)
    errors = {field: "invalid" for field, value in address.items() if value is None}
    for field in _list_required_fields(rules):
        if not getattr(order, field):
            errors[field] = "required"
    for field, value in address.items():
        errors |= check_printable(field, value or "", "address")
    errors |= check_printable("message", order.message, "message")
    if len(order.message.splitlines()) > CARD_GEOMETRY["maxMessageLineCount"]:
        errors["message"] = f"too_many_lines:{CARD_GEOMETRY['maxMessageLineCount']}"
    if errors:
        raise InvalidPostcardError(errors)
    return order.model_copy(update=address)


def check_printable(field: str, text: str, text_style: TextStyle) -> FieldErrors:
    characters = find_unprintable_characters(text, get_font_family(text_style))
    return {field: f"unprintable:{characters}"} if characters else {}


def _normalize_address(order: PostcardInput, rules: AddressRules) -> dict[str, str | None]:
    """Returns the address fields: None if invalid, and empty if the country does not use them."""
    address = order.model_dump(include=set(ADDRESS_FIELDS)) | {"region": "", "postal_code": ""}
    if rules.region and order.region:
        address["region"] = normalize_region(order.region, rules.region)
    if rules.postal_code:
        address["postal_code"] = normalize_postal_code(
            order.postal_code, order.country_code, rules.postal_code
        )
    return address


def _list_required_fields(rules: AddressRules) -> list[str]:
    fields = ["recipient_name", "line1", "city"]
    if rules.region and rules.region.is_required:
        fields.append("region")
    if rules.postal_code:
        fields.append("postal_code")
    return fields
