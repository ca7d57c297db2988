import typer

from scrapline.config import DatabaseSettings
from scrapline.migrations import upgrade_database

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Administer a Scrapline server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    upgrade_database(DatabaseSettings().database_url)
