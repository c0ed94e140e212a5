from alembic import command
from alembic.config import Config


def migrate_database(database_url: str) -> None:
    """Upgrade the database at `database_url` to the newest revision."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "jornada:migrations")
    command.upgrade(config, "head")
