"""Which generated parts an item has, and which of them an editor has changed."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem
from tangent.catalog.types import ItemType, SegmentKind
from tangent.editor.models import GeneratedPart, ItemEdit, ItemJob, ItemTask

FIELD_PARTS = (GeneratedPart.TEASER_TEXT, GeneratedPart.SUMMARY, GeneratedPart.TOPICS)

PART_NAMES = {
    GeneratedPart.TEASER_TEXT: "hook",
    GeneratedPart.SUMMARY: "summary",
    GeneratedPart.TOPICS: "topics",
    GeneratedPart.KEY_MOMENT: "key moments",
    GeneratedPart.BREAKDOWN: "breakdown",
    GeneratedPart.INSIGHT: "insights",
    GeneratedPart.TAKEAWAY: "takeaways",
    GeneratedPart.CHAPTER: "chapters",
}

SEGMENT_KINDS = {
    ItemType.PODCAST: (SegmentKind.KEY_MOMENT, SegmentKind.INSIGHT, SegmentKind.TRANSCRIPT_LINE),
    ItemType.VIDEO: (SegmentKind.BREAKDOWN, SegmentKind.INSIGHT, SegmentKind.TRANSCRIPT_LINE),
    ItemType.BOOK: (SegmentKind.TAKEAWAY, SegmentKind.CHAPTER, SegmentKind.CHAPTER_HIGHLIGHT),
    ItemType.WIKI: (SegmentKind.SECTION,),
}

# Transcript lines and article sections are source text, and belong to no part.
PARTS_BY_KIND = {
    SegmentKind.KEY_MOMENT: GeneratedPart.KEY_MOMENT,
    SegmentKind.BREAKDOWN: GeneratedPart.BREAKDOWN,
    SegmentKind.INSIGHT: GeneratedPart.INSIGHT,
    SegmentKind.TAKEAWAY: GeneratedPart.TAKEAWAY,
    SegmentKind.CHAPTER: GeneratedPart.CHAPTER,
    SegmentKind.CHAPTER_HIGHLIGHT: GeneratedPart.CHAPTER,
}


def list_parts(item_type: ItemType) -> list[GeneratedPart]:
    segment_parts = filter(None, map(PARTS_BY_KIND.get, SEGMENT_KINDS[item_type]))
    return [*FIELD_PARTS, *dict.fromkeys(segment_parts)]


def list_edited_parts(session: Session, item: ContentItem) -> list[GeneratedPart]:
    edited_parts = set(session.scalars(select(ItemEdit.part).where(ItemEdit.item_id == item.id)))
    return [part for part in GeneratedPart if part in edited_parts]


def record_edit(session: Session, item: ContentItem, part: GeneratedPart | None) -> None:
    """Mark `part` as edited, and take it out of a regeneration that is under way."""
    if part is None:
        return
    session.merge(ItemEdit(item_id=item.id, part=part))
    if job := session.get(ItemJob, (item.id, ItemTask.GENERATE)):
        job.parts = [job_part for job_part in job.parts if job_part != part]
