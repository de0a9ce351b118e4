"""The free tier's share of each item. Every reader of segments relies on `Segment.locked`."""

from collections.abc import Sequence

from tangent.catalog.models import Segment
from tangent.catalog.types import ItemType, SegmentKind
from tangent.errors import PaymentRequiredError

FREE_TRANSCRIPT_PERCENT = 20
FREE_SEGMENT_COUNTS = {
    SegmentKind.KEY_MOMENT: 3,
    SegmentKind.INSIGHT: 2,
    SegmentKind.CHAPTER: 2,
    SegmentKind.TAKEAWAY: 2,
    SegmentKind.BREAKDOWN: 2,
}


def apply_free_tier_rules(item_type: ItemType, segments: Sequence[Segment]) -> None:
    """Set `locked` on each of `segments`, which are all the segments of one item."""
    free_counts = _get_free_counts(item_type, segments)
    for segment in segments:
        is_past_free_count = (
            segment.kind in free_counts and segment.order >= free_counts[segment.kind]
        )
        segment.locked = segment.premium or is_past_free_count

    free_chapter_orders = {
        segment.order
        for segment in segments
        if segment.kind is SegmentKind.CHAPTER and not segment.locked
    }
    for segment in segments:
        if segment.kind is SegmentKind.CHAPTER_HIGHLIGHT:
            segment.locked = segment.locked or segment.chapter_order not in free_chapter_orders


def _get_free_counts(item_type: ItemType, segments: Sequence[Segment]) -> dict[SegmentKind, int]:
    if item_type is ItemType.WIKI:
        return {}
    free_line_count = 0
    if item_type is ItemType.PODCAST:
        line_count = sum(segment.kind is SegmentKind.TRANSCRIPT_LINE for segment in segments)
        free_line_count = max(1, line_count * FREE_TRANSCRIPT_PERCENT // 100)
    return {**FREE_SEGMENT_COUNTS, SegmentKind.TRANSCRIPT_LINE: free_line_count}


def require_segment_access(segment: Segment, *, has_premium: bool) -> None:
    if segment.locked and not has_premium:
        raise PaymentRequiredError("content_locked", "This part is in Premium.")
