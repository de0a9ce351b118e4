"""Publishers' chapters: Podcasting 2.0 JSON and timestamps in show notes."""

import re
from collections.abc import Iterable

from tangent.sources.parsers.documents import ChapterList, ChapterMarker
from tangent.sources.parsers.text import normalize_text
from tangent.sources.parsers.times import parse_json_seconds, parse_seconds

_SHOW_NOTE_TIMESTAMP = re.compile(
    r"^[-*•(\[ ]*((?:\d\d?:)?\d{1,3}:\d\d)(?:\.\d+)?[)\]]?[ :|–—-]+(?![ap]\.?m\b)(.{2,150})$",
    re.MULTILINE | re.IGNORECASE,
)
_MIN_SHOW_NOTE_MARKER_COUNT = 3


def parse_json_chapters(entries: list[object]) -> ChapterList:
    """Return the entries that have a title and are not hidden with `toc: false`."""
    return ChapterList(
        build_markers(
            (parse_json_seconds(entry.get("startTime")), str(entry.get("title") or ""))
            for entry in entries
            if isinstance(entry, dict) and str(entry.get("toc")).lower() not in ("false", "0")
        )
    )


def find_show_note_markers(description: str) -> list[ChapterMarker]:
    """Return the chapters of a description that lists ascending timestamps with titles."""
    pairs = [
        (parse_seconds(timestamp), title)
        for timestamp, title in _SHOW_NOTE_TIMESTAMP.findall(description)
    ]
    markers = build_markers(pairs)
    is_ascending = [marker.start_sec for marker in markers] == [start for start, _ in pairs]
    return markers if is_ascending and len(markers) >= _MIN_SHOW_NOTE_MARKER_COUNT else []


def build_markers(pairs: Iterable[tuple[float | None, str]]) -> list[ChapterMarker]:
    """Return markers in time order from (start, title) pairs, without the incomplete ones."""
    markers = (
        ChapterMarker(start_sec, normalize_text(title))
        for start_sec, title in pairs
        if start_sec is not None and title.strip()
    )
    return sorted(markers, key=lambda marker: marker.start_sec)
