from datetime import timedelta

import pytest

from scrapline.models import Interaction, Lead
from tests.factories.interactions import (
    build_interaction_create,
    build_interaction_fields,
    create_interaction,
)
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.responses import get_error
from tests.times import NOW


@pytest.fixture
async def lead(session, telecaller):
    return await create_lead(session, owner=telecaller, created_at=NOW - timedelta(days=7))


@pytest.mark.parametrize(
    ("status", "outcome", "expected_status"),
    [
        ("new", "reached", "contacted"),
        ("new", "callback", "contacted"),
        ("new", "no_answer", "new"),
        ("new", "not_interested", "new"),
        ("interested", "reached", "interested"),
    ],
)
async def test_contact_moves_only_a_new_lead_to_contacted(
    telecaller_client, session, status, outcome, expected_status
):
    lead = await create_lead(session, status=status)

    response = await telecaller_client.post(
        f"/leads/{lead.id}/interactions", json=build_interaction_create(outcome=outcome)
    )

    assert response.status_code == 201
    assert (await load_entity(session, Lead)).status == expected_status


async def test_editing_the_text_of_an_interaction_leaves_the_status_unchanged(
    telecaller_client, session, lead
):
    interaction = await create_interaction(session, lead, outcome="reached")

    response = await telecaller_client.patch(
        f"/interactions/{interaction.id}", json=build_interaction_fields(outcome="reached", note="Edited")
    )

    assert response.json()["note"] == "Edited"
    assert (await load_entity(session, Lead)).status == "new"


@pytest.mark.parametrize(
    "overrides",
    [
        {"outcome": None},
        {"type": "note", "note": "Has an outcome"},
        {"type": "note", "outcome": None},
        {"callbackAt": "2026-06-16T10:00:00+05:30"},
    ],
    ids=str,
)
async def test_inconsistent_interaction_is_rejected(telecaller_client, lead, overrides):
    response = await telecaller_client.post(
        f"/leads/{lead.id}/interactions", json=build_interaction_create(**overrides)
    )

    assert get_error(response) == (422, "validation_failed")


async def test_replayed_interaction_is_stored_once(telecaller_client, session, lead):
    interaction_create = build_interaction_create()
    await telecaller_client.post(f"/leads/{lead.id}/interactions", json=interaction_create)

    response = await telecaller_client.post(f"/leads/{lead.id}/interactions", json=interaction_create)

    assert response.status_code == 201
    assert await count_rows(session, Interaction) == 1


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_author_cannot_edit_or_delete_after_24_hours(telecaller_client, session, lead, method):
    interaction = await create_interaction(session, lead, occurred_at=NOW - timedelta(hours=24, seconds=1))

    response = await telecaller_client.request(
        method, f"/interactions/{interaction.id}", json=build_interaction_fields()
    )

    assert get_error(response) == (403, "edit_window_expired")


@pytest.mark.parametrize(
    ("role", "expected_status"), [("manager", 204), ("admin", 204), ("telecaller", 403), ("yard", 404)]
)
async def test_only_management_deletes_the_interaction_of_another(
    role_client, session, lead, expected_status
):
    interaction = await create_interaction(session, lead)

    response = await role_client.delete(f"/interactions/{interaction.id}")

    assert response.status_code == expected_status
    assert await count_rows(session, Interaction) == (0 if response.is_success else 1)


async def test_get_returns_the_interaction(telecaller_client, session, lead):
    interaction = await create_interaction(session, lead, note="Asked for a quote")

    response = await telecaller_client.get(f"/interactions/{interaction.id}")

    assert response.json()["note"] == "Asked for a quote"


async def test_get_hides_the_interaction_of_an_invisible_lead(yard_client, session, lead):
    interaction = await create_interaction(session, lead)

    response = await yard_client.get(f"/interactions/{interaction.id}")

    assert get_error(response) == (404, "not_found")
