"""Requests that change a vehicle without a stage record."""

from tests.factories.writes import build_write


async def put_price(client, vehicle, price_paise):
    return await client.put(f"/vehicles/{vehicle.id}/price", json=build_write(agreedPricePaise=price_paise))


async def post_payment(client, vehicle, amount_paise, **overrides):
    payment_create = build_write(amountPaise=amount_paise, method="upi") | overrides
    return await client.post(f"/vehicles/{vehicle.id}/payments", json=payment_create)


async def post_void(client, vehicle, payment_id):
    return await client.post(
        f"/vehicles/{vehicle.id}/payments/{payment_id}/void", json=build_write(reason="Wrong amount")
    )


async def post_hold(client, vehicle, **overrides):
    return await client.post(f"/vehicles/{vehicle.id}/hold", json=build_write(reason="Open loan") | overrides)


async def post_release(client, held_vehicle_json, **overrides):
    release = build_write(holdId=held_vehicle_json["activeHoldId"], reason="NOC received") | overrides
    return await client.post(f"/vehicles/{held_vehicle_json['id']}/release", json=release)


async def post_cancellation(client, vehicle, **overrides):
    return await client.post(
        f"/vehicles/{vehicle.id}/cancel", json=build_write(reason="Sold elsewhere") | overrides
    )


async def put_deposit_certificate(client, vehicle, certificate_no):
    return await client.put(
        f"/vehicles/{vehicle.id}/deposit-certificate", json=build_write(certificateNo=certificate_no)
    )


async def reopen_and_convert(client, lead_id, **conversion):
    (await client.post(f"/leads/{lead_id}/status", json=build_write(status="interested"))).raise_for_status()
    return await client.post(f"/leads/{lead_id}/convert", json=conversion)


async def post_identity_correction(client, vehicle, **fields):
    correction = build_write(reason="Checked against the RC") | fields
    return await client.post(f"/vehicles/{vehicle.id}/identity-corrections", json=correction)


async def post_conversion(client, lead, **fields):
    return await client.post(f"/leads/{lead.id}/convert", json=build_write(**fields))
