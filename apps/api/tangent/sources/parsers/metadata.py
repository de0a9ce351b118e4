"""`Title:` and `Author:` fields at the top of a text or Markdown file."""

import re

from tangent.sources.parsers.text import normalize_text

_HEADER_LENGTH = 3000
_FIELD = re.compile(
    r"^[#*_ \t]*(title|author|source|license|licence)[*_]*:[*_]*[ \t]+(\S.*(?:\n {4,}\S.*)?)",
    re.MULTILINE | re.IGNORECASE,
)


def starts_with_header_field(text: str) -> bool:
    return _FIELD.match(text) is not None


def find_header_fields(text: str) -> dict[str, str]:
    """Return the fields by lower-case name, from front matter, headings or plain lines."""
    fields: dict[str, str] = {}
    for name, value in _FIELD.findall(text[:_HEADER_LENGTH]):
        field_name = name.lower().replace("licence", "license")
        fields.setdefault(field_name, normalize_text(value).strip("\"'"))
    return fields
