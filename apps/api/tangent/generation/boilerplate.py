"""Detection of text that is not about the subject: sponsor reads, greetings and credits."""

import re
from collections.abc import Sequence
from itertools import takewhile

from tangent.text.sentences import split_sentences
from tangent.text.terms import extract_terms

_SPONSOR = re.compile(
    r"\b(?:sponsor(?:s|ed|ing|ship)?|brought to you by|(?:promo|offer|discount|coupon) code"
    r"|use (?:the |our |my )?code|free trial|\d+ ?(?:%|percent) off|ad choices|ad-free"
    r"|support for (?:this|the) (?:show|podcast|episode)|(?:word|message) from our"
    r"|(?:episode|show|podcast|video) is (?:supported|presented|made possible) by)(?!\w)",
    re.IGNORECASE,
)
_PROMOTION = re.compile(
    r"https?://|www\.|\w\.(?:com|org|net|fm|io|co|tv|dev|ly|me)\b|\bdot com\b|(?<!\w)@\w|\w@\w"
    r"|^\[.*\]\.?$|\b(?:stay tuned|wherever you (?:get|find|listen))\b"
    r"|^\W*\d{1,2}:\d\d|\b(?:podcast (?:player|app) of|your (?:favorite )?podcast (?:player|app))"
    r"|\b(?:patreon|(?:our|my) patrons|show ?notes|privacy (?:policy|information)"
    r"|all rights reserved|(?:leave|put) a link|follow (?:us|me)"
    r"|(?:please|to|and|hit) subscribe|subscribe (?:to|on|for|now)"
    r"|(?:leave|give) us a|rate and review|sign up (?:for|at|to|now|today)|our newsletter"
    r"|links? (?:is |are )?(?:in the description|below)|support (?:the|this|our) (?:show|podcast)"
    r"|learn more (?:at|about (?:our|your))|(?:email|contact|send|text|join|find) us"
    r"|(?:hosted on|(?:produced|edited|music|mixed|fact-checked) by) (?-i:[A-Z])\w*"
    r"|become a \w+ member|originally aired|click here|check out|find me (?:on|at)"
    r"|(?:connect|us) on social media|part of the show|(?:a|our|my) (?:\w+ )?website (?:you|at))\b",
    re.IGNORECASE,
)
_GREETING = re.compile(
    r"^\W*(?:hi|hello|hey|howdy|good (?:morning|afternoon|evening)|goodbye|bye|thanks|welcome)\b"
    r"|\b(?:welcome (?:back|to)|thank you|thanks (?:so much|again|for)|my name is|tuning in"
    r"|your (?:co-?)?hosts?|(?:another|this) episode of"
    r"|you(?:['’]re| are) (?:listening to|watching)"
    r"|see you (?:next|in the next|soon|later)|(?:until|till) next (?:time|week)"
    r"|(?:great|good|glad|happy|nice) to (?:be here|have you)|we['’]ll be right back"
    r"|joining (?:me|us))\b",
    re.IGNORECASE,
)
_SPONSOR_NAME = re.compile(r"(?:\bby|\bfrom|[Ss]ponsors?,?(?: is)?)((?: [A-Z][\w'’-]*)+)")
_NON_CONTENT_TITLE = re.compile(
    r"\W*(?:sponsor|ads?\b|advert|brought to you|commercial|promo\b|outro|credits|thanks|patreon)",
    re.IGNORECASE,
)
# A sponsor read continues while its name or a call to action recurs within this many sentences.
_MAX_SPONSOR_GAP = 8
_MIN_SPONSOR_READ_LENGTH = 3
_MAX_SPONSOR_READ_LENGTH = 40


def is_boilerplate(sentence: str) -> bool:
    """Return whether `sentence` is an advertisement, a call to action, a credit or a greeting."""
    return any(pattern.search(sentence) for pattern in (_SPONSOR, _PROMOTION, _GREETING))


def is_non_content_title(chapter_title: str) -> bool:
    """Return whether a publisher's chapter is an advertisement or the closing credits."""
    return _NON_CONTENT_TITLE.match(chapter_title) is not None


def find_boilerplate_indexes(sentences: Sequence[str]) -> set[int]:
    """Return the indexes of boilerplate in a transcript, whole sponsor reads included."""
    indexes = {index for index, sentence in enumerate(sentences) if is_boilerplate(sentence)}
    read_end = 0
    for index in sorted(indexes):
        if index >= read_end and _SPONSOR.search(sentences[index]):
            read_end = _find_sponsor_read_end(sentences, index)
            indexes.update(range(index, read_end))
    return indexes


def _find_sponsor_read_end(sentences: Sequence[str], start: int) -> int:
    name_terms = set(extract_terms(" ".join(_SPONSOR_NAME.findall(sentences[start]))))
    last_index = start
    for index in range(start + 1, min(len(sentences), start + _MAX_SPONSOR_READ_LENGTH)):
        if index - last_index > _MAX_SPONSOR_GAP:
            break
        sentence = sentences[index]
        if (
            not name_terms.isdisjoint(extract_terms(sentence))
            or _PROMOTION.search(sentence)
            or _SPONSOR.search(sentence)
        ):
            last_index = index
    return last_index + 1 if last_index > start else start + _MIN_SPONSOR_READ_LENGTH


def extract_content_sentences(text: str) -> list[str]:
    """Return the sentences of `text` without boilerplate. A sponsor read ends its paragraph."""
    return [
        sentence
        for paragraph in text.split("\n\n")
        for sentence in takewhile(lambda s: not _SPONSOR.search(s), split_sentences(paragraph))
        if not is_boilerplate(sentence)
    ]
