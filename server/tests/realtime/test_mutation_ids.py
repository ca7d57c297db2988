import pytest

from tests.factories.leads import build_lead_create
from tests.sockets import receive_event

MUTATION_ID = "d2370fda-128e-49eb-886b-4f6f6477263d"


@pytest.mark.parametrize(("header_value", "expected_id"), [(MUTATION_ID, MUTATION_ID), ("invalid", None)])
async def test_event_repeats_a_valid_mutation_id(
    connect_user, telecaller, telecaller_client, header_value, expected_id
):
    socket = await connect_user(telecaller)

    await telecaller_client.post("/leads", json=build_lead_create(), headers={"X-Mutation-Id": header_value})

    assert (await receive_event(socket, "lead.changed")).get("mutationId") == expected_id
