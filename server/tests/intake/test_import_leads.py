import pytest
from sqlalchemy import event, select, update

from scrapline.intake.limits import MAX_ROW_COUNT
from scrapline.models import Customer, FollowUpRule, Lead, Role
from tests.factories.lead_imports import HEADER, ROW, build_csv, build_rows, post_import, post_preview
from tests.factories.persistence import count_rows
from tests.factories.users import create_user
from tests.responses import get_error, get_item_ids, get_time
from tests.times import parse_local_time

CONTENT = build_csv([HEADER, ROW])


@pytest.fixture
def executed_statements(session):
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(session.bind.sync_engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(session.bind.sync_engine, "before_cursor_execute", record_statement)


async def test_invalid_row_does_not_prevent_the_import_of_the_others(manager_client, telecaller):
    result = (await post_import(manager_client, build_csv([HEADER, ROW, ["No phone"]]), telecaller)).json()

    assert (result["importedCount"], result["invalidCount"]) == (1, 1)


async def test_imported_lead_is_searchable(manager_client, telecaller):
    await post_import(manager_client, CONTENT, telecaller)

    assert len(get_item_ids(await manager_client.get("/leads", params={"search": "dl01caa"}))) == 1


async def test_imported_lead_has_the_values_of_its_row(manager_client, telecaller):
    content = build_csv([[*HEADER, "Make", "Year", "Remarks"], [*ROW, "Tata", "2008", "=1+1"]])
    expected_values = {
        "status": "new",
        "phone": "+919876543210",
        "make": "Tata",
        "year": 2008,
        "notes": "=1+1",
    }

    await post_import(manager_client, content, telecaller)

    [lead_id] = get_item_ids(await manager_client.get("/leads"))
    lead = (await manager_client.get(f"/leads/{lead_id}")).json()
    assert {name: lead[name] for name in expected_values} == expected_values


async def test_preview_stores_nothing(manager_client, session):
    response = await post_preview(manager_client, CONTENT)

    assert (response.json()["newCount"], await count_rows(session, Customer)) == (1, 0)


@pytest.mark.parametrize("role", Role)
async def test_only_managers_and_admins_may_import(role_client, role, telecaller):
    responses = [
        await post_preview(role_client, CONTENT),
        await post_import(role_client, CONTENT, telecaller),
    ]

    expected_status = 200 if role in (Role.MANAGER, Role.ADMIN) else 403
    assert {response.status_code for response in responses} == {expected_status}


async def test_inactive_owner_is_rejected(manager_client, manager, session):
    response = await post_import(manager_client, CONTENT, manager, await create_user(session, active=False))

    assert get_error(response) == (422, "user_unavailable")
    assert await count_rows(session, Lead) == 0


async def test_import_without_a_phone_column_is_rejected(manager_client, manager):
    assert get_error(await post_import(manager_client, CONTENT, manager, matches=[])) == (
        422,
        "validation_failed",
    )


async def test_owners_alternate_by_customer(manager_client, manager, telecaller, session):
    rows = [["A", "9876543210", "A1"], ["A", "9876543210", "A2"], ["B", "9876543211"], ["C", "9876543212"]]

    await post_import(manager_client, build_csv([HEADER, *rows]), telecaller, manager)

    owner_ids = await session.scalars(select(Lead.owner_id).order_by(Lead.customer_name))
    assert owner_ids.all() == [telecaller.id, telecaller.id, manager.id, telecaller.id]


async def test_customer_with_several_rows_has_one_follow_up_time(manager_client, manager, session):
    rows = [["A", "9876543210", "MPJ 123"], ["B", "9876543211"], ["A", "9876543210", "MPJ 456"]]

    await post_import(manager_client, build_csv([HEADER, *rows]), manager)

    follow_up_times = await session.scalars(select(Lead.next_follow_up_at).order_by(Lead.customer_name))
    assert follow_up_times.all() == [
        parse_local_time(f"2026-06-15 {time}") for time in ("11:00", "11:00", "11:12")
    ]


async def test_follow_ups_skip_the_evening_and_sunday(create_client, manager, clock):
    clock.current_time = parse_local_time("2026-06-19 20:00")

    response = await post_import(await create_client(manager), build_csv(build_rows(80)), manager)

    assert get_time(response, "firstFollowUpAt") == parse_local_time("2026-06-20 10:00")
    assert get_time(response, "lastFollowUpAt") == parse_local_time("2026-06-22 17:48")


async def test_second_import_takes_the_slots_after_the_first(manager_client, manager):
    await post_import(manager_client, build_csv(build_rows(5)), manager)

    response = await post_import(manager_client, CONTENT, manager)

    assert get_time(response, "firstFollowUpAt") == parse_local_time("2026-06-15 12:00")


async def test_inactive_rule_for_new_leads_sets_no_follow_up(manager_client, manager, session):
    await session.execute(update(FollowUpRule).values(active=False))
    await session.commit()

    result = (await post_import(manager_client, CONTENT, manager)).json()

    assert (result["importedCount"], result["firstFollowUpAt"]) == (1, None)


async def test_largest_file_uses_bulk_statements_and_one_event(
    manager_client, manager, session, executed_statements
):
    await post_import(manager_client, build_csv(build_rows(MAX_ROW_COUNT)), manager)

    assert await count_rows(session, Lead) == MAX_ROW_COUNT
    assert len(executed_statements) < 50
    assert sum("pg_notify" in statement for statement in executed_statements) == 1
