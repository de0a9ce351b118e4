import re

import pytest

from tangent.catalog.drafts import ItemDraft
from tangent.generation.drafts import complete_draft
from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.quotation import quote_text
from tangent.generation.types import TextSection
from tangent.text.sentences import count_words
from tests.generation.samples import build_article, build_book, build_sentences, filter_kind

generate_content = ExtractiveGenerator().generate_content


def generate_chapter(body):
    source = build_book().model_copy(update={"sections": [TextSection(title="One", body=body)]})
    return filter_kind(generate_content(source), "chapter")[0].body


@pytest.mark.parametrize("sentence_count", [20, 40, 120])
def test_lens_chapter_has_150_to_300_words(sentence_count):
    chapters = filter_kind(generate_content(build_book(sentence_count)), "chapter")

    assert [150 <= count_words(chapter.body) <= 300 for chapter in chapters] == [True] * 3


def test_lens_chapter_quotes_passages_in_source_order():
    body = " ".join(build_sentences("baking", 100))

    offsets = [body.index(text) for text in re.findall("“(.*?)”", generate_chapter(body))]

    assert len(offsets) > 1
    assert offsets == sorted(offsets)


def test_passage_never_opens_with_a_dependent_sentence():
    dependent = "But this is why the dough, the oven and the crust are more than the {} loaf."
    body = " ".join(f"{s} {dependent.format(i)}" for i, s in enumerate(build_sentences("baking")))

    assert "“But" not in generate_chapter(body)


@pytest.mark.parametrize("body", [" ".join(build_sentences("baking", 3)), "one long verse " * 400])
def test_lens_chapter_is_never_the_full_text(body):
    assert 0 < count_words(generate_chapter(body)) < min(301, count_words(body))


def test_chapter_highlights_come_from_their_chapter():
    content = generate_content(build_book())
    chapters = filter_kind(content, "chapter")

    highlights = filter_kind(content, "chapter_highlight")

    assert [highlight.chapter_order for highlight in highlights] == [0, 0, 0, 1, 1, 1, 2, 2, 2]
    assert all(h.body.strip("“”") in chapters[h.chapter_order].body for h in highlights)


def test_takeaway_prefers_a_general_claim_to_an_anecdote():
    claim = "People learn more from a failed loaf than from a perfect crust."
    anecdote = "On Tuesday my neighbor Tom took the failed loaf and the perfect crust home."
    source = build_book().model_copy(
        update={
            "description": " ".join(build_sentences("sailing", 2)),
            "sections": [TextSection(title="One", body=f"{anecdote} {claim}")],
        }
    )

    assert filter_kind(generate_content(source), "takeaway")[0].body == f"“{claim}”"


def test_article_hook_is_its_definition_without_asides():
    content = generate_content(build_article())

    assert content.teaser_text == "A comet is an icy body in orbit around the Sun."


def test_article_draft_keeps_its_markdown_sections():
    source = build_article()

    draft = complete_draft(ItemDraft(source.type, "Comet", "ref"), source, generate_content(source))

    assert [(s.title, s.level, s.body) for s in draft.segments] == [
        (section.title, section.level, section.body) for section in source.sections
    ]
    assert (draft.topics, draft.read_minutes) == (["science"], 1)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("He said “no” twice.", "“He said ‘no’ twice.”"),
        ('"All of it was quoted."', "“All of it was quoted.”"),
        ("and then it stopped", "“…and then it stopped…”"),
    ],
)
def test_quote_text_nests_quotes_and_marks_fragments(text, expected):
    assert quote_text(text) == expected


def test_article_text_is_never_taken_for_boilerplate():
    definition = "Example.com is a website sponsored by a standards body."
    source = build_article().model_copy(
        update={"sections": [TextSection(title=None, body=definition)]}
    )

    content = generate_content(source)

    assert (content.teaser_text, content.summary) == (definition, definition)


def test_book_without_a_description_is_summarized_by_its_chapter_titles():
    summary = generate_content(build_book()).summary

    assert summary.startswith("Covers: Astronomy; Baking; Sailing. “")


def test_numbered_chapters_are_not_listed_in_the_summary():
    source = build_book()
    for section, numeral in zip(source.sections, ("I", "II", "III"), strict=True):
        section.title = f"Book {numeral}"

    assert generate_content(source).summary.startswith("“")


def test_takeaway_avoids_a_derogatory_claim():
    expected = "The patient baker is a more experienced and wiser cook."
    derogatory = "The civilized man is a more experienced and wiser savage."
    source = build_book()
    source.description = " ".join(build_sentences("sailing", 2))
    source.sections = [TextSection(title="One", body=f"{derogatory} {expected}")]

    assert filter_kind(generate_content(source), "takeaway")[0].body == quote_text(expected)
