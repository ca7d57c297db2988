import phonenumbers
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from scrapline.core.errors import ErrorCode, InvalidInputError

MIN_PHONE_DIGITS = 10
MAX_PHONE_DIGITS = 15


def parse_phone(text: str, region: str) -> str | None:
    """Return `text` in E.164, or None if it is not a phone number."""
    digit_count = sum(map(str.isdecimal, text))
    if not MIN_PHONE_DIGITS <= digit_count <= MAX_PHONE_DIGITS:
        return None
    # phonenumbers reads letters as keypad digits, so "9876543210 Ram" would become another number.
    if any(map(str.isalpha, text)):
        return None
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    # A country code or trunk prefix must not make up for missing digits, as in "+91 98765 4321".
    national_digit_count = len(phonenumbers.national_significant_number(number))
    # The length alone suffices for a mobile or landline, because the library may not know a new series.
    has_subscriber_length = national_digit_count >= MIN_PHONE_DIGITS and (
        phonenumbers.is_possible_number_for_type(number, PhoneNumberType.FIXED_LINE_OR_MOBILE)
    )
    if not has_subscriber_length and not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)


def require_phone(text: str, region: str) -> str:
    phone = parse_phone(text, region)
    if phone is None:
        message = (
            f"phone must be a number of {MIN_PHONE_DIGITS}-{MAX_PHONE_DIGITS} digits for region={region}"
        )
        raise InvalidInputError(ErrorCode.INVALID_PHONE, message)
    return phone


def format_phone(phone: str, region: str) -> str:
    """Format an E.164 `phone` as it is written in `region`."""
    number = phonenumbers.parse(phone)
    if number.country_code != phonenumbers.country_code_for_region(region):
        return phonenumbers.format_number(number, PhoneNumberFormat.INTERNATIONAL)
    national_form = phonenumbers.format_number(number, PhoneNumberFormat.NATIONAL)
    # Only landlines are written with the trunk prefix.
    is_landline = phonenumbers.number_type(number) == PhoneNumberType.FIXED_LINE
    return national_form if is_landline else national_form.removeprefix("0")
