import pytest

from tangent.catalog.types import ItemType
from tangent.sources.errors import SizeLimitError, SourceError
from tangent.sources.parsers import epub_archive
from tangent.sources.parsers.detection import parse_document
from tests.sources.builders import PROSE, build_epub, parse_case, parse_text

PARAGRAPH = f"<p>{PROSE}</p>"


def list_titles(book):
    return [chapter.title for chapter in book.chapters]


def build_link(href, title, children=""):
    return f'<li><a href="{href}">{title}</a><ol>{children}</ol></li>'


def join_sections(*headings):
    return "\n\n".join(f"{heading}\n\n{PROSE}" for heading in headings)


def test_broken_manifest_paths():
    book = parse_case("book-manifest-paths.epub")

    assert (book.title, book.author) == ("Notes on Gardens", "Example Author")
    assert list_titles(book) == ["Soil", "Rain Water"]


def test_epub_chapters_follow_the_contents_across_files():
    documents = {
        "a.xhtml": '<h2 id="oil">Oil</h2><p>First.</p><a id="wick"/><h2>Wick</h2><p>Second.</p>',
        "b.xhtml": "<p>Third.</p>",
    }
    toc = build_link("a.xhtml#oil", "Oil") + build_link("A.xhtml#wick", "Wick")

    chapters = parse_document(build_epub(documents, toc)).chapters

    assert [(chapter.title, chapter.text) for chapter in chapters] == [
        ("Oil", "First."),
        ("Wick", "Second.\n\nThird."),
    ]


def test_epub_parts_are_replaced_by_their_chapters():
    documents = {f"{name}.xhtml": PARAGRAPH for name in ("preface", "part", "oil", "wick", "index")}
    chapter_links = build_link("oil.xhtml", "Oil") + build_link("wick.xhtml", "Wick")
    toc = (
        build_link("preface.xhtml", "Translator’s Preface")
        + build_link("part.xhtml", "Part One", chapter_links)
        + build_link("index.xhtml", "Index")
    )

    assert list_titles(parse_document(build_epub(documents, toc))) == ["Oil", "Wick"]


def test_epub_chapters_under_a_half_title_are_kept():
    chapter = '<section epub:type="chapter"><hgroup><h2>I</h2><p>Oil</p></hgroup><p>Text.</section>'
    documents = {
        "t.xhtml": '<section epub:type="halftitlepage"/>',
        "a.xhtml": chapter,
        "b.xhtml": chapter,
    }
    links = build_link("a.xhtml", "I: Oil") + build_link("b.xhtml", "II: Wick")

    book = parse_document(build_epub(documents, build_link("t.xhtml", "Lamp", links)))

    assert [(c.title, c.text) for c in book.chapters] == [
        ("I: Oil", "Text."),
        ("II: Wick", "Text."),
    ]


def test_epub_without_contents_is_split_at_headings():
    body = f"<h1>The Lamp</h1><h2>Oil</h2>{PARAGRAPH}<h3>Storage</h3>{PARAGRAPH}<h2>Wick</h2>"

    book = parse_document(build_epub({"a.xhtml": body + PARAGRAPH}))

    assert list_titles(book) == ["Oil", "Wick"]


def test_epub_note_markers_and_licence_are_not_text():
    body = (
        '<h2>Oil</h2><p>It burns.<a epub:type="noteref">1</a></p>'
        f"<p>*** END OF THE PROJECT GUTENBERG EBOOK ***</p>{PARAGRAPH}"
    )

    assert parse_document(build_epub({"a.xhtml": body})).chapters[0].text == "It burns."


def test_epub_past_the_unpacked_limit_is_refused(monkeypatch):
    monkeypatch.setattr(epub_archive, "MAX_UNPACKED_EPUB_BYTES", 2**20)

    with pytest.raises(SizeLimitError, match="limit of 1 MB"):
        parse_document(build_epub({"a.xhtml": " " * 2**21}))


