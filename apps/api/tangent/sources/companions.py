"""The transcript, chapters and poster frame that accompany a recording."""

import time
from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import TypeVar
from urllib.parse import urlsplit

from tangent.sources.errors import HostUnreachableError, SourceError
from tangent.sources.fetching import FetchRequest, SourceFetcher, fetch_content
from tangent.sources.parsers.detection import parse_document, parse_file
from tangent.sources.parsers.documents import (
    ChapterList,
    ChapterMarker,
    Document,
    Episode,
    Transcript,
)
from tangent.sources.parsers.recordings import probe_recording
from tangent.sources.storage import JobFiles

CompanionT = TypeVar("CompanionT", Transcript, ChapterList)

_MAX_TRANSCRIPT_LINK_COUNT = 6
_MAX_CONSECUTIVE_FAILURE_COUNT = 3
_SUSPENSION_SEC = 60


@dataclass(slots=True)
class Companions:
    transcript: Transcript | None = None
    markers: list[ChapterMarker] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)


class HostCircuitBreaker:
    """Suspends requests to a failing host, so that a feed's episodes do not each wait for it."""

    def __init__(self) -> None:
        self._failure_counts: Counter[str] = Counter()
        self._suspensions: dict[str, tuple[float, str]] = {}

    @contextmanager
    def guard_request(self, url: str) -> Iterator[None]:
        host = urlsplit(url).netloc
        resume_time, reason = self._suspensions.get(host, (0, ""))
        if time.monotonic() < resume_time:
            raise SourceError(reason)
        try:
            yield
        except SourceError as error:
            self._record_failure(host, error)
            raise
        del self._failure_counts[host]

    def _record_failure(self, host: str, error: SourceError) -> None:
        self._failure_counts[host] += isinstance(error, HostUnreachableError)
        if error.retry_after_sec or self._failure_counts[host] >= _MAX_CONSECUTIVE_FAILURE_COUNT:
            resume_time = time.monotonic() + (error.retry_after_sec or _SUSPENSION_SEC)
            self._suspensions[host] = (resume_time, error.message)
            del self._failure_counts[host]


def fetch_episode_companions(
    fetcher: SourceFetcher, breaker: HostCircuitBreaker, episode: Episode
) -> Companions:
    """Fetch what the feed lists. A failure leaves a note, and the episode still imports."""
    companions = Companions(markers=episode.markers)
    reasons = []
    for link in episode.transcript_links[:_MAX_TRANSCRIPT_LINK_COUNT]:
        try:
            companions.transcript = _fetch_companion(fetcher, breaker, link.url, Transcript)
            break
        except SourceError as error:
            reasons.append(error.message)
    if reasons and companions.transcript is None:
        companions.notes.append(f"The publisher's transcript couldn't be used. {reasons[0]}")
    if episode.chapters_url:
        try:
            chapters = _fetch_companion(fetcher, breaker, episode.chapters_url, ChapterList)
            companions.markers = chapters.markers or episode.markers
        except SourceError as error:
            if not episode.markers:
                companions.notes.append(
                    f"The publisher's chapters couldn't be used. {error.message}"
                )
    return companions


def fetch_poster_frame(
    fetcher: SourceFetcher, breaker: HostCircuitBreaker, media_url: str, files: JobFiles
) -> str | None:
    """Download the video, keep only its poster frame, and return that frame's `cover_url`."""
    path = files.create_input_path("file", "download")
    try:
        with breaker.guard_request(media_url), path.open("wb") as file:
            fetcher.fetch(FetchRequest(media_url, allows_recording=True), file)
        return files.save_cover(probe_recording(path, path.name).cover_image)
    finally:
        files.delete_inputs()


def load_attached_companions(
    fetcher: SourceFetcher, files: JobFiles, transcript_url: str | None
) -> Companions:
    """Read what the editor attached. A failure fails the import, so that it can be corrected."""
    companions = Companions()
    try:
        if path := files.find_input_path("transcript"):
            companions.transcript = _require_type(parse_file(path, path.name), Transcript)
        elif transcript_url:
            content, _ = fetch_content(fetcher, FetchRequest(transcript_url))
            companions.transcript = _require_type(parse_document(content), Transcript)
        if path := files.find_input_path("chapters"):
            companions.markers = _require_type(parse_file(path, path.name), ChapterList).markers
    except SourceError as error:
        raise SourceError(f"An attachment couldn't be used. {error.message}") from error
    return companions


def _fetch_companion(
    fetcher: SourceFetcher, breaker: HostCircuitBreaker, url: str, expected_type: type[CompanionT]
) -> CompanionT:
    with breaker.guard_request(url):
        content, _ = fetch_content(fetcher, FetchRequest(url))
    return _require_type(parse_document(content), expected_type)


def _require_type(document: Document, expected_type: type[CompanionT]) -> CompanionT:
    if isinstance(document, expected_type):
        return document
    if expected_type is Transcript:
        raise SourceError("It isn't a transcript with timestamps (WebVTT, SRT or JSON).")
    raise SourceError("It isn't a chapter list in JSON.")
