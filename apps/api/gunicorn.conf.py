"""gunicorn's configuration. It is read when gunicorn starts in this directory."""

import os
from typing import Any

wsgi_app = "tangent.wsgi:app"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
worker_class = "gthread"
# Event streams hold up to `MAX_EVENT_STREAMS` (32) of these; the rest serve ordinary requests.
threads = 48
# Open event streams would otherwise delay every restart by the default 30 seconds.
graceful_timeout = 10
# The feed's matrices are too small to gain from BLAS threads, which compete with the workers.
raw_env = ["OPENBLAS_NUM_THREADS=1"]


def post_worker_init(worker: Any) -> None:
    """Load the feed index before the worker accepts requests."""
    from tangent.app import get_runtime
    from tangent.feed.index import FeedIndexCache

    runtime = get_runtime(worker.wsgi)
    with runtime.open_session() as session:
        runtime.get_instance(FeedIndexCache).get_index(session)
