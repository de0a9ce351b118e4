"""The `sources` commands that run imports in this process, with a progress bar."""

import time
from collections.abc import Sequence
from contextlib import ExitStack
from pathlib import Path

import click
from tqdm import tqdm

from tangent.catalog.types import ItemStatus, ItemType
from tangent.cli import pass_runtime
from tangent.generation.types import ProgressCallback
from tangent.runtime import Runtime
from tangent.sources import following, service
from tangent.sources.commands import EXISTING_FILE, item_type_option
from tangent.sources.episodes import get_sort_date, load_feed_episodes
from tangent.sources.leases import claim_job
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.parsers.detection import check_file_size
from tangent.sources.pipeline import ImportPipeline
from tangent.sources.schemas import normalize_link
from tangent.sources.selection import select_episodes
from tangent.sources.storage import InputRole

_BAR_FORMAT = "{percentage:3.0f}%|{bar:30}| {elapsed} {desc}"
_POLL_INTERVAL_SEC = 0.1


@click.command("import")
@click.argument("source", metavar="FILE_OR_URL")
@click.option("--publish", is_flag=True, help="Publish at once instead of waiting for review.")
@item_type_option
@click.option("--transcript", type=EXISTING_FILE, help="Captions or a transcript of a recording.")
@click.option("--chapters", type=EXISTING_FILE, help="JSON chapters of a recording.")
@click.option("--match", default="", help="Only a feed's episodes whose title has this text.")
@click.option("--latest", type=click.IntRange(min=0), help="Only this many newest episodes.")
@click.option("--follow", is_flag=True, help="Import the feed's future episodes as drafts.")
@pass_runtime
def import_source(
    runtime: Runtime,
    source: str,
    publish: bool,
    item_type: ItemType | None,
    transcript: Path | None,
    chapters: Path | None,
    match: str,
    latest: int | None,
    follow: bool,
) -> None:
    """Import a feed, a recording, a book or an article."""
    url = normalize_link(source) if "://" in source else None
    if follow and url is None:
        raise click.UsageError("--follow needs the URL of a feed, not a file.")
    source_path = None if url else Path(str(EXISTING_FILE(source)))
    paths: dict[InputRole, Path | None] = {
        "file": source_path,
        "transcript": transcript,
        "chapters": chapters,
    }
    item_status = ItemStatus.PUBLISHED if publish else ItemStatus.REVIEW
    jobs = _run_jobs(runtime, [_enqueue_source(runtime, url, paths, item_type, item_status)])
    if not jobs or jobs[0].status is not ImportStatus.AWAITING_SELECTION:
        _report_results(jobs)
        return
    with runtime.open_transaction() as session:
        feed_job = service.get_job(session, jobs[0].id)
        indexes = _choose_episode_indexes(feed_job, match, latest)
        jobs = select_episodes(session, feed_job, indexes, follow=follow)
    click.echo(" ".join([f"{feed_job.title}: {len(indexes)} selected.", *feed_job.notes]))
    _report_results(_run_jobs(runtime, jobs), skipped_count=len(indexes) - len(jobs))


@click.command("retry")
@click.argument("import_id")
@pass_runtime
def retry_import(runtime: Runtime, import_id: str) -> None:
    """Run a failed import again."""
    with runtime.open_transaction() as session:
        job = service.get_job(session, import_id)
        service.retry_job(session, job)
    _report_results(_run_jobs(runtime, [job]))


@click.command("refresh")
@pass_runtime
def refresh_feeds(runtime: Runtime) -> None:
    """Check the followed feeds now and import their new episodes as drafts."""
    with runtime.open_session() as session:
        feeds = following.list_feeds(session)
    jobs = [job for feed in feeds for job in following.refresh_feed(runtime, feed)]
    with runtime.open_session() as session:
        for feed in following.list_feeds(session):
            if feed.failure_reason:
                click.echo(f"{feed.title}: {feed.failure_reason}", err=True)
    _report_results(_run_jobs(runtime, jobs))


def _enqueue_source(
    runtime: Runtime,
    url: str | None,
    paths: dict[InputRole, Path | None],
    item_type: ItemType | None,
    item_status: ItemStatus,
) -> ImportJob:
    with ExitStack() as stack, runtime.open_session() as session:
        uploads = {}
        for role, path in paths.items():
            if path:
                check_file_size(path)
                uploads[role] = (path.name, stack.enter_context(path.open("rb")))
        job = service.enqueue_source(
            session,
            runtime.settings,
            uploads,
            url=url,
            item_type=item_type,
            item_status=item_status,
        )
        session.commit()
    return job


def _choose_episode_indexes(job: ImportJob, match: str, latest: int | None) -> list[int]:
    episodes = [identified.episode for identified in load_feed_episodes(job)]
    indexes = [
        index
        for index, episode in enumerate(episodes)
        if match.casefold() in episode.title.casefold()
    ]
    indexes.sort(key=lambda index: get_sort_date(episodes[index]), reverse=True)
    return indexes[:latest]


def _run_jobs(runtime: Runtime, jobs: Sequence[ImportJob]) -> list[ImportJob]:
    """Return the finished jobs, without those that were dismissed meanwhile."""
    results: list[ImportJob | None] = []
    with tqdm(total=len(jobs), bar_format=_BAR_FORMAT, miniters=0, leave=False) as progress_bar:

        def show_progress(label: str, fraction: float) -> None:
            progress_bar.set_description_str(label, refresh=False)
            progress_bar.update(len(results) + fraction - progress_bar.n)

        for job in jobs:
            show_progress("Reading the source", 0)
            results.append(_finish_job(runtime, job.id, show_progress))
    return [job for job in results if job]


def _finish_job(runtime: Runtime, job_id: str, on_progress: ProgressCallback) -> ImportJob | None:
    """Run the job, or wait for the job process if that has claimed it first."""
    while True:
        if lease := claim_job(runtime, job_id, on_progress):
            ImportPipeline(runtime, lease).run()
        with runtime.open_session() as session:
            job = service.find_job(session, job_id)
        if job is None or job.status not in (ImportStatus.QUEUED, ImportStatus.RUNNING):
            return job
        time.sleep(_POLL_INTERVAL_SEC)


def _report_results(jobs: Sequence[ImportJob], skipped_count: int = 0) -> None:
    imported_count = sum(bool(job.item_id) and not job.is_duplicate for job in jobs)
    for job in jobs:
        if job.item_id:
            click.echo("\n  ".join([f"{job.item_id}  {job.title}", *job.notes]))
        elif job.status is ImportStatus.AWAITING_SELECTION:
            click.echo(f"{job.title} is a feed. Pick its episodes in the console, or import it.")
    failures = [
        f"{job.title}: {job.failure_reason} (import {job.id})" for job in jobs if job.failure_reason
    ]
    duplicate_count = skipped_count + sum(job.is_duplicate for job in jobs)
    click.echo(
        f"{imported_count} imported, {duplicate_count} already imported, {len(failures)} failed."
    )
    if failures:
        raise click.ClickException("\n".join(failures))
