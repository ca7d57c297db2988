import pytest

from tests.migrations.upgrade import upgrade_from_revision


@pytest.fixture(scope="module")
async def upgrade(settings):
    return await upgrade_from_revision(settings, "0016")


def test_every_row_and_column_is_kept(upgrade):
    assert upgrade.old_values.keys() - upgrade.new_values.keys() == set()


def test_only_text_written_by_the_server_changes(upgrade):
    expected_titles = {"राकेश", "DL1C1111", ""}
    assert upgrade.list_changed_values() == {
        "comments.text": {""},
        "interactions.note": {"Call after 5"},
        "lead_status_changes.lost_reason": {""},
        "leads.customer_name": {""},
        "leads.lost_reason": {""},
        "leads.search_text": {"राकेश\ndl1c1111\nmarutialto"},
        "notifications.subject": expected_titles,
        "pickups.failure_reason": {""},
        "tasks.description": {""},
        "tasks.title": expected_titles,
    }


@pytest.mark.parametrize(
    ("table_name", "text_column", "old_text", "new_column"),
    [
        ("comments", "text", "Text erased", "erased_at"),
        ("interactions", "note", "Website inquiry from Asha", "inquirer_name"),
        ("pickups", "failure_reason", "The vehicle was moved back", "is_agent_unavailable"),
        ("tasks", "title", "Task about an erased customer", "erased_at"),
    ],
)
def test_removed_text_sets_its_column(upgrade, table_name, text_column, old_text, new_column):
    [row_id] = [
        key[1]
        for key, value in upgrade.old_values.items()
        if (key[0], key[2]) == (table_name, text_column)
        and value != upgrade.new_values[key]
        and value.startswith(old_text)
    ]

    assert upgrade.new_values[table_name, row_id, new_column]


@pytest.mark.parametrize(("column_name", "expected_count"), [("closed_count", 2), ("cancelled_count", 1)])
def test_vehicle_totals_include_the_existing_vehicles(upgrade, column_name, expected_count):
    assert upgrade.new_values["vehicle_totals", 1, column_name] == expected_count
