from datetime import timedelta

import pytest

from scrapline.models import Interaction, Lead, LeadSource, LeadStatus, Notification, Role
from scrapline.notifications.jobs import deliver_due_pushes
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.factories.reports import build_report_definition
from tests.factories.users import create_user
from tests.responses import get_error
from tests.times import NOW

PHONE = "+919876543210"


async def test_inquiry_creates_a_website_lead_with_a_follow_up(post_inquiry, session, telecaller):
    await post_inquiry(registrationNumber="dl 1c aa 1111")

    lead = await load_entity(session, Lead, phone=PHONE, owner_id=telecaller.id)
    assert (lead.source, lead.registration_number) == (LeadSource.WEBSITE, "DL 1C AA 1111")
    assert lead.next_follow_up_at == NOW + timedelta(hours=1)


async def test_owner_receives_a_push(post_inquiry, telecaller, job_context):
    await post_inquiry()

    await deliver_due_pushes(job_context)

    [push] = job_context.push_gateway.pushes
    assert (push.user_id, push.title) == (telecaller.id, "Website inquiry")


async def test_owner_is_the_active_telecaller_with_the_fewest_open_leads(
    post_inquiry, session, telecaller, manager
):
    await create_user(session, active=False)
    other_telecaller = await create_user(session)
    for status in (LeadStatus.NEW, LeadStatus.INTERESTED):
        await create_lead(session, owner=other_telecaller, status=status)
    for status in (LeadStatus.NEW, LeadStatus.LOST, LeadStatus.LOST):
        await create_lead(session, owner=telecaller, status=status)

    await post_inquiry()

    assert (await load_entity(session, Lead, phone=PHONE)).owner_id == telecaller.id


async def test_invited_telecaller_is_not_the_owner(post_inquiry, session, telecaller):
    await create_user(session, password_hash=None)
    await create_lead(session, owner=telecaller)

    await post_inquiry()

    assert (await load_entity(session, Lead, phone=PHONE)).owner_id == telecaller.id


@pytest.mark.parametrize("roles", [(Role.AGENT, Role.ADMIN, Role.MANAGER), (Role.AGENT, Role.ADMIN)])
async def test_without_an_active_telecaller_a_manager_or_else_an_admin_is_the_owner(
    post_inquiry, session, roles
):
    await create_user(session, active=False)
    users = [await create_user(session, role=role) for role in roles]

    await post_inquiry()

    assert (await load_entity(session, Lead)).owner_id == users[-1].id


async def test_repeat_inquiry_becomes_a_note_on_the_lead_of_that_vehicle(post_inquiry, session):
    lead = await create_lead(
        session, phone=PHONE, registration_number="MPJ 123", created_at=NOW - timedelta(days=1)
    )
    await create_lead(session, phone=PHONE, registration_number="MPJ 456")

    await post_inquiry(registrationNumber="MPJ123", make="Tata", notes="Call after 5")

    interaction = await load_entity(session, Interaction, lead_id=lead.id)
    assert (interaction.inquirer_name, interaction.note) == ("Asha Verma", "MPJ123 · Tata\nCall after 5")
    assert await count_rows(session, Lead) == 2


async def test_note_of_a_repeat_inquiry_has_no_author(post_inquiry, session, telecaller, telecaller_client):
    lead = await create_lead(session, phone=PHONE, owner=telecaller)
    await post_inquiry()

    response = await telecaller_client.get(f"/leads/{lead.id}")

    assert [interaction["user"] for interaction in response.json()["interactions"]] == [None]


async def test_repeat_inquiry_is_not_counted_as_an_interaction(post_inquiry, session, manager_client):
    await create_lead(session, phone=PHONE)
    await post_inquiry()

    response = await manager_client.post(
        "/reports/run", json=build_report_definition(metrics=["interactions"])
    )

    assert response.json()["columns"][0]["total"] == 0


async def test_repeat_inquiry_for_an_inactive_owner_notifies_a_telecaller(post_inquiry, session, telecaller):
    await create_lead(session, phone=PHONE, owner=await create_user(session, active=False))

    await post_inquiry()

    assert (await load_entity(session, Notification, kind="website_inquiry")).user_id == telecaller.id


async def test_inquiry_after_a_lost_lead_creates_a_new_one(post_inquiry, session):
    await create_lead(session, phone=PHONE, status=LeadStatus.LOST)

    await post_inquiry()

    assert await count_rows(session, Lead) == 2


async def test_two_inquiries_at_once_make_one_lead_and_one_note(
    post_inquiry, session, telecaller, send_concurrently
):
    await send_concurrently([post_inquiry(), post_inquiry(phone=PHONE)], locked_model=Lead)

    assert (await count_rows(session, Lead), await count_rows(session, Interaction)) == (1, 1)


async def test_response_is_the_same_for_a_new_and_a_known_phone(post_inquiry, telecaller):
    responses = [await post_inquiry(), await post_inquiry()]

    assert [(response.status_code, response.json()) for response in responses] == [
        (200, {"status": "recorded"})
    ] * 2


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"phone": "12345"}, "invalid_phone"),
        ({"customerName": " "}, "validation_failed"),
        ({"notes": "a" * 2001}, "validation_failed"),
    ],
)
async def test_invalid_inquiry_is_rejected(post_inquiry, overrides, expected_code):
    assert get_error(await post_inquiry(**overrides)) == (422, expected_code)
