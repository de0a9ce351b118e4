"""An editor's changes to segments. Callers hold the write lock."""

from collections.abc import Mapping, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.publishing import refresh_item
from tangent.catalog.types import ItemType, SegmentKind
from tangent.editor.job_queue import enqueue_job
from tangent.editor.models import ItemTask, UploadedNarration
from tangent.editor.parts import PARTS_BY_KIND, SEGMENT_KINDS, record_edit
from tangent.editor.schemas import MAX_SEGMENTS_PER_KIND, NewSegment, SegmentChanges, SegmentOrder
from tangent.errors import ConflictError, InvalidRequestError, NotFoundError
from tangent.generation.drafts import estimate_read_minutes
from tangent.library.models import Highlight
from tangent.library.revisions import advance_library_revision
from tangent.users.models import User

_TITLED_KINDS = (SegmentKind.KEY_MOMENT, SegmentKind.BREAKDOWN, SegmentKind.CHAPTER)
_TIMED_KINDS = (SegmentKind.KEY_MOMENT, SegmentKind.BREAKDOWN)
_SECTION_LEVEL = 2

# New chapter orders by old order; a deleted chapter is absent.
_ChapterOrders = Mapping[int | None, int]


def get_segment(session: Session, item: ContentItem, segment_id: str) -> Segment:
    segment = session.get(Segment, segment_id)
    if segment is None or segment.item_id != item.id:
        raise NotFoundError("segment_not_found", "This part has been removed.")
    return segment


def load_segments_of_kind(session: Session, item: ContentItem, kind: SegmentKind) -> list[Segment]:
    query = select(Segment).where(Segment.item_id == item.id, Segment.kind == kind)
    return list(session.scalars(query.order_by(Segment.order)))


def add_segment(session: Session, item: ContentItem, request: NewSegment) -> None:
    """Append a segment to those of its kind; a timed one goes where its start time belongs."""
    kind = request.kind
    if kind not in SEGMENT_KINDS[item.type] or kind is SegmentKind.TRANSCRIPT_LINE:
        raise InvalidRequestError("invalid_request", f"kind: cannot add {kind} to a {item.type}")
    siblings = load_segments_of_kind(session, item, kind)
    if len(siblings) >= MAX_SEGMENTS_PER_KIND:
        raise ConflictError("too_many_segments", f"The limit is {MAX_SEGMENTS_PER_KIND} of these.")
    segment = Segment(item_id=item.id, **request.model_dump(by_alias=False))
    if kind is SegmentKind.SECTION:
        segment.level = _SECTION_LEVEL
    if kind is not SegmentKind.CHAPTER_HIGHLIGHT:
        segment.chapter_order = None
    elif segment.chapter_order not in range(
        len(load_segments_of_kind(session, item, SegmentKind.CHAPTER))
    ):
        raise InvalidRequestError("invalid_request", "chapterOrder: expected an existing chapter")
    _validate_segment(item, segment)
    _number_segments(_sort_by_position(kind, [*siblings, segment]))
    session.add(segment)
    if kind is SegmentKind.CHAPTER:
        enqueue_job(session, item, ItemTask.NARRATE)
    record_edit(session, item, PARTS_BY_KIND.get(kind))
    finish_segment_changes(session, item)


def update_segment(
    session: Session, item: ContentItem, segment_id: str, changes: SegmentChanges
) -> None:
    segment = get_segment(session, item, segment_id)
    old_content = (segment.title, segment.body, segment.start_sec)
    title = segment.title if changes.title is None else changes.title or None
    body = segment.body if changes.body is None else changes.body
    set_segment_text(session, item, segment, title, body)
    if changes.speaker is not None:
        segment.speaker = changes.speaker or None
    if changes.premium is not None:
        segment.premium = changes.premium
    if changes.start_sec is not None and changes.start_sec != segment.start_sec:
        segment.start_sec = changes.start_sec
        _number_segments(
            _sort_by_position(segment.kind, load_segments_of_kind(session, item, segment.kind))
        )
    # Regeneration keeps the Premium choice, so changing only that is not an edit.
    if (segment.title, segment.body, segment.start_sec) != old_content:
        _validate_segment(item, segment)
        record_edit(session, item, PARTS_BY_KIND.get(segment.kind))
    finish_segment_changes(session, item)


def delete_segment(session: Session, item: ContentItem, segment_id: str) -> None:
    """Delete a segment, and with a chapter its chapter highlights."""
    segment = get_segment(session, item, segment_id)
    remaining = [
        other
        for other in load_segments_of_kind(session, item, segment.kind)
        if other is not segment
    ]
    session.delete(segment)
    _arrange_segments(session, item, segment.kind, remaining)


