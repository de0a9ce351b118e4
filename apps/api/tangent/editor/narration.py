"""Narration of lens chapters: synthesized speech or an uploaded recording."""

import math
import shutil
from datetime import timedelta
from pathlib import Path
from typing import IO

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.publishing import refresh_item
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemType, SegmentKind
from tangent.clock import get_current_time
from tangent.database import begin_write, generate_id
from tangent.editor.job_queue import ItemJobLease, complete_job, enqueue_job, run_queued_jobs
from tangent.editor.models import ItemTask, UploadedNarration
from tangent.editor.segments import get_segment, load_segments_of_kind
from tangent.errors import ConflictError, InvalidRequestError
from tangent.generation.audio import encode_aac
from tangent.runtime import Runtime
from tangent.sources.errors import SourceError
from tangent.sources.parsers.documents import Recording
from tangent.sources.parsers.recordings import probe_recording

MAX_RECORDING_BYTES = 100 * 2**20
NARRATION_DIRECTORY = "narrations"
# Long enough that a file which is still being written is never taken for unused.
UNUSED_FILE_RETENTION = timedelta(hours=6)
NO_SYNTHESIZER_MESSAGE = "Upload a recording for each chapter, or install flite on the server."
# The audio formats that both iOS and Android play.
_PLAYABLE_SUFFIXES = (".mp3", ".m4a", ".aac", ".wav", ".flac")


def request_narration(runtime: Runtime, session: Session, item: ContentItem) -> None:
    """Queue speech synthesis for the chapters that have no narration."""
    if item.type is not ItemType.BOOK:
        raise ConflictError("not_a_book", "Only a book lens has narration.")
    if not runtime.services.speech_synthesizer.is_available():
        raise ConflictError("no_synthesizer", NO_SYNTHESIZER_MESSAGE)
    enqueue_job(session, item, ItemTask.NARRATE)


def run_narration_jobs(runtime: Runtime) -> None:
    run_queued_jobs(runtime, ItemTask.NARRATE, narrate_item)


def narrate_item(lease: ItemJobLease) -> None:
    """Store each chapter as it finishes, so that a restarted job continues where it stopped."""
    is_available = lease.runtime.services.speech_synthesizer.is_available()
    while True:
        with lease.open_transaction() as (session, job):
            chapters = load_segments_of_kind(
                session, get_item(session, lease.job.item_id), SegmentKind.CHAPTER
            )
            pending_chapters = [chapter for chapter in chapters if chapter.media_url is None]
            if not pending_chapters or not is_available:
                complete_job(session, job)
                return
        chapter = pending_chapters[0]
        fraction = 1 - len(pending_chapters) / len(chapters)
        lease.report_progress(f"Narrating chapter {chapter.order + 1} of {len(chapters)}", fraction)
        _narrate_chapter(lease, chapter.id, _build_script(chapter))


def _narrate_chapter(lease: ItemJobLease, chapter_id: str, script: str) -> None:
    clip = lease.runtime.services.speech_synthesizer.synthesize_speech(script)
    path = _create_file_path(lease.runtime, ".m4a")
    encode_aac(clip, path)
    with lease.open_transaction() as (session, _):
        chapter = session.get(Segment, chapter_id)
        # An editor may have changed the chapter or uploaded a recording meanwhile.
        if chapter and chapter.media_url is None and _build_script(chapter) == script:
            _set_narration(session, chapter, path, math.ceil(clip.duration_sec))


def _build_script(chapter: Segment) -> str:
    return f"{chapter.title}.\n\n{chapter.body}"


def store_recording(
    runtime: Runtime, session: Session, item: ContentItem, chapter_id: str, file: IO[bytes]
) -> None:
    """Make `file` the narration of a chapter. Takes the write lock once the file is checked."""
    _get_chapter(session, item, chapter_id)
    upload_path = _create_file_path(runtime, ".upload")
    try:
        with upload_path.open("wb") as output:
            shutil.copyfileobj(file, output)
        recording = _probe_upload(upload_path)
        path = upload_path.rename(upload_path.with_suffix(recording.file_suffix))
    finally:
        upload_path.unlink(missing_ok=True)
    begin_write(session)
    chapter = _get_chapter(session, item, chapter_id)
    session.merge(UploadedNarration(segment_id=chapter.id, is_outdated=False))
    _set_narration(session, chapter, path, recording.duration_sec)


def remove_narration(session: Session, item: ContentItem, chapter_id: str) -> None:
    chapter = _get_chapter(session, item, chapter_id)
    session.execute(delete(UploadedNarration).where(UploadedNarration.segment_id == chapter.id))
    _set_narration(session, chapter, None, None)


def delete_unused_narration_files(runtime: Runtime) -> None:
    """Delete files that were replaced, or left by an interrupted job."""
    cutoff_timestamp = (get_current_time() - UNUSED_FILE_RETENTION).timestamp()
    with runtime.open_session() as session:
        query = select(Segment.media_url).where(Segment.media_url.is_not(None))
        used_urls = set(session.scalars(query))
    for path in (runtime.settings.media_directory / NARRATION_DIRECTORY).glob("*"):
        if _get_media_url(path) not in used_urls and path.stat().st_mtime < cutoff_timestamp:
            path.unlink()


def _get_chapter(session: Session, item: ContentItem, chapter_id: str) -> Segment:
    chapter = get_segment(session, item, chapter_id)
    if chapter.kind is not SegmentKind.CHAPTER:
        raise InvalidRequestError("not_a_chapter", "Only a chapter has narration.")
    return chapter


def _probe_upload(path: Path) -> Recording:
    try:
        recording = probe_recording(path, path.name)
    except SourceError as error:
        raise InvalidRequestError("unreadable_recording", str(error)) from error
    if recording.file_suffix not in _PLAYABLE_SUFFIXES:
        raise InvalidRequestError("unsupported_recording", "Use an MP3, M4A, WAV or FLAC file.")
    return recording


def _set_narration(
    session: Session, chapter: Segment, path: Path | None, duration_sec: int | None
) -> None:
    chapter.media_url = _get_media_url(path) if path else None
    chapter.duration_sec = duration_sec
    refresh_item(session, get_item(session, chapter.item_id))


def _create_file_path(runtime: Runtime, suffix: str) -> Path:
    directory = runtime.settings.media_directory / NARRATION_DIRECTORY
    directory.mkdir(parents=True, exist_ok=True)
    return directory / f"{generate_id()}{suffix}"


def _get_media_url(path: Path) -> str:
    return f"{NARRATION_DIRECTORY}/{path.name}"
