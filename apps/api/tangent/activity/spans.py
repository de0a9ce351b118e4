"""Learning time as disjoint intervals. Storing a union makes every write idempotent."""

import datetime as dt
from collections.abc import Iterable
from itertools import groupby

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from tangent.activity.models import ActivitySpan
from tangent.activity.schemas import MAX_SPAN_DURATION, ActivitySpanRecord, ActivitySpanRequest
from tangent.library.revisions import require_available_item

MIN_ACTIVE_DAY_DURATION = dt.timedelta(minutes=1)
STREAK_BATCH_SIZE = 500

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
    if spans:
        session.execute(insert(ActivitySpan), [dict(span, user_id=user_id) for span in spans])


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
        select(ActivitySpan.date, ActivitySpan.started_at, ActivitySpan.ended_at)
        .where(ActivitySpan.user_id == user_id, ActivitySpan.date <= last_date)
        .order_by(ActivitySpan.date.desc())
        .execution_options(yield_per=STREAK_BATCH_SIZE)
    )
    day_count = 0
    with session.execute(query) as rows:
        for date, spans in groupby(rows, key=lambda row: row.date):
            duration = sum((span.ended_at - span.started_at for span in spans), dt.timedelta())
            if (last_date - date).days != day_count or duration < MIN_ACTIVE_DAY_DURATION:
                break
            day_count += 1
    return day_count
