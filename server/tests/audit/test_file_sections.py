from scrapline.models import Stage
from tests.factories.materials import create_entry, post_entry_void
from tests.factories.vehicle_files import add_certificate_copy, patch_papers, put_waiver
from tests.factories.vehicles import create_vehicle


async def test_missing_and_waived_records_are_printed(session, compliance_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.DISMANTLED)
    await put_waiver(compliance_client, vehicle, "chassis_number")

    text = await export_text(vehicle)

    assert "This file is incomplete" in text
    assert "Deposit certificate number Missing Chassis cut-out photo Missing" in text
    assert "Chassis number Waived by Kavita Rao · 15 Jun 2026, 10:00 am · Kept in the paper file" in text


async def test_papers_are_printed_with_who_checked_them(session, telecaller_client, export_text):
    vehicle = await create_vehicle(session)
    await patch_papers(
        telecaller_client,
        vehicle.lead_id,
        sellerType="heir",
        registeredOwnerName="Om Prakash",
        checks={"loan": "clear"},
    )

    text = await export_text(vehicle)

    assert "Seller Heir Registered owner Om Prakash Original RC Not ready" in text
    assert "Loan Clear · Priya Nair · 15 Jun 2026, 10:00 am Dues Not checked" in text


async def test_certificate_is_printed_with_the_first_page_of_its_copy(
    session, compliance_client, export_text
):
    vehicle = await create_vehicle(session, stage=Stage.COLLECTED)
    await add_certificate_copy(compliance_client, vehicle, issueDate="2026-06-14")

    assert "Certificate of Deposit Issue date 14 Jun 2026 PDF 6 · Certificate" in await export_text(vehicle)


async def test_recovered_materials_are_printed_with_voided_entries(session, yard_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    await create_entry(
        yard_client, "recovery", {"steel": 480, "refrigerant": 0.45}, vehicleId=str(vehicle.id)
    )
    await post_entry_void(yard_client, await create_entry(yard_client, vehicleId=str(vehicle.id)))

    text = await export_text(vehicle)

    assert "Steel and iron 480 kg Refrigerant 0.45 kg" in text
    assert "500 kg (voided)" in text
