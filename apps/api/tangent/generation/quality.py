"""How well a sentence reads when it is quoted without its context."""

import math
import re

from tangent.generation.analysis import Sentence, has_terminal_punctuation
from tangent.text.sentences import is_self_contained
from tangent.text.terms import extract_terms

_MIN_WORDS = 8
_MAX_WORDS = 45


def _compile_factors(*factors: tuple[str, float]) -> list[tuple[re.Pattern[str], float]]:
    return [(re.compile(pattern), factor) for pattern, factor in factors]


# Each match multiplies the score by the factor.
_READABILITY_FACTORS = _compile_factors(
    (r'["“”]', 0.5),
    (r"\?", 0.4),
    (r"(?i)\b(?:u+[hm]+|mm+|hmm+|you know|I mean|I guess|yeah|(?:kind|sort) of|like,)(?!\w)", 0.6),
    (r"(?i)\b(\w+(?: \w+)?),? \1\b", 0.6),
    (r"\.\.\.|…|--|[\[\]{}<>=_|*]", 0.6),
    (r"(?i)\b(?:let['’]s|let me|things like that|and so (?:on|forth))\b|^For ", 0.5),
    (r"(?i)\b(?:this|these|here)\b", 0.85),
    (r"\b(?:I|me|my)\b", 0.85),
)
_GENERALITY_FACTORS = _compile_factors(
    (r"\b(?:was|were|had|did|said|went|came|saw|got|told|took|thought)\b", 0.6),
    (r"\b(?:I|[Mm]e|[Mm]y)\b", 0.75),
    (r"(?i)\b(?:he|she|him|her|this|these|those|here|such|(?:that|it)(?=[.,]))\b", 0.7),
    (r"(?i)\b(?:thus|also|too|then|again|still|already|of course)\b", 0.7),
    (r"(?i)\b(?:really|pretty|stuff|probably|maybe|might|like|talk|I think|haven['’]t)\b", 0.7),
    (r"(?i)\b(?:going to|gonna|we['’](?:ll|re|ve)|today|now|yesterday|example|instance)\b", 0.5),
    (r"(?<=[a-z,] )[A-Z][a-z]+", 0.85),
    # Old books use these of whole peoples, which must not be presented as a book's lesson.
    (r"(?i)\b(?:savages?|barbarians?|heathens?|negro(?:es)?|(?:lower|inferior) races?)\b", 0.1),
    (r"\d+", 0.85),
    (r"[;:(—!]", 0.8),
    (r",|\b[Tt]he\b", 0.88),
)
# Each pattern multiplies the score once.
_CLAIM_FACTORS = _compile_factors(
    (r"\b(?:is|are|can|will|has|have)\b", 1.6),
    (r"\b(?:should|must|ought|cannot|never|always|need)\b", 1.2),
    (r"(?i)\b(?:because|means|unless|rather than|instead of|not \w+(?: \w+){0,5},? but)\b", 1.25),
    (r"(?i)\b(?:more|less|better|than|only|most|best|greatest)\b", 1.15),
    (r"(?i)\b(?:key|idea|important|lesson|secret|principle|truth|solution|matters)\b", 1.4),
    # A definition: "Mining is the ...", "A signature is a ...".
    (r"^(?:[\w-]+ ){1,5}(?:is|are|means) (?:an?|the|just|to|that|not)\b", 1.4),
    (r"(?i)\b(?:people|everyone|anyone|man|men|life|lives|we|our|your)\b", 1.2),
)
# Claims about these are lessons more often than descriptions.
_ABSTRACT_TERMS = frozenset(
    extract_terms("""
        live life learn truth true wisdom wise mind thought freedom liberty happy happiness love
        fear courage virtue character habit purpose value worth cost wealth rich poor success fail
        change choose choice power knowledge experience believe trust hope dream simple necessary
        attention effort problem solution decision risk opportunity strategy understand improve
    """)
)
_ABSTRACT_TERM_FACTOR = 1.3
_MAX_ABSTRACT_TERMS = 3


def is_quotable(sentence: Sentence) -> bool:
    """Return whether `sentence` is a complete, self-contained statement about the subject."""
    return (
        not sentence.is_boilerplate
        and _MIN_WORDS <= sentence.word_count <= _MAX_WORDS
        and has_terminal_punctuation(sentence.text)
        and is_self_contained(sentence.text)
    )


def score_readability(sentence: Sentence) -> float:
    """Return 1 for a clean statement, and less for dialogue, questions and disfluencies."""
    return _multiply_matches(sentence.text, _READABILITY_FACTORS)


def score_generality(sentence: Sentence) -> float:
    """Return more for a general claim in the present tense than for an anecdote or a detail."""
    claim_score = math.prod(f for pattern, f in _CLAIM_FACTORS if pattern.search(sentence.text))
    abstract_count = min(_MAX_ABSTRACT_TERMS, len(_ABSTRACT_TERMS.intersection(sentence.terms)))
    claim_score *= _ABSTRACT_TERM_FACTOR**abstract_count
    return claim_score * _multiply_matches(sentence.text, _GENERALITY_FACTORS)


def _multiply_matches(text: str, factors: list[tuple[re.Pattern[str], float]]) -> float:
    return math.prod(factor ** len(pattern.findall(text)) for pattern, factor in factors)
