"""Turning a feed's episodes into import jobs. Callers that write hold the write lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tangent.catalog.models import ContentItem, Segment
from tangent.catalog.publishing import publish_item, refresh_item
from tangent.catalog.types import ItemStatus, SegmentKind
from tangent.clock import get_current_time
from tangent.errors import ConflictError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.sources.conversion import MAX_TITLE_LENGTH
from tangent.sources.identity import IdentifiedEpisode, find_item_ids, store_keys
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.parsers.documents import Episode

HAS_TRANSCRIPT = exists().where(
    Segment.item_id == ContentItem.id, Segment.kind == SegmentKind.TRANSCRIPT_LINE
)
_UNKNOWN_DATE = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True, slots=True)
class EpisodeMatch:
    identified: IdentifiedEpisode
    # The item that the episode was imported as.
    item: ContentItem | None
    # False until there is an item, and while the item lacks the transcript that the feed lists.
    is_imported: bool


def load_feed_episodes(job: ImportJob) -> list[IdentifiedEpisode]:
    if job.status is not ImportStatus.AWAITING_SELECTION:
        raise ConflictError("no_episodes", "This import has no episodes to pick from.")
    return [IdentifiedEpisode.model_validate(value) for value in job.feed_episodes or ()]


def get_sort_date(episode: Episode) -> datetime:
    return episode.published_at or _UNKNOWN_DATE


def match_episodes(session: Session, episodes: Sequence[IdentifiedEpisode]) -> list[EpisodeMatch]:
    item_ids = find_item_ids(session, [identified.keys for identified in episodes])
    query = select(ContentItem, HAS_TRANSCRIPT).where(ContentItem.id.in_(filter(None, item_ids)))
    rows = {item.id: (item, has_transcript) for item, has_transcript in session.execute(query)}
    matches = []
    for identified, item_id in zip(episodes, item_ids, strict=True):
        item, has_transcript = rows.get(item_id or "", (None, False))
        lacks_transcript = identified.episode.has_timed_transcript and not has_transcript
        matches.append(EpisodeMatch(identified, item, item is not None and not lacks_transcript))
    return matches


def enqueue_episodes(
    session: Session, matches: Sequence[EpisodeMatch], item_status: ItemStatus
) -> list[ImportJob]:
    """Update the episodes' items, and return a new job for each that is not imported yet."""
    jobs = []
    # Oldest first, so that the latest episode becomes the freshest item.
    for match in sorted(matches, key=lambda match: get_sort_date(match.identified.episode)):
        if match.item:
            _update_episode_item(session, match.item, match.identified)
            apply_item_status(session, match.item, item_status)
        if not match.is_imported:
            jobs.append(_build_episode_job(match.identified, item_status))
    if jobs:
        session.add_all(jobs)
        publish_event(session, EventName.IMPORT, {"queuedCount": len(jobs)})
    session.flush()
    return jobs


def apply_item_status(session: Session, item: ContentItem, item_status: ItemStatus) -> None:
    """Publish `item` when the import asks for that, unless an editor has withdrawn it."""
    if item_status is ItemStatus.PUBLISHED and item.status is not ItemStatus.WITHDRAWN:
        publish_item(session, item)


def _update_episode_item(
    session: Session, item: ContentItem, identified: IdentifiedEpisode
) -> None:
    """Follow the publisher's changes of identity and media URL; edited text stays as it is."""
    store_keys(session, item.id, identified.keys)
    if item.media_url != identified.episode.media_url:
        item.media_url = identified.episode.media_url
        refresh_item(session, item)


def _build_episode_job(identified: IdentifiedEpisode, item_status: ItemStatus) -> ImportJob:
    episode = identified.episode
    return ImportJob(
        item_status=item_status,
        type=episode.type,
        title=episode.title[:MAX_TITLE_LENGTH],
        cover_url=episode.cover_url,
        created_at=get_current_time(),
        episode=identified.model_dump(mode="json"),
    )
