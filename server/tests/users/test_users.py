import pytest


@pytest.mark.parametrize(("role", "can_view_all_leads"), [("telecaller", True), ("yard", False)])
async def test_profile_states_the_role_and_its_permissions(role_client, role, can_view_all_leads):
    response = await role_client.get("/me")

    assert response.json()["role"] == role
    assert response.json()["permissions"]["canViewAllLeads"] is can_view_all_leads


async def test_directory_holds_no_contact_details_or_credentials(yard_client):
    response = await yard_client.get("/users")

    assert response.json()[0].keys() == {"id", "name", "role", "department", "active"}
