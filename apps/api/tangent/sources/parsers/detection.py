"""The entry point of the parsers: detects the kind of a source from its content."""

import json
import re
from pathlib import Path, PurePosixPath

from tangent.catalog.types import ItemType
from tangent.sources.errors import SizeLimitError, SourceError
from tangent.sources.limits import MAX_DOCUMENT_BYTES, MAX_MEDIA_BYTES
from tangent.sources.parsers import cues, wiki
from tangent.sources.parsers.chapters import parse_json_chapters
from tangent.sources.parsers.documents import Article, Book, Document
from tangent.sources.parsers.epub import parse_epub
from tangent.sources.parsers.feeds import parse_feed
from tangent.sources.parsers.markdown import parse_markdown
from tangent.sources.parsers.markup import parse_html
from tangent.sources.parsers.text import decode_text, normalize_text
from tangent.sources.parsers.text_books import parse_text_book
from tangent.sources.parsers.transcripts import build_transcript
from tangent.text.sentences import count_words

_SIGNATURE_LENGTH = 16
# MP3 with and without a tag, ADTS, MP4 and QuickTime, Ogg, FLAC, WAV and WebM.
_RECORDING_SIGNATURE = re.compile(
    rb"ID3[\x02-\x04]|\xff[\xe2-\xfd]|\0...(?:ftyp|moov|mdat|wide)|OggS\0|fLaC|RIFF....WAVE"
    rb"|\x1a\x45\xdf\xa3",
    re.DOTALL,
)
_HEAD_LENGTH = 10_000
_FEED_ROOT = re.compile(r"<(?:rss|feed|rdf:RDF|channel)[\s>]", re.IGNORECASE)
# A leading comment or code fence makes JSON invalid, but does not make it prose.
_JSON_START = re.compile(r'(?:(?://|```).*\n\s*)?(?:\{\s*["}]|\[\s*[{\]])')
_MARKDOWN_HEADING = re.compile(r"^#{1,6}[ \t]+\S|\S[ \t]*\n={3,}[ \t]*$", re.MULTILINE)
_MARKDOWN_SUFFIXES = (".md", ".markdown")
_MIN_PLAIN_TEXT_WORD_COUNT = 50


def parse_file(
    path: Path, file_name: str, url: str | None = None, item_type: ItemType | None = None
) -> Document:
    """Parse the source at `path`.

    `file_name` is the title of a source that has none, `url` is where it was fetched from, and
    `item_type` decides whether a text is a book or an article.
    """
    check_file_size(path)
    if _is_recording(path):
        # PyAV and numpy take longer to import than most documents take to parse.
        from tangent.sources.parsers.recordings import probe_recording

        return probe_recording(path, derive_title(file_name))
    return parse_document(path.read_bytes(), file_name, url, item_type)


def check_file_size(path: Path) -> None:
    max_bytes = MAX_MEDIA_BYTES if _is_recording(path) else MAX_DOCUMENT_BYTES
    if path.stat().st_size > max_bytes:
        raise SizeLimitError("This file", max_bytes)


def _is_recording(path: Path) -> bool:
    with path.open("rb") as file:
        return bool(_RECORDING_SIGNATURE.match(file.read(_SIGNATURE_LENGTH)))


def parse_document(
    content: bytes, file_name: str = "", url: str | None = None, item_type: ItemType | None = None
) -> Document:
    """Parse anything but a recording. The parameters are those of `parse_file`."""
    if content.startswith(b"%PDF"):
        raise SourceError("PDF files can't be imported. Use EPUB, plain text or Markdown.")
    try:
        if content.startswith(b"PK\x03\x04"):
            document: Document = parse_epub(content, derive_title(file_name))
        else:
            document = _parse_text(decode_text(content).strip(), file_name, url, item_type)
    except RecursionError as error:
        raise SourceError("This file's structure is nested too deeply to read.") from error
    if isinstance(document, Book) and not document.chapters:
        raise SourceError("This book has no chapters with readable text.")
    if isinstance(document, Article) and not document.sections:
        raise SourceError("This article has no readable text.")
    return document


def derive_title(file_name: str) -> str:
    title = normalize_text(re.sub(r"[-_]+", " ", PurePosixPath(file_name).stem))
    return title[:1].upper() + title[1:] or "Untitled"


def _parse_text(text: str, file_name: str, url: str | None, item_type: ItemType | None) -> Document:
    head = text[:_HEAD_LENGTH]
    if not text:
        raise SourceError("This file is empty.")
    if _JSON_START.match(head):
        return _parse_json(text, url)
    # Servers sometimes print a warning before the XML declaration of a feed.
    if _FEED_ROOT.search(head) and not _MARKDOWN_HEADING.search(head.partition("<")[0]):
        return parse_feed(text, url)
    if head.startswith("<") and not file_name.lower().endswith(_MARKDOWN_SUFFIXES):
        return _parse_web_page(text, url)
    if head.startswith("WEBVTT") or cues.TIMING_LINE.search(head):
        return build_transcript(cues.parse_caption_cues(text))
    if _is_markdown(text, file_name) or item_type is ItemType.WIKI:
        return parse_markdown(text, derive_title(file_name), item_type)
    if count_words(head) < _MIN_PLAIN_TEXT_WORD_COUNT:
        raise SourceError("This file isn't a feed or a transcript, and is too short to be a book.")
    return parse_text_book(text, derive_title(file_name))


def _is_markdown(text: str, file_name: str) -> bool:
    return (
        file_name.lower().endswith(_MARKDOWN_SUFFIXES)
        or text.startswith(("# ", "---\n"))
        or len(_MARKDOWN_HEADING.findall(text)) > 1
    )


def _parse_json(text: str, url: str | None) -> Document:
    try:
        value = json.loads(text, strict=False)
    except json.JSONDecodeError as error:
        raise SourceError(
            f"This file's JSON is damaged at line {error.lineno}, column {error.colno}."
        ) from error
    except ValueError as error:
        raise SourceError("This file's JSON is too damaged to read.") from error
    match value:
        case {"segments": list(segments)} | ([{"body": _}, *_] as segments):
            return build_transcript(cues.parse_json_cues(segments))
        case {"chapters": list(entries)} | ([{"startTime": _}, *_] as entries):
            return parse_json_chapters(entries)
        case dict() if wiki.is_wiki_response(value):
            return wiki.parse_wiki_response(value, url)
    raise SourceError("This JSON file isn't a transcript, a chapter list or a wiki page.")


def _parse_web_page(html: str, url: str | None) -> Document:
    root = parse_html(html)
    if wiki.is_wiki_html(root):
        return wiki.parse_wiki_html(root, url)
    if root.xpath("body/time | //cite/following-sibling::*[1][self::time]"):
        return build_transcript(cues.parse_html_cues(root))
    raise SourceError(
        "This is a web page, not a source. Use the link of its feed or file, or a wiki page."
    )
