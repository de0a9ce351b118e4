"""Surface cues that a sentence holds the kind of answer that a question expects."""

import re
from collections.abc import Set

from tangent.assistant.questions import AnswerType
from tangent.text.terms import extract_terms
from tangent.text.word_lists import SYNONYM_TEXT

_PREFIX_LENGTH = 4

_YEAR = r"(?:1\d{3}|20\d\d)"
_ANSWER_PATTERNS = {
    AnswerType.DATE: re.compile(
        rf"\b{_YEAR}s?\b|\b\d+ (?:BCE?|AD|CE)\b|\b(?:in|is|AD|year) \d{{3}}\b|centur|years ago"
        r"|\b(?:January|February|March|April|May|June|July|August|September|October|November"
        r"|December)\b"
    ),
    AnswerType.QUANTITY: re.compile(
        rf"\b(?!{_YEAR}\b)\d+|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
        r"|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand|million|billion"
        r"|half|dozen|twice)",
        re.IGNORECASE,
    ),
    AnswerType.PERSON: re.compile(
        r"(?<=\s)(?<! in )(?<! at )(?<! from )(?<! across )(?<! the )"
        r"[A-Z][a-z]+\b(?<!ean)(?<!ian)(?<!can)(?<!ese)(?<!ish)|^[A-Z]\w+ [A-Z]\w+"
    ),
    AnswerType.PLACE: re.compile(r"\b(?:in|at|near|from|of) (?:the )?[A-Z]\w+|located"),
    AnswerType.REASON: re.compile(
        r"\b(?:because|due to|since|caused|results?|reason|so that|in order to|therefore"
        r"|tends? to|le(?:d|ads?) to|thanks to|owing to|which is why|(?<=\w )through an?)\b|, so "
    ),
    AnswerType.ADVICE: re.compile(
        r"^(?:To|Try|Start|Keep|Make|Choose|Pick|Write|Put|Ask|Set|Avoid|Use|Give|If you)\b"
        r"|\b(?:you (?:can|should)|helps? (?:you|people|to)|ways? to|start by"
        r"|works? (?:best|better)|is to)\b"
    ),
}
_ASIDE_PATTERN = re.compile(r"\([^()]*\)|^(?:For|In) [^,]+, ")
_ALIAS_PATTERN = re.compile(r", (?:or|(?:also )?(?:known as|called)) ")
_DEFINITION_PATTERN = re.compile(
    r"\b(?:(?:is|are|was|were) (?:(?:\w+ly )?(?:an?|the)|one of|any|"
    r"(?!\w+ed\b|\w+ly\b|still|also|not)\w+ (?:\w+ed|(?:\w+ )?that))"
    r"|refers? to|means|defined as)\b"
)
_NAMING_PATTERN = re.compile(r"\b(?:called|known as) ((?:[^\s,.;]+ ?){1,4})")
_NAME_CUE_PATTERN = re.compile(r"called|known as|named|termed|referred to|[\"“]")
_NAME_REQUEST_TERMS = frozenset(extract_terms("call name term known"))
_SMALL_TALK_PATTERN = re.compile(
    r"\b(?:I|[Ww]e['’](?:re|ll)|[Ll]et['’]s|our focus|you know|kind of)\b"
    r"|^(?:Great,|Of course,|Next time |That (?:seems|sounds) |Th(?:e|is) (?:episode|video) )"
)
_SYNONYM_GROUPS = [set(extract_terms(line)) for line in SYNONYM_TEXT.splitlines()]
_SYNONYMS = {
    term: set().union(*(group for group in _SYNONYM_GROUPS if term in group))
    for term in extract_terms(SYNONYM_TEXT)
}


def contains_expected_answer(text: str, answer_type: AnswerType, question_terms: Set[str]) -> bool:
    """Return whether `text` has a date, name or the like that is not from the question itself."""
    pattern = _ANSWER_PATTERNS.get(answer_type)
    if pattern is None:
        return False
    candidates = (extract_terms(match) for match in pattern.findall(text))
    return any(not terms or terms[-1] not in question_terms for terms in candidates)


def contains_attribution(text: str, answer_type: AnswerType, question_terms: Set[str]) -> bool:
    """Return whether `text` says by whom, or gives a name, when the question asks for that."""
    if answer_type is AnswerType.PERSON:
        return " by " in text
    asks_for_name = not _NAME_REQUEST_TERMS.isdisjoint(question_terms)
    return asks_for_name and _NAME_CUE_PATTERN.search(text) is not None


def compute_definition_overlap(text: str, question_terms: Set[str]) -> float:
    """Return the Jaccard similarity of the question and the phrase that `text` defines, if any."""
    naming = _NAMING_PATTERN.search(text)
    if naming and question_terms <= set(extract_terms(naming[1])):
        return 1
    definition = _DEFINITION_PATTERN.search(text)
    if definition is None:
        return 0
    names = _ALIAS_PATTERN.split(_ASIDE_PATTERN.sub("", text[: definition.start()]))
    subjects = (set(extract_terms(name)) for name in names)
    return max(len(terms & question_terms) / len(terms | question_terms) for terms in subjects)


def contains_phrase(text: str, terms: Set[str]) -> bool:
    """Return whether `text` has all of several `terms` next to each other, in any order."""
    text_terms = extract_terms(text)
    windows = (text_terms[start : start + len(terms)] for start in range(len(text_terms)))
    return len(terms) > 1 and any(set(window) == terms for window in windows)


def is_small_talk(text: str) -> bool:
    """Return whether a speaker talks about themselves or the recording, not about its subject."""
    return _SMALL_TALK_PATTERN.search(text) is not None


def find_variants(missing_terms: Set[str], terms: Set[str]) -> set[str]:
    """Return the `missing_terms` for which `terms` has a synonym or a term of the same root."""
    prefixes = {term[:_PREFIX_LENGTH] for term in terms} if missing_terms else set()
    return {
        term
        for term in missing_terms
        if term[:_PREFIX_LENGTH] in prefixes or not terms.isdisjoint(_SYNONYMS.get(term, ()))
    }
