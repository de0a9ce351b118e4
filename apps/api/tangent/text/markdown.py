"""Reduction of Markdown to plain text."""

import re

from markdown_it import MarkdownIt
from markdown_it.token import Token

_PARSER = MarkdownIt("commonmark").enable(["table", "strikethrough"])
# Text without any of these is plain already, and skips the much slower parser.
_MARKUP = re.compile(r"[\\`*_\[<&|~#>]|^\s*(?:[-+=]|\d+[.)])|^(?: {4}|\t)", re.MULTILINE)
_PARAGRAPH_BREAK = re.compile(r"\n\s*\n")


def convert_markdown_to_text(markdown: str) -> str:
    """Return the prose of `markdown`, with a blank line between blocks.

    Headings, paragraphs and list items are blocks. Code blocks, tables and images are dropped.
    """
    blocks = _parse_blocks(markdown) if _MARKUP.search(markdown) else _split_blocks(markdown)
    return "\n\n".join(text for block in blocks if (text := " ".join(block.split())))


def _split_blocks(text: str) -> list[str]:
    return _PARAGRAPH_BREAK.split(text)


def _parse_blocks(markdown: str) -> list[str]:
    tokens = _PARSER.parse(markdown)
    return [
        "".join(_get_inline_text(child) for child in token.children or [])
        for index, token in enumerate(tokens)
        if token.type == "inline" and tokens[index - 1].type in ("paragraph_open", "heading_open")
    ]


def _get_inline_text(token: Token) -> str:
    if token.type in ("softbreak", "hardbreak"):
        return " "
    return token.content if token.type in ("text", "code_inline") else ""
