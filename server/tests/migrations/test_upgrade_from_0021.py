import asyncpg
import pytest

from tests.migrations.upgrade import build_row_id, build_upgrade_url, upgrade_from_revision


@pytest.fixture(scope="module")
async def upgrade(settings):
    return await upgrade_from_revision(settings, "0021")


def test_every_row_and_column_is_kept(upgrade):
    assert upgrade.old_values.keys() - upgrade.new_values.keys() == set()


def test_only_derived_values_and_markers_change(upgrade):
    assert upgrade.list_changed_values() == {
        "leads.notes": {"[urgent] Call"},
        "leads.registration_key": {None},
        "leads.search_text": {
            f"राकेश\n{registration}\nmarutialto"
            for registration in ("dl1c1111", "dl1c2222", "dl1c3333", "dl1c4444", "dl1c5555", "na")
        },
        "vehicles.certificate_key": {"x1", None},
        "vehicles.deposit_certificate_no": {"X-1", None},
        "vehicles.hold_reason": {"Open loan"},
    }


@pytest.mark.parametrize(
    ("table_name", "row_name", "column_name", "expected_value"),
    [
        ("leads", "twin", "unparsed_phone", "9876543210\n9811122233"),
        ("leads", "twin", "unparsed_year", "08"),
        ("vehicles", "twin", "hold_reason", "Open loan"),
        ("vehicles", "placeholder", "hold_reason", None),
        ("vehicles", "moved_back", "deposit_certificate_no", "X-1"),
        ("vehicles", "moved_back", "certificate_no", "X-1"),
        ("vehicles", "moved_back", "search_text", "x1"),
        ("vehicles", "number_taken", "deposit_certificate_no", None),
        ("pickups", "failed_pickup", "is_superseded", True),
        ("pickups", "reassigned_pickup", "is_superseded", False),
        ("pickups", "reassigned_pickup", "former_agent_ids", [build_row_id("first_agent")]),
    ],
)
def test_column_agrees_with_the_records(upgrade, table_name, row_name, column_name, expected_value):
    assert upgrade.get_new_value(table_name, row_name, column_name) == expected_value


@pytest.mark.usefixtures("upgrade")
@pytest.mark.parametrize(
    ("table_name", "sort_column"), [("leads", "created_at"), ("vehicles", "stage_entered_at")]
)
async def test_rows_are_stored_in_list_order(settings, table_name, sort_column):
    connection = await asyncpg.connect(build_upgrade_url(settings))
    rows = await connection.fetch(f"SELECT ctid FROM {table_name} ORDER BY {sort_column}, id")
    await connection.close()

    assert rows == sorted(rows)


def test_signed_in_device_becomes_a_known_device(upgrade):
    assert upgrade.get_new_value("known_devices", "session", "device_id") == "device-1"


def test_each_repair_of_a_vehicle_has_an_order_record(upgrade):
    added_keys = upgrade.new_values.keys() - upgrade.old_values.keys()
    kinds = [upgrade.new_values[key] for key in added_keys if (key[0], key[2]) == ("order_records", "kind")]

    assert sorted(kinds) == ["deposit_certificate", "hold_transfer", "inherited_hold"]
