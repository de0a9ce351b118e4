"""The console's item operations on the command line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import BinaryIO, TypeVar

import click
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session
from tqdm import tqdm

from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import publish_item, withdraw_item
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemStatus, SegmentKind
from tangent.cli import pass_runtime
from tangent.clock import get_current_time
from tangent.editor import items, narration, regeneration, schemas, segments, views
from tangent.editor.job_queue import JobHandler, run_queued_jobs
from tangent.editor.models import GeneratedPart, ItemJob, ItemJobStatus, ItemTask
from tangent.http.context import PublicContext
from tangent.http.router import describe_first_error
from tangent.runtime import Runtime

SchemaT = TypeVar("SchemaT", bound=BaseModel)

_KIND_CHOICE = click.Choice([kind.value for kind in SegmentKind])


@click.group("items")
def items_group() -> None:
    """Review, edit and publish items."""


@items_group.command("list")
@click.option("--status", type=click.Choice(["queue", *(status.value for status in ItemStatus)]))
@click.option("--title", default="", help="Text that the title contains.")
@pass_runtime
def list_items(runtime: Runtime, status: str | None, title: str) -> None:
    """List items, newest first."""
    with _open_context(runtime) as context:
        cursor = None
        while True:
            query = _parse_options(schemas.AdminItemQuery, status=status, q=title, cursor=cursor)
            page = views.list_items(context, query)
            for row in page.items:
                click.echo(f"{row.id}  {row.status:<9}  {row.type:<7}  {row.title}")
            if (cursor := page.next_cursor) is None:
                return


@items_group.command("show")
@click.argument("item_id")
@click.option("--as", "tier", type=click.Choice(["free", "premium"]), help="Preview as this tier.")
@pass_runtime
def show_item(runtime: Runtime, item_id: str, tier: str | None) -> None:
    """Print an item with its segments and notes as JSON."""
    with _open_context(runtime) as context:
        item = get_item(context.session, item_id)
        view: BaseModel = (
            views.build_preview(context, item, has_premium=tier == "premium")
            if tier
            else views.build_admin_item(context, item)
        )
        click.echo(view.model_dump_json(indent=2))


@items_group.command("transcript")
@click.argument("item_id")
@pass_runtime
def list_transcript(runtime: Runtime, item_id: str) -> None:
    """List an item's transcript lines with their segment ids."""
    with runtime.open_session() as session:
        item = get_item(session, item_id)
        for line in segments.load_segments_of_kind(session, item, SegmentKind.TRANSCRIPT_LINE):
            click.echo(f"{line.id}  {line.start_sec or 0:8.1f}  {line.body}")


@items_group.command("related")
@click.argument("item_id")
@pass_runtime
def list_related_items(runtime: Runtime, item_id: str) -> None:
    """List the items that this one is connected to, or would be once published."""
    with _open_context(runtime) as context:
        for card in views.list_connected_cards(context, get_item(context.session, item_id)):
            click.echo(f"{card.id}  {card.type:<7}  {card.title}")


@items_group.command("edit")
@click.argument("item_id")
@click.option("--title")
@click.option("--creator")
@click.option("--hook", "teaser_text")
@click.option("--summary")
@click.option("--topic", "topics", multiple=True, help="Repeat for each topic.")
@click.option("--featured/--no-featured", default=None)
@pass_runtime
def edit_item(runtime: Runtime, /, item_id: str, **options: object) -> None:
    """Change an item's fields."""
    with _change_item(runtime, item_id) as (session, item):
        items.update_item(session, item, _parse_options(schemas.ItemChanges, **options))


@items_group.command("set-status")
@click.argument("item_id")
@click.argument("status", type=click.Choice(views.QUEUE_STATUSES, case_sensitive=False))
@pass_runtime
def set_status(runtime: Runtime, item_id: str, status: ItemStatus) -> None:
    """Move a never-published item between draft and review."""
    with _change_item(runtime, item_id) as (_, item):
        items.set_unpublished_status(item, status)


@items_group.command("publish")
@click.argument("item_id")
@pass_runtime
def publish_stored_item(runtime: Runtime, item_id: str) -> None:
    """Publish an item, for the first time or again, and print what it is missing."""
    with _change_item(runtime, item_id) as (session, item):
        publish_item(session, item)
    with _open_context(runtime) as context:
        for note in views.build_admin_item(context, item).notes:
            click.echo(f"  {note.message}")


@items_group.command("withdraw")
@click.argument("item_id")
@pass_runtime
def withdraw_stored_item(runtime: Runtime, item_id: str) -> None:
    """Withdraw a published item."""
    with _change_item(runtime, item_id) as (session, item):
        withdraw_item(session, item)


@items_group.command("delete")
@click.argument("item_id")
@pass_runtime
def delete_item(runtime: Runtime, item_id: str) -> None:
    """Delete an item that was never published."""
    with runtime.open_transaction() as session:
        items.delete_unpublished_item(runtime.settings, session, get_item(session, item_id))
    click.echo("Deleted.")


