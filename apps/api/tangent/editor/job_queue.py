"""The queue of `ItemJob` rows. Jobs are leased, so a killed worker's job runs again."""

from collections.abc import Callable, Sequence
from contextlib import suppress

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.clock import get_current_time
from tangent.editor.models import GeneratedPart, ItemJob, ItemJobStatus, ItemTask
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.generation.types import ProgressCallback, ignore_progress
from tangent.leases import MAX_ATTEMPT_COUNT, Lease, LeaseLostError, claim_first_job
from tangent.runtime import Runtime

FAILURE_MESSAGES = {
    ItemTask.GENERATE: "Couldn't generate this item. Nothing was changed. Try again.",
    ItemTask.NARRATE: "Couldn't narrate this lens. Try again, or upload a recording.",
}

logger = structlog.get_logger()


class ItemJobLease(Lease[ItemJob]):
    def __init__(self, runtime: Runtime, job: ItemJob, on_progress: ProgressCallback):
        super().__init__(runtime, job)
        self._on_progress = on_progress

    def report_progress(self, label: str, fraction: float) -> None:
        with self.open_transaction() as (session, job):
            job.message, job.progress = label, round(fraction, 3)
            _notify_console(session, job)
        self._on_progress(label, fraction)

    def record_failure(self) -> None:
        with self.open_transaction() as (session, job):
            job.status, job.message = ItemJobStatus.FAILED, FAILURE_MESSAGES[job.task]
            job.release_lease()
            _notify_console(session, job)


# Does the work, and calls `complete_job` in its last transaction.
JobHandler = Callable[[ItemJobLease], None]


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
        queued_at=get_current_time(),
    )
    job.release_lease()
    _notify_console(session, session.merge(job))


def complete_job(session: Session, job: ItemJob) -> None:
    session.delete(job)
    _notify_console(session, job)


def run_queued_jobs(
    runtime: Runtime,
    task: ItemTask,
    handler: JobHandler,
    item_id: str | None = None,
    on_progress: ProgressCallback = ignore_progress,
) -> None:
    """Run every queued or abandoned job of `task`, oldest first, or only that of `item_id`."""
    is_abandoned = ItemJob.lease_expires_at < get_current_time()
    query = (
        select(ItemJob)
        .where(ItemJob.task == task, (ItemJob.status == ItemJobStatus.QUEUED) | is_abandoned)
        .order_by(ItemJob.queued_at)
    )
    if item_id is not None:
        query = query.where(ItemJob.item_id == item_id)
    while job := claim_first_job(runtime, query, _mark_running):
        lease = ItemJobLease(runtime, job, on_progress)
        with lease.keep_alive(), suppress(LeaseLostError):
            _run_job(lease, handler)


def _run_job(lease: ItemJobLease, handler: JobHandler) -> None:
    if lease.job.attempt_count > MAX_ATTEMPT_COUNT:
        lease.record_failure()
        return
    try:
        handler(lease)
    except LeaseLostError:
        raise
    except Exception:
        logger.exception("item_job_failed", item_id=lease.job.item_id, task=lease.job.task)
        lease.record_failure()


def _mark_running(session: Session, job: ItemJob) -> None:
    job.status = ItemJobStatus.RUNNING
    _notify_console(session, job)


def _notify_console(session: Session, job: ItemJob) -> None:
    publish_event(session, EventName.IMPORT, {"itemId": job.item_id})
