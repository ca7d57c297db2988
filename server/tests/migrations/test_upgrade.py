import pytest

from tests.migrations.upgrade import upgrade_from_revision


@pytest.fixture(scope="module")
async def upgrade(settings):
    return await upgrade_from_revision(settings, "0016")


def test_every_row_and_column_is_kept(upgrade):
    assert upgrade.old_values.keys() - upgrade.new_values.keys() == set()


def test_only_text_written_by_the_server_changes(upgrade):
    expected_titles = {
        "[follow_up_task] राकेश",
        "[pickup_task] DL1C1111",
        "[rebooking_task] DL1C1111",
        "[erased_task]",
    }
    assert upgrade.list_changed_values() == {
        "comments.text": {"[erased_text]"},
        "interactions.note": {"[website_inquiry] Asha\nCall after 5"},
        "lead_status_changes.lost_reason": {"[erased_text]"},
        "leads.customer_name": {"[erased_customer]"},
        "leads.lost_reason": {"[erased_text]"},
        "notifications.subject": expected_titles,
        "pickups.failure_reason": {"[agent_unavailable]"},
        "tasks.description": {"[agent_unavailable]"},
        "tasks.title": expected_titles,
    }


@pytest.mark.parametrize(("column_name", "expected_count"), [("closed_count", 2), ("cancelled_count", 1)])
def test_vehicle_totals_include_the_existing_vehicles(upgrade, column_name, expected_count):
    assert upgrade.new_values["vehicle_totals", 1, column_name] == expected_count
