"""Builders of small source files."""

from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from tangent.sources.parsers.detection import parse_document, parse_file

CASES_DIRECTORY = Path(__file__).parent / "cases"
FEED_URL = "https://example.com/feed.xml"
FIXTURES_URL = "https://example.com/dev/fixtures"
PROSE = "The keeper trims the lamp at dusk and writes the weather in the log. " * 8


def parse_case(file_name):
    return parse_file(CASES_DIRECTORY / file_name, file_name)


def parse_text(text, file_name="source", **options):
    return parse_document(text.encode(), file_name, **options)


def build_entry(number=1, extra="", title=None, guid=None, url=None):
    return (
        f"<item><title>{title or f'Lesson {number}'}</title>"
        f"<guid>{guid or f'lesson-{number}'}</guid>"
        f'<enclosure url="{url or f"https://example.com/{number}.mp3"}" type="audio/mpeg"/>'
        f"{extra}</item>"
    )


def build_feed(*entries, title="Night School"):
    return (
        '<rss xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd"'
        ' xmlns:podcast="https://podcastindex.org/namespace/1.0"'
        ' xmlns:psc="http://podlove.org/simple-chapters">'
        f"<channel><title>{title}</title>{''.join(entries)}</channel></rss>"
    )


def build_transcript_tag(url):
    return f'<podcast:transcript url="{url}" type="text/vtt"/>'


def build_captions(*texts):
    """Return WebVTT with one three-second cue for each text."""
    cues = (f"{3 * index}.000 --> {3 * index + 3}.000\n{text}" for index, text in enumerate(texts))
    return "WEBVTT\n\n" + "\n\n".join(cues)


def build_epub(documents, toc="", extra_entries=None):
    """`documents` maps file names to body HTML; `toc` is the list items of the navigation."""
    manifest = "".join(f'<item id="{name}" href="{name}"/>' for name in documents)
    spine = "".join(f'<itemref idref="{name}"/>' for name in documents)
    entries = {
        "content.opf": (
            '<package xmlns:dc="http://purl.org/dc/elements/1.1/"><metadata>'
            "<dc:title>The Lamp</dc:title></metadata><manifest>"
            f'<item id="nav" href="nav.xhtml" properties="nav"/>{manifest}</manifest>'
            f"<spine>{spine}</spine></package>"
        ),
        "nav.xhtml": f'<html><body><nav epub:type="toc"><ol>{toc}</ol></nav></body></html>',
        **{
            name: f"<html><head><title/></head><body>{body}</body></html>"
            for name, body in documents.items()
        },
        **(extra_entries or {}),
    }
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return output.getvalue()
