import asyncio

import pytest

from dev import prepare


async def test_stopped_postgresql_is_reported_with_the_remedy(monkeypatch, unreachable_database_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    def run_command():
        with pytest.raises(SystemExit, match="Start PostgreSQL"):
            prepare.main()

    # The command starts its own event loop.
    await asyncio.to_thread(run_command)
