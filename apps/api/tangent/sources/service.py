"""The import queue, as the console and the CLI operate it. Callers hold the write lock."""

from collections.abc import Mapping, Sequence
from typing import IO
from urllib.parse import urlsplit

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tangent.catalog.types import ItemStatus, ItemType
from tangent.clock import get_current_time
from tangent.database import begin_write, generate_id
from tangent.errors import ConflictError, NotFoundError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.settings import Settings
from tangent.sources.conversion import MAX_TITLE_LENGTH
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.parsers.detection import derive_title
from tangent.sources.parsers.text import normalize_text
from tangent.sources.parsers.urls import get_url_file_name
from tangent.sources.schemas import ImportRecord
from tangent.sources.storage import InputRole, JobFiles

_IS_OPEN = ImportJob.status != ImportStatus.DONE


def enqueue_source(
    session: Session,
    settings: Settings,
    uploads: Mapping[InputRole, tuple[str, IO[bytes]]],
    *,
    url: str | None = None,
    transcript_url: str | None = None,
    item_type: ItemType | None = None,
    item_status: ItemStatus = ItemStatus.REVIEW,
) -> ImportJob:
    """Queue `url` or the "file" upload. Takes the write lock itself, once the files are stored."""
    job_id = generate_id()
    JobFiles(settings, job_id).save_inputs(uploads)
    file_name = None if url else normalize_text(uploads["file"][0])[-MAX_TITLE_LENGTH:]
    job = ImportJob(
        id=job_id,
        item_status=item_status,
        type=item_type,
        title=_describe_link(url) if url else file_name or "Untitled",
        created_at=get_current_time(),
        url=url,
        transcript_url=transcript_url,
        file_name=file_name,
    )
    begin_write(session)
    session.add(job)
    publish_job_event(session, job)
    return job


def _describe_link(url: str) -> str:
    """Return the title that a job has until its source is read."""
    file_name, host = get_url_file_name(url), urlsplit(url).hostname or ""
    return (f"{derive_title(file_name)} · {host}" if file_name else host)[:MAX_TITLE_LENGTH]


def find_job(session: Session, job_id: str) -> ImportJob | None:
    return session.scalar(select(ImportJob).where(ImportJob.id == job_id))


def get_job(session: Session, job_id: str) -> ImportJob:
    job = find_job(session, job_id)
    if job is None:
        raise NotFoundError("import_not_found", "This import is no longer in the queue.")
    return job


def list_open_jobs(
    session: Session, after_number: int = 0, limit: int | None = None
) -> Sequence[ImportJob]:
    """Return the jobs that are not done, oldest first."""
    return session.scalars(
        select(ImportJob)
        .where(_IS_OPEN, ImportJob.number > after_number)
        .order_by(ImportJob.number)
        .limit(limit)
    ).all()


def count_open_jobs(session: Session) -> int:
    return session.scalar(select(func.count()).where(_IS_OPEN)) or 0


def retry_job(session: Session, job: ImportJob) -> None:
    if job.status is not ImportStatus.FAILED:
        raise ConflictError("import_not_failed", "Only a failed import can be retried.")
    job.status, job.failure_reason, job.attempt_count = ImportStatus.QUEUED, None, 0
    publish_job_event(session, job)


def dismiss_job(session: Session, settings: Settings, job: ImportJob) -> None:
    """Remove `job` and its files. A running job is cancelled; an imported item stays."""
    files = JobFiles(settings, job.id)
    files.delete_inputs()
    if job.item_id is None:
        files.delete_outputs()
    session.delete(job)
    publish_event(session, EventName.IMPORT, {"dismissedJobId": job.id})


def publish_job_event(session: Session, job: ImportJob) -> None:
    session.flush()
    record = ImportRecord.model_validate(job).model_dump(mode="json")
    publish_event(session, EventName.IMPORT, {"job": record})
