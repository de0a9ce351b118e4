"""Runs the Alembic migrations in `migrations/`."""

from collections.abc import Iterator
from contextlib import contextmanager
from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, MetaData

from tangent.database import Base, open_migration_connection

PACKAGE_DIRECTORY = Path(__file__).parent


def load_metadata() -> MetaData:
    """Import every feature's `models.py` and return the complete schema."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"tangent.{path.parent.name}.models")
    return Base.metadata


@contextmanager
def open_alembic_config(engine: Engine) -> Iterator[Config]:
    """Yield a configuration whose commands run in one transaction."""
    with open_migration_connection(engine) as connection:
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", str(PACKAGE_DIRECTORY.parent / "migrations"))
        yield config


def upgrade_database(engine: Engine) -> None:
    with open_alembic_config(engine) as config:
        command.upgrade(config, "head")
