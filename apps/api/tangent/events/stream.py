"""The server-sent event stream of one client."""

import json
import time
from collections import Counter
from collections.abc import Iterator
from threading import Lock

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from tangent.auth.sessions import find_session_user
from tangent.errors import RateLimitedError
from tangent.events.models import Event, EventName
from tangent.runtime import Runtime
from tangent.users.models import Role, User

POLL_INTERVAL_SEC = 1.0
# A stream ends after this time, which lets waiting clients have its slot.
STREAM_LIFETIME_SEC = 300
MAX_STREAMS_PER_USER = 4


class StreamSlots:
    """Counts this process's streams, so that they never take every thread."""

    def __init__(self) -> None:
        self._lock = Lock()
        self._counts: Counter[str] = Counter()

    def acquire_slot(self, user_id: str, max_stream_count: int) -> None:
        with self._lock:
            is_process_full = self._counts.total() >= max_stream_count
            if is_process_full or self._counts[user_id] >= MAX_STREAMS_PER_USER:
                raise RateLimitedError(
                    "too_many_streams", "Live updates are busy.", retry_after_sec=30
                )
            self._counts[user_id] += 1

    def release_slot(self, user_id: str) -> None:
        with self._lock:
            self._counts -= Counter([user_id])


def get_latest_event_id(session: Session) -> int:
    return session.scalar(select(func.max(Event.id))) or 0


def generate_messages(runtime: Runtime, auth_session_id: str, last_event_id: int) -> Iterator[str]:
    """Yield events after `last_event_id` until the stream expires or its session is revoked."""
    deadline = time.monotonic() + STREAM_LIFETIME_SEC
    while time.monotonic() < deadline:
        with runtime.open_session() as session:
            user = find_session_user(session, auth_session_id)
            if user is None:
                return
            latest_event_id = get_latest_event_id(session)
            events = _list_events(session, user, last_event_id, latest_event_id)
        last_event_id = max(last_event_id, latest_event_id)
        # Writing a comment line is how a closed connection is noticed.
        yield "".join(_format_event(event) for event in events) or ":\n\n"
        time.sleep(POLL_INTERVAL_SEC)


def _list_events(session: Session, user: User, after_id: int, through_id: int) -> list[Event]:
    query = select(Event).where(
        Event.id > after_id,
        Event.id <= through_id,
        or_(Event.user_id == user.id, Event.user_id.is_(None)),
    )
    if user.role is not Role.EDITOR:
        query = query.where(Event.name != EventName.IMPORT)
    return list(session.scalars(query.order_by(Event.id)))


def _format_event(event: Event) -> str:
    return f"event: {event.name}\ndata: {json.dumps(event.data)}\n\n"
