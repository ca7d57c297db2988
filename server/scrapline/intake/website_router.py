import hmac
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request
from fastapi.security import APIKeyHeader

from scrapline.auth.dependencies import ClientAddress
from scrapline.auth.rate_limits import RateLimit, RateLimitKey, reserve_attempt
from scrapline.core.errors import ErrorCode, UnauthorizedError
from scrapline.core.multipart import describe_multipart_body
from scrapline.dependencies import AppSettings, Context, CurrentTime, DatabaseSession
from scrapline.intake import website_inquiries
from scrapline.intake.rows import Locale
from scrapline.intake.website_forms import parse_inquiry, read_form_fields
from scrapline.intake.website_schemas import InquiryReceipt, WebsiteInquiry

INQUIRIES_PER_ADDRESS = RateLimit("inquiries_per_address", 60, timedelta(minutes=15))
MEDIA_TYPES = ("application/json", "application/x-www-form-urlencoded", "multipart/form-data")

intake_key_scheme = APIKeyHeader(name="X-Intake-Key", auto_error=False)

router = APIRouter(tags=["website inquiries"])


async def require_intake_key(
    intake_key: Annotated[str | None, Depends(intake_key_scheme)], address: ClientAddress, context: Context
) -> None:
    expected_key = context.settings.intake_key
    if expected_key is None:
        raise HTTPException(404)
    await reserve_attempt(context, [RateLimitKey(INQUIRIES_PER_ADDRESS, address)])
    # compare_digest raises TypeError for a str that is not ASCII.
    if not hmac.compare_digest((intake_key or "").encode(), expected_key.get_secret_value().encode()):
        raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "X-Intake-Key header does not match INTAKE_KEY")


@router.post(
    "/website-inquiries",
    dependencies=[Depends(require_intake_key)],
    openapi_extra=describe_multipart_body(WebsiteInquiry, MEDIA_TYPES),
)
async def create_website_inquiry(
    request: Request, session: DatabaseSession, settings: AppSettings, now: CurrentTime
) -> InquiryReceipt:
    """Record an inquiry. The response is the same for a new customer and for one who has a lead."""
    values = parse_inquiry(await read_form_fields(request), Locale.from_settings(settings, now))
    await website_inquiries.record_inquiry(session, values, now)
    return InquiryReceipt()
