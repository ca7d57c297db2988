from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import violates_constraint
from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.core.pagination import PageQuery, fetch_page
from scrapline.core.phones import require_phone
from scrapline.leads.customer_schemas import CustomerChanges, CustomerPage
from scrapline.models import Customer, Lead, Task, Vehicle

CUSTOMER_UPSERT_STATEMENT = (
    insert(Customer)
    # DO NOTHING would return no row for an existing customer.
    .on_conflict_do_update(index_elements=["phone"], set_={"name": Customer.name})
    .returning(Customer.id, Customer.phone)
)


async def get_or_create_customer_id(
    session: AsyncSession, *, phone: str, name: str, address: str, now: datetime
) -> UUID:
    """Return the id of the customer with `phone`. `name` and `address` are stored only for a new customer."""
    values = {"phone": phone, "name": name, "address": address, "created_at": now}
    connection = await session.connection()
    return (await connection.execute(CUSTOMER_UPSERT_STATEMENT, values)).scalar_one()


async def delete_customer_without_leads(session: AsyncSession, customer_id: UUID) -> None:
    # The lock waits for a concurrent lead creation, so that the DELETE sees that lead.
    await session.execute(select(Customer.id).where(Customer.id == customer_id).with_for_update())
    await session.execute(
        delete(Customer).where(
            Customer.id == customer_id,
            ~exists().where(Lead.phone == Customer.phone),
            # The tasks of a deleted lead still name the customer, who must therefore remain erasable.
            ~exists().where(Task.deleted_lead_customer_id == Customer.id),
        )
    )


async def has_vehicle(session: AsyncSession, phone: str) -> bool:
    """Return whether a lead with `phone` has a vehicle, including a cancelled one."""
    result = await session.execute(select(exists().where(Lead.phone == phone, Vehicle.lead_id == Lead.id)))
    return result.scalar_one()


async def list_customers(session: AsyncSession, page_query: PageQuery) -> CustomerPage:
    customers, next_cursor = await fetch_page(
        session, select(Customer.__table__), sort_column=Customer.created_at, page_query=page_query
    )
    return CustomerPage(items=customers, next_cursor=next_cursor)


async def get_customer(session: AsyncSession, customer_id: UUID) -> Customer:
    customer = await session.get(Customer, customer_id)
    if customer is None:
        raise NotFoundError("customer", customer_id)
    return customer


async def lock_leads(session: AsyncSession, customer_id: UUID) -> Sequence[Lead]:
    statement = select(Lead).join(Customer).where(Customer.id == customer_id).order_by(Lead.id)
    return (await session.scalars(statement.with_for_update(of=Lead))).all()


async def lock_customer(session: AsyncSession, customer_id: UUID) -> Customer | None:
    # Editing and deleting a lead lock it before its customer. The same order here prevents a deadlock.
    await lock_leads(session, customer_id)
    return await session.get(Customer, customer_id, with_for_update=True)


async def update_customer(
    session: AsyncSession, customer: Customer, changes: CustomerChanges, phone_region: str
) -> None:
    """Apply `changes` to `customer`, which must come from `lock_customer`."""
    customer.set_values(changes.get_sent_values())
    if changes.phone is not MISSING:
        customer.phone = require_phone(changes.phone, phone_region)
    try:
        await session.flush()
    except IntegrityError as error:
        if violates_constraint(error, "uq_customers_phone"):
            raise ConflictError(ErrorCode.PHONE_IN_USE, "phone belongs to another customer") from error
        raise
