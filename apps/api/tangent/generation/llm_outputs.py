"""What the operator's model is asked to write. Each class's docstring is its instruction."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, Field, StringConstraints

from tangent.catalog.topics import TOPIC_NAMES
from tangent.generation.lens import HIGHLIGHTS_PER_CHAPTER, MAX_CHAPTER_WORDS, TAKEAWAY_COUNT
from tangent.generation.teaser import MAX_TEASER_LENGTH
from tangent.generation.topics import MAX_TOPIC_COUNT
from tangent.text.sentences import count_words

MAX_NOTES_LENGTH = 1000


def _limit_text(max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=1, max_length=max_length)


def _check_chapter_length(text: str) -> str:
    if count_words(text) > MAX_CHAPTER_WORDS:
        raise ValueError(f"summary exceeds {MAX_CHAPTER_WORDS} words")
    return text


def _remove_unknown_topics(topics: list[str]) -> list[str]:
    return [topic for topic in dict.fromkeys(topics) if topic in TOPIC_NAMES][:MAX_TOPIC_COUNT]


Statement = Annotated[str, _limit_text(300)]


class ChunkNotes(BaseModel):
    """Write `notes`: the main ideas of this excerpt in order, in at most 120 words."""

    notes: Annotated[str, _limit_text(MAX_NOTES_LENGTH)]


class PartText(BaseModel):
    """This is one part of a recording. Write `title`: at most 6 words; `headline`: one sentence
    on what it covers; `summary`: 40 to 80 words; `insight`: its most useful idea as one sentence
    that stands alone, or null if it has none."""

    title: Annotated[str, _limit_text(80)]
    headline: Statement
    summary: Annotated[str, _limit_text(800)]
    insight: Statement | None


class ChapterText(BaseModel):
    """This is one chapter of a book. Write `summary`: its ideas in order, in 150 to 300 words and
    short paragraphs; `highlights`: its 3 most memorable ideas, one sentence each."""

    summary: Annotated[str, _limit_text(3000), AfterValidator(_check_chapter_length)]
    highlights: list[Statement] = Field(min_length=1, max_length=HIGHLIGHTS_PER_CHAPTER)


class OverviewText(BaseModel):
    """Write `hook`: one sentence of at most 140 characters that makes a learner curious;
    `summary`: 40 to 80 words; `topics`: 1 to 3 topic ids; `takeaways`: up to 6 lessons, each one
    sentence that stands alone."""

    hook: Annotated[str, _limit_text(MAX_TEASER_LENGTH)]
    summary: Annotated[str, _limit_text(800)]
    topics: Annotated[list[str], AfterValidator(_remove_unknown_topics)]
    takeaways: list[Statement] = Field(max_length=TAKEAWAY_COUNT)
