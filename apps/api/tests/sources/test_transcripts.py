import json

import pytest

from tangent.sources.errors import SourceError
from tangent.sources.parsers.cues import parse_caption_cues
from tangent.sources.parsers.detection import parse_document
from tangent.sources.parsers.text import decode_text
from tests.sources.builders import CASES_DIRECTORY, build_captions, parse_case, parse_text

MIXED_CASE = "transcript-bom-crlf-mixed-separators.srt"


def list_texts(text):
    return [line.text for line in parse_text(text).lines]


def test_cues_with_mixed_conventions():
    cues = parse_caption_cues(decode_text((CASES_DIRECTORY / MIXED_CASE).read_bytes()))

    assert [(cue.start_sec, cue.end_sec, cue.text) for cue in cues] == [
        (1, 3.5, "Tides follow the moon."),
        (3.5, 6.25, "The first table appeared in 1683"),
        (7, 9, "Sailors kept a copy."),
    ]


def test_pause_before_a_capital_ends_an_unpunctuated_line():
    assert [line.start_sec for line in parse_case(MIXED_CASE).lines] == [1, 3.5, 7]


def test_cues_are_merged_into_sentences_with_interpolated_times():
    lines = parse_text(build_captions("The moon pulls", "hard. Water follows", "it round.")).lines

    assert [(line.start_sec, line.text) for line in lines] == [
        (0, "The moon pulls hard."),
        (4, "Water follows it round."),
    ]


def test_identifiers_comments_and_markup_are_not_text():
    text = (
        "WEBVTT\n\nintro\n00:01.000 --> 00:02.000 align:start\n<i>Salt</i> &amp; steam rise.\n\n"
        "NOTE checked twice\n\nsecond\n2.000 --> 0:04.5\n{\\an8}So 3 < 4 holds."
    )

    assert list_texts(text) == ["Salt & steam rise.", "So 3 < 4 holds."]


def test_cue_numbers_without_blank_lines_are_not_text():
    text = "1\n00:00:01,000 --> 00:00:02,000\nTides follow\n2\n00:00:02,000 --> 00:00:03,000\nit."

    assert list_texts(text) == ["Tides follow it."]


def test_numeric_text_of_an_unnumbered_cue_is_kept():
    assert list_texts(build_captions("It appeared in", "1683", "in London.")) == [
        "It appeared in 1683 in London."
    ]


@pytest.mark.parametrize(
    "texts",
    [
        ("<v Ada>Tides follow", "the moon.", "<v.loud Dr. Lee>They do indeed."),
        ("Ada (host): Tides follow", "the moon.", ">> Dr. Lee: They do indeed."),
    ],
)
def test_speakers_continue_until_the_next_label(texts):
    assert [(line.speaker, line.text) for line in parse_text(build_captions(*texts)).lines] == [
        ("Ada", "Tides follow the moon."),
        ("Dr. Lee", "They do indeed."),
    ]


def test_single_word_before_a_colon_is_not_a_speaker():
    lines = parse_text(build_captions("Tides follow the moon.", "Remember: check twice.")).lines

    assert (lines[1].speaker, lines[1].text) == (None, "Remember: check twice.")


def test_rolling_captions_are_not_repeated():
    text = build_captions("the moon", "the moon\npulls the sea", "pulls the sea\ntwice a day")

    assert list_texts(text) == ["the moon pulls the sea twice a day"]


def test_unpunctuated_speech_is_split_into_readable_lines():
    texts = list_texts(build_captions(*(f"word{index} of many here" for index in range(100))))

    word_counts = [len(text.split()) for text in texts]
    assert sum(word_counts) == 400
    assert max(word_counts) <= 50


def test_word_level_json_without_end_times():
    words = ["Tides", "follow", " ", "the", "moon", "."]
    segments = [
        {"speaker": "Ada", "startTime": str(index), "body": word}
        for index, word in enumerate(words)
    ]

    assert list_texts(json.dumps({"segments": segments})) == ["Tides follow the moon."]


def test_html_transcript():
    line = parse_text("<cite>Ada:</cite><time>1:05</time><p>Tides follow the moon.</p>").lines[0]

    assert (line.speaker, line.start_sec, line.text) == ("Ada", 65, "Tides follow the moon.")


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("line_ending", ["\r\n", "\r"])
def test_encodings_and_line_endings_give_the_same_lines(encoding, line_ending):
    text = build_captions("José: The café’s open again.", "Zoë: It costs £4 in São João.")

    assert parse_document(text.replace("\n", line_ending).encode(encoding)) == parse_text(text)


def test_transcript_without_cues_is_refused():
    with pytest.raises(SourceError, match="no timed text"):
        parse_text("WEBVTT\n")


def test_hidden_chapters_are_left_out():
    markers = parse_case("chapters-hidden-markers.json").markers

    assert [(marker.start_sec, marker.title) for marker in markers] == [
        (0, "Opening"),
        (95.25, "How tides work"),
        (410, "Recap"),
    ]
