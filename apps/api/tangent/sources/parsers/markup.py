"""Tolerant XML and HTML parsing that never loads a DTD or an external entity."""

import re
from collections.abc import Iterator
from html import unescape
from html.entities import html5
from typing import TypeAlias

import lxml.html
from lxml import etree

from tangent.sources.errors import SourceError
from tangent.sources.parsers.text import normalize_text

Element: TypeAlias = lxml.html.HtmlElement

HEADING_LEVELS = {f"h{level}": level for level in range(1, 7)}
BLOCK_TAGS = frozenset(HEADING_LEVELS) | {
    "address", "article", "aside", "blockquote", "body", "center", "dd", "details", "div", "dl",
    "dt", "figcaption", "figure", "footer", "header", "hgroup", "hr", "li", "main", "nav", "ol",
    "p", "pre", "section", "table", "tbody", "td", "tfoot", "th", "thead", "tr", "ul",
}  # fmt: skip
_NON_TEXT_TAGS = (
    "audio", "button", "form", "iframe", "noscript", "object", "script", "style", "svg",
    "template", "video",
)  # fmt: skip

_XML_DECLARATION = re.compile(r"<\?xml\s[^>]*>")
# The content of a text element that holds unescaped HTML, which is often not well-formed.
_UNESCAPED_HTML = (
    r"(?P<start_tag><(?P<tag>title|description|content:encoded|itunes:summary|itunes:subtitle)>)"
    r"(?P<html>[^<]*+(?:<(?!/?(?P=tag)\b|/?item\b|!\[CDATA\[)[^<]*+)++)(?=</(?P=tag)>)"
)
_XML_FAULT = re.compile(
    r"(?P<verbatim><!\[CDATA\[.*?(?:\]\]>|\Z)|<!--.*?(?:-->|\Z))"
    rf"|{_UNESCAPED_HTML}"
    r"|&(?:(?P<entity>\w{1,32};)|#(?P<decimal>\d{1,7});|#[xX](?P<hexadecimal>[\da-fA-F]{1,6});)?"
    r"|<(?![A-Za-z_/!?])",
    re.DOTALL,
)
_SELF_CLOSING_TAG = re.compile(r"<(?!br\b)([a-zA-Z][\w:]*+)([^<>]*)/>")


def parse_xml(text: str) -> Element:
    """Return the root element, after repairing the faults that real feeds have."""
    document = _XML_DECLARATION.sub("", text[max(text.find("<"), 0) :], count=1)
    parser = etree.XMLParser(
        recover=True,
        resolve_entities=False,
        no_network=True,
        remove_comments=True,
        remove_pis=True,
    )
    try:
        root = etree.fromstring(_XML_FAULT.sub(_repair_fault, document).encode(), parser)
    except etree.XMLSyntaxError:
        root = None
    if root is None:
        raise SourceError("This file's XML is too damaged to read.")
    return root


def _repair_fault(match: re.Match[str]) -> str:
    if match["verbatim"]:
        return match["verbatim"]
    if match["html"]:
        return f"{match['start_tag']}{_XML_FAULT.sub(_repair_fault, _escape_tags(match['html']))}"
    if match["decimal"] or match["hexadecimal"]:
        return _escape_code_point(match[0])
    if match["entity"] in html5:
        return "".join(f"&#{ord(character)};" for character in html5[match["entity"]])
    # Any other entity, one that a DTD declares included, stays literal text.
    return "&lt;" if match[0] == "<" else f"&amp;{match[0][1:]}"


def _escape_tags(html: str) -> str:
    return html.replace("<", "&lt;")


def _escape_code_point(reference: str) -> str:
    """Apply HTML's rules: Windows-1252 for 128 to 159, and nothing for control characters."""
    return "".join(f"&#{ord(character)};" for character in unescape(reference))


def get_local_name(element: Element) -> str:
    """Return the lower-case tag of `element` without its namespace or prefix."""
    return str(element.tag).rpartition("}")[2].rpartition(":")[2].lower()


def find_descendants(root: Element, local_name: str) -> list[Element]:
    return [element for element in root.iter("*") if get_local_name(element) == local_name]


def get_text(element: Element) -> str:
    return normalize_text("".join(element.itertext()))


def parse_html(html: str) -> Element:
    """Return the `html` element of an HTML or XHTML document or fragment, without scripts."""
    # An HTML parser would leave XHTML's <title/> or <a/> open until the end of the document.
    html = _SELF_CLOSING_TAG.sub(r"<\1\2></\1>", _XML_DECLARATION.sub("", html, count=1))
    parser = lxml.html.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    root = etree.fromstring(html.encode(errors="replace") or b" ", parser)
    if root is None:
        return parser.makeelement("html")
    etree.strip_elements(root, *_NON_TEXT_TAGS, with_tail=False)
    return root


def iterate_paragraphs(root: Element, line_break: str = " ") -> Iterator[str | Element]:
    """Yield, in document order, each element as it opens and each paragraph as it ends."""
    pieces: list[str] = []
    walker = etree.iterwalk(root, events=("start", "end"))
    for event, element in walker:
        if element.tag in BLOCK_TAGS or element is root:
            yield from filter(None, map(normalize_text, "".join(pieces).split("\n")))
            pieces.clear()
        if event == "end":
            pieces.append((element.tail or "").replace("\n", " "))
        elif element.tag == "head":
            walker.skip_subtree()
        else:
            yield element
            text = (element.text or "").replace("\n", " ")
            pieces.append(line_break if element.tag == "br" else text)


def convert_html_to_text(html: str) -> str:
    """Return the text of show notes, in HTML or plain, with blank lines between paragraphs."""
    if not re.search(r"<(?:p|br|li|div)\b", html, re.IGNORECASE):
        html = html.replace("\n", "<br>")
    parts = iterate_paragraphs(parse_html(f"<div>{html}</div>"), line_break="\n")
    return "\n\n".join(part for part in parts if isinstance(part, str))
