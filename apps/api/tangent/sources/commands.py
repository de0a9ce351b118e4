"""The `sources` command group. Only `inspect` is loaded with it, so that it starts quickly."""

import json
from pathlib import Path

import click

from tangent.catalog.types import ItemType
from tangent.cli import LazyGroup
from tangent.sources.inspection import describe_document
from tangent.sources.parsers.detection import parse_file

EXISTING_FILE = click.Path(exists=True, dir_okay=False, path_type=Path)

item_type_option = click.option(
    "--type",
    "item_type",
    type=click.Choice([ItemType.BOOK, ItemType.WIKI], case_sensitive=False),
    help="Read a text as a book or as an article, instead of detecting which it is.",
)

sources_group = LazyGroup(
    "sources",
    help="Import podcasts, books, videos and articles.",
    locations={
        "dismiss": "tangent.sources.queue_commands:dismiss_import",
        "feeds": "tangent.sources.queue_commands:list_feeds",
        "import": "tangent.sources.import_commands:import_source",
        "queue": "tangent.sources.queue_commands:list_imports",
        "refresh": "tangent.sources.import_commands:refresh_feeds",
        "retry": "tangent.sources.import_commands:retry_import",
        "unfollow": "tangent.sources.queue_commands:unfollow_feed",
    },
)


@sources_group.command("inspect")
@click.argument("file", type=EXISTING_FILE)
@item_type_option
def inspect_source(file: Path, item_type: ItemType | None) -> None:
    """Print what an import of FILE would store, as JSON."""
    description = describe_document(parse_file(file, file.name, item_type=item_type))
    click.echo(json.dumps(description, ensure_ascii=False, indent=2).encode())
