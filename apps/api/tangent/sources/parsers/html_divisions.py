"""The outline of a book in HTML, taken from its headings."""

from collections.abc import Iterable

from tangent.sources.parsers.book_structure import Division
from tangent.sources.parsers.markup import HEADING_LEVELS, Element, get_text, iterate_paragraphs


def split_at_headings(roots: Iterable[Element]) -> list[Division]:
    """Return the text before the first heading, then one division for each heading."""
    divisions = [Division("", 0)]
    for root in roots:
        is_title_next = False
        for part in iterate_paragraphs(root):
            if not isinstance(part, str):
                if is_heading(part):
                    divisions.append(Division("", HEADING_LEVELS[part.tag]))
                    is_title_next = True
            elif is_title_next:
                divisions[-1].title, is_title_next = part, False
            else:
                divisions[-1].paragraphs.append(part)
    return divisions


def merge_heading_groups(root: Element) -> None:
    """Turn each `hgroup`, such as a number and a title, into one heading."""
    for group in root.xpath("//hgroup[h1 or h2 or h3 or h4 or h5 or h6]"):
        tag = next(group.iterchildren(*HEADING_LEVELS)).tag
        title = " ".join(map(get_text, group))
        for child in group:
            # The element stays, empty, because a table of contents may point at its id.
            child.tag, child.text, child.tail, child[:] = "span", None, None, []
        group.tag, group.text = tag, title


def is_heading(element: Element) -> bool:
    return element.tag in HEADING_LEVELS and bool(element.text_content().strip())
