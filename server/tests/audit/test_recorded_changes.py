from scrapline.models import Stage
from tests.factories.media import create_media
from tests.factories.orders import post_identity_correction
from tests.factories.stages import post_evidence
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write


async def test_identity_correction_prints_the_old_and_new_values(session, compliance_client, export_text):
    vehicle = await create_vehicle(session, stage=Stage.CLOSED)
    await post_identity_correction(compliance_client, vehicle, registrationNumber="HR26AK7310", fuel="cng")

    assert (
        "Registration before AB 12 CD 3456 Registration after HR 26 AK 7310 "
        "Fuel before (empty) Fuel after CNG Reason Checked against the RC"
    ) in await export_text(vehicle)


async def test_struck_evidence_is_printed_with_its_reason_and_without_its_photo(
    session, manager, manager_client, compliance_client, export_text
):
    vehicle, write = await create_vehicle(session), build_write()
    photo = await create_media(session, vehicle, uploader_id=manager.id)
    await post_evidence(manager_client, vehicle, [str(photo.id)], **write)
    await compliance_client.post(
        f"/vehicles/{vehicle.id}/evidence/{write['id']}/strike", json=build_write(reason="Another car")
    )

    text = await export_text(vehicle)

    assert "Struck out by Kavita Rao · 15 Jun 2026, 10:00 am Reason Another car" in text
    assert photo.sha256[:32] not in text


async def test_unregistered_vehicle_is_named_as_such(session, export_text):
    vehicle = await create_vehicle(
        session, stage=Stage.COLLECTED, registration_number="MA3EAA61S00777701", is_unregistered=True
    )

    text = await export_text(vehicle)

    assert "Registration Never registered" in text
    assert "Invoice or sale order" in text
