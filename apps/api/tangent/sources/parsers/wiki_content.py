"""The two forms of a MediaWiki page's content: HTML and plain-text extracts."""

import re
from collections.abc import Iterator

from tangent.sources.parsers.documents import Section
from tangent.sources.parsers.formulas import (
    convert_mathml_to_text,
    convert_tex_to_text,
    replace_mathematical_letters,
)
from tangent.sources.parsers.html_markdown import escape_markdown
from tangent.sources.parsers.markup import Element
from tangent.sources.parsers.sections import Heading, build_sections, split_html_sections
from tangent.sources.parsers.text import normalize_text

_NON_CONTENT_CLASSES = {
    "ambox", "catlinks", "chessboard", "dablink", "error", "gallery", "hatnote", "infobox",
    "metadata", "mw-editsection", "mw-empty-elt", "mw-ref", "mw-references-wrap", "navbox",
    "navigation-not-searchable", "noexcerpt", "noprint", "printfooter", "refbegin", "reference",
    "references", "reflist", "rellink", "rt-commentedText", "shortdescription", "side-box",
    "sidebar", "sistersitebox", "thumb", "toc", "vertical-navbox", "ext-phonos", "sortkey",
    "unsolved",
}  # fmt: skip
_HIDDEN_STYLE = re.compile(r"display:\s*none")
_DISAMBIGUATION_XPATH = (
    "//*[@id='disambigbox' or @id='disambig' or @property='mw:PageProp/disambiguation'"
    " or contains(@class, 'dmbox-disambig')]"
)
_EXTRACT_HEADING = re.compile(r"(={2,6})([^=].*?)\1")
# An extract stores a formula as indented lines, one for each MathML token, and then as TeX.
_EXTRACT_FORMULA = re.compile(
    r"\n  \n(?: {4}.*\n)*?[ ]{4}(\{\\(?:display|text|script)style.*\})\n[ ]*\n?"
)
_INLINE_TEX = re.compile(r"\{\\(?:display|text)style(?:[^{}]|\{(?:[^{}]|\{[^{}]*\})*\})*\}")


def has_disambiguation_marker(root: Element) -> bool:
    return bool(root.xpath(_DISAMBIGUATION_XPATH))


def convert_wiki_html(root: Element) -> list[Section]:
    """Return the prose of a page, without navigation, citations, images and their captions."""
    for formula in root.find_class("mwe-math-element"):
        _replace_formula(formula)
    for element in root.xpath("//body//*[@class or @style or self::figure]"):
        if (
            element.tag == "figure"
            or _NON_CONTENT_CLASSES.intersection(element.get("class", "").split())
            or _HIDDEN_STYLE.search(element.get("style", ""))
        ):
            element.drop_tree()
    for link in root.iter("a"):
        link.attrib.pop("href", None)
    return split_html_sections(root)


def _replace_formula(formula: Element) -> None:
    """Replace the hidden MathML, the TeX annotation and the image with one text."""
    mathml = formula.find(".//math")
    tex = formula.xpath("string(.//img/@alt)") or formula.text_content()
    text = convert_tex_to_text(tex) if mathml is None else convert_mathml_to_text(mathml)
    formula.clear(keep_tail=True)
    formula.text = text


def convert_wiki_extract(extract: str) -> list[Section]:
    text = _EXTRACT_FORMULA.sub(lambda match: convert_tex_to_text(match[1]), extract)
    text = _INLINE_TEX.sub(lambda match: convert_tex_to_text(match[0]), text)
    return build_sections(_iterate_extract_blocks(replace_mathematical_letters(text)))


def _iterate_extract_blocks(text: str) -> Iterator[str | Heading]:
    for line in map(normalize_text, text.splitlines()):
        heading = _EXTRACT_HEADING.fullmatch(line)
        yield Heading(heading[2].strip(), len(heading[1])) if heading else escape_markdown(line)
