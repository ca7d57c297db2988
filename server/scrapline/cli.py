import asyncio
import sys
from collections.abc import Iterator
from contextlib import AbstractAsyncContextManager, contextmanager
from pathlib import Path
from typing import Annotated

import typer
from alembic.util import CommandError
from asyncpg import PostgresError
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.password_changes import replace_password
from scrapline.auth.passwords import hash_password
from scrapline.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from scrapline.backups import creation, restoration
from scrapline.backups.errors import BackupError
from scrapline.backups.media_files import MediaFile
from scrapline.config import DatabaseSettings, Settings, load_settings
from scrapline.core.clock import SystemClock
from scrapline.core.database import DatabaseConnectionError, begin_single_transaction
from scrapline.core.errors import ApiError
from scrapline.media.storage import is_writable_directory
from scrapline.migrations import is_schema_current, upgrade_database
from scrapline.models import Role, User
from scrapline.users.account_schemas import AccountFields
from scrapline.users.accounts import create_account

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

EmailOption = Annotated[str, typer.Option(prompt=True, help="The address that the user signs in with.")]
PasswordStdinOption = Annotated[
    bool, typer.Option("--password-stdin", help="Read the password from standard input, without a prompt.")
]


@contextmanager
def exit_on_error() -> Iterator[None]:
    """Report the errors that an operator can correct in one line, without a traceback."""
    try:
        yield
    except ValidationError as error:
        sys.exit("; ".join(f"Invalid {issue['loc'][0]}: {issue['msg']}" for issue in error.errors()))
    except (ApiError, BackupError, OSError) as error:
        sys.exit(f"Error: {error}")
    except CommandError as error:
        sys.exit(f"Cannot migrate the database, which may be from a newer version: {error}")
    except (PostgresError, DBAPIError, DatabaseConnectionError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"Cannot use the database at DATABASE_URL: {cause}")


def begin_transaction(settings: Settings) -> AbstractAsyncContextManager[AsyncSession]:
    return begin_single_transaction(settings.database_url, settings.database_timeout_seconds)


def exit_on_missing_files(files: list[MediaFile], settings: Settings) -> None:
    for file in files:
        typer.echo(f"Missing or damaged: {settings.media_directory / file.path}")
    if files:
        sys.exit(f"Error: MEDIA_DIRECTORY lacks the files listed above, with file_count={len(files)}")


async def require_current_schema(settings: Settings) -> None:
    async with begin_transaction(settings) as session:
        connection = await session.connection()
        is_current = await connection.run_sync(is_schema_current)
    if not is_current:
        sys.exit("The database schema does not match this version. Run `scrapline migrate`.")


def read_new_password(*, from_stdin: bool) -> str:
    if from_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    try:
        return TypeAdapter[str](NewPassword).validate_python(password)
    except ValidationError:
        sys.exit(f"Invalid password: length must be {MIN_PASSWORD_LENGTH}-{MAX_PASSWORD_LENGTH} characters")


async def save_admin(fields: AccountFields, password: str, settings: Settings) -> None:
    password_hash = await hash_password(password)
    async with begin_transaction(settings) as session:
        admin = await create_account(session, fields, settings)
        admin.password_hash = password_hash


async def save_password(email: str, password: str, settings: Settings) -> User | None:
    password_hash = await hash_password(password)
    async with begin_transaction(settings) as session:
        user = await session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))
        if user:
            await replace_password(session, user, password_hash, settings=settings)
        return user


@cli.callback()
def describe_cli() -> None:
    """Administer a Scrapline server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    with exit_on_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@cli.command("check")
def check_installation() -> None:
    """Verify the settings, the media directory and the database schema."""
    settings = load_settings(Settings)
    if not is_writable_directory(settings.media_directory):
        sys.exit(f"MEDIA_DIRECTORY={settings.media_directory} is not a writable directory")
    with exit_on_error():
        asyncio.run(require_current_schema(settings))
    typer.echo("The server is ready to start.")


@cli.command("create-admin")
def create_admin(
    name: Annotated[str, typer.Option(prompt=True)],
    email: EmailOption,
    password_stdin: PasswordStdinOption = False,
) -> None:
    """Create an active admin, who can then invite the other users from the app."""
    settings = load_settings(Settings)
    with exit_on_error():
        fields = AccountFields(name=name, email=email, role=Role.ADMIN)
        asyncio.run(require_current_schema(settings))
        asyncio.run(save_admin(fields, read_new_password(from_stdin=password_stdin), settings))
    typer.echo(f"Created the admin {fields.email}.")


@cli.command("reset-password")
def reset_password(email: EmailOption, password_stdin: PasswordStdinOption = False) -> None:
    """Set a user's password and sign them out on every device."""
    settings = load_settings(Settings)
    with exit_on_error():
        asyncio.run(require_current_schema(settings))
        password = read_new_password(from_stdin=password_stdin)
        user = asyncio.run(save_password(email.strip().lower(), password, settings))
    if user is None:
        sys.exit(f"Error: no user has email={email}")
    typer.echo(f"Changed the password of {user.email}.")
    if not user.active:
        typer.echo("This user is deactivated, and cannot sign in until an admin activates them.")


@cli.command("create-backup")
def create_backup(
    backup_directory: Annotated[Path, typer.Argument(help="Holds all backups. Its parent must exist.")],
    keep: Annotated[int | None, typer.Option(min=1, help="Delete all but this many backups.")] = None,
) -> None:
    """Back up the database, the new media files and `.env`. The server can keep running."""
    settings = load_settings(Settings)
    with exit_on_error():
        missing_files = creation.create_backup(
            settings, backup_directory, retained_count=keep, now=SystemClock().now()
        )
    exit_on_missing_files(missing_files, settings)


@cli.command("restore-backup")
def restore_backup(
    path: Annotated[Path, typer.Argument(help="One backup, or the backup directory for its newest one.")],
) -> None:
    """Restore a backup, keep the database that it replaces, and sign everyone out. Stop the server first."""
    settings = load_settings(Settings)
    with exit_on_error():
        missing_files = restoration.restore_backup(settings, path, SystemClock().now())
    exit_on_missing_files(missing_files, settings)
