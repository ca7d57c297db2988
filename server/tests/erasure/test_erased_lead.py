import pytest

from scrapline.models import Lead
from tests.factories.interactions import (
    build_interaction_create,
    build_interaction_fields,
    create_interaction,
)
from tests.factories.lead_imports import HEADER, ROW, build_csv, post_import
from tests.factories.leads import build_lead_create, build_lead_fields, build_status_update, create_lead
from tests.factories.persistence import count_rows, load_entity
from tests.factories.tasks import build_task_create, create_follow_up_task
from tests.factories.writes import build_write
from tests.responses import get_error


async def test_an_erased_lead_has_no_contact(lead, admin_client, erase_customer):
    await erase_customer(lead)

    detail = (await admin_client.get(f"/leads/{lead.id}")).json()

    assert (detail["customerName"], detail["formattedPhone"]) == ("", "")


@pytest.mark.parametrize("status", ["open", "new"])
async def test_an_erased_lead_is_not_listed_as_open(lead, admin_client, erase_customer, status):
    await erase_customer(lead)

    assert (await admin_client.get("/leads", params={"status": status})).json()["items"] == []


async def test_an_erased_lead_is_not_counted_as_open_work(lead, admin_client, erase_customer):
    await erase_customer(lead)

    assert (await admin_client.get("/dashboard")).json()["openLeadCount"] == 0
    assert (await admin_client.get(f"/accounts/{lead.owner_id}/open-work")).json()["leadCount"] == 0


async def test_an_erased_lead_offers_no_sales_action(session, lead, admin_client, erase_customer):
    await create_interaction(session, lead)
    await erase_customer(lead)

    detail = (await admin_client.get(f"/leads/{lead.id}")).json()

    assert {name for name, value in detail.items() if value is True} == {"canDelete", "canChangeOwner"}
    assert detail["interactions"][0]["canEdit"] is False


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "", build_lead_fields()),
        ("POST", "/interactions", build_interaction_create()),
        ("POST", "/status", build_status_update()),
        ("POST", "/convert", {"registrationNumber": "AB12CD3456"}),
    ],
)
async def test_a_write_to_an_erased_lead_is_rejected(lead, admin_client, erase_customer, method, path, body):
    await erase_customer(lead)

    response = await admin_client.request(method, f"/leads/{lead.id}{path}", json=body)

    assert get_error(response) == (409, "customer_erased")


async def test_an_interaction_of_an_erased_lead_cannot_be_edited(session, lead, admin_client, erase_customer):
    interaction = await create_interaction(session, lead)
    await erase_customer(lead)

    response = await admin_client.patch(f"/interactions/{interaction.id}", json=build_interaction_fields())

    assert get_error(response) == (409, "customer_erased")


async def test_an_erased_lead_takes_no_new_task(lead, admin, admin_client, erase_customer):
    await erase_customer(lead)

    response = await admin_client.post(
        "/tasks", json=build_task_create(admin, relatedType="lead", relatedId=str(lead.id))
    )

    assert get_error(response) == (404, "not_found")


async def test_an_erased_lead_can_be_deleted(lead, admin_client, erase_customer, session):
    await erase_customer(lead)

    assert (await admin_client.delete(f"/leads/{lead.id}")).status_code == 204
    assert await count_rows(session, Lead) == 0


async def test_leads_of_different_erased_customers_are_not_linked(
    session, lead, admin_client, erase_customer
):
    await erase_customer(lead)
    await erase_customer(await create_lead(session))

    assert (await admin_client.get(f"/leads/{lead.id}")).json()["otherLeads"] == []


async def test_an_erased_lead_is_not_a_duplicate(lead, admin_client, erase_customer):
    await erase_customer(lead)

    response = await admin_client.get(
        "/leads/duplicates", params={"phone": lead.phone, "registrationNumber": lead.registration_number}
    )

    assert response.json() == []


async def test_the_phone_can_become_a_new_customer(lead, admin_client, erase_customer):
    await erase_customer(lead)

    detail = (await admin_client.post("/leads", json=build_lead_create(phone=lead.phone))).json()

    assert detail["customerId"] != str(lead.customer_id)
    assert detail["otherLeads"] == []


@pytest.mark.parametrize(("age_ms", "expected_result"), [(1000, (409, "customer_erased")), (0, (201, None))])
async def test_only_a_comment_written_before_the_erasure_is_rejected(
    session, lead, telecaller_client, erase_customer, age_ms, expected_result
):
    task = await create_follow_up_task(session, lead)
    await erase_customer(lead)

    response = await telecaller_client.post(
        f"/tasks/{task.id}/comments", json=build_write(text="No answer", ageMs=age_ms)
    )

    assert get_error(response) == expected_result


async def test_importing_the_same_file_does_not_restore_the_customer(
    session, admin, admin_client, erase_customer
):
    content = build_csv([HEADER, ROW])
    await post_import(admin_client, content, admin)
    await erase_customer(await load_entity(session, Lead))

    assert (await post_import(admin_client, content, admin)).json()["importedCount"] == 0
