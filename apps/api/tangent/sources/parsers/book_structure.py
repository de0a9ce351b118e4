"""Selection of a book's real chapters from its outline, whatever the file format."""

import re
from dataclasses import dataclass, field
from statistics import median
from typing import Literal

from tangent.sources.parsers.documents import Chapter
from tangent.text.sentences import count_words

_ROMAN_NUMERAL = r"(?-i:(?=[IVXLC])C{0,3}(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3})(?<=[IVXLC]))"
_NUMBER_WORD = (
    r"(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen(?:th)?"
    r"|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-\w+)?"
    r"|first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf)th|last)"
)
_NUMBER = rf"(?:\d{{1,3}}|[ivxlc]+|(?:the )?{_NUMBER_WORD})\b"
_CHAPTER_WORD = (
    r"(?:chapter|chap\.|letter|lecture|lesson|stave|canto|essay|kapitel|chapitre|cap[ií]tulo)"
)
_PART_WORD = r"(?:part|book|volume|section|act)"
CHAPTER_LABEL = re.compile(rf"{_CHAPTER_WORD} {_NUMBER}", re.IGNORECASE)
PART_LABEL = re.compile(
    rf"{_PART_WORD} {_NUMBER}|(?:the )?{_NUMBER_WORD} {_PART_WORD}\b", re.IGNORECASE
)
NUMERAL_LABEL = re.compile(rf"(?:\d{{1,3}}|{_ROMAN_NUMERAL})(?=$|[.:)](?!\d)| (?![a-z]))")
NON_BODY_TITLE = re.compile(
    r"(?:the |a |an )?(?:\w+['’]s? )?(?:"
    r"(?:cover|title ?page|half[ -]?title(?: ?page)?|(?:table of )?contents|dedication|epigraph"
    r"|imprint|colophon|(?:un)?copyright(?: page| notice)?|licen[cs]e|index|glossary|errata"
    r"|(?:foot|end|bibliographical )?notes?|(?:selected )?bibliography|references|further reading"
    r"|acknowledge?ments?|(?:list of )?illustrations|advertisements?|credits|afterword)\W*$"
    r"|(?:preface|foreword|introduction(?! to (?!th))|appendix|appendices|also by|praise for"
    r"|about (?:the|this) (?:author|book|translator|publisher)|note on the)\b"
    r"|(?:title|author|year|translator|language): |.{0,40}project gutenberg)",
    re.IGNORECASE,
)
FRAME_TITLE = re.compile(r"(?:the )?(?:prologue|epilogue|conclusion)\b", re.IGNORECASE)
LICENSE_START = re.compile(
    r"\*{3} ?START OF TH(?:E|IS) PROJECT GUTENBERG|\*END\*? ?THE SMALL PRINT", re.IGNORECASE
)
LICENSE_END = re.compile(r"(?:\*{3} ?)?END OF (?:TH(?:E|IS) )?PROJECT GUTENBERG", re.IGNORECASE)
# Footnotes, editors' bracketed commentary, illustration captions and ornaments.
_APPARATUS = re.compile(r"\[\^?\d+\].*|\[.*\]\.?|\W*|(?:THE END|FINIS)\.?")
_FOOTNOTE_MARKER = re.compile(r" ?\[\^?\d+\]")

_MAX_TITLE_PAGE_WORD_COUNT = 150
_MIN_MEAN_CHAPTER_WORD_COUNT = 300
_UNTITLED_PART_WORD_COUNT = 3000


@dataclass(slots=True)
class Division:
    """A heading with the paragraphs up to the next heading. A lower `level` is further out."""

    title: str
    level: int
    paragraphs: list[str] = field(default_factory=list)
    # What the file itself declares the division to be.
    role: Literal["body", "non_body"] | None = None
    children: list["Division"] = field(default_factory=list)

    def list_paragraphs(self) -> list[str]:
        nested = (text for child in self.children for text in child.list_paragraphs())
        return [*self.paragraphs, *nested]

    def count_words(self) -> int:
        return sum(map(count_words, self.list_paragraphs()))


def select_chapters(divisions: list[Division], book_title: str) -> list[Chapter]:
    """Return the body chapters. The first of `divisions` is the text before any heading."""
    preamble, *headed_divisions = _remove_license_text(divisions)
    roots = _build_tree(headed_divisions)
    candidates = [
        division for division in _expand_containers(roots, book_title) if division.count_words()
    ]
    body = _select_numbered(candidates) or _select_unnumbered(candidates, book_title)
    chapters = [_build_chapter(division.title, division.list_paragraphs()) for division in body]
    if sum(division.count_words() for division in body) < preamble.count_words() / 4:
        chapters = _split_evenly(preamble.paragraphs, book_title) + chapters
    return [chapter for chapter in chapters if chapter.text]


def find_number_label(title: str) -> str | None:
    """Return the "Chapter 2", "Book II" or "2" that `title` starts with."""
    matches = (label.match(title) for label in (CHAPTER_LABEL, PART_LABEL, NUMERAL_LABEL))
    return next((match[0] for match in matches if match), None)


