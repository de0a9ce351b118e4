"""The built-in `ContentGenerator`, which quotes sentences from the source."""

from collections.abc import Sequence
from dataclasses import dataclass

from tangent.catalog.access import FREE_SEGMENT_COUNTS
from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType
from tangent.generation.analysis import Sentence, analyze_prose, compute_term_weights
from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.chapter_titles import format_chapter_titles, is_descriptive_title
from tangent.generation.lens import build_lens_segments
from tangent.generation.outline import PART_KINDS, outline_recording
from tangent.generation.quotation import quote_passages, quote_text
from tangent.generation.recording import build_recording_segments
from tangent.generation.selection import Passage, select_claims
from tangent.generation.summary import (
    MAX_SUMMARY_WORDS,
    describe_contents,
    join_opening_sentences,
    summarize_sentences,
)
from tangent.generation.teaser import (
    build_teaser,
    choose_teaser,
    remove_parentheticals,
    select_hook,
    shorten_teaser,
)
from tangent.generation.topics import classify_topics
from tangent.generation.types import (
    GeneratedContent,
    ProgressCallback,
    SourceContent,
    ignore_progress,
)
from tangent.text.markdown import convert_markdown_to_text
from tangent.text.sentences import count_words, split_sentences

# A shorter description is a tagline, and the source gives a better summary.
_MIN_DESCRIPTION_WORDS = 15
# With less source text, quoting it for the summary would leave too little for the segments.
_MIN_RESERVING_WORDS = 600
_MIN_CONTENTS_TITLE_COUNT = 3
_CONTENTS_CLAIM_COUNT = 2


@dataclass(frozen=True, slots=True)
class _Overview:
    teaser_text: str
    summary: str
    # Segments avoid these sentences, since the hook and summary are shown to every user.
    reserved_sentences: set[Sentence]


class ExtractiveGenerator:
    def generate_content(
        self, source: SourceContent, report_progress: ProgressCallback = ignore_progress
    ) -> GeneratedContent:
        if source.type is ItemType.WIKI:
            report_progress("Writing the summary", 0)
            return _generate_article(source)
        if source.type is ItemType.BOOK:
            report_progress("Choosing takeaways", 0)
            return _generate_lens(source)
        report_progress("Finding key moments", 0)
        return _generate_recording(source)


def _generate_article(source: SourceContent) -> GeneratedContent:
    texts = [convert_markdown_to_text(section.body) for section in source.sections]
    introduction = split_sentences(remove_parentheticals(next(filter(None, texts), "")))
    summary = join_opening_sentences(introduction)
    return GeneratedContent(
        teaser_text=choose_teaser(source.title, introduction),
        summary=summary,
        topics=classify_topics(source.title, summary, source.categories, " ".join(texts)),
        segments=[],
    )


def _generate_lens(source: SourceContent) -> GeneratedContent:
    chapters = [analyze_prose(section.body) for section in source.sections]
    sentences = [sentence for chapter in chapters for sentence in chapter]
    titles = format_chapter_titles([section.title for section in source.sections])
    overview = _build_overview(source, sentences, list(filter(is_descriptive_title, titles)))
    segments = build_lens_segments(titles, chapters, overview.reserved_sentences)
    return _assemble_content(source, sentences, overview, segments)


def _generate_recording(source: SourceContent) -> GeneratedContent:
    parts = outline_recording(source)
    sentences = [sentence for part in parts for sentence in part.sentences]
    kind = PART_KINDS[source.type]
    # Every user sees the summary, so it names only the parts that are free.
    free_titles = [part.title for part in parts[: FREE_SEGMENT_COUNTS[kind]]]
    overview = _build_overview(source, sentences, free_titles)
    segments = build_recording_segments(parts, kind, overview.reserved_sentences)
    return _assemble_content(source, sentences, overview, segments)


def _build_overview(
    source: SourceContent, sentences: Sequence[Sentence], part_titles: Sequence[str]
) -> _Overview:
    teaser_text = build_teaser(source.title, source.description)
    summary = join_opening_sentences(extract_content_sentences(source.description))
    quoted_sentences: set[Sentence] = set()
    if not teaser_text:
        hook = select_hook(source.title, sentences)
        teaser_text = quote_text(hook.text) if hook else ""
        quoted_sentences.update([hook] if hook else [])
    if count_words(summary) < _MIN_DESCRIPTION_WORDS:
        unused_sentences = [s for s in sentences if s not in quoted_sentences]
        source_summary, passages = _summarize_source(source.type, unused_sentences, part_titles)
        summary = source_summary or summary or describe_contents(part_titles)
        quoted_sentences.update(sentence for passage in passages for sentence in passage)
    if sum(sentence.word_count for sentence in sentences) < _MIN_RESERVING_WORDS:
        quoted_sentences.clear()
    return _Overview(teaser_text or shorten_teaser(summary), summary, quoted_sentences)


def _summarize_source(
    item_type: ItemType, sentences: Sequence[Sentence], part_titles: Sequence[str]
) -> tuple[str, list[Passage]]:
    """Return a summary and the passages that it quotes."""
    # A few sentences cannot cover a whole book, but its chapter titles can.
    if item_type is ItemType.BOOK and len(part_titles) >= _MIN_CONTENTS_TITLE_COUNT:
        claims = select_claims([sentences], compute_term_weights(sentences), _CONTENTS_CLAIM_COUNT)
        passages = [[claim] for claim in claims]
        return f"{describe_contents(part_titles)} {quote_passages(passages)}".strip(), passages
    passages = summarize_sentences(sentences, MAX_SUMMARY_WORDS)
    return quote_passages(passages), passages


def _assemble_content(
    source: SourceContent,
    sentences: Sequence[Sentence],
    overview: _Overview,
    segments: list[SegmentDraft],
) -> GeneratedContent:
    full_text = " ".join(s.text for s in sentences if not s.is_boilerplate)
    topics = classify_topics(source.title, source.description, source.categories, full_text)
    return GeneratedContent(overview.teaser_text, overview.summary, topics, segments)
