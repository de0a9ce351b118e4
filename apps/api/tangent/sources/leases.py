"""Claiming an import job and reporting its progress."""

import time

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.clock import get_current_time
from tangent.generation.types import ProgressCallback, ignore_progress
from tangent.leases import Lease, claim_first_job
from tangent.runtime import Runtime
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.schemas import STEP_COUNT
from tangent.sources.service import publish_job_event

_MIN_PROGRESS_INTERVAL_SEC = 0.2


class ImportLease(Lease[ImportJob]):
    def __init__(self, runtime: Runtime, job: ImportJob, on_progress: ProgressCallback):
        super().__init__(runtime, job)
        self._on_progress = on_progress
        self._last_report_time = time.monotonic()

    def report_step(
        self, step_number: int, label: str, fraction: float = 0, *, is_slow: bool = False
    ) -> None:
        """Publish progress, at a limited rate unless the step `is_slow`."""
        progress = round((step_number - 1 + fraction) / STEP_COUNT, 3)
        self._on_progress(label, progress)
        if not is_slow and time.monotonic() - self._last_report_time < _MIN_PROGRESS_INTERVAL_SEC:
            return
        self._last_report_time = time.monotonic()
        with self.open_transaction() as (session, job):
            job.title, job.type = self.job.title, self.job.type
            job.step_number, job.step_label = step_number, label
            job.progress = progress
            publish_job_event(session, job)


def claim_job(
    runtime: Runtime, job_id: str | None = None, on_progress: ProgressCallback = ignore_progress
) -> ImportLease | None:
    """Claim the job `job_id`, or the next one, if it is queued or its lease has expired."""
    is_abandoned = (ImportJob.status == ImportStatus.RUNNING) & (
        ImportJob.lease_expires_at < get_current_time()
    )
    # An editor's single source goes ahead of the episodes of a long feed.
    query = (
        select(ImportJob)
        .where((ImportJob.status == ImportStatus.QUEUED) | is_abandoned)
        .order_by(ImportJob.episode.is_not(None), ImportJob.number)
    )
    if job_id:
        query = query.where(ImportJob.id == job_id)
    job = claim_first_job(runtime, query, _mark_running)
    return ImportLease(runtime, job, on_progress) if job else None


def _mark_running(session: Session, job: ImportJob) -> None:
    job.status, job.step_number, job.progress = ImportStatus.RUNNING, 1, 0
    job.step_label = "Downloading" if job.url else "Reading the source"
    publish_job_event(session, job)
