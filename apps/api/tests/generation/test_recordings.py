import pytest

from tangent.catalog.types import ItemType
from tangent.generation.analysis import analyze_transcript
from tangent.generation.extractive import ExtractiveGenerator
from tangent.generation.types import PublisherChapter, TranscriptLine
from tests.generation.samples import SUBJECT_NOUNS, build_recording, build_sentences, filter_kind

generate_content = ExtractiveGenerator().generate_content

SPONSOR_READ = [
    "This episode is brought to you by Dozewell.",
    "People who sleep better are always more successful in life and in work.",
    "A Dozewell mattress is the key to a better life for most people.",
    "Your most important decision is the bed that your family sleeps in.",
    "Go to dozewell.com for a free trial.",
]


def test_key_moments_start_where_the_subject_changes():
    moments = filter_kind(generate_content(build_recording()), "key_moment")

    assert [moment.start_sec for moment in moments] == [0, 200, 400]


def test_key_moment_titles_name_their_subjects():
    moments = filter_kind(generate_content(build_recording()), "key_moment")

    for moment, nouns in zip(moments, SUBJECT_NOUNS.values(), strict=True):
        assert moment.title.lower().split()[0] in nouns


def test_publisher_chapters_replace_detected_ones():
    chapters = [PublisherChapter(start_sec=0, title="A"), PublisherChapter(start_sec=90, title="B")]

    moments = filter_kind(generate_content(build_recording(chapters=chapters)), "key_moment")

    assert [(moment.start_sec, moment.title) for moment in moments] == [(0, "A"), (90, "B")]


def test_video_has_a_breakdown_in_place_of_key_moments():
    content = generate_content(build_recording(type=ItemType.VIDEO))

    assert {segment.kind for segment in content.segments} == {"breakdown", "insight"}


def test_insight_quotes_the_line_at_its_start_time():
    source = build_recording()
    lines = {line.start_sec: line.text for line in source.transcript}

    insights = filter_kind(generate_content(source), "insight")

    assert len(insights) == 4
    assert [i.body for i in insights] == [f"“{lines[i.start_sec]}”" for i in insights]


def test_public_hook_and_summary_repeat_no_segment():
    content = generate_content(build_recording())

    assert content.teaser_text
    assert content.summary
    for segment in content.segments:
        assert segment.body.strip("“”") not in content.teaser_text + content.summary


def test_sponsor_reads_and_greetings_are_never_quoted():
    greeting = "Welcome to the show where people learn the most important lessons of life."
    source = build_recording([greeting, *SPONSOR_READ, *build_sentences("baking", 6)])

    content = generate_content(source)

    text = " ".join([content.teaser_text, content.summary, *(s.body for s in content.segments)])
    assert filter_kind(content, "insight")
    assert [line for line in [greeting, *SPONSOR_READ] if line in text] == []


def test_chapter_titled_as_a_sponsor_is_never_quoted():
    chapters = [
        PublisherChapter(start_sec=0, title="Sponsor: Telescopes"),
        PublisherChapter(start_sec=200, title="Bread"),
    ]

    content = generate_content(build_recording(chapters=chapters))

    assert min(insight.start_sec for insight in filter_kind(content, "insight")) >= 200


def test_publisher_description_is_the_summary():
    description = (
        "Two bakers compare their ovens and explain why a slow rise gives bread a better crust."
    )

    content = generate_content(build_recording(description=f"{description}\n\nFollow us @bread."))

    assert content.summary == description


def test_episode_without_transcript_keeps_publisher_chapters():
    chapters = [PublisherChapter(start_sec=30, title="Rye")]

    content = generate_content(build_recording([], chapters=chapters))

    assert [(segment.title, segment.body) for segment in content.segments] == [("Rye", "")]


def test_captions_without_punctuation_still_give_a_summary_and_moments():
    texts = [sentence.lower().rstrip(".") for sentence in build_sentences("sailing")]

    content = generate_content(build_recording(texts))

    assert content.summary.startswith("Covers: ")
    assert filter_kind(content, "key_moment")[0].body.startswith("“…")


@pytest.mark.parametrize("texts", [[], [""], ["♪"], ["Yes."] * 600, ["... " * 12 + "."]])
def test_transcript_without_content_gives_no_insights(texts):
    assert filter_kind(generate_content(build_recording(texts)), "insight") == []


def test_sentence_split_across_lines_is_joined():
    lines = [
        TranscriptLine(start_sec=1, text="A sentence"),
        TranscriptLine(start_sec=2, text="ends."),
    ]

    assert [(s.start_sec, s.text) for s in analyze_transcript(lines)] == [(1, "A sentence ends.")]


def test_summary_of_chapter_titles_names_no_locked_key_moment():
    titles = ["Moon", "Sun", "Coast", "Forecast"]
    chapters = [PublisherChapter(start_sec=60 * n, title=title) for n, title in enumerate(titles)]

    content = ExtractiveGenerator().generate_content(build_recording([], chapters=chapters))

    assert content.summary == "Covers: Moon; Sun; Coast."
