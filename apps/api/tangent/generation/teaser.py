"""The two-line hook of a feed card."""

import re
import textwrap
from collections.abc import Sequence

from tangent.generation.analysis import (
    Sentence,
    compute_term_weights,
    extract_subject_terms,
    has_terminal_punctuation,
)
from tangent.generation.boilerplate import extract_content_sentences
from tangent.generation.quality import is_quotable
from tangent.generation.selection import select_claims
from tangent.text.sentences import is_self_contained

MAX_TEASER_LENGTH = 140
_MIN_TEASER_LENGTH = 30
_CANDIDATE_COUNT = 5
_PARENTHETICAL = re.compile(r" \([^()]*\)")
_INCOMPLETE_CLAUSE = re.compile(r"\s*(?:[,;:—–]|--)[^,;:—–]{0,50}…$")
_SELF_REFERENCE = re.compile(r"(?:in )?this (?:\w+ )?(?:week|episode|talk|video|book)\b", re.I)


def build_teaser(title: str, text: str) -> str:
    """Return an early sentence of `text` that stands alone, or "" if it is all boilerplate."""
    return choose_teaser(title, extract_content_sentences(remove_parentheticals(text)))


def choose_teaser(title: str, sentences: Sequence[str]) -> str:
    candidates = [
        sentence
        for sentence in sentences
        if len(sentence) >= _MIN_TEASER_LENGTH and not sentence.rstrip(".").endswith(title)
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


def select_hook(title: str, sentences: Sequence[Sentence]) -> Sentence | None:
    """Return a quotation for a source without a description: a question or claim on its subject."""
    title_terms = set(extract_subject_terms(title))
    # Two characters are left for the quotation marks.
    candidates = [s for s in sentences if len(s.text) <= MAX_TEASER_LENGTH - 2]
    for sentence in candidates[:_CANDIDATE_COUNT]:
        if (
            sentence.text.endswith("?")
            and title_terms & {*sentence.terms}
            and is_quotable(sentence)
        ):
            return sentence
    weights = compute_term_weights(sentences)
    weights.update({term: weights[term] + 1 for term in title_terms & weights.keys()})
    return next(iter(select_claims([candidates], weights, 1)), None)


def shorten_teaser(text: str) -> str:
    """Cut `text` to `MAX_TEASER_LENGTH` characters at a clause or word boundary."""
    if len(text) <= MAX_TEASER_LENGTH:
        return text
    words = textwrap.shorten(text, MAX_TEASER_LENGTH - 1, placeholder="…", break_on_hyphens=False)
    clauses = _INCOMPLETE_CLAUSE.sub("…", words)
    return f"{clauses}”" if clauses.count("“") > clauses.count("”") else clauses


def remove_parentheticals(text: str) -> str:
    """Remove asides such as pronunciations and dates, which crowd a short text."""
    return _PARENTHETICAL.sub("", text)
