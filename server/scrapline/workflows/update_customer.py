from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.config import Settings
from scrapline.core.errors import NotFoundError
from scrapline.core.vehicle_locks import lock_vehicles
from scrapline.leads import customers
from scrapline.leads.customer_schemas import CustomerChanges
from scrapline.models import (
    Customer,
    FieldChange,
    Lead,
    OrderRecord,
    OrderRecordKind,
    RecordedField,
    User,
    Vehicle,
)
from scrapline.vehicles.loading import load_vehicles
from scrapline.vehicles.records import append_order_record


async def update_customer(
    session: AsyncSession,
    *,
    customer_id: UUID,
    changes: CustomerChanges,
    user: User,
    settings: Settings,
    now: datetime,
) -> Customer:
    """Edit a customer. A new phone cascades to their leads, so it is recorded on each of their vehicles."""
    is_customer_vehicle = Vehicle.lead_id.in_(
        select(Lead.id).join(Customer).where(Customer.id == customer_id)
    )
    await lock_vehicles(session, is_customer_vehicle)
    customer = await customers.lock_customer(session, customer_id)
    if customer is None:
        raise NotFoundError("customer", customer_id)
    old_phone = customer.phone
    await customers.update_customer(session, customer, changes, settings.phone_region)
    if customer.phone != old_phone:
        change = FieldChange(field=RecordedField.PHONE, old_value=old_phone, new_value=customer.phone)
        for vehicle in await load_vehicles(session, is_customer_vehicle):
            record = OrderRecord(
                kind=OrderRecordKind.DETAILS_CHANGE, user=user, changes=[change], occurred_at=now
            )
            await append_order_record(session, vehicle, record)
    return customer
