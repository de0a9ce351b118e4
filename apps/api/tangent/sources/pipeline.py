"""The steps of one import: read the source, fetch its companions, generate, store.

Only the last step writes content, in one transaction, so an interrupted run leaves no item.
"""

from contextlib import suppress
from functools import partial
from pathlib import Path

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.drafts import ItemDraft
from tangent.catalog.models import ContentItem
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemStatus, ItemType
from tangent.editor.intake import attach_transcript, store_imported_item
from tangent.generation.drafts import complete_draft
from tangent.leases import MAX_ATTEMPT_COUNT, LeaseLostError
from tangent.runtime import Runtime
from tangent.sources import conversion
from tangent.sources.companions import (
    HostCircuitBreaker,
    fetch_episode_companions,
    fetch_poster_frame,
    load_attached_companions,
)
from tangent.sources.conversion import PreparedSource
from tangent.sources.downloading import download_document
from tangent.sources.episodes import HAS_TRANSCRIPT, apply_item_status
from tangent.sources.errors import SourceError
from tangent.sources.identity import IdentifiedEpisode, find_item_id, identify_episodes, store_keys
from tangent.sources.leases import ImportLease
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.parsers.detection import derive_title, parse_file
from tangent.sources.parsers.documents import (
    Article,
    Book,
    ChapterList,
    Document,
    Feed,
    Recording,
    Transcript,
)
from tangent.sources.parsers.urls import get_url_file_name
from tangent.sources.service import find_job, publish_job_event
from tangent.sources.storage import JobFiles

logger = structlog.get_logger()

_COMPANION_STEP, _GENERATION_STEP, _STORAGE_STEP = 2, 3, 4


