"""The summary of an item: the publisher's description, or sentences from the source."""

from collections.abc import Sequence

from tangent.generation.analysis import Sentence, compute_term_weights, has_terminal_punctuation
from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.selection import Passage, select_passages
from tangent.text.sentences import count_words

MAX_SUMMARY_WORDS = 80
_MIN_LENGTH_RATIO = 0.75


def summarize_sentences(sentences: Sequence[Sentence], max_words: int) -> list[Passage]:
    """Return the self-contained sentences that best cover `sentences`, in source order."""
    return select_passages(
        sentences,
        compute_term_weights(sentences),
        min_words=int(max_words * _MIN_LENGTH_RATIO),
        max_words=max_words,
    )


def summarize_description(description: str) -> str:
    """Return the opening sentences of `description`, without boilerplate, headings and lists."""
    sentences: list[str] = []
    word_count = 0
    for sentence in filter(has_terminal_punctuation, extract_content_sentences(description)):
        word_count += count_words(sentence)
        if sentences and word_count > MAX_SUMMARY_WORDS:
            break
        sentences.append(sentence)
    return " ".join(sentences)
