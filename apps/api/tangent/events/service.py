"""Publishing events."""

from datetime import timedelta
from typing import Any

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tangent.clock import get_current_time
from tangent.events.models import Event, EventName
from tangent.runtime import Runtime

EVENT_RETENTION = timedelta(minutes=10)


def publish_event(
    session: Session, name: EventName, data: dict[str, Any], *, user_id: str | None = None
) -> None:
    """Add an event to the session's transaction, for one user or for all."""
    session.add(Event(name=name, user_id=user_id, data=data, created_at=get_current_time()))


def delete_old_events(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        cutoff_time = get_current_time() - EVENT_RETENTION
        session.execute(delete(Event).where(Event.created_at < cutoff_time))
