"""Plain-text books, whose headings are recognized by their shape."""

import re
from itertools import dropwhile, pairwise, takewhile
from typing import NamedTuple

from tangent.sources.parsers.book_structure import (
    CHAPTER_LABEL,
    FRAME_TITLE,
    LICENSE_END,
    NON_BODY_TITLE,
    NUMERAL_LABEL,
    PART_LABEL,
    Division,
    find_number_label,
    select_chapters,
)
from tangent.sources.parsers.documents import Book
from tangent.sources.parsers.metadata import find_header_fields, starts_with_header_field
from tangent.sources.parsers.text import normalize_text

_PARAGRAPH = re.compile(r"(\n*)((?:[^\n]+\n?)+)")
_EMPHASIS = re.compile(r"(?<!\w)_([^_]{1,300})_(?!\w)")
_BYLINE = re.compile(
    r"\**(?:(?:The )?Project Gutenberg(?:'s| \w+ of) )?"
    r"(.{1,100}?),?\s+[Bb]y\s+([A-Z][^*\n]{1,60})\**$",
    re.MULTILINE,
)
_MAX_HEADING_LENGTH = 120
_MAX_HEADING_LINE_COUNT = 3
_MAX_WRAPPED_LINE_LENGTH = 200
_PART_LEVEL, _CHAPTER_LEVEL = 1, 2


class _Paragraph(NamedTuple):
    text: str
    line_count: int
    preceding_blank_line_count: int


def parse_text_book(text: str, default_title: str) -> Book:
    fields = find_header_fields(text)
    if "title" not in fields and (byline := _BYLINE.match(text[:500].lstrip())):
        fields = {"title": normalize_text(byline[1]), "author": normalize_text(byline[2])}
    title = fields.get("title", default_title)
    # A leading field would pass for a front matter heading and take the text after it along.
    body = dropwhile(lambda item: starts_with_header_field(item.text), _split_paragraphs(text))
    # The licence has numbered sections of its own, which would pass for the book's headings.
    paragraphs = takewhile(lambda item: not LICENSE_END.match(item.text), body)
    divisions = _mark_contents_entries(_split_at_headings(list(paragraphs)))
    return Book(title, fields.get("author"), select_chapters(divisions, title))


def _split_paragraphs(text: str) -> list[_Paragraph]:
    lines = [line.strip() for line in text.split("\n")]
    # Without hard wrapping, each line is a paragraph even where no blank line follows it.
    long_line_count = sum(len(line) > _MAX_WRAPPED_LINE_LENGTH for line in lines)
    is_unwrapped = long_line_count > lines.count("")
    return [
        _Paragraph(
            _EMPHASIS.sub(r"\1", normalize_text(block)).replace("--", "—"),
            len(block.splitlines()),
            len(blank_lines),
        )
        for blank_lines, block in _PARAGRAPH.findall(("\n\n" if is_unwrapped else "\n").join(lines))
    ]


def _split_at_headings(paragraphs: list[_Paragraph]) -> list[Division]:
    levels = _find_heading_levels(paragraphs)
    divisions = [Division("", 0)]
    for index, paragraph in enumerate(paragraphs):
        if index in levels:
            divisions.append(Division(paragraph.text, levels[index]))
        elif index - 1 in levels and _is_bare_label(divisions[-1].title) and _is_title(paragraph):
            divisions[-1].title += f" {paragraph.text}"
        else:
            divisions[-1].paragraphs.append(paragraph.text)
    return divisions


def _find_heading_levels(paragraphs: list[_Paragraph]) -> dict[int, int]:
    """Map the index of each heading to its level."""
    parts = [index for index, item in enumerate(paragraphs) if _has_label(PART_LABEL, item)]
    titles = {index: item for index, item in enumerate(paragraphs) if _is_title(item)}
    chapters = _find_chapter_headings(paragraphs, titles, parts)
    levels = dict.fromkeys(chapters, _CHAPTER_LEVEL) | dict.fromkeys(parts, _PART_LEVEL)
    for index, item in titles.items():
        is_subtitle = index - 1 in levels and _is_bare_label(paragraphs[index - 1].text)
        if not is_subtitle and (NON_BODY_TITLE.match(item.text) or FRAME_TITLE.match(item.text)):
            levels.setdefault(index, _PART_LEVEL if chapters is parts else _CHAPTER_LEVEL)
    return levels


def _find_chapter_headings(
    paragraphs: list[_Paragraph], titles: dict[int, _Paragraph], parts: list[int]
) -> list[int]:
    """Return the indexes of the headings that follow the book's most explicit convention."""
    labelled = [index for index, item in enumerate(paragraphs) if _has_label(CHAPTER_LABEL, item)]
    if len(labelled) > 1:
        return labelled
    numbered = {index for index, item in titles.items() if NUMERAL_LABEL.match(item.text)}
    divided_part_count = sum(bool(numbered & {index + 1, index + 2}) for index in parts)
    if len(parts) > max(1, 2 * divided_part_count):
        return parts
    if len(numbered) > 1:
        return sorted(numbered)
    body_titles = [pair for pair in titles.items() if not NON_BODY_TITLE.match(pair[1].text)]
    conventions = (
        [index for index, item in body_titles if item.text.isupper()],
        [index for index, item in body_titles if item.preceding_blank_line_count > 1],
    )
    return min(
        (indexes for indexes in conventions if len(indexes) > 1),
        key=lambda indexes: max(
            end - start for start, end in pairwise([0, *indexes, len(paragraphs)])
        ),
        default=[],
    )


def _is_short(paragraph: _Paragraph) -> bool:
    return (
        len(paragraph.text) <= _MAX_HEADING_LENGTH
        and paragraph.line_count <= _MAX_HEADING_LINE_COUNT
    )


def _is_title(paragraph: _Paragraph) -> bool:
    """Return whether `paragraph` is short and is capitalized or unpunctuated, unlike prose."""
    text = paragraph.text
    if not _is_short(paragraph) or not text[:1].isalnum() or text[0].islower():
        return False
    is_title_case = all(not word[0].islower() for word in text.split() if len(word) > 4)
    return text[-1] not in ',;:"”' and (text[-1] not in ".!?" or is_title_case)


def _has_label(label: re.Pattern[str], paragraph: _Paragraph) -> bool:
    """Return whether `paragraph` is a heading like "Chapter 2", not prose that starts so."""
    match = label.match(paragraph.text)
    if match is None or not _is_short(paragraph) or paragraph.text[0].islower():
        return False
    return not paragraph.text[match.end() :].lstrip(" ,")[:1].islower()


def _is_bare_label(title: str) -> bool:
    return find_number_label(title) == title.rstrip(".:")


def _mark_contents_entries(divisions: list[Division]) -> list[Division]:
    """Mark the last line of a table of contents, which would own the text that follows it."""
    last_indexes = {_get_label(division): index for index, division in enumerate(divisions)}
    for index, (previous, division) in enumerate(pairwise(divisions), start=1):
        follows_entry = not previous.paragraphs and previous.level == division.level
        if follows_entry and last_indexes[_get_label(division)] > index:
            division.role = "non_body"
    return divisions


def _get_label(division: Division) -> str:
    return (find_number_label(division.title) or division.title).casefold()
