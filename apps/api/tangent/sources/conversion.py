"""Conversion of parsed sources to the inputs of generation."""

import hashlib
import math
import re
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import urlsplit

from tangent.catalog.drafts import ItemDraft
from tangent.catalog.types import ItemType
from tangent.generation.types import PublisherChapter, SourceContent, TextSection, TranscriptLine
from tangent.sources.companions import Companions
from tangent.sources.identity import IdentifiedEpisode, build_key
from tangent.sources.parsers.documents import Article, Book, Recording, Transcript
from tangent.sources.storage import JobFiles

MAX_TITLE_LENGTH = 300
# Library catalogues qualify some authors by a period: "active 6th century B.C. Sunzi".
_AUTHOR_PERIOD = re.compile(r"^(?:active|approximately|fl\.) .*?(?:century|\d{3,4})(?: B\.C\.)? ")


@dataclass(slots=True)
class PreparedSource:
    draft: ItemDraft
    content: SourceContent
    keys: list[str]
    notes: list[str] = field(default_factory=list)


def prepare_episode(identified: IdentifiedEpisode, companions: Companions) -> PreparedSource:
    episode = identified.episode
    draft = _build_draft(episode.type, episode.title, identified.keys[0], episode.page_url)
    draft.creator = draft.source_name = episode.show_title
    draft.media_url, draft.cover_url = episode.media_url, episode.cover_url
    draft.duration_sec = episode.duration_sec
    draft.license_name = episode.copyright
    content = _build_timed_content(draft, companions, episode.description)
    content.categories = episode.categories
    return PreparedSource(draft, content, identified.keys, companions.notes)


def prepare_recording(
    recording: Recording, companions: Companions, path: Path, files: JobFiles, url: str | None
) -> PreparedSource:
    with path.open("rb") as file:
        file_digest = hashlib.file_digest(file, "sha256").hexdigest()
    # The transcript is part of the key, so a recording can be imported again to add one.
    key = build_key("recording", file_digest, companions.transcript)
    draft = _build_draft(recording.type, recording.title, key, url)
    draft.creator, draft.duration_sec = recording.creator, recording.duration_sec
    draft.waveform_peaks = recording.waveform_peaks
    draft.media_url = files.save_recording(path, recording.file_suffix)
    draft.cover_url = files.save_cover(recording.cover_image)
    companions.markers = companions.markers or recording.markers
    content = _build_timed_content(draft, companions, recording.description)
    return PreparedSource(draft, content, [key], recording.notes)


def prepare_transcript(
    transcript: Transcript, companions: Companions, title: str, url: str | None
) -> PreparedSource:
    key = build_key("transcript", transcript)
    draft = _build_draft(ItemType.PODCAST, title, key, url)
    content = _build_timed_content(draft, Companions(transcript, companions.markers), "")
    note = "This is a transcript without audio. Import the recording with it to make it playable."
    return PreparedSource(draft, content, [key], [note])


def prepare_book(book: Book, files: JobFiles, url: str | None) -> PreparedSource:
    key = build_key("book", *(chapter.text for chapter in book.chapters))
    draft = _build_draft(ItemType.BOOK, book.title, key, url)
    draft.creator = book.author and _AUTHOR_PERIOD.sub("", book.author)
    draft.cover_url = files.save_cover(book.cover_image)
    content = SourceContent(
        type=draft.type,
        title=draft.title,
        description=book.description,
        categories=book.subjects,
        sections=[TextSection(title=chapter.title, body=chapter.text) for chapter in book.chapters],
    )
    return PreparedSource(draft, content, [key])


def prepare_article(article: Article, url: str | None) -> PreparedSource:
    credit = article.credit
    # Another revision of a credited page is the same article.
    origin = credit.source_url and urlsplit(credit.source_url).hostname
    key = build_key("article", article.title, origin or article.sections)
    draft = _build_draft(ItemType.WIKI, article.title, key, credit.source_url or url)
    draft.creator = article.author
    draft.source_name = credit.source_name or draft.source_name
    draft.license_name, draft.license_url = credit.license_name, credit.license_url
    sections = [
        TextSection(title=section.title, body=section.markdown, level=section.level)
        for section in article.sections
    ]
    notes = []
    if credit.is_assumed:
        notes.append("The file doesn't name its wiki, so the credit is English Wikipedia's.")
    elif credit.license_name is None:
        notes.append("The source states no licence. Check that you may publish it.")
    content = SourceContent(type=draft.type, title=draft.title, sections=sections)
    return PreparedSource(draft, content, [key], notes)


def _build_draft(item_type: ItemType, title: str, key: str, url: str | None) -> ItemDraft:
    return ItemDraft(
        item_type,
        title[:MAX_TITLE_LENGTH],
        source_ref=f"import:{key}",
        source_name=urlsplit(url).hostname if url else None,
        source_url=url,
    )


def _build_timed_content(
    draft: ItemDraft, companions: Companions, description: str
) -> SourceContent:
    """Also sets an unknown `draft.duration_sec` to the end of the transcript."""
    transcript = companions.transcript
    if transcript and draft.duration_sec is None:
        draft.duration_sec = math.ceil(transcript.end_sec) or None
    return SourceContent(
        type=draft.type,
        title=draft.title,
        description=description.replace(" -- ", " — "),
        transcript=[
            TranscriptLine(start_sec=line.start_sec, text=line.text, speaker=line.speaker)
            for line in (transcript.lines if transcript else ())
        ],
        chapters=[
            PublisherChapter(start_sec=marker.start_sec, title=marker.title)
            for marker in companions.markers
        ],
    )
