"""Reading items, segments and media."""

from collections import Counter
from dataclasses import fields, replace
from itertools import starmap
from typing import TypeVar

from sqlalchemy import ColumnElement, String, func, select, type_coerce
from sqlalchemy.orm import Session

from tangent.catalog.access import require_segment_access
from tangent.catalog.cards import CARD_QUERY, build_card
from tangent.catalog.models import ContentItem, Relation, Segment
from tangent.catalog.schemas import Card, Item, ItemSegment, SegmentList
from tangent.catalog.types import ItemStatus, SegmentKind
from tangent.errors import NotFoundError
from tangent.http.context import PublicContext

MAX_RELATED_ITEMS_PER_TYPE = 4

CATALOG_REVISION_QUERY = select(func.max(ContentItem.revision))

ViewT = TypeVar("ViewT", bound=ItemSegment)


class ItemUnavailableError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("item_unavailable", "No longer available")


def get_catalog_revision(session: Session) -> int:
    """Return a number that grows whenever a published item changes."""
    return session.connection().scalar(CATALOG_REVISION_QUERY) or 0


def get_item(session: Session, item_id: str) -> ContentItem:
    """Return an item of any status."""
    item = session.scalar(select(ContentItem).where(ContentItem.id == item_id))
    if item is None:
        raise ItemUnavailableError
    return item


def get_published_item(session: Session, item_id: str) -> ContentItem:
    item = get_item(session, item_id)
    if item.status is not ItemStatus.PUBLISHED:
        raise ItemUnavailableError
    return item


def build_item(context: PublicContext, item: ContentItem) -> Item:
    return Item(
        **dict(build_card(context, item)),
        summary=item.summary,
        featured=item.featured,
        published_at=item.published_at,
        has_media=item.media_url is not None,
        waveform_peaks=item.waveform_peaks,
        source_name=item.source_name,
        source_url=item.source_url,
        license_name=item.license_name,
        license_url=item.license_url,
    )


def load_segment_views(
    session: Session, view_class: type[ViewT], *conditions: ColumnElement[bool]
) -> list[ViewT]:
    """Read the columns that `view_class` has as fields, ordered by kind and then by `order`."""
    columns = [
        type_coerce(Segment.kind, String) if field.name == "kind" else getattr(Segment, field.name)
        for field in fields(view_class)
    ]
    query = select(*columns).where(*conditions).order_by(Segment.kind, Segment.order)
    return list(starmap(view_class, session.connection().execute(query).all()))


def list_segments(session: Session, item_id: str, *, has_premium: bool) -> SegmentList:
    """List the segments that a tier may read. A locked chapter keeps its title."""
    segments = load_segment_views(session, ItemSegment, Segment.item_id == item_id)
    if has_premium:
        for segment in segments:
            segment.locked = False
        return SegmentList(items=segments, locked_counts={}, lock_start_seconds={})
    return SegmentList(
        items=[
            replace(segment, body=None) if segment.locked else segment
            for segment in segments
            if not segment.locked or segment.kind == SegmentKind.CHAPTER
        ],
        locked_counts=Counter(SegmentKind(segment.kind) for segment in segments if segment.locked),
        lock_start_seconds=_find_lock_start_seconds(segments),
    )


def _find_lock_start_seconds(segments: list[ItemSegment]) -> dict[SegmentKind, float]:
    start_seconds: dict[str, float] = {}
    for segment in segments:
        if not segment.locked:
            start_seconds.pop(segment.kind, None)
        elif segment.start_sec is not None:
            start_seconds.setdefault(segment.kind, segment.start_sec)
    return {SegmentKind(kind): start_sec for kind, start_sec in start_seconds.items()}


def list_related_cards(context: PublicContext, item: ContentItem) -> list[Card]:
    """The limit is per type, so that a long podcast feed cannot displace the books and videos."""
    rank = func.row_number().over(partition_by=ContentItem.type, order_by=Relation.weight.desc())
    ranked = (
        CARD_QUERY.add_columns(Relation.weight, rank.label("rank"))
        .join(Relation, Relation.to_item_id == ContentItem.id)
        .where(Relation.from_item_id == item.id, ContentItem.withdrawn_at.is_(None))
        .subquery()
    )
    rows = context.session.execute(
        select(ranked)
        .where(ranked.c.rank <= MAX_RELATED_ITEMS_PER_TYPE)
        .order_by(ranked.c.weight.desc())
    )
    return [build_card(context, row) for row in rows]


def get_media_url(session: Session, media_id: str, *, has_premium: bool, is_preview: bool) -> str:
    """Return the stored `media_url` of an item, or of a chapter for its narration.

    `is_preview` opens the whole of an unpublished item, for an editor's review.
    """
    segment = session.get(Segment, media_id)
    item_id = segment.item_id if segment else media_id
    item = get_item(session, item_id) if is_preview else get_published_item(session, item_id)
    if segment and item.status is ItemStatus.PUBLISHED:
        require_segment_access(segment, has_premium=has_premium)
    media_url = (segment or item).media_url
    if media_url is None:
        raise NotFoundError("no_media", "There is nothing to play here.")
    return media_url
