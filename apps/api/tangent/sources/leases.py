"""Ownership of a running job. A lease that its process stops renewing expires."""

import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tangent.clock import get_current_time
from tangent.database import begin_write, generate_id
from tangent.editor.job_queue import LeaseLostError
from tangent.runtime import Runtime
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.schemas import STEP_COUNT
from tangent.sources.service import publish_job_event

LEASE_DURATION = timedelta(seconds=30)
_RENEWAL_INTERVAL_SEC = 5
_MIN_PROGRESS_INTERVAL_SEC = 0.2


class JobLease:
    def __init__(self, runtime: Runtime, job: ImportJob):
        # Detached: the job as it was when it was claimed.
        self.job = job
        self._runtime = runtime
        self._last_report_time = time.monotonic()

    @contextmanager
    def open_transaction(self) -> Iterator[tuple[Session, ImportJob]]:
        """Yield the stored job under the write lock, or raise `LeaseLostError`."""
        with self._runtime.open_transaction() as session:
            job = session.get(ImportJob, self.job.number)
            if job is None or job.lease_token != self.job.lease_token:
                raise LeaseLostError(f"import {self.job.id} was dismissed or claimed again")
            job.lease_expires_at = get_current_time() + LEASE_DURATION
            yield session, job

    @contextmanager
    def keep_alive(self) -> Iterator[None]:
        """Renew the lease from a thread, since a download or a model request can outlast it."""
        is_finished = threading.Event()

        def renew_lease() -> None:
            while not is_finished.wait(_RENEWAL_INTERVAL_SEC):
                with suppress(LeaseLostError, OperationalError), self.open_transaction():
                    pass

        threading.Thread(target=renew_lease, daemon=True).start()
        try:
            yield
        finally:
            is_finished.set()

    def report_step(
        self, step_number: int, label: str, fraction: float = 0, *, is_slow: bool = False
    ) -> None:
        """Publish progress, at a limited rate unless the step `is_slow`."""
        if not is_slow and time.monotonic() - self._last_report_time < _MIN_PROGRESS_INTERVAL_SEC:
            return
        self._last_report_time = time.monotonic()
        with self.open_transaction() as (session, job):
            job.title, job.type = self.job.title, self.job.type
            job.step_number, job.step_label = step_number, label
            job.progress = round((step_number - 1 + fraction) / STEP_COUNT, 3)
            publish_job_event(session, job)


def claim_job(runtime: Runtime, job_id: str | None = None) -> JobLease | None:
    """Claim the job `job_id`, or the next one, if it is queued or its lease has expired."""
    is_abandoned = (ImportJob.status == ImportStatus.RUNNING) & (
        ImportJob.lease_expires_at < get_current_time()
    )
    # An editor's single source goes ahead of the episodes of a long feed.
    query = (
        select(ImportJob)
        .where((ImportJob.status == ImportStatus.QUEUED) | is_abandoned)
        .order_by(ImportJob.episode.is_not(None), ImportJob.number)
        .limit(1)
    )
    if job_id:
        query = query.where(ImportJob.id == job_id)
    with runtime.open_session() as session:
        # An idle worker polls without taking the write lock.
        if session.scalar(query) is None:
            return None
        begin_write(session)
        job = session.scalar(query)
        if job is None:
            return None
        job.status, job.lease_token = ImportStatus.RUNNING, generate_id()
        job.lease_expires_at = get_current_time() + LEASE_DURATION
        job.attempt_count += 1
        job.step_number, job.progress = 1, 0
        job.step_label = "Downloading" if job.url else "Reading the source"
        publish_job_event(session, job)
        session.commit()
    return JobLease(runtime, job)
