"""Conversion of a source sentence to text that a reader can understand out of context."""

import re
from collections.abc import Mapping, Set

from tangent.catalog.types import SegmentKind
from tangent.search.documents import Sentence
from tangent.text.sentences import count_words, is_self_contained
from tangent.text.terms import extract_terms

MAX_CONTEXT_SENTENCES = 2
_MIN_WORD_COUNT = 4
_MAX_WORD_COUNT = 110

_STATEMENT_END_PATTERN = re.compile(r"""[.!]["'”’)\]]*$""")
_CONNECTIVE_PATTERN = re.compile(
    r"^(?:(?:And|But|So|Yet|Thus|Hence)(?:,| (?!far|long|much|many|do|does|did|is|are|that|too))"
    r"|(?:However|Moreover|Furthermore|Also|Additionally|Nevertheless|Nonetheless|Meanwhile|Indeed"
    r"|Therefore|Consequently|Similarly|Likewise|Finally|Well|Yeah|Yes|Okay|Now|In addition|In fact"
    r"|In short|In particular|For example|For instance|As a result|On the other hand),) ?"
)
# "The effect is tiny", "The exact intervals matter", "Gibbon says that the idea came".
_DEFINITE_SUBJECT_PATTERN = re.compile(
    r"(?:^The|^(?:\S+ ){1,3}that the) ((?:[a-z-]+ ){1,2}?)"
    r"(?:is|was|are|were|has|have|had|can|may|will|came|matter|\w{3,}(?:s|ed))\b"
    r"(?! (?:of|that|for|between|[A-Z]))"
)
_EARLY_PRONOUN_PATTERN = re.compile(
    r"(?:[\w’'-]+ ){1,5}?\w+(?:s|ed) (?:it|them)\b|(?:[\w-]+ ){0,3}[\w-]+, (?:it|they)\b|\w+ they\b"
    r"|(?:\w+ ){1,4}(?:from|of|with|on|to) (?:it|them)\b"
)
_DEMONSTRATIVE_PATTERN = re.compile(
    r"\bthat (?:this|these) (?!is|was|are|were|really)|\bthe (?:first|last|other) two\b"
    r"|^(?:At last|Similar |\w+ the same |\w+ (?:\w+ )?(?:later|earlier),|Which is why)"
    r"|^(?:\w+ ){1,5}the (?:effect|result|idea|method|process|problem|argument) (?!of|that|to|in)"
)


def has_loose_reference(text: str, known_terms: Set[str]) -> bool:
    """Return whether `text` opens with a pronoun or a definite phrase that nothing explains."""
    if _EARLY_PRONOUN_PATTERN.match(text) or _DEMONSTRATIVE_PATTERN.search(text):
        return True
    subject = _DEFINITE_SUBJECT_PATTERN.search(text)
    return subject is not None and known_terms.isdisjoint(extract_terms(subject[0]))


def is_statement(sentence: Sentence) -> bool:
    """Return whether `sentence` is complete and declarative, unlike a heading or a caption."""
    return not sentence.is_heading and _STATEMENT_END_PATTERN.search(sentence.text) is not None


def is_dependent(sentence: Sentence) -> bool:
    """Return whether `sentence` needs the one before it, even without its opening connective."""
    return not is_self_contained(_remove_connective(sentence.text))


def build_quotation(
    sentence_id: int, sentences: Mapping[int, Sentence], min_context_count: int = 0
) -> list[str] | None:
    """Return the sentence, preceded by those that it depends on, or None if it cannot stand alone.

    An opening connective ("However, ...") is removed from the first sentence returned.
    """
    sentence = sentences[sentence_id]
    if count_words(sentence.text) < _MIN_WORD_COUNT:
        return None
    texts: list[str] = []
    for offset in range(MAX_CONTEXT_SENTENCES + 1):
        current = sentences.get(sentence_id - offset)
        if current is None or not is_statement(current):
            return None
        if offset and not _is_continuous(current, sentence):
            return None
        opening = _remove_connective(current.text)
        if offset >= min_context_count and is_self_contained(opening):
            quotation = [opening, *texts]
            return quotation if sum(map(count_words, quotation)) <= _MAX_WORD_COUNT else None
        texts.insert(0, current.text)
    return None


def _is_continuous(first: Sentence, second: Sentence) -> bool:
    """Return whether two nearby sentences belong to the same running text and tier."""
    if first.is_locked != second.is_locked:
        return False
    if first.segment_kind == second.segment_kind == SegmentKind.TRANSCRIPT_LINE:
        return True
    return first.segment_id == second.segment_id and first.is_key == second.is_key


def _remove_connective(text: str) -> str:
    remainder = _CONNECTIVE_PATTERN.sub("", text)
    return text if remainder == text else remainder[:1].upper() + remainder[1:]
