"""TeX and MathML formulas as readable plain text."""

import re
import unicodedata
from html.entities import html5

from tangent.sources.parsers.markup import Element, get_local_name

_SUPERSCRIPTS = dict(zip("0123456789+-−=()nikx", "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾ⁿⁱᵏˣ", strict=True))
_SUBSCRIPTS = dict(zip("0123456789+-−=()nikx", "₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎ₙᵢₖₓ", strict=True))
_TOKEN = re.compile(r"\\(?:begin|end)\{\w+\*?\}|\\[a-zA-Z]+|\\.|\s+|.", re.DOTALL)
# Most other TeX symbols have an HTML entity of the same name.
_SYMBOLS = {
    "infty": "∞", "to": "→", "cdot": "·", "ldots": "…", "cdots": "…", "dots": "…", "partial": "∂",
    "neq": "≠", "neg": "¬", "land": "∧", "lor": "∨", "exists": "∃", "mid": "|", "circ": "°",
    "quad": " ", "qquad": " ", "\\": "; ", ",": " ", ";": " ", ":": " ", "!": "", "over": "/",
    "sup": "sup", "deg": "deg", "Pr": "Pr", "lg": "lg",
}  # fmt: skip
_LAYOUT_COMMAND = re.compile(
    r"\w*style|math\w+|text\w*|operatorname|boldsymbol|[mh]box|left|right|[bB]igg?[lr]?|rm|bf|it"
    r"|(?:no)?limits|(?:begin|end)\{.*"
)
_MATHEMATICAL_LETTERS = re.compile("[\U0001d400-\U0001d7ff]+")
_MAX_TOKEN_COUNT = 2000
_MAX_DEPTH = 50


def format_script(text: str, operator: str) -> str:
    """Return `text` as a superscript (`operator` is `^`) or a subscript (`_`)."""
    characters = _SUPERSCRIPTS if operator == "^" else _SUBSCRIPTS
    if all(character in characters for character in text):
        return "".join(characters[character] for character in text)
    return text if text in ("°", "st", "nd", "rd", "th") else operator + _parenthesize(text)


def convert_mathml_to_text(element: Element) -> str:
    name = get_local_name(element)
    if name.startswith("annotation"):
        return ""
    parts = [convert_mathml_to_text(child) for child in element.iterchildren("*")]
    match name, parts:
        case "mfrac", [numerator, denominator]:
            return f"{_parenthesize(numerator)}/{_parenthesize(denominator)}"
        case "msup", [base, exponent]:
            return base + format_script(exponent, "^")
        case "msub" | "munder", [base, index]:
            return base + format_script(index, "_")
        case "msubsup" | "munderover", [base, index, exponent]:
            return base + format_script(index, "_") + format_script(exponent, "^")
        case "msqrt", _:
            return "√" + _parenthesize("".join(parts))
    return "".join(parts) or replace_mathematical_letters((element.text or "").strip())


def replace_mathematical_letters(text: str) -> str:
    """Replace styled letters (U+1D400 to U+1D7FF), which phone fonts lack, with plain ones."""
    return _MATHEMATICAL_LETTERS.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)


def convert_tex_to_text(tex: str) -> str:
    tokens = _TOKEN.findall(tex)[:_MAX_TOKEN_COUNT][::-1]
    pieces = []
    while tokens:
        pieces.append(_read_expression(tokens, depth=0))
    return " ".join("".join(pieces).split())


def _read_expression(tokens: list[str], depth: int) -> str:
    """Consume one symbol, group or command from `tokens`, which is in reverse order."""
    token = tokens.pop() if tokens else ""
    if depth > _MAX_DEPTH or token in ("}", "&"):
        return ""
    if token == "{":
        pieces = []
        while tokens and tokens[-1] != "}":
            pieces.append(_read_expression(tokens, depth + 1))
        del tokens[-1:]
        return "".join(pieces)
    if token in ("^", "_"):
        return format_script(_read_argument(tokens, depth), token)
    return _read_command(token[1:], tokens, depth) if token.startswith("\\") else token


def _read_command(name: str, tokens: list[str], depth: int) -> str:
    if name in ("frac", "tfrac", "dfrac", "cfrac"):
        return "/".join(_parenthesize(_read_argument(tokens, depth)) for _ in range(2))
    if name == "sqrt":
        return "√" + _parenthesize(_read_argument(tokens, depth))
    if _LAYOUT_COMMAND.fullmatch(name):
        _skip_spaces(tokens)
        return ""
    symbol = _SYMBOLS.get(name, html5.get(f"{name};", name))
    if len(symbol) == 1:
        _skip_spaces(tokens)
    return symbol


def _read_argument(tokens: list[str], depth: int) -> str:
    _skip_spaces(tokens)
    return _read_expression(tokens, depth + 1).strip()


def _skip_spaces(tokens: list[str]) -> None:
    if tokens and tokens[-1].isspace():
        tokens.pop()


def _parenthesize(text: str) -> str:
    return text if len(text) == 1 or text.isdigit() else f"({text})"
