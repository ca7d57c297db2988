"""Values that random generation rarely or never produces."""

import json
from base64 import urlsafe_b64encode
from uuid import UUID

MAX_UUID = str(UUID(int=2**128 - 1))
NUL_TEXT = "a\x00b"
LONE_SURROGATE = "\ud83d"
DATES = ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"]
TIMES = [
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00+23:59",
    "2100-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59-23:59",
]
CURSORS = [urlsafe_b64encode(json.dumps([time, MAX_UUID]).encode()).decode() for time in TIMES]
VALUES_BY_TYPE = {
    "date": DATES,
    "date-time": TIMES,
    "uuid": [MAX_UUID],
    "integer": [-1, 2**31, 2**63, 10**400, float("nan")],
    "number": [5e-324, 1e308, 10**400, float("nan"), float("inf")],
}
# One character that NFKC normalization expands to 18.
EXPANDING_CHARACTER = "\ufdfa"


def generate_boundary_values(schema, valid_value, definitions):
    """Yield replacements for `valid_value`. An object or array gets one boundary value at a time."""
    if "$ref" in schema:
        schema = definitions[schema["$ref"].rpartition("/")[2]]
    for alternative in schema.get("anyOf", []):
        yield from generate_boundary_values(alternative, valid_value, definitions)
    for name, property_schema in schema.get("properties", {}).items():
        fields = valid_value or {}
        values = generate_boundary_values(property_schema, fields.get(name), definitions)
        yield from (fields | {name: value} for value in [*values, *(CURSORS if name == "cursor" else [])])
    if "items" in schema:
        first_item, *other_items = valid_value or [None]
        for value in generate_boundary_values(schema["items"], first_item, definitions):
            yield [value, *other_items]
        if valid_value:
            yield valid_value * 2

    value_type = schema.get("format", schema.get("type"))
    yield from VALUES_BY_TYPE.get(value_type, [])
    yield from (int(schema[limit]) for limit in ("minimum", "maximum") if limit in schema)
    if value_type in ("string", "email") and not schema.keys() & {"enum", "const"}:
        yield from (NUL_TEXT, LONE_SURROGATE, EXPANDING_CHARACTER * schema.get("maxLength", 1000))
