import asyncio

from typer.testing import CliRunner

from scrapline.cli import cli
from tests.factories.accounts import NEW_PASSWORD


async def run_command(*arguments, password=NEW_PASSWORD):
    # The commands start their own event loop.
    return await asyncio.to_thread(
        CliRunner().invoke, cli, arguments, input=f"{password}\n{password}\n", catch_exceptions=False
    )


def get_error_line(result):
    """Return the one-line message with which a command exited. `CliRunner` prints it to standard output."""
    assert result.exit_code == 1
    [line] = str(result.exception).splitlines()
    return line
