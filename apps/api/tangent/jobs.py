"""The schedule of the job process."""

import logging
from collections.abc import Callable
from datetime import timedelta

import structlog
from apscheduler.schedulers.base import BaseScheduler

from tangent.auth.jobs import delete_expired_credentials
from tangent.billing.entitlements import expire_entitlements
from tangent.clock import get_current_time
from tangent.downloads.jobs import expire_downloads
from tangent.editor.narration import delete_unused_narration_files, run_narration_jobs
from tangent.editor.regeneration import run_generation_jobs
from tangent.events.service import delete_old_events
from tangent.feed.cursors import delete_old_scrolls
from tangent.feed.relations import refresh_relations
from tangent.runtime import Runtime
from tangent.sources.following import refresh_due_feeds
from tangent.sources.jobs import delete_old_imports, run_queued_imports
from tangent.users.deletion import purge_deleted_users

logger = structlog.get_logger()

Job = Callable[[Runtime], object]

JOB_INTERVALS: dict[Job, timedelta] = {
    delete_expired_credentials: timedelta(hours=1),
    delete_old_events: timedelta(minutes=10),
    delete_old_imports: timedelta(hours=1),
    delete_old_scrolls: timedelta(hours=1),
    delete_unused_narration_files: timedelta(hours=1),
    refresh_due_feeds: timedelta(seconds=2),
    expire_downloads: timedelta(minutes=10),
    expire_entitlements: timedelta(minutes=1),
    purge_deleted_users: timedelta(minutes=1),
    refresh_relations: timedelta(seconds=2),
    run_generation_jobs: timedelta(seconds=1),
    run_narration_jobs: timedelta(seconds=1),
    run_queued_imports: timedelta(seconds=0.5),
}


def add_jobs(scheduler: BaseScheduler, runtime: Runtime) -> None:
    """Schedule each job to run at start-up and then at its interval, one run at a time."""
    # APScheduler warns each time a run is skipped because the previous one is still going.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            _run_job,
            "interval",
            args=[job, runtime],
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )


def _run_job(job: Job, runtime: Runtime) -> None:
    try:
        job(runtime)
    except Exception:
        logger.exception("job_failed", job=job.__name__)
