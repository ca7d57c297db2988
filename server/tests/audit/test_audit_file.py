import threading
from uuid import uuid4

import pytest

from scrapline.audit import audit_file
from scrapline.models import OrderRecord, Payment, Role, Stage
from tests.factories.stages import build_correction, build_rollback, build_stage_move
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error
from tests.times import NOW

EXPORT_ROLES = (Role.COMPLIANCE, Role.MANAGER, Role.ADMIN)


@pytest.mark.parametrize("role", Role)
async def test_only_compliance_and_management_can_export(session, role_client, role):
    vehicle = await create_vehicle(session)

    response = await role_client.post(f"/vehicles/{vehicle.id}/audit-file")

    assert response.status_code == (200 if role in EXPORT_ROLES else 403)


@pytest.mark.parametrize("role", Role)
async def test_the_profile_states_the_export_permission(role_client, role):
    permissions = (await role_client.get("/me")).json()["permissions"]

    assert permissions["canExportRecords"] is (role in EXPORT_ROLES)


async def test_an_unknown_vehicle_returns_404(admin_client):
    assert get_error(await admin_client.post(f"/vehicles/{uuid4()}/audit-file")) == (404, "not_found")


async def test_the_file_name_keeps_only_the_words_of_the_registration(session, admin_client):
    vehicle = await create_vehicle(session, registration_number="../DL/3C 4821")

    response = await admin_client.post(f"/vehicles/{vehicle.id}/audit-file")

    assert response.json()["fileName"] == "Audit-file_DL-3C-4821.pdf"


async def test_the_file_is_titled_as_the_record_of_the_business(session, export_text):
    text = await export_text(await create_vehicle(session))

    assert text.startswith("Mayapuri Auto Recyclers Vehicle audit file AB 12 CD 3456")
    assert "It is not a government certificate." in text


async def test_each_stage_has_its_person_time_and_evidence(session, agent, export_text):
    text = await export_text(await create_vehicle(session, stage=Stage.CLOSED, agent=agent))

    assert "1. Collected Recorded by Imran Khan Time 15 Jun 2026, 10:00 am Location 28." in text
    assert "Removed Fuel, Oil, Coolant, Battery, Tyres, Refrigerant" in text
    assert "For recycling Body and chassis steel" in text
    assert "8. Closed" in text


async def test_both_certificate_numbers_are_in_the_summary(session, compliance_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.DISMANTLED)
    move = build_stage_move(expected_stage="dismantled", certificateNo="C-7", scrappingCertificateNo="S-9")
    await compliance_client.post(f"/vehicles/{vehicle.id}/stage", json=move)

    summary, _ = (await export_text(vehicle)).split("Stage records")

    assert "Certificate of Deposit no. C-7 Certificate of Scrapping no. S-9" in summary


async def test_every_page_is_numbered(session, export_pdf):
    pages = (await export_pdf(await create_vehicle(session, stage=Stage.CLOSED))).pages

    assert len(pages) > 1
    for number, page in enumerate(pages, start=1):
        assert f"Page {number} of {len(pages)}" in page.extract_text()
        assert "Exported 15 Jun 2026, 10:00 am by Kavita Rao" in page.extract_text()


async def test_a_correction_changes_the_summary_and_keeps_the_original(session, manager_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    correction = build_correction(stage="received_at_yard", weightKg=1040)
    (await manager_client.post(f"/vehicles/{vehicle.id}/corrections", json=correction)).raise_for_status()

    summary, history = (await export_text(vehicle)).split("Stage records")

    assert "Weight 1,040 kg" in summary
    assert "Weight 740 kg" in history
    assert "Weight 1,040 kg Reason Typing mistake" in history


async def test_a_rollback_marks_the_record_that_it_undid(session, manager_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.RECEIVED_AT_YARD)
    rollback = build_rollback(expected_stage="received_at_yard")
    (await manager_client.post(f"/vehicles/{vehicle.id}/rollback", json=rollback)).raise_for_status()

    summary, history = (await export_text(vehicle)).split("Stage records")

    assert "Received at yard Not reached" in summary
    assert "2. Received at yard (later undone)" in history
    assert "3. Moved back from Received at yard to Collected" in history
    assert "Reason Wrong vehicle" in history


@pytest.mark.parametrize(
    ("values", "expected_title", "expected_field"),
    [
        ({"kind": "hold", "reason": "Open loan"}, "Put on hold", "Reason Open loan"),
        ({"kind": "inherited_hold", "reason": "Theft flag"}, "from another order", "Reason Theft flag"),
        ({"kind": "release", "reason": "Loan repaid"}, "Hold released", "Reason Loan repaid"),
        ({"kind": "cancellation", "reason": "Backed out"}, "Order cancelled", "Reason Backed out"),
        ({"kind": "deposit_certificate", "certificate_no": "C-7"}, "Certificate of Deposit", "Number C-7"),
        ({"kind": "agreed_price", "price_paise": 12_345_650}, "Agreed price", "Price ₹1,23,456.50"),
    ],
)
async def test_order_records_are_listed(
    session, manager, export_text, values, expected_title, expected_field
):
    vehicle = await create_vehicle(session)
    session.add(OrderRecord(vehicle_id=vehicle.id, user_id=manager.id, occurred_at=NOW, **values))
    await session.commit()

    text = await export_text(vehicle)

    assert f"{expected_title} Recorded by Vikram Sethi Time 15 Jun 2026, 10:00 am {expected_field}" in text


async def test_a_voided_payment_is_listed_with_its_reason(session, manager, admin, export_text):
    vehicle = await create_vehicle(session)
    payment = Payment(vehicle_id=vehicle.id, amount_paise=1_850_000, method="upi", reference="UTR42")
    payment.recorder_id, payment.created_at = manager.id, NOW
    payment.voider_id, payment.voided_at, payment.void_reason = admin.id, NOW, "Entered twice"
    session.add(payment)
    await session.commit()

    text = await export_text(vehicle)

    assert "₹18,500 · UPI (voided) Recorded by Vikram Sethi" in text
    assert "Reference UTR42 Voided by Anita Menon · 15 Jun 2026, 10:00 am" in text
    assert "Reason Entered twice" in text


async def test_the_file_is_built_in_a_thread_without_a_database_connection(session, export_pdf, monkeypatch):
    vehicle = await create_vehicle(session)
    observations = []

    def record_resources(*_arguments):
        observations.append(
            (threading.current_thread() is threading.main_thread(), session.bind.pool.checkedout())
        )

    monkeypatch.setattr(audit_file, "write_summary", record_resources)

    await export_pdf(vehicle)

    assert observations == [(False, 0)]
