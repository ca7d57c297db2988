import pytest

from tests.factories.vehicles import create_vehicle


async def get_suggestion(client, session, address):
    vehicle = await create_vehicle(session, address=address)
    return await client.get("/pickups/suggested-locality", params={"vehicleId": str(vehicle.id)})


@pytest.mark.parametrize(
    ("address", "expected_label"),
    [
        ("B-42, Mayapuri, New Delhi", "Mayapuri, Delhi 110064"),
        ("12/4 karol bagh", "Karol Bagh, Delhi 110005"),
        ("Flat 9, Sector 7, Rohini", "Rohini Sector 7, Delhi 110085"),
        ("8 Najafgarh Road, Karol Bagh - 110 005", "Karol Bagh, Delhi 110005"),
        ("Phase 1, Hinjewadi, Pune", "Hinjewadi, Pune 411057"),
    ],
)
async def test_address_gives_its_locality(telecaller_client, session, address, expected_label):
    response = await get_suggestion(telecaller_client, session, address)

    assert response.json()["locality"]["label"] == expected_label


@pytest.mark.parametrize(
    "address", ["", "Near the temple", "8 Najafgarh Road", "House 4, Gurugram", "%_, \\"]
)
async def test_vague_address_gives_no_locality(telecaller_client, session, address):
    assert (await get_suggestion(telecaller_client, session, address)).json() == {"locality": None}


async def test_yard_operator_gets_no_suggestion(yard_client, session):
    assert (await get_suggestion(yard_client, session, "Mayapuri")).status_code == 403


@pytest.mark.parametrize("search", ["Sector 14, Gurugram", "sector 14 gurgaon", "Sec-14, Gurgaon, Haryana"])
async def test_search_stays_in_the_named_district(agent_client, search):
    localities = (await agent_client.get("/localities", params={"search": search})).json()

    assert {locality["label"].split()[-2] for locality in localities} == {"Gurugram"}
