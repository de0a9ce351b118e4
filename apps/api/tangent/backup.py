"""Backup and restore of the database and the media directory."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from sqlalchemy.exc import OperationalError

from tangent.cli import pass_runtime
from tangent.database import copy_database
from tangent.migrations import upgrade_database
from tangent.runtime import Runtime

DATABASE_FILE_NAME = "tangent.sqlite3"
MEDIA_DIRECTORY_NAME = "media"


@click.group("backup")
def backup_group() -> None:
    """Back up and restore the database and the media."""


@backup_group.command("create")
@click.argument("output_directory", type=click.Path(path_type=Path, resolve_path=True))
@pass_runtime
def create_backup(runtime: Runtime, output_directory: Path) -> None:
    """Write a backup to OUTPUT_DIRECTORY, which must not exist. The server may be running."""
    media_directory = runtime.settings.media_directory
    if output_directory.is_relative_to(media_directory):
        raise click.ClickException(f"{output_directory} is inside MEDIA_DIRECTORY.")
    _require_absent(output_directory)
    with _create_directory_atomically(output_directory) as directory:
        # The database goes first: media is written before the rows that refer to it.
        copy_database(runtime.engine, directory / DATABASE_FILE_NAME)
        media_directory.mkdir(parents=True, exist_ok=True)
        shutil.copytree(media_directory, directory / MEDIA_DIRECTORY_NAME)
    click.echo(f"Backup written to {output_directory}.")


@backup_group.command("restore")
@click.argument("backup_directory", type=click.Path(path_type=Path, exists=True, file_okay=False))
@pass_runtime
def restore_backup(runtime: Runtime, backup_directory: Path) -> None:
    """Restore BACKUP_DIRECTORY and migrate it. It never overwrites a database."""
    backup_path = backup_directory / DATABASE_FILE_NAME
    if not backup_path.is_file():
        raise click.ClickException(f"{backup_directory} has no {DATABASE_FILE_NAME}.")
    database_path = Path(runtime.engine.url.database or "")
    # A write-ahead log left from the old database would be applied to the restored one.
    for suffix in ("", "-wal"):
        _require_absent(Path(f"{database_path}{suffix}"))

    partial_path = Path(f"{database_path}.partial")
    try:
        shutil.copytree(
            backup_directory / MEDIA_DIRECTORY_NAME,
            runtime.settings.media_directory,
            dirs_exist_ok=True,
        )
        shutil.copyfile(backup_path, partial_path).rename(database_path)
    except OSError as error:
        partial_path.unlink(missing_ok=True)
        raise click.ClickException(f"The restore failed: {error}") from None
    upgrade_database(runtime.engine)
    click.echo(f"Restored {backup_directory}.")


def _require_absent(path: Path) -> None:
    if path.exists():
        raise click.ClickException(f"{path} already exists. Move it away first.")


@contextmanager
def _create_directory_atomically(directory: Path) -> Iterator[Path]:
    """Yield a temporary directory that becomes `directory` only if the block succeeds."""
    try:
        directory.parent.mkdir(parents=True, exist_ok=True)
        with TemporaryDirectory(dir=directory.parent, prefix=".partial-") as parent_directory:
            partial_directory = Path(parent_directory) / directory.name
            partial_directory.mkdir(mode=0o700)
            yield partial_directory
            partial_directory.rename(directory)
    except (OSError, OperationalError) as error:
        raise click.ClickException(f"The backup failed: {error}") from None
