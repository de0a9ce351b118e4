"""Analysis of a question: its search words and the kind of answer that it expects."""

import re
from collections.abc import Collection, Iterable, Iterator
from dataclasses import dataclass
from enum import StrEnum
from itertools import pairwise

from tangent.catalog.types import ItemType
from tangent.text.terms import GENERIC_TERMS, convert_word_to_term, split_words
from tangent.text.word_lists import EVERYDAY_WORD_TEXT, STOP_WORDS


class AnswerType(StrEnum):
    DATE = "date"
    QUANTITY = "quantity"
    PERSON = "person"
    PLACE = "place"
    REASON = "reason"
    ADVICE = "advice"
    DESCRIPTION = "description"


FACT_TYPES = {AnswerType.DATE, AnswerType.QUANTITY, AnswerType.PERSON, AnswerType.PLACE}

_UNINFORMATIVE_WORDS = {"a", "the", "of", "is", "what", "who", "i", "me", "my", "do"}

# The first pattern that matches decides.
_ANSWER_TYPE_PATTERNS = {
    AnswerType.DATE: r"^when\b|\bwhen (?:was|did|is|were|do)\b|\bwhen$|\bhow long ago\b"
    r"|\b(?:what|which) (?:year|date|day|time|century|decade|month)",
    AnswerType.QUANTITY: r"\bhow (?:many|much|long|old|far|big|large|tall|high|fast|often|deep)\b"
    r"|\bpercent|\bpopulation\b",
    AnswerType.PERSON: r"^who(?:m|se)?\b(?! (?:is|was|are|were)(?: \S+){1,2}$)"
    r"|\b(?:by|to|with) whom?\b|\bwhom?$",
    AnswerType.PLACE: r"^where\b|\bwhere$|\b(?:what|which) (?:country|city|state|county|continent)",
    AnswerType.REASON: r"^(?:why|how come)\b|\bcaus|\breason",
    AnswerType.ADVICE: r"\bhow to\b|\b(?:do|can|should) i\b|\b(?:tips?|advice|help me)\b|^i\b",
}
# Applied to lower-case words joined by single spaces.
_INSTRUCTION_PATTERN = re.compile(
    r"^(?:(?:hi|hey|hello|please|can you|could you|would you|briefly) )*"
    r"(?:explain|describe|define|summari[sz]e|sum up|outline|compare|discuss|recommend"
    r"|(?:tell|teach|show|give|help|build|make) me(?: understand| learn)?"
    r"|i(?: want| need| would like|'d like) to(?: know| learn| understand)?)\b"
    r"|\b(?:please|thanks|thank you|simply|briefly|eli5|tl dr|for beginners|from scratch"
    r"|in (?:\w+ )?(?:simple|plain|layman's|basic) (?:terms|words|english|language)"
    r"|in (?:more )?(?:detail|depth)|in (?:short|a nutshell|(?:a|one) sentence)"
    r"|like i(?:'m| am) (?:a )?(?:five|5|ten|10|child|kid)(?: years? old)?"
    r"|(?:key|main|big|central) (?:ideas?|points?|takeaways?|lessons?|message|argument)"
    r"|(?:an? )?(?:quick |short |brief )?(?:overview|summary|introduction|intro|explanation"
    r"|definition|basics|examples?) (?:of|to)|(?:learning )?roadmap|takeaways?|an example"
    r"|(?:learn|know|say|teach)(?: us| me)?(?: more)? about|dif+e?rences? between"
    r"|(?:(?<=i )|(?<=to ))(?:(?:deal|cope) with|handle|overcome|get (?:over|rid of))"
    r"|^i(?:'m| am| always| often)* (?:feel|feeling|get|keep)|^what happened to"
    r"|(?:best|good|easiest) ways? to|(?:tips?|advice) (?:for|on|to|about)"
    r"|(?:kinds?|sorts?|types?) of|actually|exactly|basically"
    r"|lately|constantly|easily|all the time|^what time|^how come"
    r"|(?:books?|podcasts?|episodes?|videos?|articles?) (?:about|on)"
    r"|(?<=this )(?:podcast|episode|book|video|article|item))\b"
    r"|(?<=\w) (?:important|famous|known for|worth (?:it|reading|watching|listening to))$"
)
# "How does X work", "what does X mean" and "what did X believe" are all about X.
_TRAILING_VERB_PATTERN = re.compile(
    r"^((?:how|what|why) (?:do|does|did) .+) "
    r"(?:work|mean|matter|believe|teach|argue|discover|achieve)$"
)
_HEALTH_IDIOM_PATTERN = re.compile(r"\b(?:good|bad) for (?:me|you|us)\b")
_YES_NO_PATTERN = re.compile(r"(?:is|are|was|were|does|do|did|will|should|can(?! you)) ")
_COMPARISON_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        r"(.+) (?:vs|versus|compared (?:to|with)|differs? from|different from) (.+)",
        r".*\b(?:compare|contrast|dif+e?rences? between) (.+?) (?:and|with|to) (.+)",
    )
]
_ATTRIBUTION_PATTERN = re.compile(
    r"what (?:do|does|did) (.+) (?:say|think|teach|write|believe) about (.+)"
)
_NO_SUBJECT_PATTERN = re.compile(
    r"(?:(?:hi|hiya|hello|hey|yo|there|good (?:morning|afternoon|evening|night)|thanks|thank you"
    r"|(?:so|very) much|a lot|cheers|ok|okay|cool|great|nice|wow|got it|bye|goodbye|help"
    r"|what's up|(?:how|who|what) are you|what can (?:you do|i ask(?: you)?))(?: |$))+"
    r"|(?:(?:recommend|suggest)(?: me)?|what's|what is) (?:something|a good|any good)"
    r"(?: (?:book|podcast|video|article)s?)?(?: to (?:read|watch|listen to))?"
    r"|what should i (?:read|watch|listen to|learn)(?: next| today)?"
)
_FORMAT_PATTERN = re.compile(r"(?<!this )(?<!the )\b(book|podcast|video)s? (?:about|on)\b")
_REFERENCE_PATTERN = re.compile(
    r"\b(?:it|its|it's|he|him|his|she|her|they|them|their|these|those|this)\b|\b(?:that|there)$"
    r"|\b(?:is|was|does|did|do|about|of) that\b|^(?:and|but|so|what about|how about|what else)\b"
)
_SUBJECTS_BY_TERM = {
    convert_word_to_term(word): subject
    for subject, *words in map(str.split, EVERYDAY_WORD_TEXT.split(","))
    for word in words
}


