import json

import pytest

from tangent.sources.errors import SourceError
from tangent.sources.parsers.formulas import convert_tex_to_text
from tests.sources.builders import PROSE, parse_case, parse_text


def parse_json(value, **options):
    return parse_text(json.dumps(value), **options)


def parse_page(html):
    return parse_json({"parse": {"title": "Lamp", "text": {"*": html}}})


def parse_extract(extract, **options):
    return parse_json({"query": {"pages": [{"title": "Oil lamp", "extract": extract}]}}, **options)


def test_wrapped_headings_citations_and_formulas():
    article = parse_case("wiki-wrapped-headings-and-math.json")

    assert article.title == "Counting board"
    assert [(section.title, section.level, section.markdown) for section in article.sections] == [
        (None, 1, "A **counting board** is a flat aid to arithmetic."),
        ("Origins", 2, "Merchants drew lines on tables."),
        ("Method", 2, "Two rows of counters give a+b at a glance."),
    ]


def test_reference_sections_are_removed_with_their_subsections():
    article = parse_extract(
        "Lead.\n== Use ==\n=== Fuel ===\nOil.\n== Empty ==\n"
        "== Notes and references ==\n=== Books ===\nA list."
    )

    assert [section.title for section in article.sections] == [None, "Use", "Fuel"]


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<ul><li>a<ol><li>b</li></ol></li></ul>", "- a\n  1. b"),
        ("<blockquote><p>a</p><p>b</p></blockquote>", "> a\n> \n> b"),
        ("<pre>let a = *b;</pre>", "```\nlet a = *b;\n```"),
        ("<p>1. e4 is *not* &lt;b&gt;</p>", "1\\. e4 is \\*not\\* \\<b>"),
        ("<p>10<sup>3</sup> H<sub>2</sub>O</p>", "10³ H₂O"),
        ("<p><math><mfrac><mi>a</mi><mrow><mn>2</mn><mi>b</mi></mrow></mfrac></math>", "a/(2b)"),
        ("<table><tr><th>a<th>b<tr><td>1<td>2</table>", "| a | b |\n| --- | --- |\n| 1 | 2 |"),
        ('<div class="hatnote">Main article</div><figure>Photo</figure><p>Text</p>', "Text"),
    ],
)
def test_html_becomes_markdown(html, expected):
    assert parse_page(html).sections[0].markdown == expected


@pytest.mark.parametrize(
    ("tex", "expected"),
    [
        (r"{\displaystyle E=mc^{2}}", "E=mc²"),
        (r"{\displaystyle {\frac {a+b}{2}}\leq {\sqrt {\pi }}}", "(a+b)/2≤√π"),
    ],
)
def test_tex_becomes_text(tex, expected):
    assert convert_tex_to_text(tex) == expected


def test_extract_formula_appears_once():
    formula = (
        "\n  \n    \n      \n        x\n        2\n      \n    \n    {\\displaystyle x^{2}}\n  \n"
    )

    assert parse_extract(f"So {formula} grows.").sections[0].markdown == "So x² grows."


def test_wikipedia_page_is_credited():
    credit = parse_extract("Lead.", url="https://fr.wikipedia.org/w/api.php").credit

    assert credit.source_url == "https://fr.wikipedia.org/wiki/Oil_lamp"
    assert (credit.license_name, credit.is_assumed) == ("CC BY-SA 4.0", False)


def test_licence_of_another_wiki_comes_from_its_response():
    stated_license = {"title": "CC0", "url": "https://example.org/cc0"}
    response = {"title": "Lamp", "html": "<p>Lead.</p>", "license": stated_license}

    credit = parse_json(response, url="https://wiki.example.org/w/rest.php").credit

    assert (credit.source_name, credit.license_name) == ("wiki.example.org", "CC0")


@pytest.mark.parametrize(
    "response",
    [
        {"query": {"pages": {"-1": {"title": "Lamp", "missing": ""}}}},
        {"error": {"code": "missingtitle"}},
        {"httpCode": 404},
    ],
)
def test_missing_page_is_named_as_missing(response):
    with pytest.raises(SourceError, match="is missing"):
        parse_json(response)


@pytest.mark.parametrize(
    "html", ['<p>Uses</p><div id="disambigbox"></div>', "<p><b>Lamp</b> may refer to:</p>"]
)
def test_disambiguation_page_is_named_as_one(html):
    with pytest.raises(SourceError, match="disambiguation page"):
        parse_page(html)


def test_markdown_article_takes_its_credit_from_front_matter():
    article = parse_text(
        "---\ntitle: Lamps\nsource: https://example.com/lamps\nlicense: CC BY 4.0\n---\n"
        "Lead.\n\n## Fuel\n\nOil."
    )

    assert (article.title, article.credit.license_name) == ("Lamps", "CC BY 4.0")
    assert [section.markdown for section in article.sections] == ["Lead.", "Oil."]


def test_html_and_images_in_markdown_are_reduced():
    text = (
        '# Lamps\n\n<script>run()</script>\n\n<a href="javascript:run()">Oil</a> '
        "![photo](https://example.com/a.png) and [wicks](https://example.com/w)."
    )

    assert parse_text(text).sections[0].markdown == "Oil and [wicks](https://example.com/w)."


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "empty"),
        ("%PDF-1.7", "PDF"),
        ('{"chapters": [}', "damaged at line 1"),
        ('{"name": "lamp"}', "isn't a transcript"),
        (f"<!DOCTYPE html><p>{PROSE}</p>", "web page"),
        ("<p>1:59</p>", "web page"),
        ('{"a":' * 5000, "nested too deeply"),
        ("Buy milk", "too short"),
    ],
    ids=lambda value: value[:20],
)
def test_other_files_are_refused_with_the_reason(text, message):
    with pytest.raises(SourceError, match=message):
        parse_text(text)
