"""The JSON that `sources inspect` prints: what an import would store."""

from tangent.sources.parsers.documents import (
    Article,
    Book,
    ChapterList,
    ChapterMarker,
    Document,
    Episode,
    Feed,
    Recording,
    Transcript,
)
from tangent.text.sentences import count_words


def describe_document(document: Document) -> dict[str, object]:
    match document:
        case Feed():
            episodes = [_describe_episode(episode) for episode in document.episodes]
            return {"kind": "feed", "title": document.title, "episodes": episodes}
        case Transcript():
            lines = [
                {"startSec": line.start_sec, "text": line.text, "speaker": line.speaker}
                for line in document.lines
            ]
            return {"kind": "transcript", "lines": lines}
        case ChapterList():
            return {"kind": "chapters", "chapters": _describe_markers(document.markers)}
        case Book():
            return {
                "kind": "book",
                "title": document.title,
                "author": document.author,
                "chapters": [
                    {"title": chapter.title, "wordCount": count_words(chapter.text)}
                    for chapter in document.chapters
                ],
            }
        case Article():
            sections = [
                {"title": section.title, "level": section.level} for section in document.sections
            ]
            return {"kind": "wiki", "title": document.title, "sections": sections}
        case Recording():
            return {
                "kind": "recording",
                "type": document.type,
                "title": document.title,
                "durationSec": document.duration_sec,
                "chapters": _describe_markers(document.markers),
            }


def _describe_episode(episode: Episode) -> dict[str, object]:
    published_at = episode.published_at
    return {
        "title": episode.title,
        "mediaUrl": episode.media_url,
        "durationSec": episode.duration_sec,
        "publishedAt": published_at and published_at.isoformat().replace("+00:00", "Z"),
    }


def _describe_markers(markers: list[ChapterMarker]) -> list[dict[str, object]]:
    return [{"startSec": marker.start_sec, "title": marker.title} for marker in markers]
