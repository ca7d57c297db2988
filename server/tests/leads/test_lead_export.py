from datetime import date

from openpyxl import load_workbook

from tests.factories.bulk_work import post_lead_export
from tests.factories.leads import create_lead
from tests.responses import decode_file
from tests.times import parse_local_time


async def export_cells(client, leads):
    """Return each row's cells by heading."""
    headings, *rows = load_workbook(decode_file(await post_lead_export(client, leads))).active.rows
    return [{heading.value: cell for heading, cell in zip(headings, row, strict=True)} for row in rows]


async def test_export_has_the_selected_lead_in_the_users_terms(manager_client, session, telecaller):
    lead = await create_lead(
        session,
        owner=telecaller,
        phone="+919876543210",
        category="light_goods",
        fuel="cng",
        quoted_price_paise=1_850_050,
        created_at=parse_local_time("2026-06-01 00:30"),
    )
    await create_lead(session)
    expected_values = {
        "Name": "Ramesh Gupta",
        "Phone": "98765 43210",
        "Second phone": None,
        "Handled by": "Priya Nair",
        "Category": "Light goods",
        "Fuel": "CNG",
        "Quote (₹)": 18_500.5,
    }

    [cells] = await export_cells(manager_client, [lead])

    assert {heading: cells[heading].value for heading in expected_values} == expected_values
    assert cells["Added"].value.date() == date(2026, 6, 1)


async def test_text_that_looks_like_a_formula_stays_text(manager_client, session):
    [cells] = await export_cells(manager_client, [await create_lead(session, customer_name="=1+1")])

    assert (cells["Name"].value, cells["Name"].data_type) == ("=1+1", "s")


async def test_export_omits_an_erased_lead(admin_client, lead):
    await admin_client.post(f"/customers/{lead.customer_id}/erase")

    assert await export_cells(admin_client, [lead]) == []
