from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.code_mail import send_code_mail
from scrapline.auth.codes import issue_code
from scrapline.auth.dependencies import AdminWithoutTransaction, CurrentAdmin, CurrentUser
from scrapline.auth.service import get_user_for_update
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.idempotency import WriteReceipt
from scrapline.users import account_queries, accounts
from scrapline.users.account_schemas import (
    AccountDetail,
    AccountStatus,
    CodeDelivery,
    Invitation,
    ProfileChanges,
)

router = APIRouter(tags=["accounts"])


@router.get("/me/account")
async def get_own_account(
    session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> AccountDetail:
    return await account_queries.get_account_detail(session, user.id, settings)


@router.patch("/me/account")
async def update_own_account(
    changes: ProfileChanges, session: DatabaseSession, user: CurrentUser, settings: AppSettings
) -> AccountDetail:
    await accounts.save_account_fields(session, user, changes, settings)
    return await account_queries.get_account_detail(session, user.id, settings)


@router.get("/accounts")
async def list_accounts(
    session: DatabaseSession, _admin: CurrentAdmin, settings: AppSettings
) -> list[AccountDetail]:
    return await account_queries.list_accounts(session, settings)


@router.get("/accounts/{user_id}")
async def get_account(
    user_id: UUID, session: DatabaseSession, _admin: CurrentAdmin, settings: AppSettings
) -> AccountDetail:
    return await account_queries.get_account_detail(session, user_id, settings)


@router.post("/accounts", status_code=201)
async def invite_user(
    invitation: Invitation, admin: AdminWithoutTransaction, context: Context, now: CurrentTime
) -> CodeDelivery | WriteReceipt:
    """Return the invitation's code, whatever `mailStatus` is.

    A retry returns an additional code, or only a receipt once the user has joined or been deactivated.
    """
    async with context.session_factory.begin() as session:
        user = await accounts.invite_user(session, invitation, admin=admin, settings=context.settings)
        if account_queries.get_account_status(user) != AccountStatus.INVITED:
            return WriteReceipt(id=invitation.id)
        issued_code = issue_code(session, user, settings=context.settings, now=now)
        account = await account_queries.get_account_detail(session, user.id, context.settings)
    mail_status = await send_code_mail(context.mailer, user, issued_code)
    return CodeDelivery.from_entity(issued_code, account=account, mail_status=mail_status)


@router.post("/accounts/{user_id}/code")
async def issue_account_code(
    user_id: UUID, _admin: AdminWithoutTransaction, context: Context, now: CurrentTime
) -> CodeDelivery:
    """Replace the user's codes with a new invitation, or with a reset code if they have a password."""
    async with context.session_factory.begin() as session:
        user = await get_user_for_update(session, user_id)
        issued_code = await accounts.replace_code(session, user, settings=context.settings, now=now)
        account = await account_queries.get_account_detail(session, user.id, context.settings)
    mail_status = await send_code_mail(context.mailer, user, issued_code)
    return CodeDelivery.from_entity(issued_code, account=account, mail_status=mail_status)


@router.post("/accounts/{user_id}/activate")
async def activate_user(
    user_id: UUID, session: DatabaseSession, _admin: CurrentAdmin, settings: AppSettings
) -> AccountDetail:
    await accounts.activate_account(session, user_id)
    return await account_queries.get_account_detail(session, user_id, settings)
