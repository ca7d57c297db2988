from uuid import UUID

from fastapi import APIRouter

from scrapline.auth.dependencies import CurrentAdmin, CurrentUser
from scrapline.dependencies import DatabaseSession
from scrapline.users import departments
from scrapline.users.schemas import DepartmentDetail, DepartmentFields, DepartmentSummary

router = APIRouter(prefix="/departments", tags=["departments"])


@router.get("")
async def list_departments(session: DatabaseSession, _user: CurrentUser) -> list[DepartmentDetail]:
    return await departments.list_departments(session)


@router.post("", status_code=201)
async def create_department(
    fields: DepartmentFields, session: DatabaseSession, _admin: CurrentAdmin
) -> DepartmentSummary:
    return DepartmentSummary.model_validate(await departments.create_department(session, fields))


@router.put("/{department_id}")
async def update_department(
    department_id: UUID, fields: DepartmentFields, session: DatabaseSession, _admin: CurrentAdmin
) -> DepartmentSummary:
    return DepartmentSummary.model_validate(
        await departments.update_department(session, department_id, fields)
    )


@router.delete("/{department_id}", status_code=204)
async def delete_department(department_id: UUID, session: DatabaseSession, _admin: CurrentAdmin) -> None:
    """Delete the department, and leave its members without one."""
    await departments.delete_department(session, department_id)
