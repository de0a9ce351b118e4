"""Turning a feed's episodes into import jobs. Callers that write hold the write lock."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from tangent.catalog.publishing import publish_item, refresh_item
from tangent.catalog.service import get_item
from tangent.catalog.types import ItemStatus
from tangent.clock import get_current_time
from tangent.errors import ConflictError
from tangent.events.models import EventName
from tangent.events.service import publish_event
from tangent.sources.conversion import MAX_TITLE_LENGTH
from tangent.sources.identity import IdentifiedEpisode, load_item_ids, store_keys
from tangent.sources.models import ImportJob, ImportStatus


def load_feed_episodes(job: ImportJob) -> list[IdentifiedEpisode]:
    if job.status is not ImportStatus.AWAITING_SELECTION:
        raise ConflictError("no_episodes", "This import has no episodes to pick from.")
    return [IdentifiedEpisode.model_validate(value) for value in job.feed_episodes or ()]


def find_episode_item_ids(
    session: Session, episodes: Sequence[IdentifiedEpisode]
) -> list[str | None]:
    """Return, for each episode, the id of the item that it was imported as."""
    item_ids = load_item_ids(session, [key for episode in episodes for key in episode.keys])
    return [next(filter(None, map(item_ids.get, episode.keys)), None) for episode in episodes]


def enqueue_episodes(
    session: Session, episodes: Sequence[IdentifiedEpisode], item_status: ItemStatus
) -> list[ImportJob]:
    """Return a new job for each episode that is not imported yet, and update the others."""
    jobs = []
    for identified, item_id in zip(episodes, find_episode_item_ids(session, episodes), strict=True):
        if item_id is None:
            jobs.append(_build_episode_job(identified, item_status))
        else:
            update_imported_episode(session, item_id, identified)
            apply_item_status(session, item_id, item_status)
    if jobs:
        session.add_all(jobs)
        publish_event(session, EventName.IMPORT, {"queuedCount": len(jobs)})
    session.flush()
    return jobs


def update_imported_episode(session: Session, item_id: str, identified: IdentifiedEpisode) -> None:
    """Follow the publisher's changes of identity and media URL; edited text stays as it is."""
    store_keys(session, item_id, identified.keys)
    item = get_item(session, item_id)
    if item.media_url != identified.episode.media_url:
        item.media_url = identified.episode.media_url
        refresh_item(session, item)


def apply_item_status(session: Session, item_id: str, item_status: ItemStatus) -> None:
    """Publish the item when the import asks for that, unless an editor has withdrawn it."""
    item = get_item(session, item_id)
    if item_status is ItemStatus.PUBLISHED and item.status is not ItemStatus.WITHDRAWN:
        publish_item(session, item)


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
