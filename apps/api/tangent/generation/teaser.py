"""The two-line hook of a feed card."""

import re
import textwrap

from tangent.generation.analysis import has_terminal_punctuation
from tangent.generation.boilerplate import extract_content_sentences
from tangent.text.sentences import is_self_contained

MAX_TEASER_LENGTH = 140
_MIN_TEASER_LENGTH = 30
_CANDIDATE_COUNT = 5
_PARENTHETICAL = re.compile(r" \([^()]*\)")
_SELF_REFERENCE = re.compile(r"(?:in )?this (?:\w+ )?(?:week|episode|talk|video|book)\b", re.I)


def build_teaser(title: str, text: str) -> str:
    """Return an early sentence of `text` that stands alone, or "" if `text` has none."""
    candidates = [
        sentence
        for sentence in extract_content_sentences(remove_parentheticals(text))
        if len(sentence) >= _MIN_TEASER_LENGTH and sentence.rstrip(".") != title
    ][:_CANDIDATE_COUNT]
    if not candidates:
        return ""
    _, best_sentence = max(enumerate(candidates), key=lambda pair: _score_teaser(*pair))
    return shorten_teaser(best_sentence)


def _score_teaser(index: int, sentence: str) -> float:
    stands_alone = index == 0 or is_self_contained(sentence) or _SELF_REFERENCE.match(sentence)
    return (
        4 * bool(stands_alone)
        + 4 * has_terminal_punctuation(sentence)
        + 1.5 * (len(sentence) <= MAX_TEASER_LENGTH)
        - index
    )


def shorten_teaser(text: str) -> str:
    """Cut `text` to `MAX_TEASER_LENGTH` characters at a word boundary."""
    shortened = textwrap.shorten(text, MAX_TEASER_LENGTH, placeholder="…", break_on_hyphens=False)
    return re.sub(r"[\s,;:—–-]+…$", "…", shortened)


def remove_parentheticals(text: str) -> str:
    """Remove asides such as pronunciations and dates, which crowd a short text."""
    return _PARENTHETICAL.sub("", text)
