"""Detection of text that is not about the subject: sponsor reads, greetings and credits."""

import re

from tangent.text.sentences import split_sentences

_SPONSOR = re.compile(
    r"\b(?:sponsor(?:s|ed|ing|ship)?|brought to you by|(?:promo|offer|discount|coupon) code"
    r"|use (?:the |our |my )?code|free trial|\d+ ?(?:%|percent) off|ad choices|ad-free"
    r"|support for (?:this|the) (?:show|podcast|episode)|(?:word|message) from our"
    r"|(?:episode|show|podcast|video) is (?:supported|presented|made possible) by)(?!\w)",
    re.IGNORECASE,
)
_PROMOTION = re.compile(
    r"https?://|www\.|\w\.(?:com|org|net|fm|io|co|tv|dev|ly|me)\b|\bdot com\b|(?<!\w)@\w|\w@\w"
    r"|\b(?:patreon|patrons?|show ?notes|privacy (?:policy|information)|all rights reserved"
    r"|(?:please|to|and|hit) subscribe|subscribe (?:to|on|for|now)|follow (?:us|me)"
    r"|(?:leave|give) us a|rate and review|sign up (?:for|at|to|now|today)|our newsletter"
    r"|links? (?:is |are )?(?:in the description|below)|support (?:the|this|our) (?:show|podcast)"
    r"|learn more (?:at|about (?:our|your))|(?:email|contact|send|text|join|find) us"
    r"|(?:hosted on|produced by|edited by|music by|mixed by|fact-checked by)|become a \w+ member"
    r"|originally (?:aired|published)|click here|check out)\b",
    re.IGNORECASE,
)
_GREETING = re.compile(
    r"^\W*(?:hi|hello|hey|howdy|good (?:morning|afternoon|evening)|goodbye|bye|thanks|welcome)\b"
    r"|\b(?:welcome (?:back|to)|thank you|thanks (?:so much|again|for|to)|my name is"
    r"|(?:I['’]m|I am) your host|you(?:['’]re| are) (?:listening to|watching)|tuning in"
    r"|see you (?:next|in the next|soon|later)|(?:until|till) next (?:time|week)"
    r"|(?:great|good|glad|happy|nice) to (?:be here|have you)|we['’]ll be right back"
    r"|joining (?:me|us))\b",
    re.IGNORECASE,
)


def is_sponsor_text(text: str) -> bool:
    return _SPONSOR.search(text) is not None


def is_boilerplate(sentence: str) -> bool:
    """Return whether `sentence` is an advertisement, a call to action, a credit or a greeting."""
    return any(pattern.search(sentence) for pattern in (_SPONSOR, _PROMOTION, _GREETING))


def extract_content_sentences(text: str) -> list[str]:
    """Return the sentences of a description or article that are not boilerplate."""
    return [sentence for sentence in split_sentences(text) if not is_boilerplate(sentence)]
