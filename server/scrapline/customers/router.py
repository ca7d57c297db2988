from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from scrapline.auth.access import SALES_ROLES, require_role
from scrapline.auth.dependencies import CurrentUser
from scrapline.customers import service
from scrapline.customers.schemas import CustomerDetail, CustomerPage
from scrapline.dependencies import DatabaseSession
from scrapline.pagination import PageQuery


async def require_sales_role(user: CurrentUser) -> None:
    require_role(user, SALES_ROLES)


router = APIRouter(prefix="/customers", tags=["customers"], dependencies=[Depends(require_sales_role)])


@router.get("")
async def list_customers(page_query: Annotated[PageQuery, Query()], session: DatabaseSession) -> CustomerPage:
    return await service.list_customers(session, page_query)


@router.get("/{customer_id}")
async def get_customer(customer_id: UUID, session: DatabaseSession) -> CustomerDetail:
    return CustomerDetail.model_validate(await service.get_customer(session, customer_id))
