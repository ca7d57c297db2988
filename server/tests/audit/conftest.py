from base64 import b64decode
from io import BytesIO

import pytest
from pypdf import PdfReader


@pytest.fixture
def export_pdf(compliance_client):
    async def export_pdf(vehicle):
        response = await compliance_client.post(f"/vehicles/{vehicle.id}/audit-file")
        return PdfReader(BytesIO(b64decode(response.raise_for_status().json()["contentBase64"])))

    return export_pdf


@pytest.fixture
def export_text(export_pdf):
    async def export_text(vehicle):
        pages = (await export_pdf(vehicle)).pages
        return " ".join(word for page in pages for word in page.extract_text().split())

    return export_text
