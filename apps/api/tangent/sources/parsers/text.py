"""Decoding and normalization of text."""

import re
import unicodedata

from charset_normalizer import from_bytes
from charset_normalizer.utils import any_specified_encoding

from tangent.sources.errors import SourceError

# Control characters, soft hyphens, zero-width spaces, invisible operators and byte order marks.
_INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u2060-\u2064\ufeff\ufffe\uffff\ud800-\udfff]"
)
# Among all code pages, short Windows-1252 text is often taken for another one and misread.
_ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252"]
_LINE_BREAK = re.compile("\r*\n|[\r\x0b\x0c\x85\u2028\u2029]")


def decode_text(content: bytes) -> str:
    """Return `content` as text with LF line endings, plain spaces and no invisible characters."""
    match = from_bytes(
        content, cp_isolation=[*_ENCODINGS, any_specified_encoding(content) or "utf_8"]
    ).best()
    if match is None:
        raise SourceError(
            "This file isn't audio, video, an EPUB or readable text. Save text as UTF-8."
        )
    text = _LINE_BREAK.sub("\n", str(match)).replace("\N{NO-BREAK SPACE}", " ")
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_text(text: str) -> str:
    """Return `text` on one line, in NFC, with single spaces and no invisible characters."""
    return unicodedata.normalize("NFC", " ".join(_INVISIBLE_CHARACTERS.sub("", text).split()))
