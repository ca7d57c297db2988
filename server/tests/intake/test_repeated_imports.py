from uuid import uuid4

from pydantic import SecretStr

from scrapline.models import Lead
from tests.factories.lead_imports import HEADER, ROW, build_csv, build_xlsx, import_rows, post_import
from tests.factories.leads import build_lead_fields
from tests.factories.persistence import count_rows, load_entity
from tests.responses import get_error

ROWS = [HEADER, ROW, ["Ramesh Gupta", "09876543210", "HR 26 AB 2222"], ["Asha", "9876543211"]]
REGISTER = [
    ["Name", "Mobile", "Vehicle", "Model"],
    ["Gopal", "9876543210", "Maruti 800", "2004"],
    ["Hari", "9876543211", "Santro", "2006"],
]
GROWN_REGISTER = [*REGISTER, ["Lata", "9876543212", "Zen", "2001"]]


async def test_same_rows_in_another_file_add_nothing(manager_client, manager):
    await import_rows(manager_client, ROWS, manager)

    result = (await post_import(manager_client, build_xlsx(ROWS), manager)).json()

    assert (result["importedCount"], result["importedBeforeCount"]) == (0, 3)


async def test_two_imports_at_once_add_each_lead_once(manager_client, manager, send_concurrently):
    requests = [
        post_import(manager_client, build_file(ROWS), manager) for build_file in (build_csv, build_xlsx)
    ]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert sorted(response.json()["importedCount"] for response in responses) == [0, 3]


async def test_same_file_adds_nothing_after_the_phone_and_registration_were_edited(
    manager_client, manager, session
):
    await import_rows(manager_client, [HEADER, ROW], manager)
    lead = await load_entity(session, Lead)
    fields = build_lead_fields(phone="9000000000", registrationNumber="MPJ 123")
    (await manager_client.patch(f"/leads/{lead.id}", json=fields)).raise_for_status()

    result = await import_rows(manager_client, [HEADER, ROW], manager)

    assert (result["importedBeforeCount"], await count_rows(session, Lead)) == (1, 1)


async def test_same_file_adds_nothing_with_other_matches(manager_client, manager):
    await import_rows(manager_client, REGISTER, manager)
    matches = [{"field": "customer_name", "columnIndex": 0}, {"field": "phone", "columnIndex": 1}]

    assert (await import_rows(manager_client, REGISTER, manager, matches=matches))["importedBeforeCount"] == 2


async def test_grown_register_adds_only_its_new_row_after_an_edit_and_an_erasure(
    admin_client, admin, session
):
    await import_rows(admin_client, REGISTER, admin)
    edited_lead = await load_entity(session, Lead, customer_name="Gopal")
    erased_lead = await load_entity(session, Lead, customer_name="Hari")
    (await admin_client.patch(f"/leads/{edited_lead.id}", json={"phone": "9000000000"})).raise_for_status()
    (await admin_client.post(f"/customers/{erased_lead.customer_id}/erase")).raise_for_status()

    result = await import_rows(admin_client, GROWN_REGISTER, admin)

    assert (result["importedCount"], result["importedBeforeCount"]) == (1, 2)


async def test_grown_register_adds_a_vehicle_that_differs_only_in_category(manager_client, manager):
    rows = [["Name", "Mobile", "Vehicle type"], ["Gopal", "9876543210", "Bike"]]
    await import_rows(manager_client, rows, manager)

    result = await import_rows(manager_client, [*rows, ["Gopal", "9876543210", "Car"]], manager)

    assert (result["importedCount"], result["importedBeforeCount"]) == (1, 1)


async def test_imported_row_is_recognized_after_a_new_secret_key(
    create_client, manager, settings, monkeypatch
):
    await import_rows(await create_client(manager), REGISTER, manager)
    monkeypatch.setitem(vars(settings), "secret_key", SecretStr("another-signing-key-0123456789-0123456789"))

    result = await import_rows(await create_client(manager), GROWN_REGISTER, manager)

    assert result["importedBeforeCount"] == 2


async def test_row_of_a_deleted_lead_can_be_imported_again(manager_client, manager, session):
    await import_rows(manager_client, REGISTER, manager)
    await manager_client.delete(f"/leads/{(await load_entity(session, Lead, customer_name='Hari')).id}")

    assert (await import_rows(manager_client, REGISTER, manager))["importedCount"] == 1


async def test_row_fixed_in_the_file_is_imported_beside_its_customers_other_vehicle(manager_client, manager):
    await import_rows(manager_client, [*REGISTER, ["Hari", "987654321", "Canter", "2003"]], manager)

    result = await import_rows(manager_client, [*REGISTER, ["Hari", "9876543211", "Canter", "2003"]], manager)

    assert result["importedCount"] == 1


async def test_retry_returns_the_result_of_the_first_attempt(manager_client, manager):
    write_id = str(uuid4())
    first_result = await import_rows(manager_client, ROWS, manager, id=write_id)

    result = await import_rows(manager_client, ROWS, manager, id=write_id)

    assert (result["importedCount"], result) == (3, first_result)


async def test_retry_with_another_owner_is_a_conflict(manager_client, manager, telecaller):
    write_id = str(uuid4())
    await import_rows(manager_client, ROWS, manager, id=write_id)

    response = await post_import(manager_client, build_csv(ROWS), telecaller, id=write_id)

    assert get_error(response) == (409, "id_conflict")
