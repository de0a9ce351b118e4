"""Storing an imported item with the generator's input, and reading that input back."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.drafts import ItemDraft
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import create_item, load_segments
from tangent.catalog.types import ItemStatus, ItemType, SegmentKind
from tangent.editor.job_queue import enqueue_job
from tangent.editor.models import ItemSource, ItemTask
from tangent.generation.types import SourceContent, TextSection, TranscriptLine


def store_imported_item(
    session: Session,
    draft: ItemDraft,
    source: SourceContent,
    status: ItemStatus = ItemStatus.REVIEW,
    notes: Sequence[str] = (),
) -> ContentItem:
    """Store `draft` as `draft` or `review`. A book's narration is queued."""
    item = create_item(session, draft)
    item.status = status
    is_book = item.type is ItemType.BOOK
    content = source.model_dump_json(exclude=None if is_book else {"transcript", "sections"})
    session.add(ItemSource(item_id=item.id, notes=list(notes), content=content))
    if is_book:
        enqueue_job(session, item, ItemTask.NARRATE)
    session.flush()
    return item


def has_source_content(session: Session, item: ContentItem) -> bool:
    """Return whether `item` came from an import, and so can be regenerated."""
    query = select(ItemSource.item_id).where(ItemSource.item_id == item.id)
    return session.scalar(query) is not None


def load_source_content(session: Session, item: ContentItem) -> SourceContent:
    """Return the generator's input, with the editor's corrections to the title and source text."""
    source = SourceContent.model_validate_json(session.get_one(ItemSource, item.id).content)
    source.title = item.title
    for segment in load_segments(session, item):
        if segment.kind is SegmentKind.TRANSCRIPT_LINE:
            source.transcript.append(
                TranscriptLine(
                    start_sec=segment.start_sec or 0, text=segment.body, speaker=segment.speaker
                )
            )
        elif segment.kind is SegmentKind.SECTION:
            source.sections.append(TextSection(title=segment.title, body=segment.body))
    return source
