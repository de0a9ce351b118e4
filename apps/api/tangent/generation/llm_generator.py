"""The `ContentGenerator` that has the operator's model write the text."""

from collections.abc import Sequence
from functools import partial

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind
from tangent.generation.boilerplate import extract_content_sentences, is_boilerplate
from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.lens import MIN_CHAPTER_WORDS
from tangent.generation.llm_outputs import ChapterText, OverviewText, PartText
from tangent.generation.llm_writer import LlmWriter
from tangent.generation.outline import PART_KINDS, outline_recording
from tangent.generation.recording import get_insight_count
from tangent.generation.types import (
    GeneratedContent,
    ProgressCallback,
    SourceContent,
    ignore_progress,
)
from tangent.llm import LlmClient
from tangent.text.markdown import convert_markdown_to_text
from tangent.text.sentences import count_words

FALLBACK_NOTE = (
    "The model couldn't write every part, so some text is quoted from the source instead. "
    "Regenerate to try again."
)


class LlmGenerator:
    """Rewrites the extractive result piece by piece. A piece that the model fails on is kept."""

    def __init__(self, client: LlmClient, context_tokens: int) -> None:
        self._client = client
        self._context_tokens = context_tokens

    def generate_content(
        self, source: SourceContent, report_progress: ProgressCallback = ignore_progress
    ) -> GeneratedContent:
        content = ExtractiveGenerator().generate_content(source, report_progress)
        writer = LlmWriter(self._client, self._context_tokens)
        if source.type is ItemType.WIKI:
            texts = [convert_markdown_to_text(section.body) for section in source.sections]
        elif source.type is ItemType.BOOK:
            texts = _rewrite_chapters(content, source, writer, report_progress)
        else:
            texts = _rewrite_parts(content, source, writer, report_progress)
        text = "\n\n".join([" ".join(extract_content_sentences(source.description)), *texts])
        on_request = partial(report_progress, "Writing the summary", 0.9)
        if overview := writer.write_output(OverviewText, source.title, text, on_request):
            _apply_overview(content, overview, source.type)
        if writer.has_failed:
            content.notes.append(FALLBACK_NOTE)
        return content


def _rewrite_parts(
    content: GeneratedContent,
    source: SourceContent,
    writer: LlmWriter,
    report_progress: ProgressCallback,
) -> list[str]:
    """Rewrite the key moments or breakdown and the insights; return a summary of each part."""
    parts = outline_recording(source)
    segments = _filter_segments(content, PART_KINDS[source.type])
    summaries, insights = [], []
    for index, (part, segment) in enumerate(zip(parts, segments, strict=True)):
        text = " ".join(s.text for s in part.sentences if not s.is_boilerplate)
        on_request = partial(report_progress, "Writing key moments", 0.9 * index / len(parts))
        output = writer.write_output(PartText, source.title, text, on_request)
        summaries.append(output.summary if output else segment.body)
        if output is None:
            continue
        segment.title = segment.title if source.chapters else output.title
        segment.body = output.headline if source.type is ItemType.PODCAST else output.summary
        if output.insight and not is_boilerplate(output.insight):
            insights.append(SegmentDraft(SegmentKind.INSIGHT, output.insight, None, part.start_sec))
    if insights:
        content.segments = [*segments, *_sample_evenly(insights, get_insight_count(parts))]
    return summaries


def _rewrite_chapters(
    content: GeneratedContent,
    source: SourceContent,
    writer: LlmWriter,
    report_progress: ProgressCallback,
) -> list[str]:
    """Rewrite the chapters and their highlights; return the text of each chapter."""
    chapters = _filter_segments(content, SegmentKind.CHAPTER)
    old_highlights = _filter_segments(content, SegmentKind.CHAPTER_HIGHLIGHT)
    highlights: list[SegmentDraft] = []
    for order, (section, chapter) in enumerate(zip(source.sections, chapters, strict=True)):
        on_request = partial(report_progress, "Writing chapters", 0.9 * order / len(chapters))
        title = f"{source.title}: {chapter.title}"
        output = writer.write_output(ChapterText, title, section.body, on_request)
        min_words = min(MIN_CHAPTER_WORDS, count_words(chapter.body))
        if output and count_words(output.summary) >= min_words:
            chapter.body = output.summary
            highlights.extend(
                SegmentDraft(SegmentKind.CHAPTER_HIGHLIGHT, text, chapter_order=order)
                for text in output.highlights
            )
        else:
            writer.has_failed |= output is not None
            highlights.extend(h for h in old_highlights if h.chapter_order == order)
    content.segments = [*_filter_segments(content, SegmentKind.TAKEAWAY), *chapters, *highlights]
    return [chapter.body for chapter in chapters]


def _apply_overview(content: GeneratedContent, overview: OverviewText, item_type: ItemType) -> None:
    content.teaser_text = overview.hook
    content.summary = overview.summary
    content.topics = overview.topics or content.topics
    if item_type is ItemType.BOOK and overview.takeaways:
        content.segments = [
            *(SegmentDraft(SegmentKind.TAKEAWAY, text) for text in overview.takeaways),
            *(segment for segment in content.segments if segment.kind is not SegmentKind.TAKEAWAY),
        ]


def _filter_segments(content: GeneratedContent, kind: SegmentKind) -> list[SegmentDraft]:
    return [segment for segment in content.segments if segment.kind is kind]


def _sample_evenly(segments: Sequence[SegmentDraft], max_count: int) -> list[SegmentDraft]:
    count = min(max_count, len(segments))
    return [segments[index * len(segments) // count] for index in range(count)]
