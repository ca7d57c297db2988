from io import BytesIO

import pytest
from PIL import Image

from scrapline.media.limits import MAX_PDF_BYTES
from scrapline.models import MediaCategory, Role, Stage
from tests.factories.media import create_media, upload_media
from tests.factories.media_files import build_image, build_video
from tests.factories.vehicle_files import add_certificate_copy, build_pdf, patch_certificate
from tests.factories.vehicles import create_vehicle
from tests.factories.writes import build_write
from tests.responses import decode_file, get_error


@pytest.fixture
async def vehicle(session):
    return await create_vehicle(session, stage=Stage.COLLECTED)


async def export_copy(client, vehicle):
    return await client.post(f"/vehicles/{vehicle.id}/certificates/deposit/export")


async def test_pdf_is_shared_unchanged(vehicle, compliance_client, telecaller_client):
    content = build_pdf()
    await add_certificate_copy(compliance_client, vehicle, content=content)

    response = await export_copy(telecaller_client, vehicle)

    assert decode_file(response).read() == content
    assert (response.json()["fileName"], response.json()["mediaType"]) == (
        "Deposit-certificate_AB12CD3456.pdf",
        "application/pdf",
    )


async def test_photo_is_shared_as_a_jpeg(vehicle, compliance_client):
    await add_certificate_copy(compliance_client, vehicle, content=build_image(image_format="PNG"))

    assert Image.open(decode_file(await export_copy(compliance_client, vehicle))).format == "JPEG"


async def test_thumbnail_of_a_huge_page_has_a_bounded_size(vehicle, compliance_client):
    upload = await upload_media(
        compliance_client, vehicle, build_pdf(page_size=(5000, 2500)), category="certificate"
    )

    response = await compliance_client.get(f"/media/{upload.json()['id']}/thumbnail")

    assert Image.open(BytesIO(response.content)).size == pytest.approx((800, 400), abs=1)


@pytest.mark.parametrize(
    "content",
    [
        b"%PDF-1.7 and nothing else",
        b"<html></html>",
        build_pdf()[:200],
        build_pdf(password="secret"),
        build_video(),
    ],
    ids=["signature", "html", "truncated", "password", "video"],
)
async def test_unreadable_copy_is_rejected_whatever_its_name(vehicle, compliance_client, content):
    response = await upload_media(
        compliance_client, vehicle, content, category="certificate", filename="copy.pdf"
    )

    assert get_error(response) == (422, "unsupported_media")


async def test_oversized_pdf_is_rejected(vehicle, compliance_client):
    content = build_pdf().ljust(MAX_PDF_BYTES + 1)

    assert get_error(await upload_media(compliance_client, vehicle, content, category="certificate")) == (
        422,
        "media_too_large",
    )


async def test_pdf_is_not_evidence_of_a_stage(vehicle, compliance_client):
    assert get_error(await upload_media(compliance_client, vehicle, build_pdf(), category="owner_id")) == (
        422,
        "unsupported_media",
    )


async def test_copy_of_another_vehicle_is_rejected(session, vehicle, compliance_client):
    media = await create_media(session, await create_vehicle(session), category=MediaCategory.CERTIFICATE)

    response = await patch_certificate(compliance_client, vehicle, copyMediaId=str(media.id))

    assert get_error(response) == (422, "invalid_media_reference")


async def test_date_and_copy_from_two_users_are_both_kept(vehicle, compliance_client, manager_client):
    await patch_certificate(manager_client, vehicle, issueDate="2026-06-14")

    [certificate] = (await add_certificate_copy(compliance_client, vehicle)).json()["certificates"]

    assert (certificate["issueDate"], certificate["copyMedia"]["kind"]) == ("2026-06-14", "pdf")


async def test_replacing_a_copy_requires_a_reason(vehicle, compliance_client, manager_client):
    await add_certificate_copy(compliance_client, vehicle)

    assert get_error(await add_certificate_copy(manager_client, vehicle)) == (422, "reason_required")


async def test_removed_copy_cannot_be_shared(vehicle, compliance_client):
    await add_certificate_copy(compliance_client, vehicle)

    await patch_certificate(compliance_client, vehicle, copyMediaId=None, reason="Another vehicle's")

    assert get_error(await export_copy(compliance_client, vehicle)) == (404, "not_found")


async def test_retry_does_not_undo_a_later_change(vehicle, compliance_client, manager_client):
    write = build_write(issueDate="2026-06-10", reason="From VAHAN")
    await patch_certificate(compliance_client, vehicle, **write)
    await patch_certificate(manager_client, vehicle, issueDate="2026-06-11", reason="Typing mistake")

    response = await patch_certificate(compliance_client, vehicle, **write)

    assert response.json()["certificates"][0]["issueDate"] == "2026-06-11"


async def test_issue_date_of_tomorrow_is_rejected(vehicle, compliance_client):
    assert get_error(await patch_certificate(compliance_client, vehicle, issueDate="2026-06-16")) == (
        422,
        "date_in_future",
    )


async def test_scrapping_certificate_is_rejected_before_dismantling(vehicle, compliance_client):
    response = await patch_certificate(compliance_client, vehicle, "scrapping", issueDate="2026-06-15")

    assert get_error(response) == (409, "stage_conflict")


@pytest.mark.parametrize("role", [Role.TELECALLER, Role.AGENT, Role.YARD, Role.ADMIN])
async def test_other_roles_cannot_change_a_certificate(vehicle, role_client):
    assert get_error(await patch_certificate(role_client, vehicle, issueDate="2026-06-15")) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize("role", [Role.AGENT, Role.YARD])
async def test_copy_is_hidden_from_agents_and_the_yard(vehicle, compliance_client, role_client):
    [certificate] = (await add_certificate_copy(compliance_client, vehicle)).json()["certificates"]
    media_url = f"/media/{certificate['copyMedia']['id']}"

    responses = [
        await export_copy(role_client, vehicle),
        await role_client.get(media_url),
        await role_client.get(f"{media_url}/thumbnail"),
    ]

    assert {get_error(response) for response in responses} == {(403, "forbidden")}
