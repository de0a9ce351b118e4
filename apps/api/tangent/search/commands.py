"""Operator commands for the search index."""

import click
from sqlalchemy import select
from tqdm import tqdm

from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import load_segments
from tangent.catalog.types import ItemStatus
from tangent.cli import pass_runtime
from tangent.runtime import Runtime
from tangent.search.index import index_item


@click.group("search")
def search_group() -> None:
    """Manage the search index."""


@search_group.command("reindex")
@pass_runtime
def reindex_items(runtime: Runtime) -> None:
    """Index every published item again, one transaction each. The server can keep running."""
    with runtime.open_session() as session:
        numbers = session.scalars(select(ContentItem.number)).all()
    for number in tqdm(numbers, unit="item", disable=None):
        with runtime.open_transaction() as session:
            item = session.get_one(ContentItem, number)
            if item.status is ItemStatus.PUBLISHED:
                index_item(session, item, load_segments(session, item))
    click.echo("The search index is up to date.")
