from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.core.pagination import PageQuery
from scrapline.dependencies import DatabaseSession
from scrapline.leads import customers
from scrapline.leads.customer_schemas import CustomerDetail, CustomerPage


async def require_sales_role(user: CurrentUser) -> None:
    require_role(user, SALES_ROLES)


router = APIRouter(prefix="/customers", tags=["customers"], dependencies=[Depends(require_sales_role)])


@router.get("")
async def list_customers(page_query: Annotated[PageQuery, Query()], session: DatabaseSession) -> CustomerPage:
    return await customers.list_customers(session, page_query)


@router.get("/{customer_id}")
async def get_customer(customer_id: UUID, session: DatabaseSession) -> CustomerDetail:
    return CustomerDetail.model_validate(await customers.get_customer(session, customer_id))
