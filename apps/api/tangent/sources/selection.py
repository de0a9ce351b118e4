"""An editor's choice among the episodes of a feed that has been read."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from tangent.errors import InvalidRequestError
from tangent.sources.episodes import enqueue_episodes, find_episode_item_ids, load_feed_episodes
from tangent.sources.following import follow_feed
from tangent.sources.models import ImportJob, ImportStatus
from tangent.sources.schemas import FeedEpisode, FeedEpisodeList, FeedEpisodeQuery
from tangent.sources.service import publish_job_event

EPISODE_PAGE_SIZE = 100


def list_episodes(session: Session, job: ImportJob, query: FeedEpisodeQuery) -> FeedEpisodeList:
    matches = [
        (index, identified)
        for index, identified in enumerate(load_feed_episodes(job))
        if query.q.casefold() in identified.episode.title.casefold()
    ]
    end = query.cursor + EPISODE_PAGE_SIZE
    page = matches[query.cursor : end]
    item_ids = find_episode_item_ids(session, [identified for _, identified in page])
    items = [
        FeedEpisode(
            index=index,
            type=identified.episode.type,
            title=identified.episode.title,
            duration_sec=identified.episode.duration_sec,
            published_at=identified.episode.published_at,
            has_transcript=any(
                link.format != "text" for link in identified.episode.transcript_links
            ),
            is_imported=item_id is not None,
        )
        for (index, identified), item_id in zip(page, item_ids, strict=True)
    ]
    next_cursor = str(end) if end < len(matches) else None
    return FeedEpisodeList(items=items, next_cursor=next_cursor, total_count=len(matches))


def select_episodes(
    session: Session, job: ImportJob, indexes: Collection[int], *, follow: bool
) -> list[ImportJob]:
    """Finish the feed's job, and return the jobs of the episodes that are not imported yet."""
    episodes = load_feed_episodes(job)
    if any(index >= len(episodes) for index in indexes):
        raise InvalidRequestError("unknown_episode", "This feed doesn't have that episode.")
    if follow:
        follow_feed(session, job, episodes)
    job.status, job.feed_episodes = ImportStatus.DONE, None
    publish_job_event(session, job)
    selected_episodes = [episodes[index] for index in sorted(set(indexes))]
    return enqueue_episodes(session, selected_episodes, job.item_status)