class ImportPipeline:
    def __init__(self, runtime: Runtime, lease: ImportLease):
        self._runtime = runtime
        self._fetcher = runtime.services.source_fetcher
        self._lease = lease
        self._job = lease.job
        self._files = JobFiles(runtime.settings, lease.job.id)

    def run(self) -> None:
        """Run the job until it is done, has failed, awaits a selection or has lost its lease."""
        try:
            with self._lease.keep_alive():
                self._import_source()
        except LeaseLostError:
            self._delete_files_if_dismissed()
        except Exception as error:
            with suppress(LeaseLostError):
                self._record_failure(self._describe_failure(error))

    def _delete_files_if_dismissed(self) -> None:
        """Delete what this run wrote after the dismissal. A job claimed again keeps its files."""
        with self._runtime.open_session() as session:
            is_dismissed = find_job(session, self._job.id) is None
        if is_dismissed:
            self._files.delete_inputs()
            self._files.delete_outputs()

    def _import_source(self) -> None:
        if self._job.attempt_count > MAX_ATTEMPT_COUNT:
            raise SourceError("The server stopped several times during this import.")
        if self._job.episode:
            self._import_item(self._prepare_episode())
            return
        document, path = self._read_document()
        if isinstance(document, Feed):
            self._offer_episodes(document)
        else:
            self._import_item(self._prepare_document(document, path))
        self._files.delete_inputs()

    def _read_document(self) -> tuple[Document, Path]:
        job = self._job
        if job.url:
            path = self._files.create_input_path("file", "download")
            return download_document(self._fetcher, job.url, path, job.type), path
        upload_path = self._files.find_input_path("file")
        if upload_path is None:
            raise SourceError("The uploaded file is no longer on the server. Upload it again.")
        return parse_file(upload_path, job.file_name or "", item_type=job.type), upload_path

    def _offer_episodes(self, feed: Feed) -> None:
        episodes = [episode.model_dump(mode="json") for episode in identify_episodes(feed.episodes)]
        with self._lease.open_transaction() as (session, job):
            job.title, job.cover_url = feed.title[: conversion.MAX_TITLE_LENGTH], feed.cover_url
            job.type = feed.episodes[0].type if feed.episodes else None
            job.feed_episodes = episodes
            if feed.skipped_entry_count:
                job.notes = [
                    f"Repeated or unplayable entries left out: {feed.skipped_entry_count}."
                ]
            _end_run(session, job, ImportStatus.AWAITING_SELECTION)

    def _prepare_episode(self) -> PreparedSource:
        identified = IdentifiedEpisode.model_validate(self._job.episode)
        episode = identified.episode
        if episode.transcript_links or episode.chapters_url:
            self._lease.report_step(_COMPANION_STEP, "Fetching the transcript", is_slow=True)
        breaker = self._runtime.get_instance(HostCircuitBreaker)
        companions = fetch_episode_companions(self._fetcher, breaker, episode)
        source = conversion.prepare_episode(identified, companions)
        needs_poster = episode.type is ItemType.VIDEO and episode.inherits_cover
        if needs_poster and not self._is_imported(source):
            self._lease.report_step(_COMPANION_STEP, "Taking a poster frame", is_slow=True)
            try:
                url = fetch_poster_frame(self._fetcher, breaker, episode.media_url, self._files)
                source.draft.cover_url = url or episode.cover_url
            except SourceError as error:
                source.notes.append(f"No poster frame could be taken. {error.message}")
        return source

    def _prepare_document(
        self, document: Book | Article | Recording | Transcript | ChapterList, path: Path
    ) -> PreparedSource:
        job = self._job
        if isinstance(document, Book):
            return conversion.prepare_book(document, self._files, job.url)
        if isinstance(document, Article):
            return conversion.prepare_article(document, job.url)
        if isinstance(document, ChapterList):
            raise SourceError("This is only a chapter list. Attach it to its audio or video file.")
        self._lease.report_step(_COMPANION_STEP, "Reading the transcript")
        companions = load_attached_companions(self._fetcher, self._files, job.transcript_url)
        if isinstance(document, Recording):
            return conversion.prepare_recording(document, companions, path, self._files, job.url)
        title = derive_title(job.file_name or get_url_file_name(job.url or ""))
        return conversion.prepare_transcript(document, companions, title, job.url)

    def _import_item(self, source: PreparedSource) -> None:
        self._job.title, self._job.type = source.draft.title, source.draft.type
        draft = None if self._is_imported(source) else self._generate_draft(source)
        self._lease.report_step(_STORAGE_STEP, "Saving")
        with self._lease.open_transaction() as (session, job):
            # Another process may have imported the same source during generation.
            item_id = find_item_id(session, source.keys)
            if item_id is None:
                item = _store_new_item(session, job, source, draft)
            else:
                item = get_item(session, item_id)
                _update_stored_item(session, job, source, item)
            store_keys(session, item.id, source.keys)
            apply_item_status(session, item, job.item_status)
            job.item_id, job.title, job.type = item.id, source.draft.title, item.type
            job.episode = None
            _end_run(session, job, ImportStatus.DONE)
        if item_id is not None:
            self._files.delete_outputs()

    def _is_imported(self, source: PreparedSource) -> bool:
        with self._runtime.open_session() as session:
            return find_item_id(session, source.keys) is not None

    def _generate_draft(self, source: PreparedSource) -> ItemDraft:
        uses_model = self._runtime.settings.llm_base_url is not None
        report_progress = partial(self._lease.report_step, _GENERATION_STEP, is_slow=uses_model)
        generator = self._runtime.services.content_generator
        content = generator.generate_content(source.content, report_progress)
        source.notes.extend(content.notes)
        return complete_draft(source.draft, source.content, content)

    def _describe_failure(self, error: Exception) -> str:
        if isinstance(error, SourceError):
            return error.message
        logger.error("import_failed", job_id=self._job.id, exc_info=error)
        if isinstance(error, OSError):
            return "The server couldn't store the files. Its disk may be full."
        return "Something went wrong on the server. The operator's log has the details."

    def _record_failure(self, reason: str) -> None:
        with self._lease.open_transaction() as (session, job):
            self._files.delete_outputs()
            job.title, job.type, job.failure_reason = self._job.title, self._job.type, reason
            _end_run(session, job, ImportStatus.FAILED)


def _store_new_item(
    session: Session, job: ImportJob, source: PreparedSource, draft: ItemDraft | None
) -> ContentItem:
    """`draft` is None when generation was skipped for an item that has been deleted since."""
    if draft is None:
        raise SourceError("An earlier import of this was deleted just now. Try again.")
    status = ItemStatus.DRAFT if job.item_status is ItemStatus.DRAFT else ItemStatus.REVIEW
    job.notes = source.notes
    return store_imported_item(session, draft, source.content, status, notes=source.notes)


def _update_stored_item(
    session: Session, job: ImportJob, source: PreparedSource, item: ContentItem
) -> None:
    """The only change that a second import makes is to add a transcript that the first lacked."""
    has_transcript = session.scalar(select(HAS_TRANSCRIPT).where(ContentItem.id == item.id))
    job.is_duplicate = has_transcript or not source.content.transcript
    if not job.is_duplicate:
        item.duration_sec = item.duration_sec or source.draft.duration_sec
        attach_transcript(session, item, source.content, source.notes)
        job.notes = ["The transcript was added to the earlier import.", *source.notes]


def _end_run(session: Session, job: ImportJob, status: ImportStatus) -> None:
    job.status = status
    job.progress = 1 if status is ImportStatus.DONE else 0
    job.step_label = None
    job.release_lease()
    publish_job_event(session, job)
