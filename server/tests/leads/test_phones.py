import pytest

from scrapline.core.phones import format_phone, parse_phone
from tests.factories.leads import build_lead_create
from tests.responses import get_error


@pytest.mark.parametrize(
    "text",
    [
        "9876543210",
        "+91 98765-43210",
        "09876543210",
        "919876543210",
        "0091 98765 43210",
        "+91 (0) 98765 43210",
        "98765.43210",
        "९८७६५४३२१०",
        "\u202a+91\u00a098765\u00a043210\u202c",
    ],
)
def test_typed_and_pasted_forms_parse_to_one_number(text):
    assert parse_phone(text, "IN") == "+919876543210"


@pytest.mark.parametrize(
    "text",
    [
        "987654321",
        "+91 98765 4321",
        "0987654321",
        "9876543210 Ram",
        "9876543210 / 9811122333",
        "9.87654E+09",
        "unknown",
    ],
)
def test_incomplete_or_ambiguous_text_is_not_a_phone(text):
    assert parse_phone(text, "IN") is None


def test_foreign_number_may_have_fewer_national_digits():
    assert parse_phone("+971 50 123 4567", "IN") == "+971501234567"


@pytest.mark.parametrize(
    ("phone", "expected_text"),
    [
        ("+919876543210", "98765 43210"),
        ("+911123456789", "011 2345 6789"),
        ("+971501234567", "+971 50 123 4567"),
    ],
)
def test_phone_is_formatted_as_written_locally(phone, expected_text):
    assert format_phone(phone, "IN") == expected_text


@pytest.mark.parametrize("phone", ["98765043211", "011-25551234-35"])
async def test_lead_with_a_phone_that_has_extra_digits_is_rejected(telecaller_client, phone):
    assert get_error(await telecaller_client.post("/leads", json=build_lead_create(phone=phone))) == (
        422,
        "invalid_phone",
    )
