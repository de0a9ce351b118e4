"""Rule-based splitting of English text into sentences, and tests on single sentences."""

import re

_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")
# Applied after whitespace is collapsed. The lookbehind keeps a run of dots linear in time.
_SENTENCE_END = re.compile(r"""(?<![.!?…])[.!?…]+["'”’)\]]* (?=["'“‘(\[]*(\w))""")
_ABBREVIATION = re.compile(
    r"(?:^|[\s(\"“])(?:Mr|Mrs|Ms|Messrs|Dr|Prof|Sr|Jr|St|Mt|Gen|Col|Capt|Lt|Sgt|Rev|Hon|Gov|Sen"
    r"|vs|cf|viz|approx|[Ff]ig|[Vv]ol|[Cc]h|pp|al)$"
)
_INITIALS = re.compile(r"(?:^|[\s(\"“])(?:[A-HJ-Z]|(?:[A-Za-z]\.)+[A-Za-z])$")
# Words that start a sentence and never continue a name.
_SENTENCE_OPENER = re.compile(r"(?:The|This|That|There|They|It|He|She|We|But|And|So|In|If)\b")
_NUMBER_ABBREVIATION = re.compile(r"\b(?:No|no|c|ca|p|b|d|Jan|Feb|Mar|Apr|Aug|Sept?|Oct|Nov|Dec)$")
_LIST_NUMBER = re.compile(r"\d{1,3}|[IVXL]{1,6}")
_MAX_ABBREVIATION_LENGTH = 12

_MIN_SELF_CONTAINED_WORDS = 4
_OPENING_PUNCTUATION = "\"'“‘([ "
_CONNECTIVE_OPENING = re.compile(
    r"(?:and|but|or|nor|so|yet|then|thus|hence|therefore|however|moreover|furthermore|also|besides?"
    r"|instead|otherwise|nevertheless|nonetheless|meanwhile|likewise|similarly|consequently|again"
    r"|accordingly|conversely|additionally|finally|lastly|secondly|thirdly|still|plus|anyway|nay"
    r"|namely|specifically|interestingly|which|whereas|yes|yeah|okay|ok|well|oh|um|uh|indeed"
    r"|in (?:that|this) (?:way|case|sense)|to take another|now(?! that)|like(?= (?:I|we|you))"
    r"|afterwards?|earlier|later|thereafter|here"
    r"|for (?:example|instance|neither|if|it|he|they|there)"
    r"|in (?:addition|contrast|other words|fact|short|turn|particular)"
    r"|on the (?:other hand|contrary)|as a result|by contrast|at the same time|after all"
    r"|(?:no|next|second|third|fourth|fifth|sixth|rather|like|right|you see)(?=,))\b(?!-)",
    re.IGNORECASE,
)
_REFERRING_OPENING = re.compile(
    r"(?:he|she|they|them|his|her|their|its|this|that|these|those|such|both|neither|another|others"
    r"|the (?:others?|same|rest|second|third|one is|(?:first|next|last) one)"
    r"|(?:one|some|each|all|most|many|none) of "
    r"(?:them|these|those|this|that|it))\b",
    re.IGNORECASE,
)
# Without a comma there is no main clause: the sentence explains the previous one.
_REASON_FRAGMENT = re.compile(r"because\b[^,]*$", re.IGNORECASE)
_IT_OPENING = re.compile(r"it\b", re.IGNORECASE)
# "It is hard to ..." and "It is clear that ..." refer forward, inside the sentence.
_ANTICIPATORY_IT = re.compile(
    r"it(?:(?:['’]s| is| was| would be| takes)(?: [\w-]+){1,3}| seems| turns out) (?:to|that) ",
    re.IGNORECASE,
)
_EARLY_REFERENCE = re.compile(
    r"(?:[\w'’,]+ ){1,3}(?:(?:this|these|he|she|him)\b|(?:that|it|then),|that means)"
    r"(?! (?:world|life|book|episode|video|article))"
)
_BACK_REFERENCE = re.compile(
    r"\b(?:the (?:former|latter|above|aforementioned|foregoing)"
    r"|(?:than|like) (?:that|this)(?=[.,])"
    r"|(?:do|does|did|doing) (?:that|so)(?=[.,])|(?:do|does|did) that is"
    r"|(?:mentioned|said|described|discussed|noted|shown|saw) (?:above|earlier|before|below)"
    r"|these (?:two|three|four|five|six)"
    r"|(?:as|like) (?:I|we|you) (?:have |just )?(?:said|mentioned))\b",
    re.IGNORECASE,
)


def split_sentences(text: str) -> list[str]:
    """Return the sentences of `text` with whitespace collapsed. A blank line ends a sentence."""
    sentences: list[str] = []
    for raw_paragraph in _PARAGRAPH_BREAK.split(text):
        paragraph = " ".join(raw_paragraph.split())
        start = 0
        for match in _SENTENCE_END.finditer(paragraph):
            if _is_sentence_end(paragraph, start, match):
                sentences.append(paragraph[start : match.end() - 1])
                start = match.end()
        if paragraph:
            sentences.append(paragraph[start:])
    return sentences


def _is_sentence_end(paragraph: str, sentence_start: int, match: re.Match[str]) -> bool:
    next_character = match[1]
    if next_character.islower():
        return False
    if match[0] != ". ":
        return True
    if _LIST_NUMBER.fullmatch(paragraph, sentence_start, match.start()):
        return False
    preceding_start = max(sentence_start, match.start() - _MAX_ABBREVIATION_LENGTH)
    preceding_text = paragraph[preceding_start : match.start()]
    if next_character.isdigit() and _NUMBER_ABBREVIATION.search(preceding_text):
        return False
    if _INITIALS.search(preceding_text):
        return _SENTENCE_OPENER.match(paragraph, match.end()) is not None
    return not _ABBREVIATION.search(preceding_text)


def is_self_contained(sentence: str) -> bool:
    """Return whether `sentence` can be understood without the sentences before it."""
    text = sentence.lstrip(_OPENING_PUNCTUATION)
    if text.count(" ") + 1 < _MIN_SELF_CONTAINED_WORDS or text[0].islower():
        return False
    if _IT_OPENING.match(text) and not _ANTICIPATORY_IT.match(text):
        return False
    return not (
        _CONNECTIVE_OPENING.match(text)
        or _REASON_FRAGMENT.match(text)
        or _REFERRING_OPENING.match(text)
        or _EARLY_REFERENCE.match(text)
        or _BACK_REFERENCE.search(text)
    )


def count_words(text: str) -> int:
    return len(text.split())
