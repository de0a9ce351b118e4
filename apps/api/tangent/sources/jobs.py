"""The importer's work in the job process."""

import time
from datetime import timedelta

from sqlalchemy import delete, select

from tangent.clock import get_current_time
from tangent.runtime import Runtime
from tangent.sources.leases import claim_job
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.pipeline import ImportPipeline
from tangent.sources.storage import INPUTS_DIRECTORY_NAME, JobFiles

# The scheduler waits for a run at shutdown, so a run claims no further job after this time.
_MAX_RUN_SEC = 5
_RETENTION = timedelta(days=1)


def run_queued_imports(runtime: Runtime) -> None:
    deadline = time.monotonic() + _MAX_RUN_SEC
    while time.monotonic() < deadline and (lease := claim_job(runtime)):
        ImportPipeline(runtime, lease).run()


def delete_old_imports(runtime: Runtime) -> None:
    """Delete the rows of finished jobs, and the inputs that an interrupted process left behind."""
    cutoff_time = get_current_time() - _RETENTION
    with runtime.open_transaction() as session:
        is_done = ImportJob.status == ImportStatus.DONE
        session.execute(delete(ImportJob).where(is_done, ImportJob.created_at < cutoff_time))
        job_ids = set(session.scalars(select(ImportJob.id)))
    for directory in (runtime.settings.media_directory / INPUTS_DIRECTORY_NAME).glob("*"):
        if directory.name not in job_ids and directory.stat().st_mtime < cutoff_time.timestamp():
            JobFiles(runtime.settings, directory.name).delete_inputs()