@dataclass(frozen=True, slots=True)
class Question:
    # Distinct lower-case words that are neither stop words nor instructions.
    search_words: list[str]
    # Stop words that an answer tends to repeat, such as "after" and "between".
    function_words: frozenset[str]
    # Every pair of adjacent words, as terms or stop words.
    word_pairs: frozenset[tuple[str, str]]
    answer_type: AnswerType
    # The format asked for, as in "a book about habits".
    item_type: ItemType | None
    # Whether the question points at something said earlier, as "who founded it?" does.
    has_reference: bool
    expects_yes_or_no: bool


def parse_question(text: str) -> Question:
    normalized = _HEALTH_IDIOM_PATTERN.sub("healthy", _normalize_text(text))
    subject = _INSTRUCTION_PATTERN.sub(" ", _TRAILING_VERB_PATTERN.sub(r"\1", normalized))
    answer_types = (
        answer_type
        for answer_type, pattern in _ANSWER_TYPE_PATTERNS.items()
        if re.search(pattern, normalized)
    )
    format_match = _FORMAT_PATTERN.search(normalized)
    return Question(
        search_words=list(dict.fromkeys(filter(convert_word_to_term, subject.split()))),
        function_words=STOP_WORDS.intersection(subject.split()) - _UNINFORMATIVE_WORDS,
        word_pairs=frozenset(build_word_pairs(normalized.split())),
        answer_type=next(answer_types, AnswerType.DESCRIPTION),
        item_type=ItemType(format_match[1]) if format_match else None,
        has_reference=_REFERENCE_PATTERN.search(normalized) is not None,
        expects_yes_or_no=_YES_NO_PATTERN.match(normalized) is not None,
    )


def split_comparison(text: str) -> tuple[str, ...]:
    """Return the two subjects that `text` compares, or nothing for any other question."""
    normalized = _normalize_text(text)
    matches = (pattern.fullmatch(normalized) for pattern in _COMPARISON_PATTERNS)
    return next((match.groups() for match in matches if match), ())


def split_attribution(text: str) -> tuple[str, ...]:
    """Return X and Y for "What does X say about Y?", or nothing for any other question."""
    match = _ATTRIBUTION_PATTERN.fullmatch(_normalize_text(text))
    return match.groups() if match else ()


def lacks_subject(text: str) -> bool:
    """Return whether `text` only greets, thanks, or asks what there is to explore."""
    return _NO_SUBJECT_PATTERN.fullmatch(_normalize_text(text)) is not None


def replace_everyday_words(text: str) -> str | None:
    """Return `text` with its everyday words replaced by subjects, or None if it has none."""
    words = split_words(text)
    replaced = [_SUBJECTS_BY_TERM.get(convert_word_to_term(word), word) for word in words]
    return " ".join(replaced) if replaced != words else None


def select_specific_terms(terms: Collection[str]) -> set[str]:
    """Return `terms` without the generic ones, unless nothing else is left."""
    return set(terms) - GENERIC_TERMS or set(terms)


def build_word_pairs(words: Iterable[str]) -> Iterator[tuple[str, str]]:
    return pairwise(convert_word_to_term(word) or word for word in words)


def _normalize_text(text: str) -> str:
    return " ".join(split_words(text)).replace("’", "'")