def test_copy_protected_epub_is_refused():
    encryption = {"META-INF/encryption.xml": '<e><CipherReference URI="a.xhtml"/></e>'}

    with pytest.raises(SourceError, match="copy-protected"):
        parse_document(build_epub({"a.xhtml": PARAGRAPH}, extra_entries=encryption))


def test_truncated_epub_is_refused():
    with pytest.raises(SourceError, match="damaged"):
        parse_document(build_epub({"a.xhtml": PARAGRAPH})[:200])


@pytest.mark.parametrize(
    ("headings", "expected"),
    [
        (["I\n\nOIL", "II\n\nWICK"], ["I OIL", "II WICK"]),
        (["CHAPTER I.\nOil", "CHAPTER II.\nWick"], ["CHAPTER I. Oil", "CHAPTER II. Wick"]),
        (["Chapter One", "Chapter Two", "Epilogue"], ["Chapter One", "Chapter Two", "Epilogue"]),
        (["THE FIRST BOOK", "THE SECOND BOOK"], ["THE FIRST BOOK", "THE SECOND BOOK"]),
        (["PART I\n\nChapter 1", "PART II\n\nChapter 2"], ["Chapter 1", "Chapter 2"]),
        (["BOOK I", "BOOK II", "NOTES", "I. Plato", "II. Zeno"], ["BOOK I", "BOOK II"]),
        (["BY A. KEEPER\n\nLondon\n\nOIL", "WICK"], ["OIL", "WICK"]),
        (["A. KEEPER\n\nof London.\n\nOIL", "WICK", "AIR"], ["OIL", "WICK", "AIR"]),
        (["1. Oil", "2. Wick"], ["1. Oil", "2. Wick"]),
        (["OIL", "WICK"], ["OIL", "WICK"]),
        (["\n\nOil and Air", "\n\nThe Wick"], ["Oil and Air", "The Wick"]),
    ],
)
def test_plain_text_heading_conventions(headings, expected):
    assert list_titles(parse_text(join_sections("PREFACE", *headings, "APPENDIX"))) == expected


def test_plain_text_contents_and_licence_are_not_chapters():
    text = (
        "Title: The Lamp\n\nAuthor: A. Keeper\n\n*** START OF THE PROJECT GUTENBERG EBOOK ***\n\n"
        f"Chapter 1. Oil\n\nChapter 2. Wick\n\n{PROSE}\n\n"
        + join_sections("Chapter 1. Oil", "Chapter 2. Wick")
        + "\n\n*** END OF THE PROJECT GUTENBERG EBOOK ***\n\n"
        + join_sections("Section 1. Terms", "Section 2. Donations")
    )

    book = parse_text(text)

    assert (book.title, book.author) == ("The Lamp", "A. Keeper")
    assert [(chapter.title, chapter.text) for chapter in book.chapters] == [
        ("Chapter 1. Oil", PROSE.strip()),
        ("Chapter 2. Wick", PROSE.strip()),
    ]


def test_long_text_without_headings_is_split_into_parts():
    assert list_titles(parse_text("\n\n".join([PROSE] * 40))) == ["Part 1", "Part 2"]


def test_markdown_book_fields_are_not_chapters():
    text = "# Title: The Lamp\n\n## Author: A. Keeper\n\n## Year: 1859\n\n" + join_sections(
        "## I - Oil", "### Storage", "## II - Wick"
    )

    book = parse_text(text)

    assert (book.title, book.author) == ("The Lamp", "A. Keeper")
    assert list_titles(book) == ["I - Oil", "II - Wick"]


def test_editor_can_import_short_markdown_as_a_book():
    book = parse_text(join_sections("# The Lamp", "## Oil", "## Wick"), item_type=ItemType.BOOK)

    assert list_titles(book) == ["Oil", "Wick"]


def test_text_with_header_fields_and_no_headings_keeps_its_body():
    book = parse_text(f"Title: Lamps\nAuthor: Ada\n\n{PROSE * 5}", item_type=ItemType.BOOK)

    assert [chapter.text for chapter in book.chapters] == [(PROSE * 5).strip()]
