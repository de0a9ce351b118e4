"""Commands that belong to no feature: the database, the OpenAPI file and the job process."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from tempfile import TemporaryDirectory
from typing import TextIO

import click
from alembic import command
from alembic.config import Config
from alembic.util import CommandError
from apscheduler.schedulers.blocking import BlockingScheduler

from tangent.cli import pass_runtime
from tangent.database import create_database_engine
from tangent.http.openapi import build_openapi_document
from tangent.jobs import add_jobs
from tangent.migrations import open_alembic_config, upgrade_database
from tangent.routers import ROUTERS
from tangent.runtime import Runtime


@click.command("openapi")
@click.option("--output", type=click.File("w", encoding="utf-8"), default="-")
def write_openapi(output: TextIO) -> None:
    """Write the OpenAPI document."""
    output.write(json.dumps(build_openapi_document(ROUTERS), indent=2) + "\n")


@click.command("worker")
@pass_runtime
def run_worker(runtime: Runtime) -> None:
    """Run scheduled jobs and imports until stopped. Run exactly one."""
    scheduler = BlockingScheduler(timezone="UTC")
    add_jobs(scheduler, runtime)
    scheduler.start()


@click.group("database")
def database_group() -> None:
    """Manage the database."""


@database_group.command("upgrade")
@pass_runtime
def apply_migrations(runtime: Runtime) -> None:
    """Create the database or migrate it to this release."""
    upgrade_database(runtime.engine)
    click.echo("The database is up to date.")


@database_group.command("check")
def check_migrations() -> None:
    """Fail when the models and the migrations differ. Uses a temporary database."""
    with _open_temporary_database() as config:
        try:
            command.check(config)
        except CommandError as error:
            raise click.ClickException(str(error)) from None


@database_group.command("revision")
@click.argument("message")
def generate_migration(message: str) -> None:
    """Generate a migration from changes to the models."""
    with _open_temporary_database() as config:
        command.revision(config, message, autogenerate=True)


@contextmanager
def _open_temporary_database() -> Iterator[Config]:
    with TemporaryDirectory() as directory:
        engine = create_database_engine(f"sqlite:///{directory}/schema.sqlite3")
        upgrade_database(engine)
        with open_alembic_config(engine) as config:
            yield config
        engine.dispose()
