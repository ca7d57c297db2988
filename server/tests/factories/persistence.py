from sqlalchemy import func, select


async def save_entity(session, entity):
    session.add(entity)
    await session.commit()
    return entity


async def load_entity(session, model, **column_values):
    """Return the only matching row, read from the database and not from the session's identity map."""
    statement = select(model).filter_by(**column_values).execution_options(populate_existing=True)
    return (await session.scalars(statement)).one()


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))
