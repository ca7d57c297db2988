import pytest
from pypdf import PdfReader

from tests.responses import decode_file


@pytest.fixture
def export_pdf(compliance_client):
    async def export_pdf(vehicle):
        response = await compliance_client.post(f"/vehicles/{vehicle.id}/audit-file")
        return PdfReader(decode_file(response))

    return export_pdf


@pytest.fixture
def export_text(export_pdf):
    async def export_text(vehicle):
        pages = (await export_pdf(vehicle)).pages
        return " ".join(word for page in pages for word in page.extract_text().split())

    return export_text
