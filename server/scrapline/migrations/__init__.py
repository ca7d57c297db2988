from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "scrapline:migrations")
    return config


def upgrade_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def is_schema_current(connection: Connection) -> bool:
    scripts = ScriptDirectory.from_config(build_alembic_config(str(connection.engine.url)))
    return MigrationContext.configure(connection).get_current_revision() == scripts.get_current_head()
