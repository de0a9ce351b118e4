"""Decoding and normalization of text."""

import re
import unicodedata

from charset_normalizer import from_bytes

from tangent.sources.errors import SourceError

# Control characters, soft hyphens, zero-width spaces, invisible operators and byte order marks.
_INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u2060-\u2064\ufeff\ufffe\uffff\ud800-\udfff]"
)
_LINE_BREAK = re.compile("\r*\n|[\r\x0b\x0c\x85\u2028\u2029]")


def decode_text(content: bytes) -> str:
    """Return `content` as text with LF line endings, plain spaces and no invisible characters."""
    match = from_bytes(content).best()
    if match is None:
        raise SourceError(
            "This file isn't a feed, an EPUB, a text document, a recording or a video."
        )
    text = _LINE_BREAK.sub("\n", str(match)).replace("\N{NO-BREAK SPACE}", " ")
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_text(text: str) -> str:
    """Return `text` on one line, in NFC, with single spaces and no invisible characters."""
    return unicodedata.normalize("NFC", " ".join(_INVISIBLE_CHARACTERS.sub("", text).split()))
