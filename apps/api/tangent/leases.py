"""Ownership of a running job row. A lease that its process stops renewing expires."""

import threading
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from datetime import datetime, timedelta
from typing import Generic, TypeVar

from sqlalchemy import Select, inspect
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Mapped, Session, mapped_column

from tangent.clock import get_current_time
from tangent.database import Base, begin_write, generate_id
from tangent.errors import UnavailableError
from tangent.runtime import Runtime

LEASE_DURATION = timedelta(seconds=30)
MAX_ATTEMPT_COUNT = 3
_RENEWAL_INTERVAL_SEC = 5


class LeasedJob(Base):
    """The columns of a job that one process at a time runs."""

    __abstract__ = True

    # Identifies the run that owns the job; a run whose token was replaced writes nothing.
    lease_token: Mapped[str | None]
    # None unless the job is running.
    lease_expires_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)

    def release_lease(self) -> None:
        self.lease_token = self.lease_expires_at = None


JobT = TypeVar("JobT", bound=LeasedJob)


class LeaseLostError(Exception):
    """The job was deleted or queued again, or another process took it over."""


# A busy database fails one renewal, and the next one tries again.
_RENEWAL_ERRORS = (LeaseLostError, OperationalError, UnavailableError)


class Lease(Generic[JobT]):
    def __init__(self, runtime: Runtime, job: JobT):
        self.runtime = runtime
        # Detached: the job as it was when it was claimed.
        self.job = job

    @contextmanager
    def open_transaction(self) -> Iterator[tuple[Session, JobT]]:
        """Yield the stored job under the write lock, or raise `LeaseLostError`."""
        with self.runtime.open_transaction() as session:
            job = session.get(type(self.job), inspect(self.job).identity)
            if job is None or job.lease_token != self.job.lease_token:
                raise LeaseLostError
            job.lease_expires_at = get_current_time() + LEASE_DURATION
            yield session, job

    @contextmanager
    def keep_alive(self) -> Iterator[None]:
        """Renew the lease from a thread, since a download or a model request can outlast it."""
        is_finished = threading.Event()

        def renew_lease() -> None:
            while not is_finished.wait(_RENEWAL_INTERVAL_SEC):
                with suppress(*_RENEWAL_ERRORS), self.open_transaction():
                    pass

        threading.Thread(target=renew_lease, daemon=True).start()
        try:
            yield
        finally:
            is_finished.set()


def claim_first_job(
    runtime: Runtime, query: Select[JobT], mark_running: Callable[[Session, JobT], None]
) -> JobT | None:
    """Lease the first job of `query`, and call `mark_running` in the same transaction."""
    query = query.limit(1)
    with runtime.open_session() as session:
        # An idle worker polls without taking the write lock.
        if session.scalar(query) is None:
            return None
        begin_write(session)
        job = session.scalar(query)
        if job is None:
            return None
        job.lease_token = generate_id()
        job.lease_expires_at = get_current_time() + LEASE_DURATION
        job.attempt_count += 1
        mark_running(session, job)
        session.commit()
    return job
