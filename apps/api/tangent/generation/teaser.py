"""The two-line hook of a feed card."""

import textwrap

from tangent.generation.boilerplate import extract_content_sentences
from tangent.text.sentences import is_self_contained

MAX_TEASER_LENGTH = 140
_MIN_TEASER_LENGTH = 35
_CANDIDATE_COUNT = 6


def build_teaser(title: str, text: str) -> str:
    """Return an early sentence of `text` that stands alone, or "" if `text` has none."""
    candidates = [
        sentence
        for sentence in extract_content_sentences(text)
        if len(sentence) >= _MIN_TEASER_LENGTH and sentence.rstrip(".") != title
    ][:_CANDIDATE_COUNT]
    best_sentence = max(
        candidates,
        key=lambda sentence: (is_self_contained(sentence), len(sentence) <= MAX_TEASER_LENGTH),
        default="",
    )
    return textwrap.shorten(best_sentence, MAX_TEASER_LENGTH, placeholder="…")
