import pytest


@pytest.fixture
def post_inquiry(anonymous_client, settings):
    valid_headers = {"X-Intake-Key": settings.intake_key.get_secret_value()}

    async def post_inquiry(headers=valid_headers, **overrides):
        inquiry = {"customerName": "Asha Verma", "phone": "98765 43210"} | overrides
        return await anonymous_client.post("/website-inquiries", json=inquiry, headers=headers)

    return post_inquiry
