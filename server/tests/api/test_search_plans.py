import pytest
from sqlalchemy import text

# PostgreSQL considers a generic plan from the sixth execution.
SEARCH_COUNT = 8
PLAN_COUNTS = text(
    "SELECT sum(custom_plans), sum(generic_plans) FROM pg_prepared_statements WHERE statement LIKE :pattern"
).bindparams(pattern="%search_text LIKE%")


@pytest.mark.parametrize("path", ["/leads", "/vehicles", "/vehicles/counts", "/search"])
async def test_search_never_uses_a_generic_plan(app, telecaller_client, path):
    await app.state.context.close_connections()

    for _ in range(SEARCH_COUNT):
        await telecaller_client.get(path, params={"search": "ravi"})

    async with app.state.context.search_session_factory() as search_session:
        custom_plan_count, generic_plan_count = (await search_session.execute(PLAN_COUNTS)).one()
        plan_cache_mode = await search_session.scalar(text("SHOW plan_cache_mode"))
    assert (plan_cache_mode, generic_plan_count) == ("force_custom_plan", 0)
    assert custom_plan_count >= SEARCH_COUNT
