"""The queue of `ItemJob` rows. A job is leased, so a killed worker's job runs again."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import and_, or_, select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.clock import get_current_time
from tangent.database import begin_write, generate_id
from tangent.editor.models import GeneratedPart, ItemJob, ItemJobStatus, ItemTask
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.generation.types import ProgressCallback, ignore_progress
from tangent.runtime import Runtime

# Longer than the timeout of one model request or one chapter's speech synthesis.
LEASE_DURATION = timedelta(minutes=3)
MAX_ATTEMPT_COUNT = 3
FAILURE_MESSAGES = {
    ItemTask.GENERATE: "Couldn't generate this item. Nothing was changed. Try again.",
    ItemTask.NARRATE: "Couldn't narrate this lens. Try again, or upload a recording.",
}

logger = structlog.get_logger()


class LeaseLostError(Exception):
    """The job was queued again, claimed by another worker or deleted with its item."""


@dataclass(frozen=True)
class JobLease:
    runtime: Runtime
    item_id: str
    task: ItemTask
    id: str
    on_progress: ProgressCallback

    @contextmanager
    def open_transaction(self) -> Iterator[tuple[Session, ItemJob]]:
        """Yield a write transaction and the job, renew the lease and notify the console."""
        with self.runtime.open_transaction() as session:
            job = session.get(ItemJob, (self.item_id, self.task))
            if job is None or job.lease_id != self.id:
                raise LeaseLostError(f"lease {self.id} of item {self.item_id} is not current")
            _record_job_change(session, job)
            yield session, job

    def report_progress(self, label: str, fraction: float) -> None:
        with self.open_transaction() as (_, job):
            job.message, job.progress = label, fraction
        self.on_progress(label, fraction)


# Does the work, and deletes the job in the transaction that completes it.
JobHandler = Callable[[JobLease], None]


def enqueue_job(
    session: Session, item: ContentItem, task: ItemTask, parts: Sequence[GeneratedPart] = ()
) -> None:
    """Queue `task` for `item`, in place of any earlier job for it."""
    job = ItemJob(
        item_id=item.id,
        task=task,
        status=ItemJobStatus.QUEUED,
        parts=list(parts),
        message="Waiting",
        progress=0,
        attempt_count=0,
        lease_id=None,
        updated_at=get_current_time(),
    )
    _record_job_change(session, session.merge(job))


def run_queued_jobs(
    runtime: Runtime,
    task: ItemTask,
    handler: JobHandler,
    item_id: str | None = None,
    on_progress: ProgressCallback = ignore_progress,
) -> None:
    """Run every claimable job of `task`, oldest first, or only that of `item_id`."""
    while job := _claim_next_job(runtime, task, item_id):
        if job.lease_id is not None:
            with suppress(LeaseLostError):
                _run_job(JobLease(runtime, job.item_id, task, job.lease_id, on_progress), handler)


def _claim_next_job(runtime: Runtime, task: ItemTask, item_id: str | None) -> ItemJob | None:
    is_abandoned = and_(
        ItemJob.status == ItemJobStatus.RUNNING,
        ItemJob.updated_at < get_current_time() - LEASE_DURATION,
    )
    query = (
        select(ItemJob)
        .where(ItemJob.task == task, or_(ItemJob.status == ItemJobStatus.QUEUED, is_abandoned))
        .order_by(ItemJob.updated_at)
        .limit(1)
    )
    if item_id is not None:
        query = query.where(ItemJob.item_id == item_id)
    with runtime.open_session() as session:
        # An idle poll takes no write lock.
        if session.scalar(query) is None:
            return None
        begin_write(session)
        job = session.scalar(query)
        if job is None:
            return None
        job.status, job.lease_id = ItemJobStatus.RUNNING, generate_id()
        job.attempt_count += 1
        if job.attempt_count > MAX_ATTEMPT_COUNT:
            _mark_failed(job)
        _record_job_change(session, job)
        session.commit()
        return job


def _run_job(lease: JobLease, handler: JobHandler) -> None:
    try:
        handler(lease)
    except LeaseLostError:
        raise
    except Exception:
        logger.exception("item_job_failed", item_id=lease.item_id, task=lease.task)
        with lease.open_transaction() as (_, job):
            _mark_failed(job)


def _mark_failed(job: ItemJob) -> None:
    job.status, job.lease_id = ItemJobStatus.FAILED, None
    job.message = FAILURE_MESSAGES[job.task]


def _record_job_change(session: Session, job: ItemJob) -> None:
    job.updated_at = get_current_time()
    publish_event(session, EventName.IMPORT, {"itemId": job.item_id})
