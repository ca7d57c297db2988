from datetime import date

import pytest
from openpyxl import load_workbook

from scrapline.models import Role, Stage
from tests.factories.orders import put_deposit_certificate
from tests.factories.reports import JUNE
from tests.factories.stages import build_correction, build_rollback
from tests.factories.vehicles import create_vehicle
from tests.responses import decode_file, get_error
from tests.times import NOW, parse_local_time

QUERY = JUNE | {"dateField": "order_created"}


async def export_rows(client, **overrides):
    response = await client.post("/vehicle-register", json=QUERY | overrides)
    sheet = load_workbook(decode_file(response)).active
    headings, *rows = sheet.iter_rows(min_row=6)
    return [{heading.value: cell for heading, cell in zip(headings, row, strict=True)} for row in rows]


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD])
async def test_other_roles_cannot_export(role_client):
    assert get_error(await role_client.post("/vehicle-register", json=QUERY)) == (403, "forbidden")


async def test_a_row_has_the_weight_dates_and_certificate_number(session, compliance_client):
    vehicle = await create_vehicle(session, stage=Stage.CERTIFICATE_ISSUED)

    [row] = await export_rows(compliance_client)

    assert row["Weight (kg)"].value == 740
    assert row["Certificate of Deposit no."].value == f"COD-{vehicle.id}"
    assert row["Dismantled"].value.date() == date(2026, 6, 15)
    assert row["Closed"].value is None


@pytest.mark.parametrize("date_field", ["order_created", "received_at_yard"])
async def test_the_range_uses_the_business_time_zone(session, admin_client, date_field):
    for time in ["2026-07-01 00:10", "2026-06-30 23:50", "2026-06-01 00:10", "2026-05-31 23:50"]:
        await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD, stage_entered_at=parse_local_time(time))

    rows = await export_rows(admin_client, dateField=date_field)

    assert [row["Received at yard"].value.date() for row in rows] == [date(2026, 6, 1), date(2026, 6, 30)]


async def test_a_corrected_weight_replaces_the_original(session, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    correction = build_correction(stage="received_at_yard", weightKg=1040.5)
    await manager_client.post(f"/vehicles/{vehicle.id}/corrections", json=correction)

    [row] = await export_rows(manager_client)

    assert row["Weight (kg)"].value == 1040.5


async def test_a_rolled_back_receipt_is_not_in_the_range(session, manager_client):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await manager_client.post(
        f"/vehicles/{vehicle.id}/rollback", json=build_rollback(expected_stage=vehicle.stage)
    )

    assert await export_rows(manager_client, dateField="received_at_yard") == []


async def test_a_cancelled_order_keeps_its_early_certificate_and_amounts(
    session, compliance_client, admin_client
):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    await put_deposit_certificate(compliance_client, vehicle, "0071")
    vehicle.cancelled_at = NOW
    vehicle.agreed_price_paise, vehicle.paid_paise = 1_850_050, 500_000
    await session.commit()

    [row] = await export_rows(admin_client)

    assert row["Status"].value == "Order cancelled (Collected)"
    assert row["Certificate of Deposit no."].value == "0071"
    assert (row["Agreed price (₹)"].value, row["Paid (₹)"].value) == (18_500.5, 5_000)


@pytest.mark.parametrize("name", ["=1+1", "+919876543210", "https://example.com", "सीता"])
async def test_user_text_is_exported_as_text(session, admin_client, name):
    await create_vehicle(session, customer_name=name)

    [row] = await export_rows(admin_client)

    assert (row["Customer"].value, row["Customer"].data_type, row["Customer"].hyperlink) == (name, "s", None)


async def test_a_range_over_five_years_is_rejected(admin_client):
    response = await admin_client.post("/vehicle-register", json=QUERY | {"startDate": "2020-01-01"})

    assert get_error(response) == (422, "range_too_long")
