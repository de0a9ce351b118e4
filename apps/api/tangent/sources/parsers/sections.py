"""The sections of an article, without its reference sections."""

import re
from collections.abc import Iterable
from typing import NamedTuple

from tangent.sources.parsers.documents import Section
from tangent.sources.parsers.html_markdown import iterate_blocks
from tangent.sources.parsers.markup import HEADING_LEVELS, Element, get_text

_REFERENCE_TITLE = (
    r"see also|(?:explanatory |foot|end)?notes|(?:general |cited )?(?:references|sources)"
    r"|citations|(?:selected |general )?bibliography|works cited|further reading|external links?"
    r"|gallery|siehe auch|einzelnachweise|anmerkungen|weblinks|literatur|voir aussi|références"
    r"|liens externes|bibliographie|véase también|referencias|notas|enlaces externos|bibliografía"
)
_REFERENCE_HEADING = re.compile(
    rf"(?:{_REFERENCE_TITLE})(?:(?:,| and| &| et| y) (?:{_REFERENCE_TITLE}))*", re.IGNORECASE
)
_TOP_LEVEL = 2


class Heading(NamedTuple):
    title: str
    level: int


def split_html_sections(root: Element) -> list[Section]:
    return build_sections(
        block if isinstance(block, str) else Heading(get_text(block), HEADING_LEVELS[block.tag])
        for body in root.iter("body")
        for block in iterate_blocks(body)
    )


def build_sections(blocks: Iterable[str | Heading]) -> list[Section]:
    """Group Markdown blocks under their headings; the outermost heading gets level 2."""
    groups: list[tuple[Heading | None, list[str]]] = [(None, [])]
    for block in blocks:
        if isinstance(block, Heading):
            if block.title:
                groups.append((block, []))
        elif block:
            groups[-1][1].append(block)
    outermost_level = min((heading.level for heading, _ in groups if heading), default=_TOP_LEVEL)
    sections = []
    is_reference = False
    for heading, texts in groups:
        level = heading.level - outermost_level + _TOP_LEVEL if heading else 1
        if heading and level == _TOP_LEVEL:
            is_reference = bool(_REFERENCE_HEADING.fullmatch(heading.title))
        if not is_reference:
            sections.append(Section(heading.title if heading else None, level, "\n\n".join(texts)))
    return _remove_empty_sections(sections)


def _remove_empty_sections(sections: list[Section]) -> list[Section]:
    """Keep a heading without text only when it has a subsection."""
    kept: list[Section] = []
    for section in reversed(sections):
        if section.markdown or (section.title and kept and kept[-1].level > section.level):
            kept.append(section)
    return kept[::-1]
