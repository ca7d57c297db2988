import pytest
from sqlalchemy import Enum, String, select, text, update
from sqlalchemy.dialects.postgresql import JSONB

from scrapline.erasure.phone_search import build_quoted_phone_filter
from scrapline.models import Base, Lead, Pickup, Role, Vehicle
from scrapline.models.free_text import FREE_TEXT_COLUMNS, MUTABLE_TEXT_COLUMNS
from tests.factories.interactions import create_interaction
from tests.factories.leads import build_status_update, create_lead
from tests.factories.orders import post_hold, post_payment, put_price
from tests.factories.persistence import load_entity
from tests.factories.pickups import build_pickup_failure
from tests.factories.reports import build_saved_report_create
from tests.factories.tasks import create_task, post_comment
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error

QUOTATION = "Ask Zubin Daruwala on 98111 - 22233"
MASKED_QUOTATION = "Ask ************** on *************"

# These tables hold staff accounts, reference data, digests or counts.
TABLES_WITHOUT_FREE_TEXT = {
    *("account_codes", "applied_writes", "departments", "device_sessions", "known_devices", "lead_imports"),
    *("localities", "media", "rate_limit_counters", "users"),
}
# These columns hold an identifier or coded values, or repeat a column that is searched.
COLUMNS_WITHOUT_FREE_TEXT = {
    *(
        "phone",
        "second_phone",
        "registration_number",
        "registration_key",
        "search_text",
        "checklist",
        "filters",
    ),
    *("chassis_no", "engine_no", "reference_number", "recycler_authorization_no", "reported_collector_name"),
    *("certificate_no", "certificate_key", "deposit_certificate_no"),
    *("scrapping_certificate_no", "scrapping_certificate_key", "yard_position", "mention_spans", "signature"),
}


def test_every_free_text_column_is_searched():
    searched_names = {str(column.expression) for columns in FREE_TEXT_COLUMNS.values() for column in columns}
    text_column_names = {
        str(column)
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if isinstance(column.type, String | JSONB) and not isinstance(column.type, Enum)
        if table.name not in TABLES_WITHOUT_FREE_TEXT and column.name not in COLUMNS_WITHOUT_FREE_TEXT
    }

    assert text_column_names - searched_names == set()


@pytest.mark.parametrize("model", FREE_TEXT_COLUMNS)
async def test_the_phone_search_can_use_the_partial_index(session, model):
    statement = select(model).where(build_quoted_phone_filter(model, ["+919811122233"]))
    sql = statement.compile(session.bind, compile_kwargs={"literal_binds": True})
    await session.execute(text("SET LOCAL enable_seqscan = off"))

    plan_lines = await session.scalars(text(f"EXPLAIN {sql}"))

    assert f"ix_{model.__tablename__}_quoted_phones" in "".join(plan_lines)


@pytest.fixture
async def other_rows(session, agent, agent_client, manager_client):
    """Give each mutable free-text column a value in a row of another customer."""
    lost_lead, vehicle = await create_lead(session), await create_vehicle(session, agent=agent)
    pickup = await load_entity(session, Pickup)
    await create_interaction(session, lost_lead, inquirer_name="Ramesh")
    await manager_client.post(
        f"/leads/{lost_lead.id}/status", json=build_status_update(status="lost", lostReason="Sold")
    )
    await agent_client.post(f"/pickups/{pickup.id}/failure", json=build_pickup_failure())
    await post_hold(manager_client, vehicle)
    await post_comment(manager_client, await create_task(session, assignee=agent), f"@{agent.name} see this")
    await manager_client.post("/saved-reports", json=build_saved_report_create())


@pytest.mark.usefixtures("other_rows")
async def test_every_mutable_column_is_masked(session, erase_customer):
    columns = [
        column for columns in MUTABLE_TEXT_COLUMNS.values() for column in columns if column is not Lead.papers
    ]
    for column in columns:
        await session.execute(update(column.class_).where(column.is_not(None)).values({column: QUOTATION}))

    await erase_customer(
        await create_lead(session, customer_name="Zubin Daruwala", phone="+919811122233", make="", model="")
    )

    values = {str(column): set(filter(None, await session.scalars(select(column)))) for column in columns}
    assert values == {str(column): {MASKED_QUOTATION} for column in columns}


async def test_the_registered_owner_of_another_lead_is_masked(session, lead, erase_customer):
    papers = {"seller_type": None, "registered_owner_name": QUOTATION, "ready_papers": [], "checks": {}}
    other_lead = await create_lead(session, papers=papers)

    await erase_customer(lead)

    assert (await load_entity(session, Lead, id=other_lead.id)).papers[
        "registered_owner_name"
    ] == MASKED_QUOTATION


async def test_a_masked_name_cannot_be_searched(session, lead, manager_client, erase_customer):
    await create_lead(session, customer_name=QUOTATION)

    await erase_customer(lead)

    assert (await manager_client.get("/leads", params={"search": "daruwala"})).json()["items"] == []


async def test_a_hold_reason_stays_masked_after_a_later_record(session, lead, manager_client, erase_customer):
    vehicle = await create_vehicle(session)
    await post_hold(manager_client, vehicle, reason=QUOTATION)
    await erase_customer(lead)

    (await put_price(manager_client, vehicle, 100_000)).raise_for_status()

    assert (await load_entity(session, Vehicle)).hold_reason == MASKED_QUOTATION


async def test_the_erasure_reports_the_audited_records_that_it_kept(
    session, lead, admin_client, manager_client, erase_customer
):
    vehicle = await create_vehicle(session)
    await post_hold(manager_client, vehicle, reason=QUOTATION)
    (await post_payment(manager_client, vehicle, 50_000, reference="9811122233@upi")).raise_for_status()

    await erase_customer(lead)

    assert (await admin_client.get(f"/leads/{lead.id}/erasure")).json() == {
        "userName": "Anita Menon",
        "createdAt": "2026-06-15T04:30:00Z",
        "maskedRecordCount": 1,
        "keptRecordCount": 2,
        "keptVehicles": [{"id": str(vehicle.id), "registrationNumber": "AB12CD3456"}],
    }


@pytest.mark.parametrize("role", [role for role in Role if role != Role.ADMIN])
async def test_only_an_admin_can_read_the_report(role_client, lead, erase_customer):
    await erase_customer(lead)

    assert get_error(await role_client.get(f"/leads/{lead.id}/erasure")) == (403, "forbidden")


async def test_two_customers_who_quote_each_other_can_be_erased_at_once(
    session, erase_customer, send_concurrently
):
    phones = ["+919811122233", "+919822233344"]
    leads = [await create_lead(session, phone=phone, notes=notes) for phone, notes in (phones, phones[::-1])]

    responses = await send_concurrently(list(map(erase_customer, leads)), locked_model=Lead)

    assert [response.status_code for response in responses] == [204, 204]
