from functools import partial

import pytest


@pytest.fixture
def post_website_body(anonymous_client, settings):
    headers = {"X-Intake-Key": settings.intake_key.get_secret_value()}
    return partial(anonymous_client.post, "/website-inquiries", headers=headers)


@pytest.fixture
def post_inquiry(post_website_body):
    async def post_inquiry(headers=post_website_body.keywords["headers"], **overrides):
        inquiry = {"customerName": "Asha Verma", "phone": "98765 43210"} | overrides
        return await post_website_body(json=inquiry, headers=headers)

    return post_inquiry
