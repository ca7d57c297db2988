from tests.factories.users import DEFAULT_PASSWORD, build_credentials

NEW_PASSWORD = "a new password"


def build_account_fields(user=None, **overrides):
    if user:
        return {"name": user.name, "email": user.email, "role": user.role} | overrides
    return {"name": "Ravi Kumar", "email": "ravi@example.com", "role": "agent"} | overrides


async def invite_user(admin_client, **overrides):
    return await admin_client.post("/accounts", json=build_account_fields(**overrides))


async def update_account(admin_client, user, **overrides):
    return await admin_client.patch(f"/accounts/{user.id}", json=build_account_fields(user, **overrides))


async def deactivate_user(admin_client, user, **reassignment):
    return await admin_client.post(f"/accounts/{user.id}/deactivate", json=reassignment)


async def issue_code(admin_client, user_id):
    return (await admin_client.post(f"/accounts/{user_id}/code")).json()["code"]


async def redeem_code(client, code, password=NEW_PASSWORD):
    return await client.post("/auth/redeem-code", json={"code": code, "password": password})


async def log_in(client, user, **overrides):
    return await client.post("/auth/login", json=build_credentials(user, **overrides))


async def change_password(client, new_password=NEW_PASSWORD, current_password=DEFAULT_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/change-password", json=body)


async def get_open_work(admin_client, user):
    return (await admin_client.get(f"/accounts/{user.id}/open-work")).json()
