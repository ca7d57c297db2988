import os
from pathlib import Path

from anyio import run_process

from scrapline.backups.errors import BackupError
from scrapline.core.database import DEFAULT_CONNECT_TIMEOUT_SECONDS
from scrapline.core.database_urls import split_password


async def run_tool(tool_name: str, database_url: str, *arguments: str) -> None:
    """Run a PostgreSQL client tool, or raise BackupError with the first line of its error output."""
    # Every user of the machine can read a command line, so the password goes in the environment.
    public_url, password = split_password(database_url)
    environment = {"PGCONNECT_TIMEOUT": str(DEFAULT_CONNECT_TIMEOUT_SECONDS), **os.environ}
    if password:
        environment["PGPASSWORD"] = password
    command = [tool_name, "--no-password", f"--dbname={public_url}", *arguments]
    try:
        result = await run_process(command, env=environment, check=False)
    except FileNotFoundError:
        raise BackupError(f"{tool_name} is not on PATH; install PostgreSQL's client tools") from None
    if result.returncode:
        cause = result.stderr.decode(errors="replace").partition("\n")[0]
        raise BackupError(cause or f"{tool_name} exited with returncode={result.returncode}")


async def dump_database(database_url: str, dump_path: Path) -> None:
    await run_tool(
        "pg_dump", database_url, "--format=custom", "--lock-wait-timeout=60s", f"--file={dump_path}"
    )


async def load_dump(database_url: str, dump_path: Path) -> None:
    options = ("--single-transaction", "--no-owner", "--no-privileges")
    await run_tool("pg_restore", database_url, *options, str(dump_path))
