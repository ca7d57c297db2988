import pytest

from scrapline.leads.search import build_search_text
from tests.migrations.upgrade import upgrade_from_revision


@pytest.fixture(scope="module")
async def upgrade(settings):
    return await upgrade_from_revision(settings, "0024")


def test_search_text_equals_that_of_a_new_lead(upgrade):
    column_names = ("customer_name", "registration_number", "make", "model")
    values = [upgrade.get_new_value("leads", "corrected", column_name) for column_name in column_names]

    assert upgrade.get_new_value("leads", "corrected", "search_text") == build_search_text(*values)


@pytest.mark.parametrize(
    ("table_name", "row_name", "column_name", "expected_value"),
    [
        ("leads", "corrected", "last_outcome", "reached"),
        ("leads", "moved_back", "last_outcome", None),
        ("vehicles", "corrected", "chassis_no", "MA3-2222"),
        ("vehicles", "corrected", "engine_no", None),
        ("vehicles", "corrected", "search_text", "ma32222"),
        ("vehicles", "moved_back", "chassis_no", None),
    ],
)
def test_column_agrees_with_the_records(upgrade, table_name, row_name, column_name, expected_value):
    assert upgrade.get_new_value(table_name, row_name, column_name) == expected_value


@pytest.mark.parametrize("row_name", ["corrected", "moved_back"])
def test_last_contact_is_the_time_of_an_answered_call(upgrade, row_name):
    expected_time = upgrade.get_new_value("leads", row_name, "last_outcome_at")

    assert upgrade.get_new_value("leads", row_name, "last_contact_at") == expected_time
