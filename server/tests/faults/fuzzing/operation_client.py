import json
from random import Random

from hypothesis import Phase, find, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.faults.fuzzing.multipart_forms import get_multipart_form
from tests.polling import TIMEOUT_SECONDS

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
PARAMETER_LOCATIONS = {"path_parameters": "path", "query": "query"}


def get_part_schemas(operation):
    """Return an object schema for each part that the request has: path_parameters, query, body or form."""
    definition = operation.definition.raw
    parameters = definition.get("parameters", [])
    schemas = {
        part_name: {
            "properties": {item["name"]: item["schema"] for item in parameters if item["in"] == location}
        }
        for part_name, location in PARAMETER_LOCATIONS.items()
    }
    if form := get_multipart_form(operation):
        schemas["form"] = form.model.model_json_schema()
    elif "requestBody" in definition:
        reference = definition["requestBody"]["content"]["application/json"]["schema"]["$ref"]
        schemas["body"] = operation.schema.raw_schema["components"]["schemas"][reference.rpartition("/")[2]]
    return {part_name: schema for part_name, schema in schemas.items() if schema["properties"]}


def encode_query_value(value):
    if isinstance(value, list):
        return list(map(encode_query_value, value))
    return value.encode(errors="surrogatepass") if isinstance(value, str) else value


class OperationClient:
    """Sends requests to one operation, with the headers of a role that may call it."""

    def __init__(self, operation, http_session, base_url, values):
        self.operation = operation
        self.headers = {}
        self._http_session = http_session
        self._base_url = base_url
        minimal_case = find(
            operation.as_strategy(),
            lambda _case: True,
            settings=settings(database=None, phases=[Phase.generate]),
            random=Random(0),
        )
        self.valid_parts = {
            part_name: (getattr(minimal_case, part_name, None) or {})
            | {name: values[name] for name in schema["properties"] if name in values}
            for part_name, schema in get_part_schemas(operation).items()
        }

    def select_authorized_headers(self, candidate_headers):
        for headers in candidate_headers:
            self.headers = headers
            response = self.send_and_validate()
            if response.status_code != 403:
                break
        assert response.status_code < 300, f"seed_valid_values lacks a value: {response.text}"

    def send_and_validate(self, **replaced_parts):
        parts = self.valid_parts | replaced_parts
        # The HTTP library rejects to serialize NaN and lone surrogates.
        if "body" in parts:
            parts["body"] = json.dumps(parts["body"], default=str).encode()
            parts["media_type"] = "application/json"
        if "query" in parts:
            parts["query"] = {name: encode_query_value(value) for name, value in parts["query"].items()}
        options = {}
        if "form" in parts:
            options["files"] = get_multipart_form(self.operation).encode_fields(parts.pop("form"))
        return self.operation.Case(**parts).call_and_validate(
            base_url=self._base_url,
            session=self._http_session,
            headers=dict(self.headers),
            checks=CHECKS,
            timeout=TIMEOUT_SECONDS,
            allow_redirects=False,
            **options,
        )
