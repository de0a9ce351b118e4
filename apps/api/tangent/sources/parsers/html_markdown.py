"""Conversion of HTML to Markdown that contains no HTML and no images."""

import re
from collections.abc import Iterator
from textwrap import indent
from urllib.parse import quote

from tangent.sources.parsers.formulas import convert_mathml_to_text, format_script
from tangent.sources.parsers.markup import BLOCK_TAGS, HEADING_LEVELS, Element, get_text
from tangent.sources.parsers.text import normalize_text

_INLINE_SYNTAX = re.compile(r"[\\`*\[\]|]|<(?=\S)|(?<![^\W_])_|_(?![^\W_])|&(?=#?\w+;)|~(?=~)")
_BLOCK_SYNTAX = re.compile(r"^(?:\d+(?=[.)](?: |$))|(?=[#>]|[-+=]+(?: |$)))")
# Brackets and separators that remain where a pronunciation or a citation was removed.
_EMPTY_BRACKETS = re.compile(r" \([ ,;]*\)|(?<=\()(?: ?[,;])+ ?")
_EMPHASIS_MARKERS = {"b": "**", "strong": "**", "i": "*", "em": "*"}
_MAX_TABLE_COLUMN_COUNT = 6


def escape_markdown(text: str) -> str:
    """Return a paragraph of plain text as Markdown that renders as that text."""
    return _escape_block_syntax(_escape_inline_syntax(text))


def iterate_blocks(parent: Element) -> Iterator[str | Element]:
    """Yield each heading of `parent` as an element, and each other block as Markdown."""
    pieces = [_escape_inline_syntax(parent.text or "")]
    for child in parent.iterchildren("*"):
        if child.tag in BLOCK_TAGS:
            yield from _build_paragraph(pieces)
            pieces = []
            yield from _convert_block(child)
        else:
            pieces.append(_convert_inline(child))
        pieces.append(_escape_inline_syntax(child.tail or ""))
    yield from _build_paragraph(pieces)


def _build_paragraph(pieces: list[str]) -> Iterator[str]:
    if text := _EMPTY_BRACKETS.sub("", normalize_text("".join(pieces))):
        yield _escape_block_syntax(text)


def _convert_block(element: Element) -> Iterator[str | Element]:
    if element.tag in HEADING_LEVELS:
        yield element
    elif element.tag in ("ul", "ol"):
        yield _convert_list(element)
    elif element.tag == "blockquote":
        yield indent(_join_blocks(element, "\n\n"), "> ", lambda _: True)
    elif element.tag == "pre":
        code = element.text_content().strip("\n")
        fence = "`" * max(3, _measure_longest_backtick_run(code) + 1)
        yield f"{fence}\n{code}\n{fence}"
    elif element.tag == "table":
        yield _convert_table(element)
    else:
        yield from iterate_blocks(element)


def _join_blocks(element: Element, separator: str) -> str:
    blocks = (
        block if isinstance(block, str) else escape_markdown(get_text(block))
        for block in iterate_blocks(element)
    )
    return separator.join(filter(None, blocks))


def _convert_list(element: Element) -> str:
    texts = filter(None, (_join_blocks(item, "\n") for item in element.iterchildren("li")))
    lines = []
    for number, text in enumerate(texts, start=1):
        marker = f"{number}. " if element.tag == "ol" else "- "
        lines.append(marker + indent(text, " " * len(marker)).lstrip())
    return "\n".join(lines)


def _convert_table(table: Element) -> str:
    """Return a Markdown table, or nothing for one that is irregular or too wide for a phone."""
    rows = [
        [normalize_text(_convert_children(cell)) for cell in row.iterchildren("th", "td")]
        for row in table.xpath("tr | */tr")
    ]
    column_counts = {len(row) for row in rows}
    if len(rows) < 2 or len(column_counts) > 1 or not 1 < len(rows[0]) <= _MAX_TABLE_COLUMN_COUNT:
        return ""
    rows.insert(1, ["---"] * len(rows[0]))
    return "\n".join(f"| {' | '.join(row)} |" for row in rows)


def _convert_inline(element: Element) -> str:
    if element.tag == "math":
        return _escape_inline_syntax(convert_mathml_to_text(element))
    if element.tag in ("sup", "sub"):
        operator = "^" if element.tag == "sup" else "_"
        return _escape_inline_syntax(format_script(_get_script_text(element), operator))
    if element.tag == "code" and (code := get_text(element)):
        ticks = "`" * (_measure_longest_backtick_run(code) + 1)
        return f"{ticks} {code} {ticks}" if "`" in code else f"`{code}`"
    text = _convert_children(element)
    if element.tag == "br" or element.tag in BLOCK_TAGS:
        return f" {text} "
    href = element.get("href", "")
    if element.tag == "a" and href.startswith(("http://", "https://")) and text.strip():
        return f"[{text}]({quote(href, safe=':/?#@!$&+,;=%')})"
    marker = _EMPHASIS_MARKERS.get(element.tag)
    # Markdown ignores emphasis markers next to punctuation, which would show as asterisks.
    if marker and "*" not in text and text[:1].isalnum() and text[-1].isalnum():
        return f"{marker}{text}{marker}"
    return text


def _get_script_text(element: Element) -> str:
    for nested in element.xpath(".//sup"):
        nested.text = "^" + (nested.text or "")
    return get_text(element)


def _convert_children(element: Element) -> str:
    return _escape_inline_syntax(element.text or "") + "".join(
        _convert_inline(child) + _escape_inline_syntax(child.tail or "")
        for child in element.iterchildren("*")
    )


def _escape_inline_syntax(text: str) -> str:
    return _INLINE_SYNTAX.sub(r"\\\g<0>", text)


def _escape_block_syntax(text: str) -> str:
    return _BLOCK_SYNTAX.sub(r"\g<0>\\", text)


def _measure_longest_backtick_run(text: str) -> int:
    return max(map(len, re.findall("`+", text)), default=0)
