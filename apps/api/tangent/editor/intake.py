"""Storing an imported item with the generator's input, and reading that input back."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tangent.catalog.drafts import ItemDraft
from tangent.catalog.models import ContentItem
from tangent.catalog.publishing import build_segments, create_item, load_segments, refresh_item
from tangent.catalog.types import ItemStatus, ItemType, SegmentKind
from tangent.editor.job_queue import enqueue_job
from tangent.editor.models import ItemSource, ItemTask
from tangent.editor.parts import list_edited_parts, list_parts
from tangent.generation.drafts import build_source_segments
from tangent.generation.llm_generator import FALLBACK_NOTE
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


def attach_transcript(
    session: Session, item: ContentItem, source: SourceContent, notes: Sequence[str]
) -> None:
    """Add `source.transcript` to an item without one, and queue its unedited parts' generation."""
    session.add_all(build_segments(item, build_source_segments(source)))
    stored_source = session.get_one(ItemSource, item.id)
    content = SourceContent.model_validate_json(stored_source.content)
    content.chapters = source.chapters or content.chapters
    stored_source.content, stored_source.notes = content.model_dump_json(), list(notes)
    edited_parts = list_edited_parts(session, item)
    parts = [part for part in list_parts(item.type) if part not in edited_parts]
    enqueue_job(session, item, ItemTask.GENERATE, parts)
    refresh_item(session, item)


def replace_generator_notes(session: Session, item: ContentItem, notes: Sequence[str]) -> None:
    stored_source = session.get_one(ItemSource, item.id)
    stored_source.notes = [*(note for note in stored_source.notes if note != FALLBACK_NOTE), *notes]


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
