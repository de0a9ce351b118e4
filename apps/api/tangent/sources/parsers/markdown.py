"""Markdown books and articles. Both are rendered to HTML first, which also reduces inline HTML."""

import re
from urllib.parse import urlsplit

from markdown_it import MarkdownIt

from tangent.catalog.types import ItemType
from tangent.sources.parsers.book_structure import CHAPTER_LABEL, PART_LABEL, select_chapters
from tangent.sources.parsers.documents import Article, Book, Credit
from tangent.sources.parsers.html_divisions import split_at_headings
from tangent.sources.parsers.markup import HEADING_LEVELS, Element, get_text, parse_html
from tangent.sources.parsers.metadata import find_header_fields
from tangent.sources.parsers.sections import split_html_sections
from tangent.sources.parsers.urls import resolve_web_url
from tangent.text.sentences import count_words

_FRONT_MATTER = re.compile(r"\A\s*---[ \t]*\n\w+:.*?\n(?:---|\.\.\.)[ \t]*\n", re.DOTALL)
_BYLINE = re.compile(r"[Bb]y ([A-Z][^\n]{1,60})")
_FIELD_LINE = re.compile(r"(?:title|author|year|source|licen[cs]e): .{1,200}", re.IGNORECASE)
_MIN_BOOK_WORD_COUNT = 12_000
_HEADER_BLOCK_COUNT = 6


def parse_markdown(text: str, default_title: str, item_type: ItemType | None) -> Book | Article:
    """Parse a book or an article. Without `item_type`, chapter headings or length decide."""
    fields = find_header_fields(text)
    root = parse_html(MarkdownIt().enable("table").render(_FRONT_MATTER.sub("", text, count=1)))
    fields = _extract_header(root) | fields
    title = fields.get("title", default_title)
    if item_type is ItemType.BOOK or (item_type is not ItemType.WIKI and _is_book(root, text)):
        return Book(title, fields.get("author"), select_chapters(split_at_headings([root]), title))
    source_url = resolve_web_url(fields.get("source"))
    source_name = urlsplit(source_url).hostname if source_url else fields.get("source")
    credit = Credit(source_name, source_url, fields.get("license"))
    return Article(title, split_html_sections(root), fields.get("author"), credit)


def _extract_header(root: Element) -> dict[str, str]:
    """Remove the title heading, byline and field lines from `root` and return their values."""
    fields = {}
    for index, element in enumerate(root.xpath("body/*")[:_HEADER_BLOCK_COUNT]):
        text = get_text(element)
        if index == 0 and element.tag == "h1" and not CHAPTER_LABEL.match(text):
            fields["title"] = text
        elif index <= 1 and (byline := _BYLINE.fullmatch(text)) and not text.endswith("."):
            fields["author"] = byline[1]
        elif not _FIELD_LINE.fullmatch(text):
            continue
        element.drop_tree()
    return fields


def _is_book(root: Element, text: str) -> bool:
    titles = [get_text(heading) for heading in root.iter(*HEADING_LEVELS)]
    chapter_count = sum(
        bool(CHAPTER_LABEL.match(title) or (PART_LABEL.match(title) and "book" in title.lower()))
        for title in titles
    )
    has_roman_chapters = {"I", "II"} <= {re.split(r"\W", title)[0] for title in titles}
    return chapter_count > 1 or has_roman_chapters or count_words(text) >= _MIN_BOOK_WORD_COUNT
