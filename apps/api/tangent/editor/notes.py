"""Notes that tell an editor what an item is missing."""

from collections.abc import Iterator, Sequence

from sqlalchemy import select

from tangent.catalog.models import ContentItem
from tangent.catalog.types import ItemType, SegmentKind
from tangent.editor.models import ItemSource, UploadedNarration
from tangent.editor.narration import NO_SYNTHESIZER_MESSAGE
from tangent.editor.schemas import AdminSegment, ItemNote, ItemNoteCode
from tangent.http.context import PublicContext

_Note = tuple[ItemNoteCode, str]


def list_notes(
    context: PublicContext,
    item: ContentItem,
    segments: Sequence[AdminSegment],
    has_transcript: bool,
) -> list[ItemNote]:
    import_notes = context.session.scalar(
        select(ItemSource.notes).where(ItemSource.item_id == item.id)
    )
    notes: list[_Note] = [(ItemNoteCode.IMPORT, message) for message in import_notes or ()]
    if item.type is ItemType.BOOK:
        chapters = [segment for segment in segments if segment.kind == SegmentKind.CHAPTER]
        notes.extend(_find_narration_notes(context, chapters))
    elif item.type is not ItemType.WIKI:
        notes.extend(_find_recording_notes(segments, has_transcript))
    if not item.teaser_text:
        notes.append((ItemNoteCode.NO_HOOK, "No hook. Write one line for the feed card."))
    if not item.summary:
        notes.append((ItemNoteCode.NO_SUMMARY, "No summary. The source had nothing to go on."))
    return [ItemNote(code=code, message=message) for code, message in notes]


def _find_recording_notes(
    segments: Sequence[AdminSegment], has_transcript: bool
) -> Iterator[_Note]:
    if not has_transcript:
        yield ItemNoteCode.NO_TRANSCRIPT, "No transcript, so nothing could be quoted from it."
    elif all(segment.kind != SegmentKind.INSIGHT for segment in segments):
        yield ItemNoteCode.NO_INSIGHTS, "No insights. No transcript sentence stands on its own."


def _find_narration_notes(
    context: PublicContext, chapters: Sequence[AdminSegment]
) -> Iterator[_Note]:
    if missing_count := sum(chapter.duration_sec is None for chapter in chapters):
        remedy = NO_SYNTHESIZER_MESSAGE
        if context.services.speech_synthesizer.is_available():
            remedy = "Generate it, or upload a recording."
        message = f"No narration for {missing_count} of {len(chapters)} chapters. {remedy}"
        yield ItemNoteCode.NO_NARRATION, message
    query = select(UploadedNarration.segment_id).where(
        UploadedNarration.segment_id.in_([chapter.id for chapter in chapters]),
        UploadedNarration.is_outdated,
    )
    outdated_ids = set(context.session.scalars(query))
    for chapter in chapters:
        if chapter.id in outdated_ids:
            message = f"Chapter {chapter.order + 1} has changed since its recording was uploaded."
            yield ItemNoteCode.OUTDATED_NARRATION, message
