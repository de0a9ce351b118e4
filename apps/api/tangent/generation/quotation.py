"""Presentation of source sentences as quotations."""

import re
from collections.abc import Iterable

from tangent.generation.analysis import has_terminal_punctuation
from tangent.generation.selection import Passage

_DOUBLE_QUOTE = re.compile('["“”]')
_SINGLE_QUOTES = str.maketrans('"“”', "'‘’")


def quote_passages(passages: Iterable[Passage], separator: str = " ") -> str:
    """Join `passages`, each in quotation marks."""
    return separator.join(quote_text(" ".join(s.text for s in passage)) for passage in passages)


def quote_text(text: str) -> str:
    """Put `text` in double quotation marks; its own become single, and a fragment gets "…"."""
    if text[0] in '"“' and text[-1] in '"”' and not _DOUBLE_QUOTE.search(text[1:-1]):
        text = text[1:-1]
    prefix = "…" if text[:1].islower() else ""
    suffix = "" if has_terminal_punctuation(text) or text.endswith("…") else "…"
    return f"“{prefix}{text.translate(_SINGLE_QUOTES)}{suffix}”"
