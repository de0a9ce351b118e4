"""Generating an item's content again from its stored source."""

from collections import defaultdict, deque
from collections.abc import Collection, Sequence

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.publishing import build_segments
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemStatus, SegmentKind
from tangent.editor import parts
from tangent.editor.intake import has_source_content, load_source_content, replace_generator_notes
from tangent.editor.job_queue import ItemJobLease, complete_job, enqueue_job, run_queued_jobs
from tangent.editor.models import GeneratedPart, ItemEdit, ItemJob, ItemJobStatus, ItemTask
from tangent.editor.schemas import EditPolicy, GenerationRequest
from tangent.editor.segments import (
    finish_segment_changes,
    load_segments_of_kind,
    move_reader_highlights,
    set_segment_text,
)
from tangent.errors import ConflictError, InvalidRequestError
from tangent.generation.types import GeneratedContent
from tangent.runtime import Runtime


def request_generation(session: Session, item: ContentItem, request: GenerationRequest) -> None:
    """Queue a regeneration. Edited parts are replaced only when `request` says to discard them."""
    if not has_source_content(session, item):
        raise ConflictError("no_source", "This item has no imported source to generate from.")
    job = session.get(ItemJob, (item.id, ItemTask.GENERATE))
    if job is not None and job.status is not ItemJobStatus.FAILED:
        raise ConflictError("already_generating", "This item is being generated already.")
    item_parts = parts.list_parts(item.type)
    selected_parts = request.parts or item_parts
    if not set(selected_parts) <= set(item_parts):
        raise InvalidRequestError("invalid_request", f"parts: expected {', '.join(item_parts)}")

    edited_parts = [
        part for part in parts.list_edited_parts(session, item) if part in selected_parts
    ]
    if edited_parts and request.edits is None:
        names = ", ".join(parts.PART_NAMES[part] for part in edited_parts)
        raise ConflictError("has_edits", f"This item has edits to its {names}.")
    if request.edits is EditPolicy.KEEP:
        selected_parts = [part for part in selected_parts if part not in edited_parts]
    enqueue_job(session, item, ItemTask.GENERATE, selected_parts)


def run_generation_jobs(runtime: Runtime) -> None:
    run_queued_jobs(runtime, ItemTask.GENERATE, regenerate_item)


def regenerate_item(lease: ItemJobLease) -> None:
    """Generate outside the write lock, then store the result in one transaction."""
    with lease.runtime.open_session() as session:
        source = load_source_content(session, get_item(session, lease.job.item_id))
    generator = lease.runtime.services.content_generator
    content = generator.generate_content(source, lease.report_progress)
    with lease.open_transaction() as (session, job):
        _apply_content(session, get_item(session, lease.job.item_id), content, job.parts)
        complete_job(session, job)


def _apply_content(
    session: Session, item: ContentItem, content: GeneratedContent, part_values: Collection[str]
) -> None:
    for part in parts.FIELD_PARTS:
        if part in part_values:
            setattr(item, part, getattr(content, part))
    for kind in parts.SEGMENT_KINDS[item.type]:
        if parts.PARTS_BY_KIND.get(kind) in part_values:
            drafts = [draft for draft in content.segments if draft.kind is kind]
            _replace_segments(session, item, kind, drafts)
    replace_generator_notes(session, item, content.notes)
    replaced_parts = [GeneratedPart(value) for value in part_values]
    session.execute(
        delete(ItemEdit).where(ItemEdit.item_id == item.id, ItemEdit.part.in_(replaced_parts))
    )
    if item.status is ItemStatus.DRAFT:
        item.status = ItemStatus.REVIEW
    finish_segment_changes(session, item)


def _replace_segments(
    session: Session, item: ContentItem, kind: SegmentKind, drafts: Sequence[SegmentDraft]
) -> None:
    """Write `drafts` into the existing rows, which keeps ids, Premium choices and narration."""
    old_segments = load_segments_of_kind(session, item, kind)
    new_segments = build_segments(item, drafts)
    matches = _match_segments(old_segments, new_segments)
    if kind is SegmentKind.CHAPTER:
        move_reader_highlights(
            session, item, {old.order: new.order for new, old in matches.items()}
        )
    for segment in set(old_segments) - set(matches.values()):
        session.delete(segment)
    session.add_all(segment for segment in new_segments if segment not in matches)
    for new, old in matches.items():
        old.order, old.start_sec, old.chapter_order = new.order, new.start_sec, new.chapter_order
        set_segment_text(session, item, old, new.title, new.body)


def _match_segments(
    old_segments: Sequence[Segment], new_segments: Sequence[Segment]
) -> dict[Segment, Segment]:
    """Map new segments to old ones: by equal body, then by equal title, then in order."""
    matches: dict[Segment, Segment] = {}
    for attribute in ("body", "title", "kind"):
        matched_segments = set(matches.values())
        candidates: defaultdict[object, deque[Segment]] = defaultdict(deque)
        for old in old_segments:
            if old not in matched_segments:
                candidates[getattr(old, attribute)].append(old)
        for new in new_segments:
            value = getattr(new, attribute)
            if new not in matches and value and candidates[value]:
                matches[new] = candidates[value].popleft()
    return matches
