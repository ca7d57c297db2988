from fastapi import APIRouter, BackgroundTasks

from scrapline.auth import password_changes, service
from scrapline.auth.dependencies import AccessToken, ClientAddress, UserWithoutTransaction
from scrapline.auth.schemas import (
    AuthTokens,
    CodeRedemption,
    Credentials,
    PasswordChange,
    PasswordResetReceipt,
    PasswordResetRequest,
    RedeemedAccount,
    RefreshTokenRequest,
)
from scrapline.auth.tokens import read_device_session_id
from scrapline.core.mail import has_mailbox
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(credentials: Credentials, context: Context, client_address: ClientAddress) -> AuthTokens:
    return await service.log_in(context, credentials, client_address)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> AuthTokens:
    return await service.refresh_device_session(session, body.refresh_token, settings=settings, now=now)


@router.post("/logout", status_code=204)
async def log_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    await service.revoke_device_session(session, body.refresh_token)


@router.post("/change-password", status_code=204)
async def change_password(
    password_change: PasswordChange,
    user: UserWithoutTransaction,
    access_token: AccessToken,
    context: Context,
    now: CurrentTime,
) -> None:
    """Sign the user out on every other device."""
    device_session_id = read_device_session_id(access_token, settings=context.settings, now=now)
    await password_changes.change_password(
        context, password_change, user=user, device_session_id=device_session_id
    )


@router.post("/forgot-password")
async def request_password_reset(
    body: PasswordResetRequest,
    context: Context,
    client_address: ClientAddress,
    background_tasks: BackgroundTasks,
) -> PasswordResetReceipt:
    """Mail a reset code after the response, so that neither its content nor its timing reveals an account."""
    can_send_mail = context.mailer is not None and has_mailbox(body.email)
    if can_send_mail:
        await password_changes.count_reset_request(context, email=body.email, client_address=client_address)
        background_tasks.add_task(password_changes.mail_reset_code, context, body.email)
    return PasswordResetReceipt(is_mail_configured=can_send_mail)


@router.post("/redeem-code")
async def redeem_code(
    redemption: CodeRedemption, context: Context, client_address: ClientAddress
) -> RedeemedAccount:
    """Set a password with an invitation or reset code, and return the email to log in with."""
    user = await password_changes.redeem_code(context, redemption, client_address)
    return RedeemedAccount(email=user.email)
