"""EPUB 2 and 3 books. Chapters follow the table of contents, not the files."""

from collections import defaultdict
from typing import Literal

from tangent.sources.parsers.book_structure import Division, select_chapters
from tangent.sources.parsers.documents import Book
from tangent.sources.parsers.epub_archive import EpubArchive, TocEntry
from tangent.sources.parsers.html_divisions import (
    is_heading,
    merge_heading_groups,
    split_at_headings,
)
from tangent.sources.parsers.markup import (
    Element,
    convert_html_to_text,
    find_descendants,
    get_text,
    iterate_paragraphs,
    parse_html,
)

_NON_BODY_TYPES = {
    "frontmatter", "backmatter", "cover", "titlepage", "halftitlepage", "toc", "copyright-page",
    "dedication", "foreword", "preface", "acknowledgments", "appendix", "bibliography", "index",
    "glossary", "colophon", "imprint", "endnotes", "rearnotes",
}  # fmt: skip
_GENRE_PROPERTIES = ("se:subject", "schema:genre")
_APPARATUS_TYPES = {"noteref", "footnote", "footnotes", "endnote", "rearnote", "pagebreak"}
_APPARATUS_CLASSES = {"pagenum", "fnanchor", "footnote", "footnotes", "pg-boilerplate", "caption"}


def parse_epub(content: bytes, default_title: str) -> Book:
    archive = EpubArchive(content)
    title = next(iter(_list_metadata(archive, "title")), default_title)
    documents = {
        path: _parse_document(archive.read_text(path)) for path in archive.list_document_paths()
    }
    entries = [entry for entry in archive.list_toc_entries() if entry.path in documents]
    chapters = select_chapters(_split_at_toc_entries(documents, entries), title) if entries else []
    if len(chapters) < 2 or len(entries) < 2:
        heading_chapters = select_chapters(split_at_headings(documents.values()), title)
        chapters = heading_chapters if len(heading_chapters) > 1 else chapters or heading_chapters
    cover_path = archive.find_cover_path()
    return Book(
        title=title,
        author=_find_authors(archive),
        chapters=chapters,
        description=convert_html_to_text("\n".join(_list_metadata(archive, "description"))),
        subjects=_list_subjects(archive),
        cover_image=archive.read_bytes(cover_path) if cover_path else None,
    )


def _list_metadata(archive: EpubArchive, local_name: str) -> list[str]:
    return list(filter(None, map(get_text, find_descendants(archive.package, local_name))))


def _list_subjects(archive: EpubArchive) -> list[str]:
    metas = find_descendants(archive.package, "meta")
    genres = [get_text(meta) for meta in metas if meta.get("property") in _GENRE_PROPERTIES]
    return genres + _list_metadata(archive, "subject")


def _find_authors(archive: EpubArchive) -> str | None:
    names = (
        get_text(creator)
        for creator in find_descendants(archive.package, "creator")
        if creator.get("{http://www.idpf.org/2007/opf}role", "aut") == "aut"
    )
    return ", ".join(filter(None, names)) or None


def _parse_document(html: str) -> Element:
    """Parse a content document without its note markers, notes, captions and page numbers."""
    root = parse_html(html)
    for element in root.xpath("//body//*"):
        if (
            element.tag == "figcaption"
            or _APPARATUS_TYPES.intersection(element.get("epub:type", "").split())
            or _APPARATUS_CLASSES.intersection(element.get("class", "").split())
            or (element.tag == "sup" and element.find("a") is not None)
        ):
            # The element stays, empty, because a table of contents may point at its id.
            element.text = None
            del element[:]
    merge_heading_groups(root)
    return root


def _split_at_toc_entries(documents: dict[str, Element], entries: list[TocEntry]) -> list[Division]:
    entries_by_path = defaultdict(list)
    for entry in entries:
        entries_by_path[entry.path].append(entry)
    divisions = [Division("", 0)]
    for path, root in documents.items():
        entries_by_target = _locate_entries(root, entries_by_path[path])
        if root not in entries_by_target and _get_role(root) == "non_body":
            divisions.append(Division("", entries[0].level, role="non_body"))
        is_heading_next = False
        for part in iterate_paragraphs(root):
            if isinstance(part, str):
                if not is_heading_next:
                    divisions[-1].paragraphs.append(part)
                is_heading_next = False
                continue
            is_heading_next = is_heading_next or is_heading(part)
            for entry in entries_by_target.get(part, ()):
                divisions.append(Division(entry.title, entry.level, role=_get_role(part)))
    return divisions


def _locate_entries(root: Element, entries: list[TocEntry]) -> dict[Element, list[TocEntry]]:
    """Map the element where each entry starts to its entries.

    An entry with a broken fragment starts at the heading with its title, or else at the top.
    """
    targets = {
        element.get("id") or element.get("name"): element
        for element in root.xpath("//body//*[@id or @name]")
    }
    headings = {
        get_text(element).casefold(): element for element in filter(is_heading, root.iter())
    }
    entries_by_target = defaultdict(list)
    for entry in entries:
        heading = headings.get(entry.title.casefold(), root) if entry.fragment else root
        entries_by_target[targets.get(entry.fragment, heading)].append(entry)
    return entries_by_target


def _get_role(target: Element) -> Literal["body", "non_body"] | None:
    """Return the role that `epub:type` gives to the element or document at `target`."""
    if target.tag == "html":
        elements = target.xpath("body | body/*[1][self::section or self::nav or self::div]")
    else:
        elements = [target, *target.iterancestors()]
    types = {name for element in elements for name in element.get("epub:type", "").split()}
    if types & _NON_BODY_TYPES:
        return "non_body"
    return "body" if "chapter" in types else None
