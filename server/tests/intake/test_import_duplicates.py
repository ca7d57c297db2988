import pytest
from sqlalchemy import select

from scrapline.models import Lead, LeadStatus
from tests.factories.lead_imports import (
    HEADER,
    ROW,
    build_csv,
    build_xlsx,
    get_preview,
    import_rows,
    list_importable_rows,
    post_import,
)
from tests.factories.leads import create_lead
from tests.factories.persistence import count_rows

SECOND_VEHICLE_ROW = ["Ramesh Gupta", "09876543210", "HR 26 AB 2222"]
VEHICLE_HEADER = [*HEADER, "Make", "Model", "Year"]


@pytest.mark.parametrize("status", [LeadStatus.NEW, LeadStatus.LOST, LeadStatus.CONVERTED])
@pytest.mark.parametrize(
    "row",
    [
        pytest.param(["A", "9000000000", "dl-01-caa-1111"], id="registration"),
        pytest.param(["A", "+91 98765 43210"], id="phone"),
        pytest.param(["A", "9811122233"], id="lead's second phone"),
        pytest.param(["A", "9000000000 / 9876543210"], id="row's second phone"),
    ],
)
async def test_row_matches_a_lead_of_any_status(manager_client, session, status, row):
    phones = {"phone": "+919876543210", "second_phone": "+919811122233"}
    await create_lead(session, status=status, registration_number="DL 1C AA 1111", **phones)

    [duplicate] = (await get_preview(manager_client, [HEADER, row]))["duplicateRows"]

    match = duplicate["match"]
    assert (match["customerName"], match["status"], match["rowNumber"]) == ("Ramesh Gupta", status, None)


@pytest.mark.parametrize(
    ("first_vehicle", "second_vehicle", "is_same_vehicle"),
    [
        ([], ["DL8CAB1013", "Maruti", "Zen", 2003], True),
        (["DL8CAB1014", "Maruti", "Zen", 2003], ["", "Maruti", "Zen", 2003], True),
        (["DL 8C AB 1014", "Maruti"], ["dl08cab1014", "Tata"], True),
        (["HR 26"], ["HR 26 AB 2222"], True),
        (["", "Maruti Suzuki", "Wagon R"], ["", "", "WAGONR"], True),
        (["DL8CAB1013", "Tata", "407"], ["DL8CAB1014", "Tata", "407"], False),
        (["HR 26"], ["DL8CAB1013"], False),
        (["", "Tata", "407"], ["", "Tata", "709"], False),
        (["", "Tata", "407", 2001], ["", "Tata", "407", 2003], False),
    ],
)
async def test_rows_of_one_phone_are_the_same_vehicle_unless_a_detail_differs(
    manager_client, first_vehicle, second_vehicle, is_same_vehicle
):
    rows = [["A", "9876543210", *vehicle] for vehicle in (first_vehicle, second_vehicle)]

    [duplicate] = (await get_preview(manager_client, [VEHICLE_HEADER, *rows]))["duplicateRows"]

    assert duplicate["isSameVehicle"] is is_same_vehicle


async def test_lead_without_a_registration_accounts_for_one_of_two_vehicles(manager_client, manager, session):
    await create_lead(session, phone="+919876543210")

    for build_file in (build_csv, build_xlsx):
        await post_import(manager_client, build_file([HEADER, ROW, SECOND_VEHICLE_ROW]), manager)

        assert await count_rows(session, Lead) == 2


async def test_vehicles_without_registrations_differ_by_model(manager_client):
    rows = [["A", "9876543210", model] for model in ("Alto", "Splendor", "ALTO", "")]

    preview = await get_preview(manager_client, [["Name", "Phone", "Model"], *rows])

    assert [row["model"] for row in list_importable_rows(preview)] == ["Alto", "Splendor"]


async def test_repeated_vehicle_names_its_first_row(manager_client):
    preview = await get_preview(manager_client, [HEADER, SECOND_VEHICLE_ROW, ROW, ROW])

    duplicate = preview["duplicateRows"][-1]
    assert (duplicate["row"]["rowNumber"], duplicate["match"]["rowNumber"]) == (4, 3)


@pytest.mark.parametrize("registration", ["", "NA", "not known", "4821", "HR 26", "DL 3C AB"])
async def test_partial_or_placeholder_registrations_do_not_match_each_other(manager_client, registration):
    rows = [HEADER, ["A", "9876543210", registration], ["B", "9876543211", registration]]

    assert (await get_preview(manager_client, rows))["newCount"] == 2


@pytest.mark.parametrize(
    ("choices", "expected_names"),
    [
        ([], {"First", "Other vehicle"}),
        ([{"rowNumber": 3, "isImported": True}], {"First", "Same vehicle", "Other vehicle"}),
        ([{"rowNumber": 4, "isImported": False}], {"First"}),
    ],
)
async def test_choice_replaces_the_default_of_a_possible_duplicate(
    manager_client, manager, session, choices, expected_names
):
    rows = [
        HEADER,
        ["First", *ROW[1:]],
        ["Same vehicle", *ROW[1:]],
        ["Other vehicle", *SECOND_VEHICLE_ROW[1:]],
    ]

    await import_rows(manager_client, rows, manager, duplicateChoices=choices)

    assert set(await session.scalars(select(Lead.customer_name))) == expected_names
