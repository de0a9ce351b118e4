"""The built-in `ContentGenerator`, which selects sentences from the source."""

from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.teaser import build_teaser
from tangent.generation.topics import classify_topics
from tangent.generation.types import (
    GeneratedContent,
    ProgressCallback,
    SourceContent,
    ignore_progress,
)


class ExtractiveGenerator:
    def generate_content(
        self, source: SourceContent, report_progress: ProgressCallback = ignore_progress
    ) -> GeneratedContent:
        texts = [source.description, " ".join(line.text for line in source.transcript)]
        text = "\n\n".join([*texts, *(section.body for section in source.sections)])
        return GeneratedContent(
            teaser_text=build_teaser(source.title, text),
            summary=" ".join(extract_content_sentences(text)[:3]),
            topics=classify_topics(source.title, text, source.categories),
            segments=[],
        )
