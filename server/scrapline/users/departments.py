from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.core.database import violates_constraint
from scrapline.core.errors import ConflictError, ErrorCode, NotFoundError
from scrapline.models import Department, User
from scrapline.users.schemas import DepartmentDetail, DepartmentFields


async def list_departments(session: AsyncSession) -> list[DepartmentDetail]:
    rows = await session.execute(
        select(Department, func.count(User.id).filter(User.active))
        .outerjoin(User)
        .group_by(Department.id)
        .order_by(func.lower(Department.name))
    )
    return [
        DepartmentDetail.from_entity(department, member_count=member_count)
        for department, member_count in rows
    ]


async def get_department_for_update(session: AsyncSession, department_id: UUID) -> Department:
    department = await session.get(Department, department_id, with_for_update=True)
    if department is None:
        raise NotFoundError("department", department_id)
    return department


async def save_department(
    session: AsyncSession, department: Department, fields: DepartmentFields
) -> Department:
    department.name = fields.name
    session.add(department)
    try:
        await session.flush()
    except IntegrityError as error:
        if violates_constraint(error, "uq_departments_lowercase_name"):
            raise ConflictError(ErrorCode.DEPARTMENT_EXISTS, "name belongs to another department") from error
        raise
    return department


async def create_department(session: AsyncSession, fields: DepartmentFields) -> Department:
    return await save_department(session, Department(), fields)


async def update_department(
    session: AsyncSession, department_id: UUID, fields: DepartmentFields
) -> Department:
    return await save_department(session, await get_department_for_update(session, department_id), fields)


async def delete_department(session: AsyncSession, department_id: UUID) -> None:
    department = await get_department_for_update(session, department_id)
    await session.execute(update(User).where(User.department_id == department.id).values(department_id=None))
    await session.delete(department)
