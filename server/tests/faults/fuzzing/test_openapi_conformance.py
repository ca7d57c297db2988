"""No request may cause a server error or a response that openapi.json does not describe."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, given, seed, settings, strategies
from schemathesis import GenerationMode

from dev.settings import SERVER_DIRECTORY
from tests.faults.fuzzing.boundary_values import generate_boundary_values
from tests.faults.fuzzing.operation_client import get_part_schemas

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "8"))

SCHEMA = schemathesis.openapi.from_path(
    SERVER_DIRECTORY / "openapi.json",
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def parametrize_operations(operations):
    return pytest.mark.parametrize(
        "operation", operations, ids=lambda operation: operation.definition.raw["operationId"]
    )


def mix_fields(valid_part, generated_part, random):
    """A wholly generated request rarely passes the checks of its ids, so some fields keep a valid value."""
    if not isinstance(generated_part, dict):
        return generated_part
    generated_share = random.choice([0.2, 0.5, 1])
    return valid_part | {
        name: value for name, value in generated_part.items() if random.random() < generated_share
    }


@parametrize_operations(OPERATIONS)
def test_valid_and_boundary_values_receive_a_documented_response(create_operation_client, operation):
    client = create_operation_client(operation)

    for part_name, schema in get_part_schemas(operation).items():
        definitions = SCHEMA.raw_schema["components"]["schemas"] | schema.get("$defs", {})
        for part in generate_boundary_values(schema, client.valid_parts[part_name], definitions):
            client.send_and_validate(**{part_name: part})


@parametrize_operations(
    [operation for operation in OPERATIONS if get_part_schemas(operation).keys() & {"query", "body"}]
)
def test_generated_values_receive_a_documented_response(create_operation_client, operation):
    client = create_operation_client(operation)
    cases = strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode)

    # `SEED` also determines the seed of each `random`.
    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT, database=None, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(cases, strategies.randoms(use_true_random=True))
    def send_case(case, random):
        client.send_and_validate(
            **{
                part_name: mix_fields(valid_part, getattr(case, part_name), random)
                for part_name, valid_part in client.valid_parts.items()
                if part_name != "path_parameters"
            }
        )

    send_case()