@items_group.command("generate")
@click.argument("item_id")
@click.option("--part", "parts", multiple=True, type=click.Choice([p.value for p in GeneratedPart]))
@click.option("--edits", type=click.Choice(["keep", "discard"]), help="Needed after an edit.")
@pass_runtime
def generate_item(runtime: Runtime, /, item_id: str, **options: object) -> None:
    """Generate an item's content again, or only the given parts."""
    request = _parse_options(schemas.GenerationRequest, **options)
    with runtime.open_transaction() as session:
        regeneration.request_generation(session, get_item(session, item_id), request)
    _run_job(runtime, item_id, ItemTask.GENERATE, regeneration.regenerate_item)


@items_group.command("narrate")
@click.argument("item_id")
@pass_runtime
def narrate_item(runtime: Runtime, item_id: str) -> None:
    """Synthesize speech for the chapters that have no narration."""
    with runtime.open_transaction() as session:
        narration.request_narration(runtime, session, get_item(session, item_id))
    _run_job(runtime, item_id, ItemTask.NARRATE, narration.narrate_item)


@items_group.command("upload-narration")
@click.argument("item_id")
@click.argument("chapter_id")
@click.argument("file", type=click.File("rb"))
@pass_runtime
def upload_narration(runtime: Runtime, item_id: str, chapter_id: str, file: BinaryIO) -> None:
    """Make the recording FILE a chapter's narration."""
    with runtime.open_session() as session:
        item = get_item(session, item_id)
        narration.store_recording(runtime, session, item, chapter_id, file)
        session.commit()
    _confirm_change(item)


@items_group.command("remove-narration")
@click.argument("item_id")
@click.argument("chapter_id")
@pass_runtime
def remove_narration(runtime: Runtime, item_id: str, chapter_id: str) -> None:
    """Remove a chapter's narration."""
    with _change_item(runtime, item_id) as (session, item):
        narration.remove_narration(session, item, chapter_id)


@items_group.command("add-segment")
@click.argument("item_id")
@click.argument("kind", type=_KIND_CHOICE)
@click.option("--title")
@click.option("--body")
@click.option("--start-sec", type=float)
@click.option("--chapter-order", type=int, help="The chapter of a chapter_highlight, from 0.")
@click.option("--premium", is_flag=True)
@pass_runtime
def add_segment(runtime: Runtime, /, item_id: str, **options: object) -> None:
    """Add a segment."""
    with _change_item(runtime, item_id) as (session, item):
        segments.add_segment(session, item, _parse_options(schemas.NewSegment, **options))


@items_group.command("edit-segment")
@click.argument("item_id")
@click.argument("segment_id")
@click.option("--title")
@click.option("--body")
@click.option("--speaker")
@click.option("--start-sec", type=float)
@click.option("--premium/--no-premium", default=None)
@pass_runtime
def edit_segment(runtime: Runtime, /, item_id: str, segment_id: str, **options: object) -> None:
    """Change a segment."""
    changes = _parse_options(schemas.SegmentChanges, **options)
    with _change_item(runtime, item_id) as (session, item):
        segments.update_segment(session, item, segment_id, changes)


@items_group.command("delete-segment")
@click.argument("item_id")
@click.argument("segment_id")
@pass_runtime
def delete_segment(runtime: Runtime, item_id: str, segment_id: str) -> None:
    """Delete a segment."""
    with _change_item(runtime, item_id) as (session, item):
        segments.delete_segment(session, item, segment_id)


@items_group.command("reorder-segments")
@click.argument("item_id")
@click.argument("kind", type=_KIND_CHOICE)
@click.argument("segment_ids", nargs=-1, required=True)
@pass_runtime
def reorder_segments(runtime: Runtime, /, item_id: str, **options: object) -> None:
    """Put all segments of KIND in the order of SEGMENT_IDS."""
    with _change_item(runtime, item_id) as (session, item):
        segments.reorder_segments(session, item, _parse_options(schemas.SegmentOrder, **options))


def _parse_options(schema: type[SchemaT], **options: object) -> SchemaT:
    """Validate the options that were given with the schema of the matching route."""
    try:
        return schema(**{name: value for name, value in options.items() if value not in (None, ())})
    except ValidationError as error:
        raise click.UsageError(describe_first_error(error)) from None


@contextmanager
def _open_context(runtime: Runtime) -> Iterator[PublicContext]:
    with runtime.open_session() as session:
        yield PublicContext(runtime, session, get_current_time(), runtime.settings.public_url or "")


@contextmanager
def _change_item(runtime: Runtime, item_id: str) -> Iterator[tuple[Session, ContentItem]]:
    with runtime.open_transaction() as session:
        item = get_item(session, item_id)
        yield session, item
    _confirm_change(item)


def _confirm_change(item: ContentItem) -> None:
    click.echo(f"Saved {item.title} ({item.status}).")


def _run_job(runtime: Runtime, item_id: str, task: ItemTask, handler: JobHandler) -> None:
    """Run the item's queued job in this process, unless the worker has claimed it first."""
    with tqdm(total=1, bar_format="{l_bar}{bar}|", leave=False, disable=None) as progress_bar:

        def show_progress(label: str, fraction: float) -> None:
            progress_bar.set_description(label)
            progress_bar.update(fraction - progress_bar.n)

        run_queued_jobs(runtime, task, handler, item_id, show_progress)
    with runtime.open_session() as session:
        job = session.get(ItemJob, (item_id, task))
    if job is not None and job.status is ItemJobStatus.FAILED:
        raise click.ClickException(job.message)
    click.echo("Done." if job is None else "The worker is running this job.")
