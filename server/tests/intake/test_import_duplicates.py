import pytest

from scrapline.models import Lead, LeadStatus
from tests.factories.lead_imports import HEADER, ROW, build_csv, build_xlsx, get_preview, post_import
from tests.factories.leads import build_lead_fields, create_lead
from tests.factories.persistence import count_rows, load_entity

SECOND_VEHICLE_ROW = ["Ramesh Gupta", "09876543210", "HR 26 AB 2222"]
ROWS = [HEADER, ROW, SECOND_VEHICLE_ROW, ["Asha", "9876543211"]]


async def test_same_rows_in_another_file_add_nothing(manager_client, manager):
    await post_import(manager_client, build_csv(ROWS), manager)

    result = (await post_import(manager_client, build_xlsx(ROWS), manager)).json()

    assert (result["importedCount"], result["duplicateCount"]) == (0, 3)


async def test_two_imports_at_once_add_each_lead_once(manager_client, manager, send_concurrently):
    requests = [
        post_import(manager_client, build_file(ROWS), manager) for build_file in (build_csv, build_xlsx)
    ]

    responses = await send_concurrently(requests, locked_model=Lead)

    assert sorted(response.json()["importedCount"] for response in responses) == [0, 3]


async def test_same_file_adds_nothing_after_the_phone_and_registration_were_edited(
    manager_client, manager, session
):
    await post_import(manager_client, build_csv([HEADER, ROW]), manager)
    lead = await load_entity(session, Lead)
    fields = build_lead_fields(phone="9000000000", registrationNumber="MPJ 123")
    (await manager_client.patch(f"/leads/{lead.id}", json=fields)).raise_for_status()

    response = await post_import(manager_client, build_csv([HEADER, ROW]), manager)

    assert (response.json()["duplicateCount"], await count_rows(session, Lead)) == (1, 1)


@pytest.mark.parametrize("status", [LeadStatus.NEW, LeadStatus.LOST, LeadStatus.CONVERTED])
@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [(["A", "9000000000", "dl-01-caa-1111"], "registration"), (["A", "+91 98765 43210"], "phone")],
)
async def test_row_matches_a_lead_of_any_status(manager_client, session, status, row, expected_reason):
    await create_lead(session, status=status, phone="+919876543210", registration_number="DL 1C AA 1111")

    preview = await get_preview(manager_client, [HEADER, row])

    assert [duplicate["reason"] for duplicate in preview["duplicateRows"]] == [expected_reason]


async def test_lead_without_a_registration_accounts_for_one_of_two_vehicles(manager_client, manager, session):
    await create_lead(session, phone="+919876543210")

    for build_file in (build_csv, build_xlsx):
        await post_import(manager_client, build_file([HEADER, ROW, SECOND_VEHICLE_ROW]), manager)

        assert await count_rows(session, Lead) == 2


async def test_vehicles_without_registrations_differ_by_model(manager_client):
    rows = [["A", "9876543210", model] for model in ("Alto", "Splendor", "ALTO", "")]

    preview = await get_preview(manager_client, [["Name", "Phone", "Model"], *rows])

    assert [row["model"] for row in preview["newRows"]] == ["Alto", "Splendor"]


async def test_repeated_vehicle_names_its_first_row(manager_client):
    [row] = (await get_preview(manager_client, [*ROWS, ROW]))["duplicateRows"]

    assert (row["rowNumber"], row["reason"], row["earlierRowNumber"]) == (5, "earlier_row", 2)


@pytest.mark.parametrize("registration", ["", "NA", "not known", "4821"])
async def test_placeholder_registrations_do_not_match_each_other(manager_client, registration):
    rows = [HEADER, ["A", "9876543210", registration], ["B", "9876543211", registration]]

    assert (await get_preview(manager_client, rows))["newCount"] == 2
