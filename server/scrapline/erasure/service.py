from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.erasure.masking import mask_customer_details
from scrapline.erasure.redaction import finish_follow_up_tasks, redact_leads, redact_tasks
from scrapline.leads.customers import has_vehicle, lock_customer, lock_leads
from scrapline.models import AppliedWrite, Erasure, Notification, User
from scrapline.notifications.service import delete_notifications
from scrapline.realtime.events import ALL_USERS, CustomerErasedEvent, publish_event

MAX_RECENT_ERASURES = 100


async def erase_customer(session: AsyncSession, customer_id: UUID, *, user: User, now: datetime) -> None:
    customer = await lock_customer(session, customer_id)
    if customer is None:
        # The erasure has the customer's id, so a retry after a lost response succeeds.
        if await session.get(Erasure, customer_id):
            return
        raise NotFoundError("customer", customer_id)
    # Read the leads again, because one may have been added before the customer was locked.
    leads = await lock_leads(session, customer_id)
    if await has_vehicle(session, customer.phone):
        raise ConflictError(ErrorCode.CUSTOMER_HAS_VEHICLE, f"customer id={customer_id} has a vehicle")

    lead_ids = [lead.id for lead in leads]
    await mask_customer_details(session, customer, leads)
    await redact_leads(session, leads, now)
    await finish_follow_up_tasks(session, lead_ids, now)
    task_ids = await redact_tasks(session, customer_id=customer_id, lead_ids=lead_ids, now=now)
    await delete_notifications(
        session, Notification.lead_id.in_(lead_ids) | Notification.task_id.in_(task_ids)
    )
    # Clear the digests, because one could confirm a guess of the erased values.
    await session.execute(
        update(AppliedWrite).where(AppliedWrite.target_id.in_([*lead_ids, *task_ids])).values(digest=None)
    )
    await session.delete(customer)
    session.add(Erasure(id=customer_id, user_id=user.id, item_ids=[*lead_ids, *task_ids], created_at=now))
    await publish_event(session, CustomerErasedEvent(), ALL_USERS)


async def list_recent_erasures(session: AsyncSession) -> Sequence[Erasure]:
    statement = select(Erasure).order_by(Erasure.created_at.desc()).limit(MAX_RECENT_ERASURES)
    return (await session.scalars(statement)).all()
