import pytest

from tests.postcards.orders import create_postcard, list_postcards, post_order


def test_empty_postal_code_for_portugal_is_a_field_error_and_creates_no_order(owner, spot):
    response = post_order(owner, spot, countryCode="PT", postalCode="")

    assert (response.status_code, response.json()["fields"]) == (422, {"postalCode": "required"})
    assert list_postcards(owner) == []


def test_empty_postal_code_for_hong_kong_is_accepted(owner, spot):
    postcard = create_postcard(owner, spot, countryCode="HK", region="Kowloon", postalCode="")

    assert postcard["status"] == "submitted"


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"postalCode": "ng34 8tu"}, {"postalCode": "NG34 8TU"}),
        ({"countryCode": "pt", "postalCode": "1100148"}, {"postalCode": "1100-148"}),
        (
            {"countryCode": "US", "postalCode": " 02139 ", "region": "massachusetts"},
            {"postalCode": "02139", "region": "MA"},
        ),
        ({"countryCode": "BR", "postalCode": "01310100", "region": "sao paulo"}, {"region": "SP"}),
        ({"countryCode": "JP", "postalCode": "1000001", "region": "東京都"}, {"region": "Tokyo"}),
        ({"line1": " 12  Example\nRoad "}, {"line1": "12 Example Road"}),
        ({"message": "Dear Ada,\r\n\r\nHello\n"}, {"message": "Dear Ada,\n\nHello"}),
    ],
)
def test_input_is_normalized(owner, spot, fields, expected):
    postcard = create_postcard(owner, spot, **fields)

    assert {field: postcard[field] for field in expected} == expected


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"recipientName": " ", "city": ""}, {"recipientName": "required", "city": "required"}),
        ({"postalCode": "12345"}, {"postalCode": "invalid"}),
        ({"countryCode": "ZZ"}, {"countryCode": "invalid"}),
        ({"countryCode": "US", "postalCode": "02139"}, {"region": "required"}),
        ({"countryCode": "US", "postalCode": "02139", "region": "Kent"}, {"region": "invalid"}),
        ({"message": "Hello \u0378"}, {"message": "unprintable:\u0378"}),
        ({"line2": "Flat \uf8ff\x07"}, {"line2": "unprintable:\uf8ff\x07"}),
        ({"message": "a\n" * 31}, {"message": "too_many_lines:30"}),
    ],
)
def test_invalid_input_is_a_field_error(owner, spot, fields, expected_errors):
    assert post_order(owner, spot, **fields).json()["fields"] == expected_errors


@pytest.mark.parametrize(
    ("field", "value"), [("message", "a" * 351), ("city", "a\x00"), ("focusX", 1.1)]
)
def test_value_outside_the_schema_is_a_field_error(owner, spot, field, value):
    assert list(post_order(owner, spot, **{field: value}).json()["fields"]) == [field]


def test_message_length_counts_code_points(owner, spot):
    assert post_order(owner, spot, message="😀" * 350).status_code == 200


def test_unprintable_place_name_is_a_field_error(owner):
    spot = owner.create_spot(owner.create_trip(), cityOverride="Lisbon \uf8ff")

    assert post_order(owner, spot).json()["fields"] == {"spotId": "unprintable:\uf8ff"}
