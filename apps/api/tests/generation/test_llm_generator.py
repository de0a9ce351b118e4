from dataclasses import replace

import pytest

from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.factory import create_content_generator
from tangent.generation.llm_generator import FALLBACK_NOTE
from tangent.generation.llm_writer import MAX_CONSECUTIVE_FAILURES, split_into_chunks
from tangent.generation.types import PublisherChapter
from tests.generation.samples import build_article, build_book, build_recording, filter_kind
from tests.llm_server import MockLlmServer

CONTEXT_TOKENS = 2048
REPLIES = {
    "ChunkNotes": {"notes": "Model notes."},
    "PartText": {
        "title": "Model title",
        "headline": "Model headline.",
        "summary": "Model part summary.",
        "insight": "Model insight.",
    },
    "ChapterText": {"summary": " ".join(["word"] * 200), "highlights": ["Model highlight."]},
    "OverviewText": {
        "hook": "Model hook.",
        "summary": "Model summary.",
        "topics": ["art", "not-a-topic"],
        "takeaways": ["Model takeaway."],
    },
}


@pytest.fixture
def server():
    replies = dict(REPLIES)
    with MockLlmServer(
        lambda body: replies[body["response_format"]["json_schema"]["name"]]
    ) as mock:
        mock.replies = replies
        yield mock


@pytest.fixture
def generate_content(settings, server):
    changes = {"llm_base_url": server.base_url, "llm_context_tokens": CONTEXT_TOKENS}
    return create_content_generator(settings.model_copy(update=changes)).generate_content


def list_prompts(server):
    return [" ".join(m["content"] for m in request["messages"]) for request in server.requests]


def test_generator_is_extractive_without_a_base_url(settings):
    assert isinstance(create_content_generator(settings), ExtractiveGenerator)


def test_model_writes_the_overview_with_known_topics_only(generate_content):
    content = generate_content(build_article())

    assert (content.teaser_text, content.summary) == ("Model hook.", "Model summary.")
    assert content.topics == ["art"]


def test_model_writes_key_moments_and_insights_at_source_times(generate_content):
    content = generate_content(build_recording())

    assert [(s.start_sec, s.title, s.body) for s in content.segments] == [
        *((start, "Model title", "Model headline.") for start in (0, 200, 400)),
        *((start, None, "Model insight.") for start in (0, 200, 400)),
    ]


def test_model_keeps_publisher_chapter_titles(generate_content):
    source = build_recording(chapters=[PublisherChapter(start_sec=0, title="Theirs")])

    assert filter_kind(generate_content(source), "key_moment")[0].title == "Theirs"


def test_complete_model_output_has_no_note(generate_content):
    assert generate_content(build_book()).notes == []


def test_model_writes_a_lens(generate_content):
    content = generate_content(build_book())

    assert [segment.body for segment in content.segments] == [
        "Model takeaway.",
        *[REPLIES["ChapterText"]["summary"]] * 3,
        *["Model highlight."] * 3,
    ]


def test_every_request_fits_the_context(generate_content, server):
    generate_content(build_book())

    for request, prompt in zip(server.requests, list_prompts(server), strict=True):
        assert len(prompt) / 3 + request["max_tokens"] <= CONTEXT_TOKENS


def test_model_reads_the_end_of_a_long_chapter(generate_content, server):
    source = build_book()

    generate_content(source)

    assert any(source.sections[0].body[-50:] in prompt for prompt in list_prompts(server))


def test_sponsor_read_is_not_sent_to_the_model(generate_content, server):
    lines = [line.text for line in build_recording().transcript]

    generate_content(build_recording(["This show is sponsored by Dozewell.", *lines]))

    assert "Dozewell" not in " ".join(list_prompts(server))


@pytest.mark.parametrize("word_count", [20, 400])
def test_chapter_of_the_wrong_length_stays_extractive(generate_content, server, word_count):
    server.replies["ChapterText"] = {"summary": "word " * word_count, "highlights": ["One."]}
    expected = ExtractiveGenerator().generate_content(build_book())

    content = generate_content(build_book())

    assert filter_kind(content, "chapter") == filter_kind(expected, "chapter")
    assert content.notes == [FALLBACK_NOTE]


def test_invalid_overview_does_not_discard_the_other_parts(generate_content, server):
    server.replies["OverviewText"] = "not JSON"

    content = generate_content(build_recording())

    assert content.summary.startswith("“")
    assert content.segments[0].title == "Model title"


def test_outage_gives_the_extractive_result_after_a_few_requests(generate_content, server):
    server.status = 503
    expected = ExtractiveGenerator().generate_content(build_book())

    assert generate_content(build_book()) == replace(expected, notes=[FALLBACK_NOTE])
    assert len(server.requests) == MAX_CONSECUTIVE_FAILURES


def test_progress_is_reported_before_each_request(generate_content, server):
    fractions = []

    generate_content(build_book(), lambda _label, fraction: fractions.append(fraction))

    assert len(fractions) > len(server.requests)
    assert fractions == sorted(fractions)


def test_text_without_sentence_ends_is_still_chunked():
    assert list(split_into_chunks("x" * 25, 10)) == ["x" * 10, "x" * 10, "x" * 5]
