import asyncio
import os
import sys
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from typing import Annotated

import typer
from asyncpg import PostgresError
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.auth.password_changes import replace_password
from scrapline.auth.passwords import hash_password
from scrapline.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from scrapline.config import DatabaseSettings, Settings, load_settings
from scrapline.core.database import DatabaseConnectionError, create_engine, create_session_factory
from scrapline.core.errors import ApiError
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
    except ApiError as error:
        sys.exit(f"Error: {error}")
    except (OSError, PostgresError, DBAPIError, DatabaseConnectionError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"Cannot use the database at DATABASE_URL: {cause}")


@asynccontextmanager
async def begin_transaction(settings: Settings) -> AsyncIterator[AsyncSession]:
    engine = create_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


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
    if not (settings.media_directory.is_dir() and os.access(settings.media_directory, os.W_OK)):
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
