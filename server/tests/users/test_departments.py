import pytest

from scrapline.models import Department
from tests.factories.accounts import update_account
from tests.factories.persistence import save_entity
from tests.factories.users import create_user
from tests.responses import get_error


@pytest.fixture
async def department(session):
    return await save_entity(session, Department(name="Sales"))


async def test_list_counts_only_active_members(admin_client, session, department):
    await create_user(session, department_id=department.id)
    await create_user(session, department_id=department.id, active=False)
    await admin_client.post("/departments", json={"name": "Field"})

    departments = (await admin_client.get("/departments")).json()

    assert [(item["name"], item["memberCount"]) for item in departments] == [("Field", 0), ("Sales", 1)]


async def test_name_is_unique_regardless_of_case(admin_client, department):
    assert get_error(await admin_client.post("/departments", json={"name": " sales"})) == (
        409,
        "department_exists",
    )


async def test_renamed_department_appears_in_the_profile(admin_client, admin, department):
    await update_account(admin_client, admin, departmentId=str(department.id))

    await admin_client.put(f"/departments/{department.id}", json={"name": "Inside sales"})

    assert (await admin_client.get("/me")).json()["department"]["name"] == "Inside sales"


async def test_deletion_leaves_the_members_without_a_department(admin_client, session, department):
    member = await create_user(session, department_id=department.id)

    await admin_client.delete(f"/departments/{department.id}")

    assert (await admin_client.get(f"/accounts/{member.id}")).json()["department"] is None
    assert (await admin_client.get("/departments")).json() == []
