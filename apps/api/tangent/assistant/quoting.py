"""Conversion of a source sentence to text that a reader can understand out of context."""

import re
from collections.abc import Mapping

from tangent.catalog.types import SegmentKind
from tangent.generation.boilerplate import is_boilerplate
from tangent.search.documents import Sentence
from tangent.text.sentences import count_words, is_self_contained

MAX_CONTEXT_SENTENCES = 2
_MAX_WORD_COUNT = 110

_STATEMENT_END_PATTERN = re.compile(r"""[.!]["'”’)\]]*$""")
_CONNECTIVE_PATTERN = re.compile(
    r"^(?:(?:And|But|So|Yet|Thus|Hence)(?:,| (?!far|long|much|many|do|does|did|is|are|that|too))"
    r"|(?:However|Moreover|Furthermore|Also|Additionally|Nevertheless|Nonetheless|Meanwhile|Indeed"
    r"|Therefore|Consequently|Similarly|Likewise|Finally|Well|Yeah|Yes|Okay|Now|In addition|In fact"
    r"|In short|In particular|For example|For instance|As a result|On the other hand),) ?"
)


def is_statement(sentence: Sentence) -> bool:
    """Return whether `sentence` is complete and declarative, unlike a heading or a caption."""
    return not sentence.is_heading and _STATEMENT_END_PATTERN.search(sentence.text) is not None


def build_quotation(sentence_id: int, sentences: Mapping[int, Sentence]) -> list[str] | None:
    """Return the sentence, preceded by those that it depends on, or None if it cannot stand alone.

    An opening connective ("However, ...") is removed from the first sentence returned.
    """
    sentence = sentences[sentence_id]
    texts: list[str] = []
    for offset in range(MAX_CONTEXT_SENTENCES + 1):
        current = sentences.get(sentence_id - offset)
        if current is None or not is_statement(current) or is_boilerplate(current.text):
            return None
        if offset and not _is_continuous(current, sentence):
            return None
        opening = _remove_connective(current.text)
        if is_self_contained(opening):
            quotation = [opening, *texts]
            return quotation if sum(map(count_words, quotation)) <= _MAX_WORD_COUNT else None
        texts.insert(0, current.text)
    return None


def _is_continuous(first: Sentence, second: Sentence) -> bool:
    """Return whether two nearby sentences belong to the same running text."""
    if first.segment_kind == second.segment_kind == SegmentKind.TRANSCRIPT_LINE:
        return True
    return first.segment_id == second.segment_id and first.is_key == second.is_key


def _remove_connective(text: str) -> str:
    remainder = _CONNECTIVE_PATTERN.sub("", text)
    return text if remainder == text else remainder[:1].upper() + remainder[1:]
