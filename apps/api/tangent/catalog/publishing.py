"""Writing items, and keeping everything derived from them current. Callers hold the write lock."""

from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import fields

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.access import apply_free_tier_rules
from tangent.catalog.drafts import ItemDraft, SegmentDraft
from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.service import get_catalog_revision
from tangent.catalog.types import ItemStatus, ItemType, SegmentKind
from tangent.clock import get_current_time
from tangent.database import generate_id
from tangent.errors import ConflictError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.feed.vectors import store_item_vector
from tangent.search.index import index_item, remove_item

ITEM_FIELD_NAMES = [field.name for field in fields(ItemDraft) if field.name != "segments"]
SEGMENT_FIELD_NAMES = [field.name for field in fields(SegmentDraft)]


def create_item(session: Session, draft: ItemDraft, *, item_id: str | None = None) -> ContentItem:
    """Store `draft` with the status `draft`."""
    item = ContentItem(
        id=item_id or generate_id(),
        created_at=get_current_time(),
        **{name: getattr(draft, name) for name in ITEM_FIELD_NAMES},
    )
    session.add(item)
    session.flush()
    segments = build_segments(item, draft.segments)
    _derive_fields(item, segments)
    session.add_all(segments)
    session.flush()
    return item


def build_segments(item: ContentItem, drafts: Iterable[SegmentDraft]) -> list[Segment]:
    """Return unsaved rows, numbered within each kind."""
    kind_counts: Counter[SegmentKind] = Counter()
    segments = []
    for draft in drafts:
        values = {name: getattr(draft, name) for name in SEGMENT_FIELD_NAMES}
        segments.append(
            Segment(id=generate_id(), item_id=item.id, order=kind_counts[draft.kind], **values)
        )
        kind_counts[draft.kind] += 1
    return segments


def load_segments(session: Session, item: ContentItem) -> Sequence[Segment]:
    return session.scalars(
        select(Segment).where(Segment.item_id == item.id).order_by(Segment.kind, Segment.order)
    ).all()


def publish_item(session: Session, item: ContentItem) -> None:
    if item.status is ItemStatus.PUBLISHED:
        return
    item.status = ItemStatus.PUBLISHED
    item.withdrawn_at = None
    refresh_item(session, item)
    # Publishing again does not make an item fresh again.
    item.published_at = item.published_at or get_current_time()
    session.flush()


def withdraw_item(session: Session, item: ContentItem) -> None:
    if item.status is ItemStatus.WITHDRAWN:
        return
    if item.status is not ItemStatus.PUBLISHED:
        raise ConflictError("not_published", "Only a published item can be withdrawn.")
    item.status = ItemStatus.WITHDRAWN
    item.withdrawn_at = get_current_time()
    remove_item(session, item)
    _record_change(session, item)
    session.flush()


def refresh_item(session: Session, item: ContentItem) -> None:
    """Update locks and indexes. Call it after any change to `item` or its segments."""
    segments = load_segments(session, item)
    _derive_fields(item, segments)
    if item.status is ItemStatus.PUBLISHED:
        store_item_vector(session, item, segments)
        index_item(session, item, segments)
        _record_change(session, item)
    session.flush()


def _derive_fields(item: ContentItem, segments: Sequence[Segment]) -> None:
    apply_free_tier_rules(item.type, segments)
    if item.type is ItemType.BOOK:
        # A book's duration is that of its narration, and None when there is nothing to play.
        item.duration_sec = sum(segment.duration_sec or 0 for segment in segments) or None


def _record_change(session: Session, item: ContentItem) -> None:
    item.revision = get_catalog_revision(session) + 1
    # No app can hold a copy of an item before its first publication.
    if item.published_at is not None:
        is_available = item.status is ItemStatus.PUBLISHED
        publish_event(session, EventName.ITEM, {"itemId": item.id, "available": is_available})
