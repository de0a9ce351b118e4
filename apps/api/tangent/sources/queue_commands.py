"""The `sources` commands that list and remove imports and followed feeds."""

import click

from tangent.cli import pass_runtime
from tangent.runtime import Runtime
from tangent.sources import following, service


@click.command("queue")
@pass_runtime
def list_imports(runtime: Runtime) -> None:
    """List the imports that are unfinished or have failed."""
    with runtime.open_session() as session:
        jobs = service.list_open_jobs(session)
    for job in jobs:
        detail = job.failure_reason or job.step_label or ""
        click.echo(f"{job.id}  {job.status:<18}  {job.title}  {detail}".rstrip())
    if not jobs:
        click.echo("The import queue is empty.")


@click.command("dismiss")
@click.argument("import_id")
@pass_runtime
def dismiss_import(runtime: Runtime, import_id: str) -> None:
    """Cancel an import, or remove a failed one from the queue."""
    with runtime.open_transaction() as session:
        job = service.get_job(session, import_id)
        service.dismiss_job(session, runtime.settings, job)
    click.echo(f"Dismissed {job.title}.")


@click.command("feeds")
@pass_runtime
def list_feeds(runtime: Runtime) -> None:
    """List the followed feeds."""
    with runtime.open_session() as session:
        feeds = following.list_feeds(session)
    for feed in feeds:
        click.echo(f"{feed.id}  {feed.title}  {feed.url}  {feed.failure_reason or ''}".rstrip())
    if not feeds:
        click.echo("No feed is followed.")


@click.command("unfollow")
@click.argument("feed_id")
@pass_runtime
def unfollow_feed(runtime: Runtime, feed_id: str) -> None:
    """Stop importing a feed's new episodes. Its items stay."""
    with runtime.open_transaction() as session:
        feed = following.get_feed(session, feed_id)
        session.delete(feed)
    click.echo(f"No longer following {feed.title}.")
