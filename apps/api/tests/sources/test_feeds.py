from datetime import UTC, datetime

import pytest

from tangent.sources.errors import SourceError
from tangent.sources.inspection import describe_document
from tangent.sources.parsers.detection import parse_document
from tangent.sources.parsers.times import parse_date, parse_duration
from tests.sources.builders import build_entry, build_feed, parse_case, parse_text


def parse_episode(**entry_options):
    return parse_text(build_feed(build_entry(**entry_options))).episodes[0]


def test_bare_ampersands_are_kept_as_text():
    episodes = parse_case("feed-bare-ampersand.xml").episodes

    assert [episode.title for episode in episodes] == ["Salt & steam", "Rock & sand"]
    assert episodes[0].media_url == "https://example.com/media/1.mp3?rate=64&copy=1"
    assert episodes[0].description == "Q&A about salt."


def test_byte_order_mark_and_whitespace_before_the_declaration_are_ignored():
    episodes = parse_case("feed-bom-and-leading-whitespace.xml").episodes

    assert [episode.title for episode in episodes] == ["Größe and scale"]


def test_duration_spellings():
    episodes = parse_case("feed-duration-formats.xml").episodes

    expected = [1830, 1830, 1830, 3723, 307, 728, 4510, None, None, None]
    assert [episode.duration_sec for episode in episodes] == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("45 min", 2700), ("1h 2m 3s", 3723), ("PT1H2M", 3720), ("-5", None), ("nan", None)],
)
def test_durations_with_units(text, expected):
    assert parse_duration(text) == expected


def test_date_spellings():
    episodes = describe_document(parse_case("feed-date-formats.xml"))["episodes"]

    assert [episode["publishedAt"] for episode in episodes] == [
        "2024-03-05T09:00:00Z",
        "2024-03-06T10:15:00Z",
        "2024-03-07T23:30:00Z",
        "2024-03-08T11:00:00Z",
        "2024-03-09T07:00:00Z",
        None,
    ]


@pytest.mark.parametrize(
    "text",
    [
        "Tues, 5 March 2024 09:00 UT",
        "Di, 05 Mar 24 10:00:00 CET",
        "5 Mar 2024 11:00 GMT+2",
        "March 5, 2024 4:00 AM EST",
        "Tue, 05 Mar 2024 01:00:00 -0800 (PST)",
        "05.03.2024 09:00",
    ],
)
def test_other_date_spellings_give_the_same_time(text):
    assert parse_date(text) == datetime(2024, 3, 5, 9, tzinfo=UTC)


@pytest.mark.parametrize("text", ["", "March 2024", "09:00", "03/05/2024", "31 Feb 2024"])
def test_incomplete_or_ambiguous_date_is_unknown(text):
    assert parse_date(text) is None


def test_audio_is_found_among_other_enclosures():
    feed = parse_case("feed-image-before-audio.xml")

    expected_urls = [f"https://example.com/media/{number}.mp3" for number in (1, 2, 3)]
    assert [episode.media_url for episode in feed.episodes] == expected_urls
    assert feed.skipped_entry_count == 2


def test_timed_transcript_is_preferred_under_any_mime_spelling():
    episodes = parse_case("feed-transcript-mime-types.xml").episodes

    links = [episode.transcript_links[0] for episode in episodes]
    assert [(link.url, link.format) for link in links] == [
        ("https://example.com/transcripts/1.srt", "srt"),
        ("https://example.com/transcripts/2.srt", "srt"),
        ("https://example.com/transcripts/3.srt", "srt"),
        ("https://example.com/transcripts/4.vtt", "vtt"),
    ]


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Caf&eacute;&nbsp;talk", "Café talk"),
        ("It&#146;s here&#11;", "It’s here"),
        ("3 < 4 & 5", "3 < 4 & 5"),
        ("Bell\x07 ringing", "Bell ringing"),
        ("&unknown; &amp;amp;", "&unknown; &amp;"),
    ],
)
def test_malformed_text_is_repaired(title, expected):
    assert parse_episode(title=title).title == expected


def test_unescaped_html_does_not_hide_later_entries():
    extra = "<description><p>One<br>two &amp; <b>three</description>"

    episodes = parse_text(build_feed(build_entry(1, extra), build_entry(2))).episodes

    assert [episode.description for episode in episodes] == ["One\n\ntwo & three", ""]


def test_scripts_are_removed_from_descriptions():
    extra = "<description><![CDATA[<p>Notes</p><script>run()</script>]]></description>"

    assert parse_episode(extra=extra).description == "Notes"


def test_external_entity_is_not_expanded(tmp_path):
    private_file = tmp_path / "private.txt"
    private_file.write_text("private text")
    doctype = f'<!DOCTYPE rss [<!ENTITY file SYSTEM "{private_file.as_uri()}">]>'

    feed = parse_text(doctype + build_feed(build_entry(title="&file;")))

    assert feed.episodes[0].title == "&file;"


def test_undeclared_namespace_prefix_is_read():
    entry = build_entry(extra="<itunes:duration>90</itunes:duration>")

    assert parse_text(f"<rss><channel>{entry}</channel></rss>").episodes[0].duration_sec == 90


@pytest.mark.parametrize(
    ("encoding", "title"),
    [("utf-16", "Été à Paris"), ("windows-1252", "l’été à Paris"), ("windows-1251", "О науке")],
)
def test_declared_encodings_give_the_same_title(encoding, title):
    text = f'<?xml version="1.0" encoding="{encoding}"?>' + build_feed(build_entry(title=title))

    assert parse_document(text.encode(encoding)).episodes[0].title == title


def test_atom_video_entry_with_relative_link():
    text = (
        '<feed xmlns="http://www.w3.org/2005/Atom"><title>Clips</title><entry><title>One</title>'
        '<link rel="enclosure" type="video/mp4" href="/one.mp4"/></entry></feed>'
    )

    episode = parse_text(text, url="https://example.com/feed").episodes[0]

    assert (episode.type, episode.media_url) == ("video", "https://example.com/one.mp4")


def test_podlove_chapters_win_over_show_notes():
    extra = (
        "<description>0:00 One\n1:00 Two\n2:00 Three</description>"
        '<psc:chapters><psc:chapter start="3:25" title="Tides"/></psc:chapters>'
    )

    assert [(m.start_sec, m.title) for m in parse_episode(extra=extra).markers] == [(205, "Tides")]


def test_show_note_timestamps_become_chapters():
    extra = "<description>Today:\n(0:00) One\n1:00 - Two\n1:02:00 Three</description>"

    markers = parse_episode(extra=extra).markers

    assert [(m.start_sec, m.title) for m in markers] == [(0, "One"), (60, "Two"), (3720, "Three")]


def test_feed_without_web_enclosures_is_refused():
    with pytest.raises(SourceError, match="no episodes with audio or video"):
        parse_episode(url="file:///recordings/1.mp3")