def reorder_segments(session: Session, item: ContentItem, request: SegmentOrder) -> None:
    if request.kind is SegmentKind.TRANSCRIPT_LINE:
        raise InvalidRequestError("invalid_request", "kind: transcript lines are ordered by time")
    segments = {
        segment.id: segment for segment in load_segments_of_kind(session, item, request.kind)
    }
    if sorted(request.segment_ids) != sorted(segments):
        raise ConflictError("segments_changed", "This list has changed. Reload it and try again.")
    if request.segment_ids != list(segments):
        _arrange_segments(session, item, request.kind, [segments[i] for i in request.segment_ids])


def set_segment_text(
    session: Session, item: ContentItem, segment: Segment, title: str | None, body: str
) -> None:
    """Change the text. Synthesized narration is made again; a recording is marked as outdated."""
    if (segment.title, segment.body) == (title, body):
        return
    segment.title, segment.body = title, body
    if segment.kind is not SegmentKind.CHAPTER:
        return
    if upload := session.get(UploadedNarration, segment.id):
        upload.is_outdated = True
    elif segment.media_url is not None:
        segment.media_url = segment.duration_sec = None
        enqueue_job(session, item, ItemTask.NARRATE)


def finish_segment_changes(session: Session, item: ContentItem) -> None:
    """Update what is derived from the segments: reading time, locks, search and the feed."""
    if item.type in (ItemType.BOOK, ItemType.WIKI):
        bodies = session.scalars(select(Segment.body).where(Segment.item_id == item.id))
        item.read_minutes = estimate_read_minutes(item.type, bodies)
    refresh_item(session, item)


def move_reader_highlights(session: Session, item: ContentItem, new_orders: _ChapterOrders) -> None:
    """Keep users' highlights with their chapters."""
    unmoved_orders = [old for old, new in new_orders.items() if old == new]
    rows = session.execute(
        select(Highlight, User)
        .join(User, User.id == Highlight.user_id)
        .where(
            Highlight.item_id == item.id,
            Highlight.chapter_order.is_not(None),
            Highlight.chapter_order.not_in(unmoved_orders),
        )
    )
    for highlight, user in rows.all():
        highlight.chapter_order = new_orders.get(highlight.chapter_order)
        highlight.revision = advance_library_revision(session, user)


def _arrange_segments(
    session: Session, item: ContentItem, kind: SegmentKind, segments: Sequence[Segment]
) -> None:
    """Make `segments` the item's list of that `kind`."""
    if kind is SegmentKind.CHAPTER:
        new_orders: _ChapterOrders = {
            chapter.order: index for index, chapter in enumerate(segments)
        }
        _move_chapter_highlights(session, item, new_orders)
        move_reader_highlights(session, item, new_orders)
    _number_segments(segments)
    record_edit(session, item, PARTS_BY_KIND.get(kind))
    finish_segment_changes(session, item)


def _move_chapter_highlights(
    session: Session, item: ContentItem, new_orders: _ChapterOrders
) -> None:
    kept_segments = []
    for segment in load_segments_of_kind(session, item, SegmentKind.CHAPTER_HIGHLIGHT):
        if segment.chapter_order in new_orders:
            segment.chapter_order = new_orders[segment.chapter_order]
            kept_segments.append(segment)
        else:
            session.delete(segment)
    _number_segments(_sort_by_position(SegmentKind.CHAPTER_HIGHLIGHT, kept_segments))


def _sort_by_position(kind: SegmentKind, segments: Sequence[Segment]) -> list[Segment]:
    """Sort by chapter or by start time, for the kinds whose order follows from those."""
    if kind is SegmentKind.CHAPTER_HIGHLIGHT:
        return sorted(segments, key=lambda segment: segment.chapter_order or 0)
    if kind in (*_TIMED_KINDS, SegmentKind.TRANSCRIPT_LINE):
        return sorted(segments, key=lambda segment: segment.start_sec or 0)
    return list(segments)


def _number_segments(segments: Sequence[Segment]) -> None:
    for index, segment in enumerate(segments):
        segment.order = index


def _validate_segment(item: ContentItem, segment: Segment) -> None:
    if segment.kind in _TITLED_KINDS and not segment.title:
        raise InvalidRequestError("title_required", "Add a title.")
    if segment.kind in _TIMED_KINDS and segment.start_sec is None:
        raise InvalidRequestError("start_required", "Add a start time.")
    # A publisher's chapter without a transcript has only a title, as does a parent heading.
    may_be_empty = segment.title and segment.kind in (*_TIMED_KINDS, SegmentKind.SECTION)
    if not segment.body and not may_be_empty:
        raise InvalidRequestError("body_required", "Add some text.")
    if item.duration_sec and (segment.start_sec or 0) > item.duration_sec:
        raise InvalidRequestError("start_after_end", "That time is after the recording ends.")
