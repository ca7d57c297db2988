from fpdf import FPDF

from tests.factories.media import upload_media
from tests.factories.writes import build_write


def build_pdf(*, password=None, page_size=(210, 297)):
    document = FPDF(format=page_size)
    document.add_page()
    if password:
        document.set_encryption(owner_password=password, user_password=password)
    return bytes(document.output())


async def fetch_vehicle(client, vehicle):
    return (await client.get(f"/vehicles/{vehicle.id}")).raise_for_status().json()


async def patch_papers(client, lead_id, **changes):
    return await client.patch(f"/leads/{lead_id}/papers", json=changes)


async def patch_certificate(client, vehicle, kind="deposit", **changes):
    return await client.patch(f"/vehicles/{vehicle.id}/certificates/{kind}", json=build_write(**changes))


async def add_certificate_copy(client, vehicle, kind="deposit", *, content=None, **changes):
    upload = await upload_media(client, vehicle, content or build_pdf(), category="certificate")
    return await patch_certificate(
        client, vehicle, kind, copyMediaId=upload.raise_for_status().json()["id"], **changes
    )


async def post_completion(client, vehicle, missing_record, **fields):
    completion = build_write(reason="Missing record added") | fields
    return await client.post(f"/vehicles/{vehicle.id}/missing-records/{missing_record}", json=completion)


async def put_waiver(client, vehicle, missing_record, **overrides):
    decision = build_write(isWaived=True, reason="Kept in the paper file") | overrides
    return await client.put(f"/vehicles/{vehicle.id}/missing-records/{missing_record}/waiver", json=decision)
