import pytest

from tests.factories.leads import create_lead


@pytest.fixture
async def lead(session, telecaller):
    return await create_lead(
        session,
        owner=telecaller,
        customer_name="Zubin Daruwala",
        phone="+919811122233",
        address="7 Parsi Colony",
        registration_number="MH01ZX7788",
        notes="Moving to Canada",
    )


@pytest.fixture
def erase_customer(admin_client):
    async def erase_customer(lead):
        return await admin_client.post(f"/customers/{lead.customer_id}/erase")

    return erase_customer
