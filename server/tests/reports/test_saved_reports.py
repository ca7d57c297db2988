from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.accounts import deactivate_user
from tests.factories.leads import create_lead
from tests.factories.reports import build_named_report, build_saved_report_create, create_department_user
from tests.responses import get_error, get_item_ids


async def save_report(client, **overrides):
    response = await client.post("/saved-reports", json=build_saved_report_create(**overrides))
    return response.raise_for_status().json()["id"]


async def test_a_reopened_report_has_the_saved_definition(manager_client, telecaller):
    fields = build_named_report(
        metrics=["conversion_rate", "leads_added"],
        filters={"ownerId": str(telecaller.id), "departmentId": None, "source": "walk_in", "stage": None},
    )
    report_id = await save_report(manager_client, **fields)

    report = (await manager_client.get(f"/saved-reports/{report_id}")).json()

    assert {name: report[name] for name in fields} == fields


async def test_reports_are_listed_newest_first(manager_client, clock):
    first_id = await save_report(manager_client)
    clock.advance_by(timedelta(minutes=1))
    second_id = await save_report(manager_client)

    assert get_item_ids(await manager_client.get("/saved-reports")) == [second_id, first_id]


async def test_a_replayed_save_creates_one_report(manager_client):
    report_id = await save_report(manager_client)

    await save_report(manager_client, id=report_id)

    assert get_item_ids(await manager_client.get("/saved-reports")) == [report_id]


async def test_update_replaces_the_name_and_the_definition(manager_client):
    path = f"/saved-reports/{await save_report(manager_client, filters={'source': 'call'})}"

    await manager_client.put(path, json=build_named_report(name="साप्ताहिक", groupBy="week"))

    report = (await manager_client.get(path)).json()
    assert (report["name"], report["groupBy"], report["filters"]["source"]) == ("साप्ताहिक", "week", None)


async def test_a_deleted_report_is_not_found(manager_client):
    path = f"/saved-reports/{await save_report(manager_client)}"

    await manager_client.delete(path)

    assert get_error(await manager_client.get(path)) == (404, "not_found")


async def test_the_list_omits_the_reports_of_other_users(manager_client, admin_client):
    await save_report(manager_client)

    assert get_item_ids(await admin_client.get("/saved-reports")) == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_the_report_of_another_user_is_not_found(manager_client, admin_client, method):
    path = f"/saved-reports/{await save_report(manager_client)}"

    assert get_error(await admin_client.request(method, path, json=build_named_report())) == (
        404,
        "not_found",
    )


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"name": "  "}, "validation_failed"),
        ({"groupBy": "stage"}, "unsupported_combination"),
        ({"filters": {"ownerId": str(uuid4())}}, "unknown_filter_value"),
    ],
)
async def test_an_invalid_report_is_not_saved(manager_client, overrides, expected_code):
    response = await manager_client.post("/saved-reports", json=build_saved_report_create(**overrides))

    assert get_error(response) == (422, expected_code)
    assert get_item_ids(await manager_client.get("/saved-reports")) == []


@pytest.fixture
async def deleted_department_filters(session, admin_client):
    member = await create_department_user(session, "Sales", name="Meena Iyer")
    await create_lead(session, owner=member)
    (await admin_client.delete(f"/departments/{member.department_id}")).raise_for_status()
    return {"departmentId": str(member.department_id)}


async def test_a_report_of_a_deleted_department_runs_without_that_filter(
    post_report, deleted_department_filters
):
    result = (await post_report(filters=deleted_department_filters)).json()

    assert (result["departmentName"], result["columns"][0]["total"]) == (None, 1)


async def test_a_report_of_a_deleted_department_can_be_renamed(manager_client, deleted_department_filters):
    path = f"/saved-reports/{await save_report(manager_client, filters=deleted_department_filters)}"

    response = await manager_client.put(
        path, json=build_named_report(name="Old sales", filters=deleted_department_filters)
    )

    assert response.json()["name"] == "Old sales"


async def test_a_report_of_a_deactivated_owner_keeps_that_filter(admin_client, telecaller, post_report):
    await deactivate_user(admin_client, telecaller)

    result = (await post_report(filters={"ownerId": str(telecaller.id)})).json()

    assert result["ownerName"] == telecaller.name
