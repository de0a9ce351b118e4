"""Learning time as disjoint intervals. Storing a union makes every write idempotent."""

import datetime as dt
from collections.abc import Iterable

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from tangent.activity.models import ActivitySpan
from tangent.activity.schemas import MAX_SPAN_DURATION, ActivitySpanRecord, ActivitySpanRequest
from tangent.library.revisions import require_available_item

MIN_ACTIVE_DAY_MS = 60_000

SPAN_QUERY = select(
    ActivitySpan.item_id, ActivitySpan.date, ActivitySpan.started_at, ActivitySpan.ended_at
)


def record_span(session: Session, user_id: str, request: ActivitySpanRequest) -> None:
    """Replace the stored spans that overlap or touch `request` with their union with it."""
    require_available_item(session, request.item_id, request.started_at)
    conditions = (
        ActivitySpan.user_id == user_id,
        ActivitySpan.started_at.between(request.started_at - MAX_SPAN_DURATION, request.ended_at),
        ActivitySpan.ended_at >= request.started_at,
    )
    rows = [*session.execute(SPAN_QUERY.where(*conditions)), request]
    spans = _merge_spans(map(ActivitySpanRecord.model_validate, rows))
    session.execute(delete(ActivitySpan).where(*conditions))
    for span in spans:
        duration_ms = (span.ended_at - span.started_at) // dt.timedelta(milliseconds=1)
        session.add(ActivitySpan(user_id=user_id, duration_ms=duration_ms, **dict(span)))


def _merge_spans(spans: Iterable[ActivitySpanRecord]) -> list[ActivitySpanRecord]:
    """Return the union of `spans`. Overlapping time belongs to the span that started first."""
    merged: list[ActivitySpanRecord] = []
    for span in sorted(spans, key=lambda span: span.started_at):
        previous = merged[-1] if merged else None
        if previous:
            span.started_at = max(span.started_at, previous.ended_at)
        if span.ended_at <= span.started_at:
            continue
        if previous and _can_extend(previous, span):
            previous.ended_at = span.ended_at
        else:
            merged.append(span)
    return merged


def _can_extend(previous: ActivitySpanRecord, span: ActivitySpanRecord) -> bool:
    return (
        previous.ended_at == span.started_at
        and (previous.item_id, previous.date) == (span.item_id, span.date)
        and span.ended_at - previous.started_at <= MAX_SPAN_DURATION
    )


def list_spans(session: Session, user_id: str, since: dt.date) -> list[ActivitySpanRecord]:
    query = SPAN_QUERY.where(ActivitySpan.user_id == user_id, ActivitySpan.date >= since)
    rows = session.execute(query.order_by(ActivitySpan.date, ActivitySpan.started_at))
    return [ActivitySpanRecord.model_validate(row._asdict()) for row in rows]


def count_streak_days(session: Session, user_id: str, last_date: dt.date) -> int:
    """Return the number of consecutive active days that end on `last_date`."""
    query = (
        select(ActivitySpan.date)
        .where(ActivitySpan.user_id == user_id, ActivitySpan.date <= last_date)
        .group_by(ActivitySpan.date)
        .having(func.sum(ActivitySpan.duration_ms) >= MIN_ACTIVE_DAY_MS)
    )
    active_dates = set(session.scalars(query))
    day_count = 0
    while last_date - dt.timedelta(days=day_count) in active_dates:
        day_count += 1
    return day_count