def _remove_license_text(divisions: list[Division]) -> list[Division]:
    """Keep the text between Project Gutenberg's start and end markers, where they exist."""
    result: list[Division] = []
    for division in divisions:
        result.append(Division(division.title, division.level, role=division.role))
        for paragraph in division.paragraphs:
            if LICENSE_END.match(paragraph):
                return result
            if LICENSE_START.match(paragraph):
                result = [Division("", 0)]
            else:
                result[-1].paragraphs.append(paragraph)
    return result


def _build_tree(divisions: list[Division]) -> list[Division]:
    roots: list[Division] = []
    ancestors: list[Division] = []
    for division in divisions:
        while ancestors and not _can_contain(ancestors[-1], division):
            ancestors.pop()
        (ancestors[-1].children if ancestors else roots).append(division)
        ancestors.append(division)
    return roots


def _can_contain(parent: Division, child: Division) -> bool:
    are_chapters = CHAPTER_LABEL.match(parent.title) and CHAPTER_LABEL.match(child.title)
    return parent.level < child.level and not are_chapters


def _expand_containers(siblings: list[Division], book_title: str) -> list[Division]:
    """Replace each part, volume or title heading with the chapters that it contains."""
    body_count = sum(_is_body(sibling, book_title) for sibling in siblings)
    result = []
    for division in siblings:
        is_whole_book = body_count == 1 and _is_body(division, book_title)
        if _is_container(division, is_whole_book or _is_same_title(division.title, book_title)):
            result += _expand_containers(division.children, book_title)
        else:
            result.append(division)
    return result


def _is_container(division: Division, is_whole_book: bool) -> bool:
    children = division.children
    if not children or division.role == "body" or CHAPTER_LABEL.match(division.title):
        return False
    if any(_is_chapter_or_part(child) for child in children):
        return True
    if PART_LABEL.match(division.title):
        has_titles = not all(NUMERAL_LABEL.fullmatch(child.title.rstrip(".")) for child in children)
        return has_titles or division.count_words() / len(children) >= _MIN_MEAN_CHAPTER_WORD_COUNT
    return is_whole_book or "contents" in division.title.lower()


def _is_chapter_or_part(division: Division) -> bool:
    if division.role:
        return division.role == "body"
    return bool(CHAPTER_LABEL.match(division.title) or PART_LABEL.match(division.title))


def _select_unnumbered(candidates: list[Division], book_title: str) -> list[Division]:
    """Return the body divisions, without those as short as a byline or a contents entry."""
    body = [division for division in candidates if _is_body(division, book_title)]
    word_counts = [division.count_words() for division in body]
    min_word_count = min(_MAX_TITLE_PAGE_WORD_COUNT, median(word_counts or [0]) / 8)
    return [
        division
        for division, word_count in zip(body, word_counts, strict=True)
        if division.role or word_count >= min_word_count
    ]


def _select_numbered(candidates: list[Division]) -> list[Division]:
    """Return the numbered chapters when they make up most of the book, and otherwise nothing."""
    indexes = [
        index
        for index, division in enumerate(candidates)
        if find_number_label(division.title) and division.role != "non_body"
    ]
    numbered_word_count = sum(candidates[index].count_words() for index in indexes)
    body_word_count = sum(item.count_words() for item in candidates if not _is_non_body(item))
    if len(indexes) < 2 or numbered_word_count < body_word_count / 2:
        return []
    chapters: list[Division] = []
    for index, division in enumerate(candidates):
        if _is_non_body(division):
            continue
        if find_number_label(division.title) or FRAME_TITLE.match(division.title) or division.role:
            chapters.append(division)
        elif indexes[0] < index < indexes[-1]:
            chapters[-1].children.append(division)
    return chapters


def _is_non_body(division: Division) -> bool:
    if division.role:
        return division.role == "non_body"
    return not find_number_label(division.title) and bool(NON_BODY_TITLE.match(division.title))


def _is_body(division: Division, book_title: str) -> bool:
    is_title_page = (
        _is_same_title(division.title, book_title) or division.title.lower().startswith("by ")
    ) and division.count_words() <= _MAX_TITLE_PAGE_WORD_COUNT
    return not is_title_page and not _is_non_body(division)


def _is_same_title(title: str, book_title: str) -> bool:
    return title.casefold().removeprefix("title: ").strip(" .") == book_title.casefold().strip(" .")


def _build_chapter(title: str, paragraphs: list[str]) -> Chapter:
    texts = (
        _FOOTNOTE_MARKER.sub("", text) for text in paragraphs if not _APPARATUS.fullmatch(text)
    )
    return Chapter(_FOOTNOTE_MARKER.sub("", title), "\n\n".join(texts))


def _split_evenly(paragraphs: list[str], book_title: str) -> list[Chapter]:
    """Split text that has no headings into parts of about equal length."""
    parts: list[list[str]] = [[]]
    word_count = 0
    for paragraph in paragraphs:
        if word_count >= _UNTITLED_PART_WORD_COUNT:
            parts.append([])
            word_count = 0
        parts[-1].append(paragraph)
        word_count += count_words(paragraph)
    if len(parts) == 1:
        return [_build_chapter(book_title, parts[0])]
    return [_build_chapter(f"Part {number}", part) for number, part in enumerate(parts, start=1)]
