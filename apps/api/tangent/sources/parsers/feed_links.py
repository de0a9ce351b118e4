"""Selection of the media file and the transcripts that a feed entry links to."""

from tangent.catalog.types import ItemType
from tangent.sources.parsers.documents import TranscriptFormat, TranscriptLink
from tangent.sources.parsers.feed_elements import FeedElement
from tangent.sources.parsers.markup import Element, find_descendants
from tangent.sources.parsers.urls import get_url_suffix

_AUDIO_SUFFIXES = {".mp3", ".m4a", ".m4b", ".aac", ".ogg", ".oga", ".opus", ".wav", ".flac"}
_VIDEO_SUFFIXES = {".mp4", ".m4v", ".mov", ".webm"}
_NON_MEDIA_SUFFIXES = {".jpg", ".jpeg", ".png", ".gif", ".webp", ".pdf", ".torrent"}
# In order of preference. A key is a part of the MIME type or of the URL's suffix.
_TRANSCRIPT_FORMATS: dict[str, TranscriptFormat] = {
    "vtt": "vtt",
    "json": "json",
    "srt": "srt",
    "subrip": "srt",
    "htm": "html",
}
_FORMAT_ORDER = [*_TRANSCRIPT_FORMATS.values(), "text"]


def select_media(entry: FeedElement) -> tuple[ItemType, str] | None:
    """Return the type and URL of the entry's recording.

    Enclosures win over Media RSS, which wins over alternate enclosures; in each, audio wins.
    """
    atom_links = [link for link in entry.find_all("atom:link") if link.get("rel") == "enclosure"]
    alternate_sources = [
        source
        for enclosure in entry.find_all("podcast:alternateenclosure")
        for source in find_descendants(enclosure, "source")
    ]
    enclosures = entry.find_all("enclosure") + atom_links
    for elements in (enclosures, entry.find_all("media:content"), alternate_sources):
        candidates = [
            (item_type, url)
            for element in elements
            if (url := entry.get_url(element)) and (item_type := _detect_type(element, url))
        ]
        if candidates:
            return min(candidates, key=lambda candidate: candidate[0] is ItemType.VIDEO)
    return None


def _detect_type(element: Element, url: str) -> ItemType | None:
    declared_type = element.get("type") or element.get("medium") or element.getparent().get("type")
    major_type = (declared_type or "").strip().lower().partition("/")[0]
    suffix = get_url_suffix(url)
    if suffix in _NON_MEDIA_SUFFIXES:
        return None
    if major_type == "audio" or suffix == ".mp3":
        return ItemType.PODCAST
    if major_type == "video" or suffix in _VIDEO_SUFFIXES:
        return ItemType.VIDEO
    return ItemType.PODCAST if suffix in _AUDIO_SUFFIXES else None


def list_transcript_links(entry: FeedElement, feed_language: str) -> list[TranscriptLink]:
    """Return the entry's transcripts: the feed's language first, then timed formats first."""
    ranked_links = []
    for element in entry.find_all("podcast:transcript", "media:subtitle"):
        if url := entry.get_url(element):
            link = TranscriptLink(url, _detect_transcript_format(element.get("type", ""), url))
            language = element.get("language") or element.get("lang") or feed_language
            is_translation = language[:2].lower() != feed_language[:2].lower()
            ranked_links.append(((is_translation, _FORMAT_ORDER.index(link.format)), link))
    return [link for _, link in sorted(ranked_links, key=lambda pair: pair[0])]


def _detect_transcript_format(mime_type: str, url: str) -> TranscriptFormat:
    for label in (mime_type.lower(), get_url_suffix(url)):
        for part, transcript_format in _TRANSCRIPT_FORMATS.items():
            if part in label:
                return transcript_format
    return "text"
