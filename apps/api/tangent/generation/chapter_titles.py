"""Titles of a lens's chapters, which the app numbers itself."""

import re
from collections.abc import Sequence

_NUMBER_PREFIX = re.compile(
    r"(?:(?i:chapter|book|part) )?(?:\d{1,3}|[IVXLC]+)(?:[.:]? [-–—] |[.:]? )(?=\S)"
)
_NUMBER_ONLY = re.compile(r"(?:(?i:chapter|book|part) )?(?:\d+|[IVXLC]+)\.?")
_WORD = re.compile(r"[^\W\d_]+(?:['’][^\W\d_]+)?")
_ROMAN_NUMERAL = re.compile(r"X{0,3}(?:IX|IV|V?I{0,3})")
_MINOR_WORDS = {
    "a", "an", "and", "as", "at", "but", "by", "for", "in", "of", "on", "or", "the", "to", "with",
}  # fmt: skip


def format_chapter_titles(titles: Sequence[str | None]) -> list[str]:
    """Remove the numbering if most `titles` have one, and convert upper case to title case."""
    names = [title or f"Chapter {number}" for number, title in enumerate(titles, 1)]
    prefixes = [_NUMBER_PREFIX.match(name) for name in names]
    if sum(map(bool, prefixes)) > max(1, len(names) / 2):
        names = [
            name[prefix.end() :] if prefix else name
            for name, prefix in zip(names, prefixes, strict=True)
        ]
    # A single upper-case title among others is more likely an acronym.
    if sum(name.isupper() for name in names) > len(names) / 2:
        names = [_WORD.sub(_convert_word_case, name) if name.isupper() else name for name in names]
    return names


def is_descriptive_title(title: str) -> bool:
    """Return False for a title that is only a number, such as "Book IV"."""
    return _NUMBER_ONLY.fullmatch(title) is None


def _convert_word_case(match: re.Match[str]) -> str:
    word = match[0]
    if _ROMAN_NUMERAL.fullmatch(word):
        return word
    return word.lower() if match.start() and word.lower() in _MINOR_WORDS else word.capitalize()
