async def save_entity(session, entity):
    session.add(entity)
    await session.commit()
    return entity
